import { api } from '@folds/contract';

import { useRead } from '@/hooks/useRead';

/** Whether I have listed anything that could be shared with another Fold. */
export function useHasItems(): boolean {
  const { data } = useRead(api.listMyItems, { query: { limit: 1, archived: 'false' } });
  return Boolean(data?.data.length);
}
