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
  const listed = db
    .selectFrom('foldCards as card')
    .select([...cardColumns, 'listedAt'])
    .where('foldId', '=', foldId)
    .where(nameMatches(patterns))
    .$if(available === true, (query) => query.where('availability', '=', 'available'))
    .$call(newestFirst(span, 'listedAt'));

  const { limit } = span;
  // With no join or grouping between them, the aggregates get the rows in the subquery's order.
  return db
    .selectFrom(listed.as('card'))
    .select([
      sql<string | null>`array_to_string((array_agg(${cardJson}))[1 : ${limit}], ',')`.as('cards'),
      sql<string>`(array_agg(listed_at))[${limit}]`.as('lastTime'),
      sql<string>`(array_agg(id))[${limit}]`.as('lastId'),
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
