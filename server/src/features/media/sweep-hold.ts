import { randomUUID } from 'node:crypto';

import { later, MINUTE } from '../../platform/clock';
import type { Clock } from '../../platform/clock';
import type { Db } from '../../platform/database/kysely';

/** A hold lapses by itself, so a holder that is killed cannot stop the sweep for good. */
const LIFE = 30 * MINUTE;

/** Stops every server from removing photo files, for as long as `keep` goes on being called. */
export function holdSweep(db: Db, clock: Clock) {
  const id = randomUUID();
  let renewAt = new Date(0);
  return {
    async keep() {
      const now = clock.now();
      if (now < renewAt) return;
      renewAt = later(now, MINUTE);
      const expiresAt = later(now, LIFE);
      await db
        .insertInto('sweepHolds')
        .values({ id, expiresAt })
        .onConflict((existing) => existing.column('id').doUpdateSet({ expiresAt }))
        .execute();
    },
    release: () =>
      db
        .deleteFrom('sweepHolds')
        .where((where) => where('id', '=', id).or('expiresAt', '<', clock.now().toISOString()))
        .execute(),
  };
}
