import { api, foldInput, type Fold } from '@folds/contract';
import { zodResolver } from '@hookform/resolvers/zod';
import { useEffect } from 'react';
import { useForm } from 'react-hook-form';

import { useChange } from '@/hooks/useChange';

/** Edits `fold`, or without one makes a new Fold. It starts afresh each time it is opened. */
export function useFoldForm(
  fold: Fold | undefined,
  open: boolean,
  onSuccess: (fold: Fold) => void
) {
  const form = useForm({ resolver: zodResolver(foldInput) });
  const create = useChange(api.createFold, { updates: api.getFold, form });
  const update = useChange(api.updateFold, { updates: api.getFold, form });
  const saving = create.isPending || update.isPending;

  const { reset } = form;
  const { name = '', kind } = fold ?? {};
  useEffect(() => {
    if (open) reset({ name, kind });
  }, [open, name, kind, reset]);

  const save = form.handleSubmit((body) => {
    if (saving) return;
    if (fold) update.mutate({ params: { id: fold.id }, body }, { onSuccess });
    else create.mutate({ body }, { onSuccess });
  });

  return { form, saving, save: () => save() };
}
