import type { Endpoint, RequestOf, ResponseOf } from '@folds/contract';
import { useQuery, type UseQueryOptions, type UseQueryResult } from '@tanstack/react-query';

import { call, type Arguments } from '@/services/api';
import { keyOf } from '@/services/cache';

import { useScreenFocused } from './useScreenFocused';

type ReadOptions<Data> = Pick<
  UseQueryOptions<Data>,
  'enabled' | 'staleTime' | 'refetchInterval' | 'placeholderData'
>;

/**
 * Reads one thing: `useRead(api.getLoan, { params: { id } })`. What is cached shows at once, and
 * is refetched whenever the screen or the app comes to the front.
 */
export function useRead<E extends Endpoint>(
  endpoint: E,
  ...[request = {} as RequestOf<E>, options]: Arguments<RequestOf<E>, ReadOptions<ResponseOf<E>>>
): UseQueryResult<ResponseOf<E>> {
  return useQuery<ResponseOf<E>>({
    queryKey: keyOf(endpoint, request),
    queryFn: () => call(endpoint, request),
    subscribed: useScreenFocused(),
    ...options,
  });
}
