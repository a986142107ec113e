import { api, type Loan } from '@folds/contract';

import { useSeen } from '@/features/notifications/hooks/useSeen';
import { cachedRow } from '@/hooks/usePages';
import { useRead } from '@/hooks/useRead';
import { useOnline } from '@/stores/connection';

/** At a handoff or a return the two stand face to face, and cannot wait for the next alert. */
const doorstepIntervalMs = 3000;
const atDoorstep = (loan?: Loan) => loan?.state === 'accepted' || loan?.state === 'returning';

/** One loan. Until it arrives, a list's copy stands in, with no `events`. */
export function useLoan(id: string) {
  const online = useOnline();
  const { data, error, refetch } = useRead(
    api.getLoan,
    { params: { id } },
    { refetchInterval: ({ state }) => online && atDoorstep(state.data) && doorstepIntervalMs }
  );

  useSeen('loanId', id, data?.updatedAt);

  const row = data ? undefined : cachedRow(api.listLoans, id);
  const loan: Loan | undefined =
    data ?? (row && { ...row, events: [], canSeeItem: false, canAskAgain: false });
  return { data: loan, error, refetch };
}
