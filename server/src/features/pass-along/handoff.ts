import { sql } from 'kysely';
import type { UpdateResult } from 'kysely';

import type { Caller } from '../../platform/database/gateway';
import { lockQuotas } from '../../platform/database/quotas';
import { conflict, invalidField } from '../../platform/errors';
import { requireMyFolds } from '../items/audience';
import { getItem } from '../items/detail';
import { lockItemFor } from '../items/guard';
import { requireRoomForAnItem } from '../items/items';

const updateClaims = ({ db }: Caller, itemId: string) =>
  db.updateTable('passClaims').where('itemId', '=', itemId);

/** A claim also ends with its membership, which does not wait for the item's lock. */
function requireClaim({ numUpdatedRows }: UpdateResult) {
  if (numUpdatedRows === 0n) throw conflict('That person is not asking for this item.');
}

export async function chooseClaimant(caller: Caller, itemId: string, claimantId: string) {
  await lockItemFor(caller, itemId, 'choose');
  const claims = updateClaims(caller, itemId);
  await claims
    .set({ chosen: false })
    .where('claimantId', '<>', claimantId)
    .where('chosen', '=', true)
    .execute();
  requireClaim(
    await claims.set({ chosen: true }).where('claimantId', '=', claimantId).executeTakeFirst()
  );
  return getItem(caller, itemId);
}

async function handOver(caller: Caller, itemId: string) {
  const chosen = updateClaims(caller, itemId).where('chosen', '=', true);
  requireClaim(await chosen.set({ handedOver: true }).executeTakeFirst());
}

async function receive(caller: Caller, itemId: string, foldIds: string[]) {
  if (foldIds.length === 0) throw invalidField('foldIds', 'Tick at least one Fold.');
  await requireRoomForAnItem(caller);
  await sql`select receive_item(${itemId}, ${foldIds})`.execute(caller.db);
}

/** The owner confirms first. The chosen claimant's confirmation then moves ownership. */
export async function confirmHandoff(caller: Caller, itemId: string, foldIds: string[] = []) {
  await lockQuotas(caller);
  await requireMyFolds(caller, foldIds);
  const { ownerId } = await lockItemFor(caller, itemId, 'confirm-handoff');
  if (ownerId === caller.userId) await handOver(caller, itemId);
  else await receive(caller, itemId, foldIds);
  return getItem(caller, itemId);
}
