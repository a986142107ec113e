import { api, type Incident, type Resolution } from '@folds/contract';

import { useChange } from '@/hooks/useChange';

export function useResolving({ id, proposalVersion }: Incident) {
  const params = { id };
  const accept = useChange(api.acceptResolution, { updates: api.getIncident });
  const propose = useChange(api.proposeResolution, { updates: api.getIncident });
  const close = useChange(api.closeIncident, { updates: api.getIncident });

  return {
    busy: accept.isPending || propose.isPending || close.isPending,
    accept: () => accept.mutate({ params, body: { proposalVersion } }),
    propose: (proposal: Resolution, onSuccess: () => void) =>
      propose.mutate({ params, body: { proposal } }, { onSuccess }),
    close: () => close.mutate({ params }),
  };
}
