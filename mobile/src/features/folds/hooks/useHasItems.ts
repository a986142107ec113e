import { api } from '@folds/contract';

import { useRead } from '@/hooks/useRead';

/** Whether I have listed anything that could be shared with another Fold. */
export function useHasItems(enabled = true) {
  const { data, refetch } = useRead(
    api.listMyItems,
    { query: { limit: 1, archived: 'false' } },
    { enabled }
  );
  return {
    hasItems: Boolean(data?.data.length),
    /** The same, but it waits for an answer that has yet to arrive. */
    async findOut() {
      const page = data ?? (await refetch({ cancelRefetch: false })).data;
      return Boolean(page?.data.length);
    },
  };
}
