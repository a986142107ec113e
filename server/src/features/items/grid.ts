import { sql } from 'kysely';

import type { Api, InputOf, ItemCard, Page } from '@folds/contract';

import type { Caller } from '../../platform/database/gateway';
import { newestFirst, spanOf, writeCursor } from '../../platform/database/paging';
import type { Span } from '../../platform/database/paging';
import { statement } from '../../platform/database/statement';
import type { Param } from '../../platform/database/statement';
import { JsonText } from '../../platform/http/json-text';
import { getFold } from '../folds/folds';

import { cardColumns, cardJson } from './card';
import { nameMatches, patternsOf } from './search';

interface Filters {
  foldId: Param<string>;
  patterns?: Param<string[]>;
  available?: boolean;
}

/** The busiest query of all, so the database writes the page's JSON and the server passes it on. */
const gridPage = statement((db, { foldId, patterns, available, ...span }: Filters & Span) => {
  // The limit keeps this a lookup for each listing in turn, which stops once the page is full.
  const card = db
    .selectFrom('itemCards as card')
    .select(cardColumns)
    .where(sql<boolean>`id = item_id`)
    .$if(available === true, (query) => query.where('availability', '=', 'available'))
    .limit(sql.lit(1));
  const listed = db
    .selectFrom('itemVisibility')
    .crossJoinLateral(card.as('card'))
    .selectAll('card')
    .select([
      'listedAt',
      sql`row_number() over (order by listed_at desc, item_id desc)`.as('place'),
    ])
    .where('foldId', '=', foldId)
    .where(sql<boolean>`not hidden`)
    .where(nameMatches(patterns))
    .$call(newestFirst(span, 'listedAt', 'itemId'));

  const { limit } = span;
  return db
    .selectFrom(listed.as('card'))
    .select([
      sql<string | null>`string_agg(${cardJson}, ',') filter (where place <= ${limit})`.as('cards'),
      sql<string>`min(listed_at) filter (where place = ${limit})`.as('lastTime'),
      sql<string>`min(card.id::text) filter (where place = ${limit})`.as('lastId'),
      sql<boolean>`count(*) > ${limit}`.as('more'),
    ]);
});

export async function listFoldItems(
  caller: Caller,
  foldId: string,
  { q, available, ...query }: InputOf<Api['listFoldItems']>['query']
): Promise<JsonText<Page<ItemCard>>> {
  const filters = { foldId, patterns: patternsOf(q), available };
  const [page] = await gridPage(caller, { ...filters, ...spanOf(query) });

  // Only an empty page could be a Fold that is hidden or missing.
  if (!page?.cards) await getFold(caller, foldId);
  const next = page?.more ? writeCursor([page.lastTime, page.lastId]) : null;
  return new JsonText(`{"data":[${page?.cards ?? ''}],"next":${JSON.stringify(next)}}`);
}
