import { sql } from 'kysely';

import { later, MINUTE } from '../../platform/clock';
import { EVERY_MINUTE } from '../../platform/scheduler';
import type { Job, JobContext } from '../../platform/scheduler';

import { photoKey, photoSizes } from './photo-files';

const BATCH = 50;
/** Longer than any upload takes to write its files. */
const SECOND_PASS = 15 * MINUTE;

/** Turns the rows of unused photos into discarded ones. Answers how many it looked at. */
const discardUnused = ({ system }: JobContext) =>
  system.transaction(async (db) => {
    const { checked } = await db
      .selectNoFrom(sql<number>`discard_unused_photos(${BATCH})`.as('checked'))
      .executeTakeFirstOrThrow();
    return checked;
  });

/**
 * Removes discarded photos' files, outside any transaction, and answers how many it took on. Each
 * is removed at once and again later, which catches an upload that was still being written.
 */
async function removeFiles({ system: { db }, files, clock }: JobContext) {
  const now = clock.now();
  const holds = db.selectFrom('sweepHolds').select('id').where('expiresAt', '>', now.toISOString());
  const due = db
    .selectFrom('discardedMedia')
    .select('path')
    .where('removeAt', '<=', now.toISOString())
    .where(({ not, exists }) => not(exists(holds)))
    .orderBy('removeAt')
    .limit(BATCH)
    .forUpdate()
    .skipLocked();
  const claimed = await db
    .updateTable('discardedMedia')
    .set({ removeAt: later(now, SECOND_PASS) })
    .where('path', '=', sql<string>`any(array(${due}))`)
    .returning(['path', 'discardedAt'])
    .execute();

  for (const { path, discardedAt } of claimed) {
    await Promise.all(photoSizes.map((size) => files.remove(photoKey(path, size))));
    if (later(new Date(discardedAt), SECOND_PASS) <= now) {
      await db.deleteFrom('discardedMedia').where('path', '=', path).execute();
    }
  }
  return claimed.length;
}

export const sweepPhotos: Job = {
  name: 'sweep unused photos',
  schedule: EVERY_MINUTE,
  async run(context) {
    for (const step of [discardUnused, removeFiles]) {
      while ((await step(context)) === BATCH);
    }
  },
};
