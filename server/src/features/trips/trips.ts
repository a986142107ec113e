import { limits, tripInput } from '@folds/contract';
import type { Api, InputOf } from '@folds/contract';

import type { Caller } from '../../platform/database/gateway';
import { lockQuotas, requireFewerThan } from '../../platform/database/quotas';
import { found, invalidField } from '../../platform/errors';

import { getTrip, lockTrip } from './detail';

type TripFields = InputOf<Api['createTrip']>['body'];

export async function createTrip(caller: Caller, fields: TripFields) {
  await lockQuotas(caller);
  await requireFewerThan(
    limits.tripsPerAccount,
    'trips',
    caller.db.selectFrom('trips').select('id')
  );
  const { id } = await caller.db
    .insertInto('trips')
    .values(fields)
    .returning('id')
    .executeTakeFirstOrThrow();
  return getTrip(caller, id);
}

export async function updateTrip(caller: Caller, id: string, changes: Partial<TripFields>) {
  // Each field is already checked, but one date alone can put the two out of order.
  const { data, error } = tripInput.safeParse({ ...(await lockTrip(caller, id)), ...changes });
  if (error) throw invalidField('endDate', error.issues.map(({ message }) => message).join(' '));
  await caller.db.updateTable('trips').set(data).where('id', '=', id).execute();
  return getTrip(caller, id);
}

export async function deleteTrip({ db }: Caller, id: string) {
  found(await db.deleteFrom('trips').where('id', '=', id).returning('id').executeTakeFirst());
}
