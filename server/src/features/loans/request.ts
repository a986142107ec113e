import { sql } from 'kysely';

import type { Api, InputOf, Loan } from '@folds/contract';

import type { Caller } from '../../platform/database/gateway';
import { found, invalidField } from '../../platform/errors';
import { lockItem, requireItemAction } from '../items/guard';

import { getLoan } from './detail';

/** The caller's calendar date, in their own zone. */
export async function todayFor({ db, userId }: Caller): Promise<string> {
  const { today } = await db
    .selectFrom('users')
    .select(sql<string>`(app_now() at time zone time_zone)::date`.as('today'))
    .where('id', '=', userId)
    .executeTakeFirstOrThrow();
  return today;
}

export async function requestLoan(
  caller: Caller,
  { message, ...request }: InputOf<Api['requestLoan']>['body']
): Promise<Loan> {
  const { db } = caller;
  const item = await lockItem(caller, request.itemId);
  found(
    await db
      .selectFrom('itemVisibility')
      .select('foldId')
      .where('itemId', '=', item.id)
      .where('foldId', '=', request.foldId)
      .executeTakeFirst()
  );
  if (request.fromDate < (await todayFor(caller))) {
    throw invalidField('fromDate', 'The first day cannot be in the past.');
  }
  requireItemAction(caller, item, 'ask');

  const { id } = await db
    .insertInto('loans')
    .values({ ...request, message: message || null })
    .returning('id')
    .executeTakeFirstOrThrow();
  await db.insertInto('loanEvents').values({ loanId: id, kind: 'requested' }).execute();
  return getLoan(caller, id);
}
