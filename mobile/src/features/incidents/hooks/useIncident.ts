import { api } from '@folds/contract';

import { useRead } from '@/hooks/useRead';

const refreshMs = { open: 5000, agreed: 2000, closed: false } as const;

/** One incident, kept fresh while the other party or the clock can still change it. */
export const useIncident = (id: string) =>
  useRead(
    api.getIncident,
    { params: { id } },
    {
      refetchInterval: ({ state: { data } }) =>
        data !== undefined && !data.memberLeft && refreshMs[data.state],
    }
  );
