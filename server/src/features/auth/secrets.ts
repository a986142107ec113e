import { createHash, randomBytes } from 'node:crypto';

import type { Db } from '../../platform/database/kysely';

export const newSecret = () => randomBytes(32).toString('base64url');

/** What is stored in a secret's place. It is random, so a fast hash is enough. */
export const hashOf = (secret: string) => createHash('sha256').update(secret).digest('base64url');

/** When two servers start at once, the first insert wins and both read it. */
async function loadKey(db: Db, purpose: string): Promise<Buffer> {
  await db
    .insertInto('signingKeys')
    .values({ purpose, secret: newSecret() })
    .onConflict((existing) => existing.doNothing())
    .execute();
  const { secret } = await db
    .selectFrom('signingKeys')
    .select('secret')
    .where('purpose', '=', purpose)
    .executeTakeFirstOrThrow();
  return Buffer.from(secret, 'base64url');
}

/** A key for each purpose, so that no kind of token can pass for another. */
export const loadKeys = async (db: Db) => ({
  access: await loadKey(db, 'access'),
  refresh: await loadKey(db, 'refresh'),
  csrf: await loadKey(db, 'csrf'),
});
