import { sql } from 'kysely';

import { id } from '@folds/contract';
import type { LoanEventKind, LoanState } from '@folds/contract';

import type { Db } from '../../platform/database/kysely';
import { HostError } from '../../platform/errors';

export const listActiveLoansOf = (db: Db, userId: string) =>
  db
    .selectFrom('loans')
    .select(['id', 'itemName', 'state', 'ownerId', 'untilDate'])
    .where('isOpen', '=', true)
    .where('isActive', '=', true)
    .where((where) => where.or({ ownerId: userId, borrowerId: userId }))
    .orderBy('createdAt')
    .execute();

/** The states that a loan goes through when the host closes it. */
const waysOut: Partial<Record<LoanState, LoanState[]>> = {
  accepted: ['cancelled'],
  handed_off: ['returning', 'returned'],
  returning: ['returned'],
};

/** For a loan whose owner has vanished. Its events have no actor, and both parties are told. */
export async function closeLoanAsHost(db: Db, loanId: string) {
  const named = db.selectFrom('loans').where('id', '=', id.safeParse(loanId.trim()).data ?? null);
  // The item is locked before its loan, as in every other step.
  const item = db.selectFrom('items').select('id').where('id', '=', named.select('itemId'));
  await item.forNoKeyUpdate().execute();
  const loan = await named
    .select(['id', 'state', 'itemName'])
    .forNoKeyUpdate()
    .executeTakeFirstOrThrow(
      () => new HostError(`No loan has the id "${loanId}": "folds show USERNAME" lists them.`)
    );

  const states = waysOut[loan.state];
  if (!states) throw new HostError(`That loan is not active: it is ${loan.state}.`);
  for (const state of states) {
    const kind: LoanEventKind = state === 'returning' ? 'returning' : 'closed_by_host';
    await db
      .updateTable('loans')
      .set({ state, extensionDate: null, updatedAt: sql`app_now()` })
      .where('id', '=', loan.id)
      .execute();
    await db.insertInto('loanEvents').values({ loanId: loan.id, kind }).execute();
  }
  return { itemName: loan.itemName, state: states.at(-1) };
}
