import type { Caller } from '../../platform/database/gateway';
import { conflict } from '../../platform/errors';
import { requireMyFolds } from '../items/audience';
import { getItem } from '../items/detail';
import { lockItemFor } from '../items/guard';

/** A trigger marks the item and declines its pending requests. */
export async function startOffer(caller: Caller, itemId: string, foldId: string) {
  await requireMyFolds(caller, [foldId]);
  await lockItemFor(caller, itemId, 'pass-along');
  const { foldIds } = await getItem(caller, itemId);
  if (!foldIds.includes(foldId)) throw conflict('Share this item with that Fold first.');

  await caller.db.insertInto('passOffers').values({ itemId, foldId }).execute();
  return getItem(caller, itemId);
}

export async function endOffer(caller: Caller, itemId: string) {
  await lockItemFor(caller, itemId, 'end-pass-along');
  await caller.db.deleteFrom('passOffers').where('itemId', '=', itemId).execute();
}
