import { sql } from 'kysely';

import type { Api, InputOf, Item, Page } from '@folds/contract';

import type { Caller } from '../../platform/database/gateway';
import type { Db } from '../../platform/database/kysely';
import { NEWEST, readCursor, timeAndId, toPage } from '../../platform/database/paging';
import { personIn } from '../../platform/database/person';
import { found } from '../../platform/errors';

import { cardColumns } from './grid';
import { nameMatches } from './search';

// None of these asks who the caller is: the row policies leave each person their own share.

const folds = sql<Item['folds']>`(
  select coalesce(json_agg(json_build_object('id', id, 'name', name, 'kind', kind) order by name), '[]')
  from item_visibility join folds on folds.id = fold_id where item_id = card.id)`;

const openLoans = sql<Item['openLoans']>`(
  select coalesce(json_agg(json_build_object(
    'id', id, 'state', state, 'borrower', ${personIn('loans.borrowerId')}, 'untilDate', until_date,
    'seenThrough', array(
      select fold_id from item_visibility join memberships using (fold_id)
      where item_id = loans.item_id and user_id = loans.borrower_id)
  ) order by is_active desc, created_at), '[]')
  from loans where item_id = card.id and is_open)`;

const passAlong = sql<Item['passAlong']>`(
  select json_build_object(
    'foldId', offer.fold_id,
    'ownerConfirmed', coalesce(bool_or(handed_over), false),
    'claims', coalesce(json_agg(
      json_build_object('claimant', ${personIn('claim.claimantId')}, 'chosen', chosen) order by at
    ) filter (where claimant_id is not null), '[]'))
  from pass_offers offer left join pass_claims claim using (item_id)
  where card.status = 'passing_along' and item_id = card.id group by offer.fold_id)`;

const selectItems = (db: Db) =>
  db
    .selectFrom('itemCards as card')
    .select([...cardColumns, 'careNote', 'createdAt', 'updatedAt'])
    .select([
      personIn('card.ownerId').as('owner'),
      folds.as('folds'),
      openLoans.as('openLoans'),
      passAlong.as('passAlong'),
    ]);

const toItem = (row: Omit<Item, 'foldIds'>): Item => ({
  ...row,
  foldIds: row.folds.map((fold) => fold.id),
});

export const getItem = async ({ db }: Caller, id: string): Promise<Item> =>
  toItem(found(await selectItems(db).where('id', '=', id).executeTakeFirst()));

export async function listMyItems(
  { db, userId }: Caller,
  { cursor, limit, q, archived }: InputOf<Api['listMyItems']>['query']
): Promise<Page<Item>> {
  const [time, id] = readCursor(cursor, timeAndId) ?? NEWEST;
  const rows = await selectItems(db)
    .where('ownerId', '=', userId)
    .where(sql<boolean>`(created_at, id) < (${time}, ${id})`)
    .$if(Boolean(q), (query) => query.where(nameMatches(q ?? '')))
    .$if(archived !== undefined, (query) =>
      query.where('status', archived ? '=' : '<>', 'archived')
    )
    .orderBy('createdAt', 'desc')
    .orderBy('id', 'desc')
    .limit(limit + 1)
    .execute();
  return toPage(rows, limit, (row) => [row.createdAt, row.id], toItem);
}
