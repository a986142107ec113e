import { sql } from 'kysely';

import type { Caller } from './gateway';

/**
 * Comes first in any change that counts towards one of the caller's limits. Such changes then run
 * one at a time, since those made at once could not count each other.
 */
export const lockQuotas = ({ db }: Caller) =>
  sql`select from users where id = me() for no key update`.execute(db);
