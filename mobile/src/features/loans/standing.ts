import type { Loan, LoanEventKind, LoanState, LoanSummary } from '@folds/contract';

import { daysBetween, formatDate, formatDateRange } from '@/services/dates';

import { partnerIn } from './status';
import type { Step } from './steps';

/** Where a loan stands, as one of its parties should read it. */
export interface Standing {
  /** Absent when nobody has to do anything yet, or ever again. */
  turn?: 'mine' | 'theirs';
  sentence: string;
  /** What to do about it, or what comes next. */
  hint?: string;
  /** The step behind the one large button. */
  next?: Step;
  /** The other possible answer. */
  otherwise?: Step;
}

type LoanSoFar = LoanSummary & Pick<Loan, 'events'>;

interface View {
  loan: LoanSoFar;
  isOwner: boolean;
  /** The other party's name. */
  them: string;
  item: string;
  /** A date as people say it in a sentence: "today" or "on Sat 17 Apr". */
  when: (date: string) => string;
}

const nearDays: Record<number, string> = { [-1]: 'yesterday', 0: 'today', 1: 'tomorrow' };

function requested({ loan, isOwner, them, item }: View): Standing {
  const dates = formatDateRange(loan.fromDate, loan.untilDate);
  if (!isOwner) {
    return {
      turn: 'theirs',
      sentence: `You asked ${them} for ${item}.`,
      hint: `For ${dates}. You’ll get an alert when ${them} answers.`,
    };
  }
  return {
    turn: loan.acceptBlocked ? undefined : 'mine',
    sentence: `${them} would like to borrow ${item}.`,
    hint: `For ${dates}.`,
    next: 'accept',
    otherwise: 'decline',
  };
}

function accepted({ loan, isOwner, them, item }: View): Standing {
  if (loan[`${loan.role}Confirmed`]) {
    return { turn: 'theirs', sentence: `You confirmed the handoff, and ${them} needs to as well.` };
  }
  const dates = formatDateRange(loan.fromDate, loan.untilDate);
  const hint = `For ${dates}. Confirm once ${isOwner ? `${them} has` : 'you have'} it.`;
  const step = { turn: 'mine', hint, next: 'confirm-handoff' } as const;
  if (loan.ownerConfirmed) return { ...step, sentence: `${them} says you now have ${item}.` };
  if (loan.borrowerConfirmed) return { ...step, sentence: `${them} says they now have ${item}.` };
  const sentence = isOwner ? `Hand ${item} to ${them}.` : `${them} said yes, so collect ${item}.`;
  return { ...step, sentence };
}

function lent({ loan, them, item, when }: View): Standing {
  const due = when(loan.untilDate);
  if (!loan.overdue) {
    const hint = loan.incident?.state === 'open' ? undefined : 'Nothing to do for now.';
    return { sentence: `${them} has ${item}, due back ${due}.`, hint };
  }
  const sentence = `${them} still has ${item}, which was due back ${due}.`;
  return loan.actions.includes('ask-back')
    ? { turn: 'theirs', sentence, next: 'ask-back' }
    : { turn: 'theirs', sentence, hint: 'You have asked for it back.' };
}

function borrowed({ loan, them, item, when }: View): Standing {
  const due = when(loan.untilDate);
  const step = {
    next: 'start-return',
    hint: `Let ${them} know when you set off to return it.`,
  } as const;
  if (loan.wantedBack) {
    const hint = `It ${loan.overdue ? 'was' : 'is'} due back ${due}. ${step.hint}`;
    return { ...step, turn: 'mine', sentence: `${them} would like ${item} back.`, hint };
  }
  return loan.overdue
    ? { ...step, turn: 'mine', sentence: `${item} was due back with ${them} ${due}.` }
    : { ...step, sentence: `You have ${item}, due back with ${them} ${due}.` };
}

const returning = ({ isOwner, them, item }: View): Standing =>
  isOwner
    ? {
        turn: 'mine',
        sentence: `${them} is bringing ${item} back.`,
        hint: 'Confirm once you have it.',
        next: 'confirm-return',
      }
    : {
        turn: 'theirs',
        sentence: `${item} is on its way back to ${them}.`,
        hint: `${them} confirms when it arrives.`,
      };

function ended({ loan, isOwner, them, item }: View): Standing {
  const last = loan.events.at(-1);
  const who = last?.actorId === partnerIn(loan).id ? them : 'You';
  const owner = isOwner ? 'You' : them;
  const thing = loan.events.some(({ kind }) => kind === 'accepted') ? 'loan' : 'request';
  const byEvent: Partial<Record<LoanEventKind, string>> = {
    cancelled: last?.actorId ? `${who} cancelled this ${thing}.` : undefined,
    expired: 'This request expired, because its dates have passed.',
    out_of_sight: `This request was cancelled, because ${item} is no longer shared between you.`,
    closed_by_host: 'The server’s host closed this loan.',
  };
  const byState: Partial<Record<LoanState, string>> = {
    declined: `${owner} declined this request.`,
    returned: loan.lost
      ? `${owner} closed this loan, with ${item} lost.`
      : `${item} is back with ${isOwner ? 'you' : them}.`,
  };
  const sentence = (last && byEvent[last.kind]) ?? byState[loan.state];
  return { sentence: sentence ?? 'This loan was cancelled.' };
}

const byState: Record<LoanState, (view: View) => Standing> = {
  requested,
  accepted,
  handed_off: (view) => (view.isOwner ? lent(view) : borrowed(view)),
  returning,
  returned: ended,
  declined: ended,
  cancelled: ended,
};

export function standingOf(loan: LoanSoFar, today: string): Standing {
  const them = partnerIn(loan).displayName;
  const when = (date: string) => nearDays[daysBetween(today, date)] ?? `on ${formatDate(date)}`;
  const view = { loan, isOwner: loan.role === 'owner', them, item: loan.itemName, when };
  const standing = byState[loan.state](view);
  if (!loan.extensionDate) return standing;

  const later = formatDate(loan.extensionDate);
  if (view.isOwner) {
    return {
      turn: 'mine',
      sentence: `${them} would like to keep ${view.item} until ${later}.`,
      hint: `The date you agreed was ${formatDate(loan.untilDate)}.`,
      next: 'accept-extension',
      otherwise: 'decline-extension',
    };
  }
  const hint = `You asked to keep it until ${later}, and ${them} has yet to answer.`;
  return { ...standing, hint, turn: loan.state === 'handed_off' ? 'theirs' : standing.turn };
}
