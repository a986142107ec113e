import { sql } from 'kysely';

import type { Api, InputOf, Item, Page } from '@folds/contract';

import type { Caller } from '../../platform/database/gateway';
import type { Db } from '../../platform/database/kysely';
import { newestFirst, spanOf, toPage } from '../../platform/database/paging';
import type { Span } from '../../platform/database/paging';
import { me, personIn } from '../../platform/database/person';
import { statement } from '../../platform/database/statement';
import type { Param } from '../../platform/database/statement';
import { found } from '../../platform/errors';

import { cardColumns } from './card';
import { nameMatches, patternsOf } from './search';

// None of these asks who the caller is: the row policies leave each person their own share.

const folds = sql<Item['folds']>`(
  select coalesce(json_agg(
    json_build_object('id', id, 'name', folds.name, 'kind', kind) order by folds.name), '[]')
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

const itemById = statement((db, { id }: { id: Param<string> }) =>
  selectItems(db).where('id', '=', id)
);

export async function getItem(caller: Caller, id: string): Promise<Item> {
  const [row] = await itemById(caller, { id });
  return toItem(found(row));
}

interface Filters {
  patterns?: Param<string[]>;
  archived?: boolean;
}

const myItems = statement((db, { patterns, archived, ...span }: Filters & Span) =>
  selectItems(db)
    .where('ownerId', '=', me)
    .where(nameMatches(patterns))
    .$if(archived !== undefined, (query) =>
      query.where('status', archived ? '=' : '<>', 'archived')
    )
    .$call(newestFirst(span, 'createdAt'))
);

export async function listMyItems(
  caller: Caller,
  { q, archived, ...page }: InputOf<Api['listMyItems']>['query']
): Promise<Page<Item>> {
  const rows = await myItems(caller, { patterns: patternsOf(q), archived, ...spanOf(page) });
  return toPage(rows, page.limit, (row) => [row.createdAt, row.id], toItem);
}
