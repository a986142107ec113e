import { api, type Fold, type Home, type Item } from '@folds/contract';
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
  const isLost = (foldId?: string) => !mine.some(({ id }) => id === foldId);
  queryClient.removeQueries({
    type: 'inactive',
    predicate: ({ queryKey }) =>
      String(queryKey[0]).startsWith(api.getFold.path) && isLost(requestIn(queryKey).params?.id),
  });
  // An item can be opened from an alert or a link, without its Fold ever being read.
  queryClient.removeQueries({
    type: 'inactive',
    queryKey: keyOf(api.getItem),
    predicate: ({ state }) => (state.data as Item | undefined)?.foldIds.some(isLost) ?? false,
  });
}
