import { api, limits } from '@folds/contract';

import { useRead } from '@/hooks/useRead';

/** Everyone in a Fold, longest-standing first. One page holds them all. */
export function useMembers(id: string) {
  const { data, error, refetch } = useRead(api.listMembers, {
    params: { id },
    query: { limit: limits.maxPageSize },
  });
  return { data: data?.data, error, refetch };
}
