import { api } from '@folds/contract';

import { useSeen } from '@/features/notifications/hooks/useSeen';
import { useRead } from '@/hooks/useRead';

const refreshMs = { open: 5000, agreed: 2000, closed: false } as const;

/** One incident, kept fresh while the other party or the clock can still change it. */
export function useIncident(id: string) {
  const query = useRead(
    api.getIncident,
    { params: { id } },
    {
      refetchInterval: ({ state: { data } }) =>
        data !== undefined && !data.memberLeft && refreshMs[data.state],
    }
  );
  useSeen('incidentId', id, query.data);
  return query;
}
