import { api, type Item } from '@folds/contract';

import { useChange } from '@/hooks/useChange';

export function useClaim({ id }: Item) {
  const params = { id };
  const claim = useChange(api.claimItem);
  const withdraw = useChange(api.withdrawClaim);
  return {
    busy: claim.isPending || withdraw.isPending,
    claim: () => claim.mutate({ params }),
    withdraw: () => withdraw.mutate({ params }),
  };
}
