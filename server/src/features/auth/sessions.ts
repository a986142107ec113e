import { DAY, later } from '../../platform/clock';
import type { Caller, Session } from '../../platform/database/gateway';
import type { JobContext } from '../../platform/scheduler';

import type { Proof } from './accounts';
import { createJwts } from './jwt';
import { hashOf, newSecret } from './secrets';

/** Counted from the last refresh, and long because many people come only twice a year. */
const IDLE_LIFE = 2 * 365 * DAY;

/**
 * A refresh token is its session's secret and a turn number, signed. Each has one successor, the
 * next turn, so a retry or a second tab is given the same one and nothing is stored per token.
 */
type RefreshClaims = { secret: string; turn: number };

export interface Grant {
  session: Session;
  refreshToken: string;
}

export function createSessions({ system, clock }: JobContext, key: Uint8Array) {
  const jwts = createJwts<RefreshClaims>(key, clock);
  const expiry = () => later(clock.now(), IDLE_LIFE);

  /** Undefined if the password has changed, or the account has gone, since it was proved. */
  function start({ userId, passwordId }: Proof): Promise<Grant | undefined> {
    return system.transaction(async (db) => {
      const stillTrue = await db
        .selectFrom('credentials')
        .select('userId')
        .where((where) => where.and({ userId, passwordId }))
        .forShare()
        .executeTakeFirst();
      if (!stillTrue) return undefined;

      const secret = newSecret();
      const session = await db
        .insertInto('sessions')
        .values({ userId, refreshHash: hashOf(secret), expiresAt: expiry() })
        .returning(['id', 'userId'])
        .executeTakeFirstOrThrow();
      return { session, refreshToken: await jwts.sign({ secret, turn: 1 }) };
    });
  }

  /** A token whose successor has been used must have been copied, so it ends the session. */
  async function refresh(refreshToken: string): Promise<Grant | undefined> {
    const claims = await jwts.read(refreshToken);
    if (!claims) return undefined;
    const { secret, turn } = claims;
    const refreshHash = hashOf(secret);

    const session = await system.db
      .updateTable('sessions')
      .set({ refreshTurn: turn, expiresAt: expiry() })
      .where('refreshHash', '=', refreshHash)
      .where('refreshTurn', '<=', turn)
      .where('expiresAt', '>', clock.now().toISOString())
      .returning(['id', 'userId'])
      .executeTakeFirst();
    if (session) return { session, refreshToken: await jwts.sign({ secret, turn: turn + 1 }) };

    await system.db.deleteFrom('sessions').where('refreshHash', '=', refreshHash).execute();
    return undefined;
  }

  async function revoke(id: string): Promise<void> {
    await system.db.deleteFrom('sessions').where('id', '=', id).execute();
  }

  return { start, refresh, revoke };
}

export type Sessions = ReturnType<typeof createSessions>;

export async function signOut({ db, sessionId }: Caller): Promise<undefined> {
  await db.deleteFrom('sessions').where('id', '=', sessionId).execute();
}
