import { api, limits } from '@folds/contract';
import { zodResolver } from '@hookform/resolvers/zod';
import { useForm } from 'react-hook-form';
import { z } from 'zod';

import { useChange } from '@/hooks/useChange';
import { useRead } from '@/hooks/useRead';
import { endSession } from '@/services/session';
import { showSuccess } from '@/stores/toasts';

const confirmation = z.object({
  word: z.string().regex(/^\s*DELETE\s*$/i, 'Type the word DELETE to go ahead.'),
});

async function sayGoodbye(): Promise<void> {
  await endSession();
  showSuccess('Your account has been deleted.');
}

export function useAccountDeletion() {
  const form = useForm({ resolver: zodResolver(confirmation), defaultValues: { word: '' } });
  const deletion = useChange(api.deleteMe);
  // Read rather than kept from a refusal, so they show before any typing and go as they come back.
  const open = useRead(api.listLoans, { query: { limit: limits.maxPageSize } });

  return {
    control: form.control,
    loansOut: open.data?.data.filter(({ state }) => ['handed_off', 'returning'].includes(state)),
    deleting: deletion.isPending,
    submit: form.handleSubmit(() => deletion.mutate({}, { onSuccess: () => void sayGoodbye() })),
  };
}
