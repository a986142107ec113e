import { sql } from 'kysely';
import type { InferResult } from 'kysely';

import type { Loan, LoanRole, LoanSummary } from '@folds/contract';

import type { Caller } from '../../platform/database/gateway';
import type { Db } from '../../platform/database/kysely';
import { personIn } from '../../platform/database/person';
import { statement } from '../../platform/database/statement';
import type { Param } from '../../platform/database/statement';
import { found } from '../../platform/errors';

import { actionsOn, obstacleTo } from './rules';

export const myRole = sql<LoanRole>`case when owner_id = (select me()) then 'owner' else 'borrower' end`;
export const isOverdue = sql<boolean>`(state = 'handed_off' and ends_at <= (select app_now()))`;

/** A later date that nobody answered lapses once it has itself passed. */
export const pendingExtension = sql<string | null>`
  case when extension_ends_at > (select app_now()) then extension_date end`;

/** An agreed incident reads as closed from its closing time, even before the job has run. */
export const incidentState = sql`case when closes_at <= (select app_now()) then 'closed' else incidents.state end`;

const latestIncident = sql<LoanSummary['incident']>`(
  select json_build_object('id', id, 'type', type, 'state', ${incidentState}, 'memberLeft', member_left)
  from incidents where loan_id = loans.id order by seq desc limit 1)`;

const canCloseAsLost = sql<boolean>`(state in ('handed_off', 'returning') and owner_id = (select me())
  and exists (select from incidents where loan_id = loans.id and type = 'lost'))`;

const lost = sql<boolean>`(state = 'returned'
  and exists (select from loan_events where loan_id = loans.id and kind = 'closed_lost'))`;

const itemTaken = sql<boolean>`(state = 'requested'
  and exists (select from items where id = loans.item_id and lending is not null))`;

const partnerGone = sql<boolean>`(state = 'returned'
  and exists (select from users where id in (loans.owner_id, loans.borrower_id) and deleted_at is not null))`;

export const selectLoans = (db: Db) =>
  db
    .selectFrom('loans')
    .select(['id', 'itemId', 'ownerId', 'borrowerId', 'foldId', 'fromDate', 'untilDate', 'message'])
    .select(['state', 'ownerConfirmed', 'borrowerConfirmed', 'askedBackAt', 'wantedBack'])
    .select(['itemName', 'itemPhotoPath', 'careNote', 'foldName', 'createdAt', 'updatedAt'])
    .select([
      personIn('loans.ownerId').as('owner'),
      personIn('loans.borrowerId').as('borrower'),
      myRole.as('role'),
      isOverdue.as('overdue'),
      pendingExtension.as('extensionDate'),
      lost.as('lost'),
      latestIncident.as('incident'),
      canCloseAsLost.as('canCloseAsLost'),
      itemTaken.as('itemTaken'),
      partnerGone.as('partnerGone'),
      sql<boolean>`ends_at <= (select app_now())`.as('lapsed'),
    ]);

export type LoanRow = InferResult<ReturnType<typeof selectLoans>>[number];

export function toLoanSummary(row: LoanRow, now: Date): LoanSummary {
  const { lapsed, itemTaken, partnerGone, askedBackAt, createdAt, ...shown } = row;
  return Object.assign(shown, {
    actions: actionsOn(row, now),
    acceptBlocked: obstacleTo('accept', row, now),
  });
}

const events = sql<Loan['events']>`(
  select coalesce(json_agg(json_build_object(
    'id', id, 'loanId', loan_id, 'kind', kind, 'actorId', actor_id,
    'note', note, 'untilDate', until_date, 'at', at
  ) order by seq), '[]')
  from loan_events where loan_id = loans.id)`;

const canSeeItem = sql<boolean>`exists (select from items where id = loans.item_id)`;

const canAskAgain = sql<boolean>`(not is_open and borrower_id = (select me())
  and exists (select from item_cards where id = loans.item_id and 'ask' = any (actions)))`;

const wholeLoan = statement((db, { id }: { id: Param<string> }) =>
  selectLoans(db)
    .select([events.as('events'), canSeeItem.as('canSeeItem'), canAskAgain.as('canAskAgain')])
    .where('id', '=', id)
);

export async function getLoan(caller: Caller, id: string): Promise<Loan> {
  const [row] = await wholeLoan(caller, { id });
  const loan = found(row);
  const { events, canSeeItem, canAskAgain } = loan;
  return Object.assign(toLoanSummary(loan, caller.now), { events, canSeeItem, canAskAgain });
}

const loanById = statement((db, { id }: { id: Param<string> }) =>
  selectLoans(db).where('id', '=', id)
);

/** The loan as it stands once nobody else can change it or its item. */
export async function lockLoan(caller: Caller, id: string): Promise<LoanRow> {
  await sql`select lock_loan(${id})`.execute(caller.db);
  const [row] = await loanById(caller, { id });
  return found(row);
}
