import { id } from '@folds/contract';

import type { Db } from '../../platform/database/kysely';
import { HostError } from '../../platform/errors';
import { findUser } from '../auth';

export const listFoldsOf = (db: Db, userId: string) =>
  db
    .selectFrom('memberships')
    .innerJoin('folds', 'folds.id', 'memberships.foldId')
    .select(['id', 'name', 'adminId'])
    .where('userId', '=', userId)
    .orderBy('seq')
    .execute();

/** For a Fold whose admin has vanished. A trigger revokes its invite and tells the new admin. */
export async function setAdmin(db: Db, foldId: string, username: string) {
  const { userId } = await findUser(db, username);
  const fold = await db
    .selectFrom('folds')
    .select(['id', 'name'])
    .where('id', '=', id.safeParse(foldId.trim()).data ?? null)
    .forNoKeyUpdate()
    .executeTakeFirstOrThrow(
      () => new HostError(`No Fold has the id "${foldId}": "folds show USERNAME" lists them.`)
    );
  await db
    .selectFrom('memberships')
    .select('userId')
    .where((where) => where.and({ foldId: fold.id, userId }))
    .executeTakeFirstOrThrow(() => new HostError(`${username} is not a member of ${fold.name}.`));
  await db.updateTable('folds').set({ adminId: userId }).where('id', '=', fold.id).execute();
  return fold;
}
