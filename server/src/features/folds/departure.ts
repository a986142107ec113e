import { sql } from 'kysely';

import type { Departure } from '@folds/contract';

import type { Caller } from '../../platform/database/gateway';
import { personIn } from '../../platform/database/person';
import { found } from '../../platform/errors';

/** What would follow if this member went. The row policies keep each count to the caller's own view. */
export async function previewDeparture({ db }: Caller, foldId: string, userId: string) {
  const { rows } = await sql<Departure>`
    select
      (select count(*) from item_visibility
        where (fold_id, owner_id) = (going.fold_id, going.user_id) and not hidden
      ) as shared_items,

      (select count(*) from item_visibility here
        where (fold_id, owner_id) = (going.fold_id, going.user_id) and not hidden and owner_id = me()
          and not exists (
            select from item_visibility where item_id = here.item_id and fold_id <> here.fold_id)
      ) as stranded_items,

      (select count(*) from loans
        where is_open and state = 'requested' and going.user_id in (owner_id, borrower_id)
          and not exists (
            select from item_visibility join memberships using (fold_id)
            where item_id = loans.item_id and user_id = loans.borrower_id and fold_id <> going.fold_id)
      ) as cancelled_requests,

      (select count(*) from loans
        where is_open and is_active and fold_id = going.fold_id and going.user_id in (owner_id, borrower_id)
      ) as active_loans,

      (select ${personIn('staying.userId')} from memberships staying
        where fold_id = going.fold_id and user_id <> going.user_id and going.user_id = folds.admin_id
        order by joined_at, seq limit 1
      ) as successor
    from memberships going join folds on folds.id = going.fold_id
    where going.fold_id = ${foldId} and going.user_id = ${userId}`.execute(db);
  return found(rows[0]);
}
