import { api, type Fold } from '@folds/contract';
import { zodResolver } from '@hookform/resolvers/zod';
import { getStringAsync } from 'expo-clipboard';
import { useController, useForm } from 'react-hook-form';

import { useChange } from '@/hooks/useChange';

import { codeAfterEdit } from '../typedCode';

const refusals = ['invite_unknown', 'invite_expired', 'fold_full', 'too_often', 'limit_reached'];

export function useJoinForm(linkedCode: string, onSuccess: (fold: Fold) => void) {
  const form = useForm({
    resolver: zodResolver(api.joinFold.body),
    defaultValues: { code: codeAfterEdit('', linkedCode) ?? '' },
    reValidateMode: 'onSubmit',
  });
  const { field, fieldState } = useController({ control: form.control, name: 'code' });
  const explain = (message: string) => form.setError('code', { message });

  const { mutate, isPending } = useChange(api.joinFold, {
    updates: api.getFold,
    form,
    handles({ code, message }) {
      const isRefusal = refusals.includes(code);
      if (isRefusal) explain(message);
      return isRefusal;
    },
  });

  function enter(code: string | undefined) {
    if (code === undefined) return explain('There’s no invite code in what you pasted.');
    form.clearErrors();
    field.onChange(code);
  }

  const submit = form.handleSubmit((body) => isPending || mutate({ body }, { onSuccess }));

  return {
    code: field.value,
    error: fieldState.error?.message,
    joining: isPending,
    edit: (text: string) => enter(codeAfterEdit(field.value, text)),
    paste: () =>
      getStringAsync().then(
        (text) => enter(codeAfterEdit('', text) || undefined),
        () => explain('The clipboard couldn’t be read. Paste into the boxes, or type the code.')
      ),
    join: () => submit(),
  };
}
