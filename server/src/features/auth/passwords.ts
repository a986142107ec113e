import { randomUUID } from 'node:crypto';

import { hash } from '@node-rs/argon2';
import { sql } from 'kysely';

import { DAY, later } from '../../platform/clock';
import { conflict } from '../../platform/errors';
import type { JobContext } from '../../platform/scheduler';

import type { Proof } from './accounts';
import { findUser } from './lookup';
import { hashOf, newSecret } from './secrets';

export const RESET_PATH = '/auth/reset';

/** Long enough for a host to pass the link on, and for someone to see the message. */
const RESET_LIFE = DAY;

/** Sets a new password, spends any reset link, and signs out every session but `keptSession`. */
export async function setPassword(
  { system }: JobContext,
  { userId, passwordId }: Proof,
  password: string,
  keptSessionHash?: string
) {
  const passwordHash = await hash(password);
  await system.transaction(async (db) => {
    await db
      .updateTable('credentials')
      .set({ passwordHash, passwordId: randomUUID() })
      .where((where) => where.and({ userId, passwordId }))
      .returning('userId')
      .executeTakeFirstOrThrow(() => conflict('This password has just been changed.'));
    await db.deleteFrom('passwordResets').where('userId', '=', userId).execute();
    await db
      .deleteFrom('sessions')
      .where('userId', '=', userId)
      .where(
        sql`encode(sha256(id::text::bytea), 'hex')`,
        'is distinct from',
        keptSessionHash ?? null
      )
      .execute();
  });
}

/** A link that works once, within a day, and replaces any earlier one for that person. */
export async function createResetLink(
  { system: { db }, clock, config }: Pick<JobContext, 'system' | 'clock' | 'config'>,
  username: string
): Promise<string> {
  const { userId } = await findUser(db, username);

  const token = newSecret();
  const reset = { tokenHash: hashOf(token), expiresAt: later(clock.now(), RESET_LIFE) };
  await db
    .insertInto('passwordResets')
    .values({ userId, ...reset })
    .onConflict((existing) => existing.column('userId').doUpdateSet(reset))
    .execute();
  return `${config.publicUrl ?? `http://localhost:${config.port}`}${RESET_PATH}?token=${token}`;
}

/** Whose password a live link resets. Looking does not spend it, as chat apps preview links. */
export const findReset = ({ system, clock }: JobContext, token: string) =>
  system.db
    .selectFrom('passwordResets')
    .innerJoin('credentials', 'credentials.userId', 'passwordResets.userId')
    .select(['credentials.userId', 'passwordId', 'username'])
    .where('tokenHash', '=', hashOf(token))
    .where('expiresAt', '>', clock.now().toISOString())
    .executeTakeFirstOrThrow(() =>
      conflict('This link has been used or has expired. Ask whoever runs this server for another.')
    );
