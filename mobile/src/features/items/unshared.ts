import { api, type Item, type ItemCard } from '@folds/contract';

import { keyOf, queryClient } from '@/services/cache';
import { rowsOf, type Pages } from '@/services/paging';

/**
 * Forgets what was read of other people's items that a Fold's unfiltered grid no longer lists.
 * One that is only further down the grid goes too, which costs no more than reading it again.
 */
export function forgetUnshared(foldId: string, grid: ItemCard[], myId?: string): void {
  const listed = new Set(grid.map(({ id }) => id));
  const isUnlisted = ({ id, ownerId }: ItemCard) => ownerId !== myId && !listed.has(id);

  queryClient.removeQueries({
    type: 'inactive',
    queryKey: keyOf(api.getItem),
    predicate({ state }) {
      const item = state.data as Item | undefined;
      return item !== undefined && item.foldIds.includes(foldId) && isUnlisted(item);
    },
  });
  queryClient.removeQueries({
    type: 'inactive',
    queryKey: keyOf(api.listFoldItems, { params: { id: foldId } }),
    predicate: ({ state }) =>
      state.data !== undefined && rowsOf(state.data as Pages<ItemCard>).some(isUnlisted),
  });
}
