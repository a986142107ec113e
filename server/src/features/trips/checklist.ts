import type { Caller } from '../../platform/database/gateway';
import { conflict, forbidden } from '../../platform/errors';
import { lockLoan } from '../loans/detail';

import { getTrip, lockTrip } from './detail';

export async function putTripItem(caller: Caller, tripId: string, loanId: string, packed: boolean) {
  await lockTrip(caller, tripId);
  // With the loan locked, a decline either came first or will find this row and drop it.
  const { role, state } = await lockLoan(caller, loanId);
  if (role !== 'borrower') throw forbidden('A trip holds only things that you borrow.');
  if (state === 'declined' || state === 'cancelled') throw conflict(`This loan was ${state}.`);

  await caller.db
    .insertInto('tripItems')
    .values({ tripId, loanId, packed })
    .onConflict((clash) => clash.columns(['tripId', 'loanId']).doUpdateSet({ packed }))
    .execute();
  return getTrip(caller, tripId);
}

export async function removeTripItem(caller: Caller, tripId: string, loanId: string) {
  await lockTrip(caller, tripId);
  await caller.db
    .deleteFrom('tripItems')
    .where('tripId', '=', tripId)
    .where('loanId', '=', loanId)
    .execute();
}
