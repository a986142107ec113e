import { randomUUID } from 'node:crypto';

import { sql } from 'kysely';

import { limits } from '@folds/contract';
import type { Fold } from '@folds/contract';

import type { Caller } from '../../platform/database/gateway';
import type { Db } from '../../platform/database/kysely';
import { me } from '../../platform/database/person';
import { lockQuotas } from '../../platform/database/quotas';
import { statement } from '../../platform/database/statement';
import type { Param } from '../../platform/database/statement';
import { ApiError, forbidden, found } from '../../platform/errors';

type FoldFields = Pick<Fold, 'name' | 'kind'>;

const foldJson = sql<Fold>`json_build_object(
  'id', id, 'name', name, 'kind', kind, 'adminId', admin_id, 'createdAt', created_at,
  'role', case when admin_id = mine.user_id then 'admin' else 'member' end,
  'memberCount', (select count(*) from memberships where fold_id = folds.id),
  'itemCount', (select count(*) from item_visibility where fold_id = folds.id and not hidden))`;

const selectMyFolds = (db: Db) =>
  db
    .selectFrom('memberships as mine')
    .innerJoin('folds', 'folds.id', 'mine.foldId')
    .select(foldJson.as('fold'))
    .where('mine.userId', '=', me);

/** The caller's Folds, in the order that they joined them. */
export const myFolds = (db: Db) =>
  sql<Fold[]>`to_json(array${selectMyFolds(db).orderBy('mine.seq')})`;

const allFolds = statement((db) => db.selectNoFrom(myFolds(db).as('folds')));

export async function listFolds(caller: Caller): Promise<Fold[]> {
  const [row] = await allFolds(caller, {});
  return found(row).folds;
}

const foldById = statement((db, { id }: { id: Param<string> }) =>
  selectMyFolds(db).where('id', '=', id)
);

export async function getFold(caller: Caller, id: string): Promise<Fold> {
  const [row] = await foldById(caller, { id });
  return found(row).fold;
}

export async function requireAdmin({ db, userId }: Caller, id: string) {
  const fold = await db
    .selectFrom('folds')
    .select('adminId')
    .where('id', '=', id)
    .executeTakeFirst();
  if (found(fold).adminId !== userId) throw forbidden('Only the Fold’s admin can do that.');
}

export const lockFold = ({ db }: Caller, id: string) => sql`select lock_fold(${id})`.execute(db);

export async function lockAsAdmin(caller: Caller, id: string) {
  await lockFold(caller, id);
  await requireAdmin(caller, id);
}

/** Keeps the caller in their Folds, so that what they share or ask for is not left behind by a removal. */
export const holdMyFolds = ({ db }: Caller) => sql`select hold_my_folds()`.execute(db);

/** Runs `enter`, which makes the caller a member and names the Fold, unless it is one too many. */
export async function enterFold(caller: Caller, enter: () => Promise<string>): Promise<Fold> {
  await lockQuotas(caller);
  const id = await enter();
  const { count } = await caller.db
    .selectNoFrom(sql<number>`cardinality(my_folds())`.as('count'))
    .executeTakeFirstOrThrow();
  if (count > limits.foldsPerAccount) {
    const message = `You can be in at most ${limits.foldsPerAccount} Folds. Leave one first.`;
    throw new ApiError('limit_reached', message);
  }
  return getFold(caller, id);
}

export const createFold = (caller: Caller, fields: FoldFields) =>
  enterFold(caller, async () => {
    // Made here because the row stays hidden, even from `returning`, until its founder is a member.
    const id = randomUUID();
    await caller.db
      .insertInto('folds')
      .values({ id, ...fields })
      .execute();
    return id;
  });

export async function updateFold(caller: Caller, id: string, changes: Partial<FoldFields>) {
  await lockAsAdmin(caller, id);
  if (Object.keys(changes).length > 0) {
    await caller.db.updateTable('folds').set(changes).where('id', '=', id).execute();
  }
  return getFold(caller, id);
}

export async function deleteFold(caller: Caller, id: string) {
  await lockAsAdmin(caller, id);
  await caller.db.deleteFrom('folds').where('id', '=', id).execute();
}
