import { sql } from 'kysely';

import type { Api, InputOf, ItemCard, Page } from '@folds/contract';

import type { Caller } from '../../platform/database/gateway';
import { NEWEST, readCursor, timeAndId, toPage } from '../../platform/database/paging';
import { getFold } from '../folds/folds';

import { nameMatches } from './search';

export const cardColumns = [
  'card.id',
  'card.ownerId',
  'card.name',
  'card.photoPath',
  'card.status',
  'card.availability',
  'card.dueDate',
  'card.actions',
] as const;

export async function listFoldItems(
  caller: Caller,
  foldId: string,
  { cursor, limit, q, available }: InputOf<Api['listFoldItems']>['query']
): Promise<Page<ItemCard>> {
  const [time, id] = readCursor(cursor, timeAndId) ?? NEWEST;
  const rows = await caller.db
    .selectFrom('itemVisibility')
    .innerJoin('itemCards as card', 'card.id', 'itemId')
    .select([...cardColumns, 'listedAt'])
    .where('foldId', '=', foldId)
    .where(sql<boolean>`not hidden and (listed_at, item_id) < (${time}, ${id})`)
    .$if(Boolean(q), (query) => query.where(nameMatches(q ?? '')))
    .$if(available === true, (query) => query.where('availability', '=', 'available'))
    .orderBy('listedAt', 'desc')
    .orderBy('itemId', 'desc')
    .limit(limit + 1)
    .execute();

  // Only an empty page could be a Fold that is hidden or missing.
  if (rows.length === 0) await getFold(caller, foldId);
  return toPage(
    rows,
    limit,
    (row) => [row.listedAt, row.id],
    ({ listedAt, ...card }) => card
  );
}
