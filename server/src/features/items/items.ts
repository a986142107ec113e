import { limits } from '@folds/contract';
import type { Api, InputOf } from '@folds/contract';

import type { Caller } from '../../platform/database/gateway';
import { lockQuotas, requireFewerThan } from '../../platform/database/quotas';

import { requireMyFolds, setAudience } from './audience';
import { getItem } from './detail';
import { lockItemFor } from './guard';
import { searchable } from './search';

type ItemFields = InputOf<Api['createItem']>['body'];

export const requireRoomForAnItem = ({ db, userId }: Caller) =>
  requireFewerThan(
    limits.itemsPerAccount,
    'items',
    db.selectFrom('items').select('id').where('ownerId', '=', userId)
  );

export async function createItem(
  caller: Caller,
  { name, photoPath, careNote, foldIds }: ItemFields
) {
  await lockQuotas(caller);
  await requireMyFolds(caller, foldIds);
  await requireRoomForAnItem(caller);
  const { id } = await caller.db
    .insertInto('items')
    .values({ name, searchName: searchable(name), photoPath, careNote: careNote || null })
    .returning('id')
    .executeTakeFirstOrThrow();
  await setAudience(caller, id, foldIds);
  return getItem(caller, id);
}

export async function updateItem(
  caller: Caller,
  id: string,
  { foldIds, ...details }: Partial<ItemFields>
) {
  if (foldIds) await requireMyFolds(caller, foldIds);
  await lockItemFor(caller, id, 'edit');
  // A change of audience alone leaves `updatedAt` as it is, or members could tell that one was made.
  if (Object.keys(details).length > 0) {
    const { name, photoPath, careNote } = details;
    await caller.db
      .updateTable('items')
      .set({
        name,
        searchName: name && searchable(name),
        photoPath,
        careNote: careNote === '' ? null : careNote,
        updatedAt: caller.now,
      })
      .where('id', '=', id)
      .execute();
  }
  if (foldIds) await setAudience(caller, id, foldIds);
  return getItem(caller, id);
}

export async function setArchived(caller: Caller, id: string, archived: boolean) {
  await lockItemFor(caller, id, archived ? 'archive' : 'restore');
  await caller.db
    .updateTable('items')
    .set({ archived, updatedAt: caller.now })
    .where('id', '=', id)
    .execute();
  return getItem(caller, id);
}

export async function deleteItem(caller: Caller, id: string) {
  await lockItemFor(caller, id, 'delete');
  await caller.db.deleteFrom('items').where('id', '=', id).execute();
}
