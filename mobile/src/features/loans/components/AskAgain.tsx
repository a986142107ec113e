import { api, type Item } from '@folds/contract';
import { StackActions, useNavigation } from '@react-navigation/native';
import { useState } from 'react';

import { Button } from '@/components/Button';
import { useFreshRead } from '@/hooks/useFreshRead';
import { call } from '@/services/api';

import { AskSheet } from './AskSheet';

/** Reads the item on a press, since it may have moved to another Fold or be out with someone else. */
export function AskAgain({ itemId }: { itemId: string }) {
  const navigation = useNavigation();
  const { reading, run } = useFreshRead((id: string) => call(api.getItem, { params: { id } }));
  // The item stays while its sheet slides away.
  const [asking, setAsking] = useState<{ item: Item; open: boolean }>();
  const foldId = asking?.item.foldIds[0];

  return (
    <>
      <Button
        label="Ask again"
        size="large"
        changes
        loading={reading}
        onPress={() => run(itemId, (item) => setAsking({ item, open: true }))}
      />
      {foldId && (
        <AskSheet
          {...asking}
          foldId={foldId}
          onClose={() => setAsking({ ...asking, open: false })}
          onAsked={({ id }) => navigation.dispatch(StackActions.push('Loan', { id }))}
        />
      )}
    </>
  );
}
