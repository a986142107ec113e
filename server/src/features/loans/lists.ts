import { sql } from 'kysely';
import { z } from 'zod';

import { calendarDate, id } from '@folds/contract';
import type { LoanSummary, LoanTab, Page, PageQuery } from '@folds/contract';

import type { Caller } from '../../platform/database/gateway';
import { NEWEST, readCursor, timeAndId, toPage } from '../../platform/database/paging';
import { getCard, requireItemAction } from '../items/guard';

import { isOverdue, selectLoans, toLoanSummary } from './detail';

const urgency = z.tuple([z.boolean(), calendarDate, id]);

/** Overdue first, then by the day that each is due back. */
async function listOpen({ db, userId, now }: Caller, { cursor, limit }: PageQuery, tab?: LoanTab) {
  const sortKey = sql`not ${isOverdue}, until_date, id`;
  const after = readCursor(cursor, urgency);
  const rows = await selectLoans(db)
    .where(sql<boolean>`is_open`)
    .$if(tab === 'lending', (query) => query.where('ownerId', '=', userId))
    .$if(tab === 'borrowing', (query) => query.where('borrowerId', '=', userId))
    .$if(Boolean(after), (query) =>
      query.where(sql<boolean>`(${sortKey}) > (${sql.join(after ?? [])})`)
    )
    .orderBy(sortKey)
    .limit(limit + 1)
    .execute();
  return toPage(
    rows,
    limit,
    (row) => [!row.overdue, row.untilDate, row.id],
    (row) => toLoanSummary(row, now)
  );
}

async function listHistory({ db, userId, now }: Caller, { cursor, limit }: PageQuery) {
  const [time, id] = readCursor(cursor, timeAndId) ?? NEWEST;
  // One page from each role's own index, so that a long history costs no more than a short one.
  const pageAs = (party: 'ownerId' | 'borrowerId') => sql`array(
    select id from loans
    where ${sql.ref(party)} = ${userId} and not is_open and (updated_at, id) < (${time}, ${id})
    order by updated_at desc, id desc limit ${limit + 1})`;
  const rows = await selectLoans(db)
    .where(sql<boolean>`id = any (${pageAs('ownerId')} || ${pageAs('borrowerId')})`)
    .orderBy('updatedAt', 'desc')
    .orderBy('id', 'desc')
    .limit(limit + 1)
    .execute();
  return toPage(
    rows,
    limit,
    (row) => [row.updatedAt, row.id],
    (row) => toLoanSummary(row, now)
  );
}

export const listLoans = (
  caller: Caller,
  { tab, ...page }: PageQuery & { tab?: LoanTab }
): Promise<Page<LoanSummary>> =>
  tab === 'history' ? listHistory(caller, page) : listOpen(caller, page, tab);

export async function listItemLoans(caller: Caller, itemId: string, { cursor, limit }: PageQuery) {
  const { db, userId, now } = caller;
  const [time, id] = readCursor(cursor, timeAndId) ?? NEWEST;
  requireItemAction(caller, await getCard(caller, itemId), 'edit');
  const rows = await selectLoans(db)
    .where('itemId', '=', itemId)
    .where('ownerId', '=', userId)
    .where(sql<boolean>`(created_at, id) < (${time}, ${id})`)
    .orderBy('createdAt', 'desc')
    .orderBy('id', 'desc')
    .limit(limit + 1)
    .execute();
  return toPage(
    rows,
    limit,
    (row) => [row.createdAt, row.id],
    (row) => toLoanSummary(row, now)
  );
}
