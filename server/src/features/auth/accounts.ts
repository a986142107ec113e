import { normalizeIP } from '@fastify/rate-limit';
import { hash, verify } from '@node-rs/argon2';
import { sql } from 'kysely';

import type { Db } from '../../platform/database/kysely';
import { ApiError, invalidField } from '../../platform/errors';
import type { JobContext } from '../../platform/scheduler';

import { newSecret } from './secrets';

/** That someone knew this user's password, and which password that was. */
export interface Proof {
  userId: string;
  passwordId: string;
}

interface Attempt {
  username: string;
  password: string;
  /** Where it came from. All the IPv6 addresses of one household count as one. */
  address: string;
}

/**
 * Failures allowed in one throttle window. One address runs out long before the account does, so
 * locking someone out takes many addresses, and an address has room for a whole street's typos.
 */
const FAILURES = { accountAtAddress: 10, account: 100, address: 200 };

const isRefusal = (error: unknown) => error instanceof ApiError && error.code !== 'too_often';

let decoy: Promise<string> | undefined;

/** An unknown username costs the same work as a wrong password, and gets the same answer. */
export async function checkPassword(
  { system, throttle }: JobContext,
  { username, password, address }: Attempt
): Promise<Proof> {
  const decoyHash = await (decoy ??= hash(newSecret()));
  const found = await system.db
    .selectFrom('credentials')
    .selectAll()
    .where('username', '=', username)
    .executeTakeFirst();

  // Failures count against one password, so a reset lets its owner straight back in.
  const account = found ? `known:${found.passwordId}` : `unknown:${username}`;
  const network = normalizeIP(address);
  const allowances = {
    [`password:${network}:${account}`]: FAILURES.accountAtAddress,
    [`password:${network}`]: FAILURES.address,
    [`password:${account}`]: FAILURES.account,
  };
  async function attempt() {
    const matches = await verify(found?.passwordHash ?? decoyHash, password);
    if (found && matches) return { userId: found.userId, passwordId: found.passwordId };
    throw invalidField('password', 'That username and password do not match.');
  }
  return throttle(allowances, attempt, isRefusal);
}

/** On an invite-only server, only the first account comes in without a code. */
export async function needsInvite({ config, system }: JobContext, db = system.db) {
  if (config.signup === 'open') return false;
  return Boolean(await db.selectFrom('credentials').select('userId').limit(1).executeTakeFirst());
}

async function admit(context: JobContext, db: Db, inviteCode: string | undefined) {
  if (context.config.signup === 'open') return;
  // Two people cannot both be first.
  await sql`select pg_advisory_xact_lock(hashtextextended('sign-up', 0))`.execute(db);
  if (!(await needsInvite(context, db))) return;
  if (!inviteCode) throw invalidField('invite', 'Enter the invite code that you were sent.');

  const live = await db
    .selectFrom('invites')
    .select('code')
    .where((where) => where.and({ code: inviteCode, revoked: false }))
    .where('expiresAt', '>', context.clock.now().toISOString())
    .executeTakeFirst();
  if (!live) throw invalidField('invite', 'This code is wrong or has expired. Ask for a new one.');
}

export function createAccount(
  context: JobContext,
  { username, password, address, invite }: Attempt & { invite?: string }
): Promise<Proof> {
  async function attempt() {
    const passwordHash = await hash(password);
    return context.system.transaction(async (db) => {
      await admit(context, db, invite);
      const user = db.insertInto('users').defaultValues().returning('id');
      const { id: userId } = await user.executeTakeFirstOrThrow();
      return db
        .insertInto('credentials')
        .values({ userId, username, passwordHash })
        .onConflict((existing) => existing.column('username').doNothing())
        .returning(['userId', 'passwordId'])
        .executeTakeFirstOrThrow(() =>
          invalidField('username', 'That username is taken. Choose another, or sign in.')
        );
    });
  }
  return context.throttle(
    { [`sign-up:${normalizeIP(address)}`]: FAILURES.address },
    attempt,
    isRefusal
  );
}
