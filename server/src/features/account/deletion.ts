import { sql } from 'kysely';

import { limits } from '@folds/contract';

import type { Caller } from '../../platform/database/gateway';
import { ApiError } from '../../platform/errors';
import { selectLoans, toLoanSummary } from '../loans/detail';

export async function deleteAccount({ db, now }: Caller): Promise<void> {
  const { deleted } = await db
    .selectNoFrom(sql<boolean>`delete_account()`.as('deleted'))
    .executeTakeFirstOrThrow();
  if (deleted) return;

  // The function's locks are still held, so these are the very loans that it found.
  const out = await selectLoans(db)
    .where(sql<boolean>`is_open`)
    .where('state', 'in', ['handed_off', 'returning'])
    .orderBy('untilDate')
    .limit(limits.maxPageSize)
    .execute();
  throw new ApiError('loans_open', 'Your account can’t be deleted while something is on loan.', {
    loans: out.map((row) => toLoanSummary(row, now)),
  });
}
