import type { Updateable } from 'kysely';

import type { Loan, LoanAction, LoanEventKind } from '@folds/contract';

import type { Caller } from '../../platform/database/gateway';
import type { Tables } from '../../platform/database/tables';
import { conflict, invalidField } from '../../platform/errors';
import { setArchived } from '../items/items';

import { getLoan, lockLoan } from './detail';
import type { LoanRow } from './detail';
import { todayFor } from './request';
import { hasConfirmed, requireLoanAction } from './rules';

interface Step {
  changes: Updateable<Tables['loans']>;
  event: LoanEventKind;
  untilDate?: string | null;
}

interface Noted {
  note?: string | null;
}

/** A call for more time, or for the item, lapses once the loan is on its way out. */
const ending = { extensionDate: null, wantedBack: false };

/** What each step that needs no more than a note does. Whether it is allowed is in `rules.ts`. */
const plainSteps = {
  accept: () => ({ changes: { state: 'accepted' }, event: 'accepted' }),
  decline: () => ({ changes: { state: 'declined' }, event: 'declined' }),
  cancel: () => ({ changes: { ...ending, state: 'cancelled' }, event: 'cancelled' }),
  'confirm-handoff': (loan) =>
    loan.ownerConfirmed || loan.borrowerConfirmed
      ? {
          changes: { ownerConfirmed: true, borrowerConfirmed: true, state: 'handed_off' },
          event: 'handed_off',
        }
      : { changes: { [`${loan.role}Confirmed`]: true }, event: 'handoff_confirmed' },
  'start-return': () => ({ changes: { ...ending, state: 'returning' }, event: 'returning' }),
  'confirm-return': () => ({ changes: { state: 'returned' }, event: 'returned' }),
  'accept-extension': ({ extensionDate, untilDate }) => ({
    changes: { untilDate: extensionDate ?? untilDate, extensionDate: null, wantedBack: false },
    event: 'extension_accepted',
    untilDate: extensionDate,
  }),
  'decline-extension': ({ extensionDate }) => ({
    changes: { extensionDate: null },
    event: 'extension_declined',
    untilDate: extensionDate,
  }),
  'ask-back': (_loan, now) => ({
    changes: { askedBackAt: now, wantedBack: true },
    event: 'asked_back',
  }),
} satisfies Partial<Record<LoanAction, (loan: LoanRow, now: Date) => Step>>;

export type PlainStep = keyof typeof plainSteps;

/** Writes a step and its timeline event, which in turn alerts the other party. */
async function record({ db, now }: Caller, loanId: string, step: Step, note?: string | null) {
  const { changes, event, untilDate = null } = step;
  await db
    .updateTable('loans')
    .set({ ...changes, updatedAt: now })
    .where('id', '=', loanId)
    .execute();
  await db
    .insertInto('loanEvents')
    .values({ loanId, kind: event, untilDate, note: note || null })
    .execute();
}

export async function takeStep(
  caller: Caller,
  id: string,
  action: PlainStep,
  { note }: Noted
): Promise<Loan> {
  const loan = await lockLoan(caller, id);
  const confirmingAgain =
    action === 'confirm-handoff' && loan.state === 'accepted' && hasConfirmed(loan);
  if (!confirmingAgain) {
    requireLoanAction(action, loan, caller.now);
    await record(caller, id, plainSteps[action](loan, caller.now), note);
  }
  return getLoan(caller, id);
}

export async function askExtension(
  caller: Caller,
  id: string,
  { untilDate, note }: Noted & { untilDate: string }
) {
  const loan = await lockLoan(caller, id);
  requireLoanAction('ask-extension', loan, caller.now);
  if (untilDate <= loan.untilDate)
    throw invalidField('untilDate', 'Pick a day after the agreed one.');
  if (untilDate < (await todayFor(caller)))
    throw invalidField('untilDate', 'That day has already passed.');
  await record(
    caller,
    id,
    { changes: { extensionDate: untilDate }, event: 'extension_asked', untilDate },
    note
  );
  return getLoan(caller, id);
}

export async function closeLoan(
  caller: Caller,
  id: string,
  { outcome, note }: Noted & { outcome: 'back' | 'lost' }
) {
  const loan = await lockLoan(caller, id);
  requireLoanAction('close', loan, caller.now);
  if (outcome === 'lost' && !loan.canCloseAsLost) {
    throw conflict('Open an incident for the lost item first.');
  }

  if (loan.state === 'handed_off') await record(caller, id, plainSteps['start-return']());
  await record(caller, id, { changes: { state: 'returned' }, event: `closed_${outcome}` }, note);
  if (outcome === 'lost' && loan.itemId) await setArchived(caller, loan.itemId, true);
  return getLoan(caller, id);
}
