import { limits, type Endpoint, type Page, type RequestOf, type ResponseOf } from '@folds/contract';
import { notifyManager, useInfiniteQuery } from '@tanstack/react-query';
import { useEffect, useRef } from 'react';
import useLatestCallback from 'use-latest-callback';

import { call } from '@/services/api';
import {
  holdsPages,
  isSameList,
  keyOf,
  pagesKeyOf,
  queryClient,
  type AnyRequest,
} from '@/services/cache';
import type { ApiError } from '@/services/errors';
import {
  pagesInView,
  rowsOf,
  type HeldPage,
  type PageParam,
  type Pages,
  type RowsInView,
} from '@/services/paging';

import { useScreenFocused } from './useScreenFocused';

type RowOf<E extends Endpoint> = ResponseOf<E> extends Page<infer Row> ? Row : never;

export interface PagedQuery<Row> {
  /** Every row fetched so far. */
  data: Row[] | undefined;
  error: ApiError | null;
  /** The rows are those of the last search or filter, while this one's are on their way. */
  isPlaceholderData: boolean;
  hasNextPage: boolean;
  isFetchingNextPage: boolean;
  fetchNextPage: () => Promise<unknown>;
  refetch: () => Promise<unknown>;
  /** A list that scrolls says what it shows. Those rows are kept fresh, and more follow in time. */
  show: (rows: RowsInView) => void;
}

const searchLifeMs = 60_000;
const rowsAhead = 20;
const top: RowsInView = { first: 0, last: limits.pageSize - 1 };

/** Reads a list page by page: `usePages(api.listLoans, { query: { tab } })`. */
export function usePages<E extends Endpoint>(
  endpoint: E,
  request: RequestOf<E>,
  options?: { enabled?: boolean }
): PagedQuery<RowOf<E>> {
  const { query } = request as AnyRequest;
  const search = query?.q || undefined;
  const tidied = { ...request, query: { ...query, q: search } };
  const queryKey = pagesKeyOf(endpoint, tidied);
  const focused = useScreenFocused();
  const view = useRef<RowsInView>(undefined);

  async function readPage({ index, cursor }: PageParam): Promise<HeldPage<RowOf<E>>> {
    const pages = queryClient.getQueryData<Pages<RowOf<E>>>(queryKey)?.pages ?? [];
    const held = pages[index];
    if (held && !pagesInView(pages, view.current ?? top).includes(held)) {
      return { ...held, stale: true };
    }
    const page = await call(endpoint, { ...tidied, query: { ...tidied.query, cursor } });
    return page as Page<RowOf<E>>;
  }

  const {
    data,
    error,
    isPlaceholderData,
    hasNextPage,
    isFetchingNextPage,
    fetchNextPage,
    refetch,
  } = useInfiniteQuery({
    queryKey,
    queryFn: ({ pageParam }) => readPage(pageParam),
    initialPageParam: { index: 0 } as PageParam,
    getNextPageParam: ({ next }, { length }) => (next ? { index: length, cursor: next } : null),
    select: rowsOf<RowOf<E>>,
    placeholderData: (list, last) =>
      last && isSameList(last.queryKey, queryKey) && list?.pages[0]?.data.length ? list : undefined,
    gcTime: search ? searchLifeMs : Infinity,
    subscribed: focused,
    ...options,
  });

  const keepUp = useLatestCallback(() => {
    const state = queryClient.getQueryState<Pages>(queryKey);
    if (!focused || !view.current || !state?.data) return;
    if (state.error || state.fetchStatus !== 'idle') return;

    const { pages } = state.data;
    const rowsLeft = pages.reduce((rows, page) => rows + page.data.length, 0) - view.current.last;
    if (pagesInView(pages, view.current).some(({ stale }) => stale)) void refetch();
    else if (rowsLeft <= rowsAhead && pages.at(-1)?.next) void fetchNextPage();
  });

  // Scrolling goes on during a fetch. Listening to the cache, unlike `isFetching`, redraws no row.
  useEffect(
    () =>
      queryClient.getQueryCache().subscribe(
        notifyManager.batchCalls((event) => {
          if (event.type === 'updated' && event.action.type === 'success') keepUp();
        })
      ),
    [keepUp]
  );

  function show(rows: RowsInView) {
    view.current = rows;
    keepUp();
  }

  return {
    data,
    error,
    isPlaceholderData,
    hasNextPage,
    isFetchingNextPage,
    fetchNextPage,
    refetch,
    show,
  };
}

/** A row that a cached list already holds, so that its detail screen can open with something. */
export function cachedRow<E extends Endpoint>(list: E, id: string): RowOf<E> | undefined {
  return queryClient
    .getQueryCache()
    .findAll({ queryKey: keyOf(list), predicate: ({ queryKey }) => holdsPages(queryKey) })
    .sort((a, b) => b.state.dataUpdatedAt - a.state.dataUpdatedAt)
    .flatMap(({ state }) => (state.data as Pages | undefined)?.pages ?? [])
    .flatMap((page) => page.data)
    .find((row) => row.id === id) as RowOf<E> | undefined;
}
