import { sql } from 'kysely';

import { limits } from '@folds/contract';

import type { Caller } from '../../platform/database/gateway';
import { lockQuotas } from '../../platform/database/quotas';
import { statement } from '../../platform/database/statement';
import type { Param } from '../../platform/database/statement';

import { refusals } from './refusals';

/** Refuses unless the caller may store `bytes` more. */
export async function requireRoom({ db }: Caller, bytes: number) {
  const { used } = await db
    .selectNoFrom(sql<number>`my_photo_bytes()`.as('used'))
    .executeTakeFirstOrThrow();
  if (used + bytes > limits.photoBytesPerAccount) throw refusals.noRoom();
}

export async function recordPhoto(caller: Caller, path: string, bytes: number) {
  await lockQuotas(caller);
  await requireRoom(caller, bytes);
  await caller.db.insertInto('media').values({ path, bytes }).execute();
  return { path };
}

const photoAt = statement((db, { path }: { path: Param<string> }) =>
  db.selectFrom('media').select('path').where('path', '=', path)
);

/** The row policies decide: the uploader until it is attached, then whoever sees its record. */
export const canSeePhoto = async (caller: Caller, path: string) =>
  (await photoAt(caller, { path })).length > 0;
