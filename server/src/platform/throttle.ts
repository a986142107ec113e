import { createHash } from 'node:crypto';

import { sql } from 'kysely';

import { later, MINUTE } from './clock';
import type { Clock } from './clock';
import type { Db } from './database/kysely';
import { ApiError } from './errors';

const WINDOW_MINUTES = 15;

/** How many failures each key, such as `join:address:…`, is allowed in one window. */
type Allowances = Record<string, number>;

/** Keys hold usernames and addresses, so only their hashes are stored. */
const hashed = (key: string) => createHash('sha256').update(key).digest('base64url');

export function createThrottle(db: Db, clock: Clock) {
  async function count(key: string) {
    const now = clock.now();
    const resetsAt = later(now, WINDOW_MINUTES * MINUTE);
    const lapsed = sql`throttles.resets_at <= ${now}`;
    const { attempts } = await db
      .insertInto('throttles')
      .values({ key: hashed(key), attempts: 1, resetsAt })
      .onConflict((existing) =>
        existing.column('key').doUpdateSet({
          attempts: sql`case when ${lapsed} then 1 else throttles.attempts + 1 end`,
          resetsAt: sql`case when ${lapsed} then ${resetsAt} else throttles.resets_at end`,
        })
      )
      .returning('attempts')
      .executeTakeFirstOrThrow();
    return attempts;
  }

  const refund = (key: string) =>
    db
      .updateTable('throttles')
      .set({ attempts: sql`greatest(attempts - 1, 0)` })
      .where('key', '=', hashed(key))
      .execute();

  /**
   * Runs `attempt` unless a key has failed too often. An attempt is counted first and refunded
   * unless it throws a `isFailure` error, so guesses sent all at once gain nothing.
   */
  return async function throttle<Result>(
    allowances: Allowances,
    attempt: () => Promise<Result>,
    isFailure: (error: unknown) => boolean
  ): Promise<Result> {
    const counted: string[] = [];
    try {
      for (const [key, allowed] of Object.entries(allowances)) {
        counted.push(key);
        if ((await count(key)) > allowed) {
          const message = `Too many tries. Wait ${WINDOW_MINUTES} minutes, then try again.`;
          throw new ApiError('too_often', message);
        }
      }
      return await attempt();
    } catch (error) {
      if (isFailure(error)) counted.length = 0;
      throw error;
    } finally {
      await Promise.all(counted.map(refund));
    }
  };
}

export type Throttle = ReturnType<typeof createThrottle>;
