import { sql } from 'kysely';

import type { Member } from '@folds/contract';

import type { Caller } from '../../platform/database/gateway';
import { forbidden, found, notFound } from '../../platform/errors';

import { getFold, lockAsAdmin, lockFold } from './folds';

export async function listMembers({ db }: Caller, foldId: string): Promise<Member[]> {
  const members = await db
    .selectFrom('memberships')
    .innerJoin('folds', 'folds.id', 'memberships.foldId')
    .innerJoin('users', 'users.id', 'memberships.userId')
    .select(['userId', 'avatarPath', 'joinedAt'])
    .select([
      sql<string>`coalesce(display_name, 'New member')`.as('displayName'),
      sql<Member['role']>`case when admin_id = user_id then 'admin' else 'member' end`.as('role'),
    ])
    .where('foldId', '=', foldId)
    .orderBy('joinedAt')
    .orderBy('seq')
    .execute();
  // The caller is in every Fold that they can see, so none of them is empty.
  if (members.length === 0) throw notFound();
  return members;
}

async function requireMember({ db }: Caller, foldId: string, userId: string) {
  const membership = db.selectFrom('memberships').select('userId');
  found(
    await membership.where('foldId', '=', foldId).where('userId', '=', userId).executeTakeFirst()
  );
}

/** Leaving and removal are the same act. Triggers see to succession, sharing and requests. */
export async function removeMember(caller: Caller, foldId: string, userId: string) {
  await lockFold(caller, foldId);
  await requireMember(caller, foldId, userId);
  const { numDeletedRows } = await caller.db
    .deleteFrom('memberships')
    .where('foldId', '=', foldId)
    .where('userId', '=', userId)
    .executeTakeFirstOrThrow();
  if (numDeletedRows === 0n) throw forbidden('Only the Fold’s admin can remove a member.');
}

export async function handOver(caller: Caller, foldId: string, adminId: string) {
  await lockAsAdmin(caller, foldId);
  await requireMember(caller, foldId, adminId);
  await caller.db.updateTable('folds').set({ adminId }).where('id', '=', foldId).execute();
  return getFold(caller, foldId);
}
