import { api, type Departure, type Fold } from '@folds/contract';
import { useMutation } from '@tanstack/react-query';

import { call } from '@/services/api';
import { queryClient } from '@/services/cache';
import { confirm, type Question } from '@/stores/dialogs';
import { showToast } from '@/stores/toasts';

type Ask = (fold: Fold, departure: Departure) => Question;

/** Asks before someone goes from a Fold. The counts are read afresh, never from the cache. */
export function useConfirmDeparture(id: string) {
  const { mutate, isPending } = useMutation({
    mutationFn: (userId: string) =>
      Promise.all([
        call(api.getFold, { params: { id } }),
        call(api.previewDeparture, { params: { id, userId } }),
      ]),
    onError({ message, gone }) {
      if (gone) void queryClient.invalidateQueries();
      showToast({ message, tone: 'danger' });
    },
  });

  const confirmDeparture = (userId: string, ask: Ask, proceed: (fold: Fold) => void) =>
    mutate(userId, {
      async onSuccess([fold, departure]) {
        if (await confirm(ask(fold, departure))) proceed(fold);
      },
    });

  return { confirmDeparture, counting: isPending };
}
