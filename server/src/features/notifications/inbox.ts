import { sql } from 'kysely';
import type { InferResult } from 'kysely';
import { z } from 'zod';

import type { Api, InputOf, Notification, Page, PageQuery } from '@folds/contract';

import type { Caller } from '../../platform/database/gateway';
import type { Db } from '../../platform/database/kysely';
import { readCursor, toPage, withSpare } from '../../platform/database/paging';
import { me, optionalPersonIn } from '../../platform/database/person';
import { statement } from '../../platform/database/statement';
import type { Param } from '../../platform/database/statement';

import { wording } from './wording';

export const selectNotifications = (db: Db) =>
  db
    .selectFrom('notifications')
    .select(['id', 'seq', 'kind', 'loanId', 'incidentId', 'foldId', 'itemId', 'at', 'readAt'])
    .select([
      optionalPersonIn('notifications.actorId').as('actor'),
      sql<string | null>`coalesce(subject, (select item_name from loans where id = loan_id))`.as(
        'subject'
      ),
    ]);

type Row = InferResult<ReturnType<typeof selectNotifications>>[number];

export function toNotification(row: Row): Notification {
  const { id, kind, loanId, incidentId, foldId, itemId, at, readAt, actor } = row;
  const [, sentence] = wording[kind];
  // A name is erased when the person who typed it deletes their account.
  const what = row.subject ?? (kind.startsWith('fold_') ? 'a Fold' : 'Removed item');
  const message = sentence(actor?.displayName ?? 'Someone', what);
  return { id, kind, loanId, incidentId, foldId, itemId, at, readAt, actor, message };
}

const sortKey = z.int();

const inbox = statement((db, { before, limit }: { before: Param<number>; limit: Param<number> }) =>
  selectNotifications(db)
    .where('userId', '=', me)
    .where('seq', '<', before)
    .orderBy('seq', 'desc')
    .limit(withSpare(limit))
);

export async function listNotifications(
  caller: Caller,
  { cursor, limit }: PageQuery
): Promise<Page<Notification>> {
  const before = readCursor(cursor, sortKey) ?? Number.MAX_SAFE_INTEGER;
  const rows = await inbox(caller, { before, limit });
  return toPage(rows, limit, (row) => row.seq, toNotification);
}

/** A badge stops at "99+", so the count stops too. */
export const unreadCount = sql<number>`(select count(*) from (
  select from notifications where user_id = (select me()) and read_at is null limit 100) unread)`;

export async function markRead(
  { db, userId, now }: Caller,
  { ids, loanId, incidentId, itemId }: InputOf<Api['readNotifications']>['body']
) {
  await db
    .updateTable('notifications')
    .set({ readAt: now })
    .where('userId', '=', userId)
    .where('readAt', 'is', null)
    .$if(ids !== undefined, (query) => query.where(sql<boolean>`id = any (${ids})`))
    .$if(loanId !== undefined, (query) =>
      query.where(sql<boolean>`loan_id = ${loanId} and incident_id is null`)
    )
    .$if(incidentId !== undefined, (query) =>
      query.where(sql<boolean>`incident_id = ${incidentId}`)
    )
    .$if(itemId !== undefined, (query) =>
      query.where(sql<boolean>`item_id = ${itemId} and loan_id is null`)
    )
    .execute();
  return db.selectNoFrom(unreadCount.as('unread')).executeTakeFirstOrThrow();
}
