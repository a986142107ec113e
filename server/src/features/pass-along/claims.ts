import type { Claim } from '@folds/contract';

import type { Caller } from '../../platform/database/gateway';
import type { Db } from '../../platform/database/kysely';
import { personIn } from '../../platform/database/person';
import { getCard, lockItemFor } from '../items/guard';

/** The row policies show the owner every claim, and anyone else only their own. */
const selectClaims = (db: Db, itemId: string) =>
  db
    .selectFrom('passClaims')
    .select(['itemId', 'foldId', 'claimantId', 'chosen', 'at'])
    .select(personIn('passClaims.claimantId').as('claimant'))
    .where('itemId', '=', itemId)
    .orderBy('at')
    .orderBy('claimantId');

export async function listClaims(caller: Caller, itemId: string): Promise<Claim[]> {
  const [claims] = await Promise.all([
    selectClaims(caller.db, itemId).execute(),
    getCard(caller, itemId),
  ]);
  return claims;
}

export async function claimItem(caller: Caller, itemId: string): Promise<Claim> {
  const { db } = caller;
  await lockItemFor(caller, itemId, 'claims');
  await db
    .insertInto('passClaims')
    .columns(['itemId', 'foldId'])
    .expression(
      db.selectFrom('passOffers').select(['itemId', 'foldId']).where('itemId', '=', itemId)
    )
    .execute();
  return selectClaims(db, itemId).executeTakeFirstOrThrow();
}

export async function withdrawClaim(caller: Caller, itemId: string) {
  await lockItemFor(caller, itemId, 'withdraw-claim');
  await caller.db
    .deleteFrom('passClaims')
    .where('itemId', '=', itemId)
    .where('claimantId', '=', caller.userId)
    .execute();
}
