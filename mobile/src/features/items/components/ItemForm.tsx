import type { Item } from '@folds/contract';

import { Button } from '@/components/Button';
import { FieldsAtFault } from '@/components/FieldsAtFault';
import { QueryView } from '@/components/QueryView';
import { Screen } from '@/components/Screen';
import type { useMyFolds } from '@/features/folds/hooks/useMyFolds';

import { useItemForm } from '../hooks/useItemForm';

import { ItemFields } from './ItemFields';
import { NeedsFold } from './NeedsFold';

interface ItemFormProps {
  title: string;
  myFolds: ReturnType<typeof useMyFolds>;
  /** The item to edit. Without one, the form lists a new item. */
  item?: Item;
  /** The Fold that the person came from. It is listed first, but never ticked for them. */
  foldId?: string;
}

const fieldNames = {
  photoPath: 'the photo',
  name: 'the name',
  foldIds: 'who can see it',
  careNote: 'the care note',
};

export function ItemForm({ title, myFolds, item, foldId }: ItemFormProps) {
  const origin = myFolds.data?.find(({ id }) => id === foldId);
  const others = myFolds.data?.filter((fold) => fold !== origin) ?? [];
  const folds = origin ? [origin, ...others] : others;
  const draft = useItemForm(folds, item);

  const footer = (
    <>
      <FieldsAtFault errors={draft.form.formState.errors} names={fieldNames} />
      <Button
        label={draft.progress === undefined ? 'Save' : 'Uploading the photo'}
        changes
        loading={draft.saving}
        onPress={draft.save}
      />
    </>
  );

  return (
    <Screen title={title} footer={folds.length > 0 && footer}>
      <QueryView query={myFolds}>
        {() =>
          folds.length === 0 ? (
            <NeedsFold />
          ) : (
            <ItemFields draft={draft} folds={folds} item={item} suggestFor={origin?.kind} />
          )
        }
      </QueryView>
    </Screen>
  );
}
