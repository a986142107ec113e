import { limits, loanAction } from '@folds/contract';
import type { LoanAction, LoanRole, LoanState, LoanSummary } from '@folds/contract';

import { DAY } from '../../platform/clock';
import { conflict, forbidden } from '../../platform/errors';

/** What the rules need to know of a loan, as one of its parties finds it. */
export interface LoanFacts extends Pick<
  LoanSummary,
  | 'state'
  | 'role'
  | 'ownerConfirmed'
  | 'borrowerConfirmed'
  | 'extensionDate'
  | 'incident'
  | 'updatedAt'
> {
  /** Its until-date is over in the borrower's zone. */
  lapsed: boolean;
  /** Another loan of the item is active. */
  itemTaken: boolean;
  /** The other party has deleted their account. */
  partnerGone: boolean;
  askedBackAt: string | null;
}

interface Rule {
  /** Who may take the step, from which states. */
  from: Partial<Record<LoanState, LoanRole[]>>;
  /** What else stands in its way, in words fit to show. */
  obstacle?(loan: LoanFacts, now: Date): string | false;
}

const owner: LoanRole[] = ['owner'];
const borrower: LoanRole[] = ['borrower'];
const either: LoanRole[] = ['owner', 'borrower'];

const daysSince = (time: string, now: Date) => (now.getTime() - Date.parse(time)) / DAY;

export const hasConfirmed = (loan: LoanFacts): boolean => loan[`${loan.role}Confirmed`];

const answerExtension: Rule = {
  from: { accepted: owner, handed_off: owner },
  obstacle: (loan) => !loan.extensionDate && 'No later date is waiting for an answer.',
};

/** The one table of loan steps. It guards the routes and fills `actions`. */
const rules: Record<LoanAction, Rule> = {
  accept: {
    from: { requested: owner },
    obstacle: (loan) =>
      (loan.lapsed && 'The dates of this request have passed.') ||
      (loan.itemTaken &&
        'This item is promised or on loan. You can accept once that loan is over.'),
  },
  decline: { from: { requested: owner } },
  cancel: { from: { requested: borrower, accepted: either } },
  'confirm-handoff': {
    from: { accepted: either },
    obstacle: (loan) => hasConfirmed(loan) && 'You have already confirmed the handoff.',
  },
  'start-return': { from: { handed_off: borrower } },
  'confirm-return': { from: { returning: owner } },

  'ask-extension': {
    from: { accepted: borrower, handed_off: borrower },
    obstacle: (loan) => loan.extensionDate !== null && 'You have already asked for a later date.',
  },
  'accept-extension': answerExtension,
  'decline-extension': answerExtension,
  'ask-back': {
    from: { handed_off: owner },
    obstacle: ({ askedBackAt }, now) =>
      askedBackAt !== null &&
      daysSince(askedBackAt, now) < 1 &&
      'You can ask for it back once a day.',
  },
  close: { from: { handed_off: owner, returning: owner } },

  incidents: {
    from: { handed_off: either, returning: either, returned: either },
    obstacle: ({ state, incident, partnerGone, updatedAt }, now) =>
      (partnerGone && 'The other person has deleted their account.') ||
      (incident !== null &&
        incident.state !== 'closed' &&
        'This loan already has an open incident.') ||
      (state === 'returned' &&
        daysSince(updatedAt, now) > limits.incidentDays &&
        `An incident can be opened up to ${limits.incidentDays} days after the return.`),
  },
};

const standing: Record<LoanState, string> = {
  requested: 'This request has not been accepted yet.',
  accepted: 'This loan is accepted and waits for its handoff.',
  declined: 'This request was declined.',
  cancelled: 'This loan was cancelled.',
  handed_off: 'The borrower still has this item.',
  returning: 'This item is already on its way back.',
  returned: 'This item has already been returned.',
};

const isTheirTurn = (action: LoanAction, { state, role }: LoanFacts) =>
  rules[action].from[state]?.includes(role) ?? false;

/** Why a step that is the caller's to take cannot be taken now, or null. */
export const obstacleTo = (action: LoanAction, loan: LoanFacts, now: Date): string | null =>
  (isTheirTurn(action, loan) && rules[action].obstacle?.(loan, now)) || null;

export const actionsOn = (loan: LoanFacts, now: Date): LoanAction[] =>
  loanAction.options.filter(
    (action) => isTheirTurn(action, loan) && !obstacleTo(action, loan, now)
  );

/** Refuses whatever `actionsOn` leaves out: 403 for the wrong role, else 409. */
export function requireLoanAction(action: LoanAction, loan: LoanFacts, now: Date) {
  const { from } = rules[action];
  const roles = from[loan.state] ?? Object.values(from).flat();
  if (!roles.includes(loan.role)) throw forbidden(`Only the ${roles[0]} can do that.`);
  const obstacle = from[loan.state] ? obstacleTo(action, loan, now) : standing[loan.state];
  if (obstacle) throw conflict(obstacle);
}
