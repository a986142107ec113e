import { api, commentInput } from '@folds/contract';
import { zodResolver } from '@hookform/resolvers/zod';
import { useForm } from 'react-hook-form';

import { useChange } from '@/hooks/useChange';
import { useLeaveGuard } from '@/hooks/useLeaveGuard';

export function useCommentForm(id: string) {
  const form = useForm({ resolver: zodResolver(commentInput), defaultValues: { body: '' } });
  useLeaveGuard(form.formState.isDirty);
  const comment = useChange(api.commentOnIncident, { updates: api.getIncident, form });

  const send = form.handleSubmit((body) =>
    comment.mutate({ params: { id }, body }, { onSuccess: () => form.reset() })
  );

  return {
    control: form.control,
    hasDraft: form.formState.isDirty,
    sending: comment.isPending,
    send: () => send(),
  };
}
