import { api, type Trip } from '@folds/contract';

import { useChange } from '@/hooks/useChange';

/** Changes to one trip's checklist. Quick taps reach the server in the order that they were made. */
export function useTripItem({ id }: Trip) {
  const put = useChange(api.putTripItem, { updates: api.getTrip, inTurn: true });
  const remove = useChange(api.removeTripItem, { inTurn: true });
  return {
    /** What was last asked for, until the server has answered. */
    pendingPacked: put.isPending ? put.variables.body.packed : undefined,
    busy: put.isPending || remove.isPending,
    put: (loanId: string, packed: boolean, onSuccess?: () => void) =>
      put.mutate({ params: { id, loanId }, body: { packed } }, { onSuccess }),
    remove: (loanId: string) => remove.mutate({ params: { id, loanId } }),
  };
}
