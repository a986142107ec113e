import type { Item } from '@folds/contract';
import { useState } from 'react';

import { Button } from '@/components/Button';
import { ChoiceList } from '@/components/ChoiceList';
import { foldKinds } from '@/features/folds/kinds';

import { useOffer } from '../hooks/useOffer';

export function OfferForm({ item, onOffered }: { item: Item; onOffered: () => void }) {
  const { busy, start } = useOffer(item);
  const [foldId, setFoldId] = useState(item.folds.length === 1 ? item.foldIds[0] : undefined);

  return (
    <>
      <ChoiceList
        label="Offer it in"
        hint="Nobody can borrow it while it is on offer. You choose who gets it."
        options={item.folds.map(({ id, name, kind }) => ({
          value: id,
          label: name,
          icon: foldKinds[kind].icon,
        }))}
        value={foldId}
        onChange={setFoldId}
      />
      <Button
        label="Start passing along"
        changes
        disabled={!foldId}
        loading={busy}
        onPress={() => foldId && start(foldId, onOffered)}
      />
    </>
  );
}
