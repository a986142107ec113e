import { limits, type Fold, type FoldKind, type Item } from '@folds/contract';
import { useController, useWatch } from 'react-hook-form';

import { FormTextField } from '@/components/FormTextField';
import { Notice } from '@/components/Notice';
import { PhotoField } from '@/features/media/components/PhotoField';

import { whatEnds } from '../consequences';
import type { ItemDraft } from '../hooks/useItemForm';

import { FoldCheckboxes } from './FoldCheckboxes';
import { NameSuggestions } from './NameSuggestions';

interface ItemFieldsProps {
  draft: ItemDraft;
  folds: Fold[];
  item?: Item;
  suggestFor?: FoldKind;
}

export function ItemFields({ draft, folds, item, suggestFor }: ItemFieldsProps) {
  const { control, setValue } = draft.form;
  const name = useWatch({ control, name: 'name' });
  const { field: foldIds, fieldState } = useController({ control, name: 'foldIds' });
  const ending = item ? whatEnds(item, foldIds.value) : [];

  return (
    <>
      <PhotoField control={control} name="photoPath" label="Photo" progress={draft.progress} />
      <FormTextField
        control={control}
        name="name"
        label="Name"
        placeholder="What is it?"
        maxCharacters={limits.itemName}
        autoComplete="off"
        returnKeyType="done"
      />
      {suggestFor && !name && (
        <NameSuggestions
          kind={suggestFor}
          onPick={(picked) => setValue('name', picked, { shouldDirty: true, shouldValidate: true })}
        />
      )}
      <FoldCheckboxes
        folds={folds}
        value={foldIds.value}
        onChange={foldIds.onChange}
        error={fieldState.error?.message}
      />
      {item?.status === 'archived' && (
        <Notice
          tone="neutral"
          icon="archive-outline"
          message="It is archived, so it stays hidden until you restore it."
        />
      )}
      {ending.length > 0 && <Notice tone="warning" message={ending.join(' ')} />}
      <FormTextField
        control={control}
        name="careNote"
        label="Care note (optional)"
        placeholder="How to use it, clean it or bring it back"
        maxCharacters={limits.careNote}
        multiline
      />
    </>
  );
}
