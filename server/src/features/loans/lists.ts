import { sql } from 'kysely';
import { z } from 'zod';

import { calendarDate, id } from '@folds/contract';
import type { LoanSummary, LoanTab, Page, PageQuery } from '@folds/contract';

import type { Caller } from '../../platform/database/gateway';
import { newestFirst, readCursor, spanOf, toPage, withSpare } from '../../platform/database/paging';
import type { Span } from '../../platform/database/paging';
import { me } from '../../platform/database/person';
import { statement } from '../../platform/database/statement';
import type { Param } from '../../platform/database/statement';
import { getCard, requireItemAction } from '../items/guard';

import { isOverdue, selectLoans, toLoanSummary } from './detail';
import type { LoanRow } from './detail';

const pageOfLoans = (
  { now }: Caller,
  rows: LoanRow[],
  { limit }: PageQuery,
  keyOf: (row: LoanRow) => unknown
) => toPage(rows, limit, keyOf, (row) => toLoanSummary(row, now));

/** Overdue first, then by the day that each is due back. */
const urgency = sql`not ${isOverdue}, until_date, id`;
const urgencyKey = z.tuple([z.boolean(), calendarDate, id]);
const MOST_URGENT = [false, '-infinity', '00000000-0000-0000-0000-000000000000'] as const;

interface OpenSpan {
  lending: boolean;
  borrowing: boolean;
  onTime: boolean;
  afterDate: Param<string>;
  afterId: Param<string>;
  limit: Param<number>;
}

const openLoans = statement((db, span: OpenSpan) =>
  selectLoans(db)
    .where(
      sql<boolean>`is_open and (${urgency}) > (${span.onTime}, ${span.afterDate}, ${span.afterId})`
    )
    .$if(span.lending, (query) => query.where('ownerId', '=', me))
    .$if(span.borrowing, (query) => query.where('borrowerId', '=', me))
    .orderBy(urgency)
    .limit(withSpare(span.limit))
);

async function listOpen(caller: Caller, page: PageQuery, tab?: LoanTab) {
  const [onTime, afterDate, afterId] = readCursor(page.cursor, urgencyKey) ?? MOST_URGENT;
  const rows = await openLoans(caller, {
    lending: tab === 'lending',
    borrowing: tab === 'borrowing',
    onTime,
    afterDate,
    afterId,
    limit: page.limit,
  });
  return pageOfLoans(caller, rows, page, (row) => [!row.overdue, row.untilDate, row.id]);
}

const pastLoans = statement((db, span: Span) => {
  const latest = newestFirst(span, 'updatedAt');
  // One page from each role's own index, so that a long history costs no more than a short one.
  const pageAs = (party: 'ownerId' | 'borrowerId') =>
    db
      .selectFrom('loans')
      .select('id')
      .where(party, '=', me)
      .where(sql<boolean>`not is_open`)
      .$call(latest);
  return selectLoans(db)
    .where(sql<boolean>`id = any (array${pageAs('ownerId')} || array${pageAs('borrowerId')})`)
    .$call(latest);
});

async function listHistory(caller: Caller, page: PageQuery) {
  const rows = await pastLoans(caller, spanOf(page));
  return pageOfLoans(caller, rows, page, (row) => [row.updatedAt, row.id]);
}

export const listLoans = (
  caller: Caller,
  { tab, ...page }: PageQuery & { tab?: LoanTab }
): Promise<Page<LoanSummary>> =>
  tab === 'history' ? listHistory(caller, page) : listOpen(caller, page, tab);

const itemLoans = statement((db, { itemId, ...span }: { itemId: Param<string> } & Span) =>
  selectLoans(db)
    .where('itemId', '=', itemId)
    .where('ownerId', '=', me)
    .$call(newestFirst(span, 'createdAt'))
);

export async function listItemLoans(caller: Caller, itemId: string, page: PageQuery) {
  const span = spanOf(page);
  requireItemAction(caller, await getCard(caller, itemId), 'edit');
  const rows = await itemLoans(caller, { itemId, ...span });
  return pageOfLoans(caller, rows, page, (row) => [row.createdAt, row.id]);
}
