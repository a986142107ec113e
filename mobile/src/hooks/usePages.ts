import type { Endpoint, Page, RequestOf, ResponseOf } from '@folds/contract';
import { useInfiniteQuery, type UseInfiniteQueryResult } from '@tanstack/react-query';

import { call } from '@/services/api';
import {
  holdsPages,
  keyOf,
  pagesKeyOf,
  queryClient,
  requestIn,
  type AnyRequest,
  type Pages,
} from '@/services/cache';

import { useScreenFocused } from './useScreenFocused';

type RowOf<E extends Endpoint> = ResponseOf<E> extends Page<infer Row> ? Row : never;

/** A list whose `data` is every row fetched so far. */
export type PagedQuery<Row> = UseInfiniteQueryResult<Row[]>;

const searchLifeMs = 60_000;

const rowsOf = <Row>({ pages }: Pages<Row>): Row[] => pages.flatMap((page) => page.data);

/** Reads a list page by page: `usePages(api.listLoans, { query: { tab } })`. */
export function usePages<E extends Endpoint>(
  endpoint: E,
  request: RequestOf<E>,
  options?: { enabled?: boolean }
): PagedQuery<RowOf<E>> {
  const { params, query } = request as AnyRequest;
  const search = query?.q || undefined;
  const tidied = { ...request, query: { ...query, q: search } };

  return useInfiniteQuery({
    queryKey: pagesKeyOf(endpoint, tidied),
    queryFn: ({ pageParam: cursor }) =>
      call(endpoint, { ...tidied, query: { ...tidied.query, cursor } }) as Promise<Page<RowOf<E>>>,
    initialPageParam: undefined as string | undefined,
    getNextPageParam: (page) => page.next ?? undefined,
    select: rowsOf<RowOf<E>>,
    // While a search is typed, the rows of the last one stay up.
    placeholderData: (rows, last) =>
      search && last && requestIn(last.queryKey).params?.id === params?.id ? rows : undefined,
    gcTime: search ? searchLifeMs : Infinity,
    subscribed: useScreenFocused(),
    ...options,
  });
}

/** A row that a cached list already holds, so that its detail screen can open with something. */
export function cachedRow<E extends Endpoint>(list: E, id: string): RowOf<E> | undefined {
  return queryClient
    .getQueryCache()
    .findAll({ queryKey: keyOf(list), predicate: ({ queryKey }) => holdsPages(queryKey) })
    .sort((a, b) => b.state.dataUpdatedAt - a.state.dataUpdatedAt)
    .flatMap(({ state }) => (state.data ? rowsOf(state.data as Pages) : []))
    .find((row) => row.id === id) as RowOf<E> | undefined;
}
