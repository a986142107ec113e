import { api } from '@folds/contract';
import { useEffect } from 'react';

import { useMe } from '@/hooks/useMe';
import { usePages } from '@/hooks/usePages';
import { useScreenFocused } from '@/hooks/useScreenFocused';

import { forgetUnshared } from '../unshared';

/** A Fold's items that match `q`, or only those of them that are available now. */
export function useFoldItems(id: string, q: string, available: boolean) {
  const myId = useMe().data?.id;
  const items = usePages(api.listFoldItems, {
    params: { id },
    query: { q, available: available ? 'true' : undefined },
  });

  const isWhole = useScreenFocused() && !q && !available && !items.isPlaceholderData;
  const grid = isWhole ? items.data : undefined;
  useEffect(() => grid && forgetUnshared(id, grid, myId), [id, grid, myId]);
  return items;
}
