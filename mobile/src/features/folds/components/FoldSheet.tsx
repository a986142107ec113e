import { foldKind, limits, type Fold } from '@folds/contract';
import { useController } from 'react-hook-form';

import { Button } from '@/components/Button';
import { Chips } from '@/components/Chips';
import { FormTextField } from '@/components/FormTextField';
import { Sheet } from '@/components/Sheet';

import { useFoldForm } from '../hooks/useFoldForm';
import { foldKinds } from '../kinds';

const kindOptions = foldKind.options.map((value) => ({ value, ...foldKinds[value] }));

interface FoldSheetProps {
  open: boolean;
  onClose: () => void;
  /** The Fold to edit. Without one, the sheet creates a Fold. */
  fold?: Fold;
  /** Runs once the sheet has saved and asked to close. */
  onSaved?: (fold: Fold) => void;
}

export function FoldSheet({ open, onClose, fold, onSaved }: FoldSheetProps) {
  const { form, saving, save } = useFoldForm(fold, open, (saved) => {
    onClose();
    onSaved?.(saved);
  });
  const { field: kind, fieldState } = useController({ control: form.control, name: 'kind' });

  return (
    <Sheet
      title={fold ? 'Edit Fold' : 'New Fold'}
      open={open}
      onClose={onClose}
      dirty={Boolean(form.formState.dirtyFields.name)}>
      <Chips
        label="Kind"
        options={kindOptions}
        value={kind.value}
        onChange={kind.onChange}
        error={fieldState.error?.message}
      />
      <FormTextField
        control={form.control}
        name="name"
        label="Name"
        placeholder={`For example, ${foldKinds[kind.value ?? 'neighbors'].nameHint}`}
        hint={
          fold
            ? 'Every member will see the change. Loans already made keep the old name.'
            : 'Only the people you invite will see this Fold.'
        }
        maxCharacters={limits.foldName}
        autoCapitalize="words"
        autoComplete="off"
        returnKeyType="done"
        onSubmitEditing={save}
      />
      <Button label={fold ? 'Save' : 'Create Fold'} changes loading={saving} onPress={save} />
    </Sheet>
  );
}
