import type { Item } from '@folds/contract';

import { Button } from '@/components/Button';
import { QueryView } from '@/components/QueryView';
import { useMyFolds } from '@/features/folds/hooks/useMyFolds';
import { FoldCheckboxes } from '@/features/items/components/FoldCheckboxes';

import { useReceiveForm } from '../hooks/useReceiveForm';

export function ReceiveForm({ item, onReceived }: { item: Item; onReceived: () => void }) {
  const { foldIds, saving, save } = useReceiveForm(item, onReceived);
  return (
    <QueryView query={useMyFolds()}>
      {(folds) => (
        <>
          <FoldCheckboxes folds={folds} {...foldIds} />
          <Button label="I have it" changes loading={saving} onPress={save} />
        </>
      )}
    </QueryView>
  );
}
