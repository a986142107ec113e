import { randomInt } from 'node:crypto';

import { sql } from 'kysely';

import { inviteAlphabet, limits } from '@folds/contract';
import type { Invite } from '@folds/contract';

import { HOUR, later } from '../../platform/clock';
import type { Caller } from '../../platform/database/gateway';

import { enterFold, lockAsAdmin, requireAdmin } from './folds';

const randomCode = () =>
  Array.from({ length: limits.inviteCodeLength }, () =>
    inviteAlphabet.charAt(randomInt(inviteAlphabet.length))
  ).join('');

export async function getInvite(caller: Caller, foldId: string): Promise<Invite | null> {
  const invite = await caller.db
    .selectFrom('invites')
    .select(['code', 'expiresAt'])
    .where('foldId', '=', foldId)
    .where(sql<boolean>`not revoked and expires_at > app_now()`)
    .executeTakeFirst();
  if (!invite) await requireAdmin(caller, foldId);
  return invite ?? null;
}

export async function revokeInvite(caller: Caller, foldId: string) {
  await lockAsAdmin(caller, foldId);
  await caller.db
    .updateTable('invites')
    .set({ revoked: true })
    .where('foldId', '=', foldId)
    .where(sql<boolean>`not revoked`)
    .execute();
}

export async function createInvite(caller: Caller, foldId: string): Promise<Invite> {
  await revokeInvite(caller, foldId);
  const expiresAt = later(caller.now, limits.inviteHours * HOUR);
  return caller.db
    .insertInto('invites')
    .values({ code: randomCode(), foldId, expiresAt })
    .returning(['code', 'expiresAt'])
    .executeTakeFirstOrThrow();
}

export const joinFold = (caller: Caller, code: string) =>
  enterFold(caller, async () => {
    const { id } = await caller.db
      .selectNoFrom(sql<string>`join_fold(${code})`.as('id'))
      .executeTakeFirstOrThrow();
    return id;
  });
