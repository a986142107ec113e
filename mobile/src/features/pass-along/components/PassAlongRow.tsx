import type { Item } from '@folds/contract';
import { useState } from 'react';

import { RowGroup } from '@/components/RowGroup';
import { SettingRow } from '@/components/SettingRow';
import { Sheet } from '@/components/Sheet';
import { showSuccess } from '@/stores/toasts';

import { OfferForm } from './OfferForm';

/** For the owner: the way to start an offer. */
export function PassAlongRow({ item }: { item: Item }) {
  const [open, setOpen] = useState(false);
  const allowed = item.actions.includes('pass-along');
  const obstacle = item.dueDate ? 'Not until its loan is over' : 'Share it with a Fold first';

  function onOffered() {
    setOpen(false);
    showSuccess(`${item.name} is on offer.`);
  }

  return (
    <>
      {!item.passAlong && item.status !== 'archived' && (
        <RowGroup>
          <SettingRow
            icon="gift-outline"
            title="Pass along"
            subtitle={allowed ? 'Outgrown it? Give it away' : obstacle}
            disabled={!allowed}
            changes
            onPress={() => setOpen(true)}
          />
        </RowGroup>
      )}
      <Sheet title={`Pass along ${item.name}`} open={open} onClose={() => setOpen(false)}>
        <OfferForm item={item} onOffered={onOffered} />
      </Sheet>
    </>
  );
}
