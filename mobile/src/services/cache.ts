import type { Endpoint, RequestOf } from '@folds/contract';
import { hashKey, QueryCache, QueryClient, type QueryKey } from '@tanstack/react-query';

import type { ApiError } from './errors';
import type { Pages } from './paging';

declare module '@tanstack/react-query' {
  interface Register {
    defaultError: ApiError;
  }
}

/** Any endpoint's request, for code that serves them all. */
export interface AnyRequest {
  params?: Record<string, string>;
  query?: Record<string, unknown>;
  body?: unknown;
}

/** The key of one read. As a filter it matches every read that has at least this much request. */
export const keyOf = <E extends Endpoint>(
  endpoint: E,
  request?: RequestOf<E> | Partial<RequestOf<E>>
) => [endpoint.path, request ?? {}] as const;

/** The key of a list that is read page by page. `keyOf` as a filter matches it too. */
export const pagesKeyOf = <E extends Endpoint>(endpoint: E, request: RequestOf<E>) =>
  [...keyOf(endpoint, request), 'pages'] as const;

export const requestIn = (key: QueryKey) => key[1] as AnyRequest;
export const holdsPages = (key: QueryKey): boolean => key[2] === 'pages';

function listIn(key: QueryKey): string {
  const { params, query } = requestIn(key);
  return hashKey([key[0], params, { ...query, q: undefined, available: undefined }]);
}

/** A search or a filter narrows a list, but another tab, shelf or Fold is another list. */
export const isSameList = (a: QueryKey, b: QueryKey): boolean => listIn(a) === listIn(b);

export const queryClient = new QueryClient({
  defaultOptions: {
    queries: {
      gcTime: Infinity,
      // Offline, a read fails at once and keeps what it had, rather than waiting unseen.
      networkMode: 'always',
      refetchOnReconnect: true,
      retry: (failures, error) => failures < 1 && error.transient && error.code !== 'timeout',
    },
    mutations: { networkMode: 'always', gcTime: 0 },
  },
  queryCache: new QueryCache({
    onError(error, query) {
      if (!error.gone) return;
      query.setState({ data: undefined });
      forgetRecord(query.queryKey[0] as string, requestIn(query.queryKey));
    },
  }),
});

/** If `path` names one record, drops it from every list, with all that was read beneath it. */
export function forgetRecord(path: string, { params }: AnyRequest): void {
  const id = params?.id;
  if (!path.endsWith('/:id') || !id) return;

  queryClient.removeQueries({
    predicate: (query) => requestIn(query.queryKey).params?.id === id && !query.isActive(),
  });
  queryClient.setQueriesData<Pages>(
    { predicate: ({ queryKey }) => holdsPages(queryKey) },
    (list) =>
      list && {
        ...list,
        pages: list.pages.map((page) => ({
          ...page,
          data: page.data.filter((row) => row.id !== id),
        })),
      }
  );
}

/** Hears each time that a read of `endpoint` is dropped from the cache. */
export function onForgotten(endpoint: Endpoint, listener: () => unknown): void {
  queryClient.getQueryCache().subscribe(({ type, query }) => {
    if (type === 'removed' && (query.queryKey as QueryKey)[0] === endpoint.path) listener();
  });
}
