import { api, type ItemCard } from '@folds/contract';

import { cachedRow } from '@/hooks/usePages';
import { useRead } from '@/hooks/useRead';

/** One item. The owner's opens at once with its row from the Items tab. */
export const useItem = (id: string) =>
  useRead(
    api.getItem,
    { params: { id } },
    { placeholderData: () => cachedRow(api.listMyItems, id) }
  );

/** What a Fold's grid last showed of an item, to show while the rest is on its way. */
export const cachedCard = (id: string): ItemCard | undefined => cachedRow(api.listFoldItems, id);
