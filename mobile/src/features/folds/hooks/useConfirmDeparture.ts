import { api, type Departure, type Fold } from '@folds/contract';

import { useFreshRead } from '@/hooks/useFreshRead';
import { call } from '@/services/api';
import { confirm, type Question } from '@/stores/dialogs';

type Ask = (fold: Fold, departure: Departure) => Question;

/** Asks before someone goes from a Fold, with the counts as they are now. */
export function useConfirmDeparture(id: string) {
  const { run, reading } = useFreshRead((userId: string) =>
    Promise.all([
      call(api.getFold, { params: { id } }),
      call(api.previewDeparture, { params: { id, userId } }),
    ])
  );

  const confirmDeparture = (userId: string, ask: Ask, proceed: (fold: Fold) => void) =>
    run(userId, async ([fold, departure]) => {
      if (await confirm(ask(fold, departure))) proceed(fold);
    });

  return { confirmDeparture, counting: reading };
}
