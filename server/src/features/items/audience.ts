import { sql } from 'kysely';

import type { Caller } from '../../platform/database/gateway';
import { forbidden, notFound } from '../../platform/errors';
import { getFold, holdMyFolds } from '../folds/folds';

const share = ({ db }: Caller, itemIds: string[], foldIds: string[]) =>
  sql`
    insert into item_visibility (item_id, fold_id)
    select item, fold from unnest(${itemIds}::uuid[]) item, unnest(${foldIds}::uuid[]) fold
    order by item on conflict do nothing`.execute(db);

/** A Fold that the caller is not in reads like one that does not exist. Holds them in the rest. */
export async function requireMyFolds(caller: Caller, foldIds: string[]) {
  await holdMyFolds(caller);
  const { mine } = await caller.db
    .selectNoFrom(sql<boolean>`${foldIds}::uuid[] <@ my_folds()`.as('mine'))
    .executeTakeFirstOrThrow();
  if (!mine) throw notFound();
}

export async function setAudience(caller: Caller, itemId: string, foldIds: string[]) {
  // Adding comes first, so that someone in both an old and a new Fold never loses sight of it.
  await share(caller, [itemId], foldIds);
  await caller.db
    .deleteFrom('itemVisibility')
    .where('itemId', '=', itemId)
    .where(sql<boolean>`fold_id <> all (${foldIds})`)
    .execute();
}

export async function shareItems(caller: Caller, foldId: string, itemIds: string[]) {
  await requireMyFolds(caller, [foldId]);
  await sql`select lock_item(item) from unnest(${itemIds.toSorted()}::uuid[]) item`.execute(
    caller.db
  );
  const items = await caller.db
    .selectFrom('items')
    .select('ownerId')
    .where(sql<boolean>`id = any (${itemIds})`)
    .execute();
  if (items.length < new Set(itemIds).size) throw notFound();
  if (items.some((item) => item.ownerId !== caller.userId)) {
    throw forbidden('You can share only your own items.');
  }
  await share(caller, itemIds, [foldId]);
  return getFold(caller, foldId);
}
