import { sql } from 'kysely';
import type { SelectQueryBuilder } from 'kysely';

import { ApiError } from '../errors';

import type { Caller } from './gateway';

/**
 * Comes first in any change that counts towards one of the caller's limits. Such changes then run
 * one at a time, since those made at once could not count each other.
 */
export const lockQuotas = ({ db }: Caller) =>
  sql`select from users where id = me() for no key update`.execute(db);

/** Refuses if `kept` already finds `limit` rows. The count holds only after `lockQuotas`. */
export async function requireFewerThan<Tables, From extends keyof Tables, Row>(
  limit: number,
  things: string,
  kept: SelectQueryBuilder<Tables, From, Row>
) {
  const lastAllowed = kept.offset(limit - 1).limit(1);
  if (await lastAllowed.executeTakeFirst()) {
    throw new ApiError(
      'limit_reached',
      `You can keep at most ${limit} ${things}. Delete one first.`
    );
  }
}
