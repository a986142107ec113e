import { api, type Fold, type Home } from '@folds/contract';
import { create } from 'zustand';

import { keyOf, queryClient, requestIn } from '@/services/cache';
import { onSignOut } from '@/services/session';

/** The Fold that was taken away while it was on screen, until Home has explained it. */
export const useLostFold = create<{ lost?: { name?: string } }>(() => ({}));

export const dismissLostFold = () => useLostFold.setState({ lost: undefined });

onSignOut(dismissLostFold);

/** Takes a Fold off Home without waiting for the server to say so. */
export function dropFromHome(id: string): void {
  queryClient.setQueryData<Home>(
    keyOf(api.getHome),
    (home) => home && { ...home, folds: home.folds.filter((fold) => fold.id !== id) }
  );
}

/** Forgets all that was read of any Fold but these: its members, its code and its items. */
export function forgetOtherFolds(mine: Fold[]): void {
  const cache = queryClient.getQueryCache();
  const lost = cache.findAll({
    type: 'inactive',
    predicate: ({ queryKey }) =>
      String(queryKey[0]).startsWith(api.getFold.path) &&
      !mine.some(({ id }) => id === requestIn(queryKey).params?.id),
  });
  if (lost.length === 0) return;
  lost.forEach((query) => cache.remove(query));
  // An item does not say which Folds show it, so each must be read again.
  queryClient.removeQueries({ queryKey: keyOf(api.getItem), type: 'inactive' });
}
