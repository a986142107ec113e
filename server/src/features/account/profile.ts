import { sql } from 'kysely';

import type { Api, InputOf, Me } from '@folds/contract';

import type { Caller } from '../../platform/database/gateway';
import { codeOf, invalidField } from '../../platform/errors';

export const getMe = ({ db, userId }: Caller): Promise<Me> =>
  db
    .selectFrom('users')
    .innerJoin('credentials', 'credentials.userId', 'users.id')
    .select(['id', 'username', 'displayName', 'avatarPath', 'timeZone', 'createdAt'])
    .where('id', '=', userId)
    .executeTakeFirstOrThrow();

const INVALID_PARAMETER = '22023';

const unknownZone = () => invalidField('timeZone', 'The server does not know this time zone.');

/** PostgreSQL reads a one-word name such as CET as a fixed offset, which has no summer time. */
function spellOutZone(timeZone: string): string {
  if (timeZone.includes('/')) return timeZone;
  try {
    return new Intl.DateTimeFormat('en', { timeZone }).resolvedOptions().timeZone;
  } catch {
    throw unknownZone();
  }
}

/** The database does the date sums, so it is the judge of which zones exist. */
async function checkTimeZone({ db }: Caller, timeZone: string) {
  try {
    await sql`select set_config('timezone', ${timeZone}, true), set_config('timezone', 'UTC', true)`.execute(
      db
    );
  } catch (error) {
    if (codeOf(error) !== INVALID_PARAMETER) throw error;
    throw unknownZone();
  }
}

export async function updateMe(caller: Caller, changes: InputOf<Api['updateMe']>['body']) {
  const timeZone = changes.timeZone && spellOutZone(changes.timeZone);
  if (timeZone) await checkTimeZone(caller, timeZone);
  if (Object.keys(changes).length > 0) {
    await caller.db
      .updateTable('users')
      .set({ ...changes, timeZone })
      .where('id', '=', caller.userId)
      .execute();
  }
  return getMe(caller);
}
