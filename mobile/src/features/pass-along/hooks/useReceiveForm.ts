import { api, itemInput, type Item } from '@folds/contract';
import { zodResolver } from '@hookform/resolvers/zod';
import { useController, useForm } from 'react-hook-form';

import { useChange } from '@/hooks/useChange';

const receiveForm = itemInput.pick({ foldIds: true });

export function useReceiveForm({ id }: Item, onSuccess: () => void) {
  const form = useForm({ resolver: zodResolver(receiveForm), defaultValues: { foldIds: [] } });
  const { field, fieldState } = useController({ control: form.control, name: 'foldIds' });
  const receive = useChange(api.confirmPassAlong, { updates: api.getItem, form });
  const save = form.handleSubmit((body) => receive.mutate({ params: { id }, body }, { onSuccess }));

  return {
    foldIds: { value: field.value, onChange: field.onChange, error: fieldState.error?.message },
    saving: receive.isPending,
    save: () => save(),
  };
}
