import { api } from '@folds/contract';

import { useRead } from '@/hooks/useRead';

import { AskButton } from './AskButton';

/** Reads the item afresh, since it may have moved to another Fold or be out with someone else. */
export function AskAgain({ itemId }: { itemId: string }) {
  const { data: item } = useRead(api.getItem, { params: { id: itemId } });
  return item ? <AskButton item={item} label="Ask again" /> : null;
}
