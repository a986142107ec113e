import AsyncStorage from '@react-native-async-storage/async-storage';
import { createAsyncStoragePersister } from '@tanstack/query-async-storage-persister';
import type { DehydrateOptions, QueryCacheNotifyEvent } from '@tanstack/react-query';
import {
  persistQueryClientRestore,
  persistQueryClientSave,
  type PersistedClient,
} from '@tanstack/react-query-persist-client';

import { config } from '@/config';

import { holdsPages, queryClient, requestIn } from './cache';
import type { Pages } from './paging';

const maxPages = 3;
/** Android cannot read back a stored value over 2 MB, and a character can take three bytes. */
const maxCharacters = 650_000;

/** The top of a list, as far as its last refresh reached. */
function firstPages({ pages, pageParams }: Pages): Pages {
  const end = pages.findIndex(({ stale }, index) => index === maxPages || (index > 0 && stale));
  const count = end === -1 ? pages.length : end;
  return { pages: pages.slice(0, count), pageParams: pageParams.slice(0, count) };
}

/** The latest reads that fit, each as its last good answer even if a refresh has since failed. */
function serialize({ clientState, ...client }: PersistedClient): string {
  let room = maxCharacters;
  const queries = clientState.queries
    .map(({ state, ...query }) => ({
      ...query,
      state: {
        ...state,
        data: holdsPages(query.queryKey) ? firstPages(state.data as Pages) : state.data,
        status: 'success',
        error: null,
        fetchFailureReason: null,
        fetchMeta: null,
        // The stored copy can trail the last change, so it is never trusted as fresh.
        isInvalidated: true,
      },
    }))
    .sort((a, b) => b.state.dataUpdatedAt - a.state.dataUpdatedAt)
    .filter((query) => {
      const size = JSON.stringify(query).length;
      if (size > room) return false;
      room -= size;
      return true;
    });
  return JSON.stringify({ ...client, clientState: { queries, mutations: [] } });
}

const persister = createAsyncStoragePersister({
  storage: AsyncStorage,
  key: 'folds.cache',
  serialize,
});

const dehydrateOptions: DehydrateOptions = {
  shouldDehydrateMutation: () => false,
  shouldDehydrateQuery: ({ queryKey, state }) =>
    state.data !== undefined && !requestIn(queryKey).query?.q,
};

/** A read that is only setting out, as when a screen opens, is no reason to store anything. */
const changesData = (event: QueryCacheNotifyEvent) =>
  event.type === 'removed' ||
  (event.type === 'updated' && ['success', 'setState'].includes(event.action.type));

let stopStoring: (() => void) | undefined;

/** Restores what this sign-in last read, and stores what it reads from now on. */
export async function openCache(sessionId: string): Promise<void> {
  const store = { queryClient, persister, buster: `${sessionId} ${config.appVersion}` };
  stopStoring?.();
  stopStoring = queryClient.getQueryCache().subscribe((event) => {
    if (changesData(event)) void persistQueryClientSave({ ...store, dehydrateOptions });
  });
  // An unreadable copy is discarded, and the server has it all anyway.
  await persistQueryClientRestore({ ...store, maxAge: Infinity }).catch(() => {});
}

export async function closeCache(): Promise<void> {
  // Clearing comes first, so that a write which is still waiting its turn stores nothing.
  queryClient.clear();
  stopStoring?.();
  await persister.removeClient();
}
