import type { Loan, LoanEvent, LoanEventKind, LoanState } from '@folds/contract';

import { formatDate } from '@/services/dates';

import { partnerIn } from './status';

export interface Line {
  text: string;
  /** Absent from a line about something that has yet to happen. */
  at?: string;
  note?: string | null;
}

export interface Stage {
  title: string;
  progress: 'done' | 'current' | 'ahead' | 'stopped';
  lines: Line[];
}

const titles = ['Ask', 'Accept', 'Hand off', 'Return'];

const deeds: Record<LoanEventKind, (who: string, date: string) => string> = {
  requested: (who) => `${who} asked to borrow it`,
  accepted: (who) => `${who} accepted`,
  declined: (who) => `${who} declined`,
  cancelled: (who) => `${who} cancelled`,
  expired: () => 'The request expired',
  out_of_sight: () => 'Cancelled, as the item is no longer shared',
  handoff_confirmed: (who) => `${who} confirmed the handoff`,
  handed_off: (who) => `${who} confirmed the handoff`,
  returning: (who) => `${who} marked it as on its way back`,
  returned: (who) => `${who} confirmed the return`,
  extension_asked: (who, date) => `${who} asked to keep it until ${date}`,
  extension_accepted: (who, date) => `${who} agreed to ${date}`,
  extension_declined: (who, date) => `${who} said no to ${date}`,
  asked_back: (who) => `${who} asked for it back`,
  closed_back: (who) => `${who} already had it back and closed the loan`,
  closed_lost: (who) => `${who} closed the loan as lost`,
  closed_by_host: () => 'The server’s host closed the loan',
};

/** The events that finish a stage. */
const finishers: LoanEventKind[] = ['requested', 'accepted', 'handed_off'];

const lastStage: Partial<Record<LoanState, Stage['progress']>> = {
  returned: 'done',
  declined: 'stopped',
  cancelled: 'stopped',
};

function lineFor({ kind, actorId, untilDate, note, at }: LoanEvent, loan: Loan): Line {
  const partner = partnerIn(loan);
  const who = actorId === partner.id ? partner.displayName : actorId ? 'You' : 'The server';
  const text = deeds[kind](who, untilDate ? formatDate(untilDate) : '');
  return { text, at, note: kind === 'requested' ? loan.message : note };
}

function awaited(loan: Loan): Line[] {
  const waitingFor = (role: Loan['role'], deed: string) => ({
    text: `Waiting for ${loan.role === role ? 'you' : loan[role].displayName} to ${deed}`,
  });
  const lines: Partial<Record<LoanState, Line[]>> = {
    requested: [
      loan.acceptBlocked
        ? { text: 'On hold until the item is free' }
        : waitingFor('owner', 'answer'),
    ],
    accepted: (['owner', 'borrower'] as const)
      .filter((role) => !loan[`${role}Confirmed`])
      .map((role) => waitingFor(role, 'confirm')),
    handed_off: [
      { text: `${loan.overdue ? 'Was due' : 'Due'} back ${formatDate(loan.untilDate)}` },
    ],
    returning: [waitingFor('owner', 'confirm')],
  };
  return lines[loan.state] ?? [];
}

/** The four steps, each with what happened while the loan was at it. */
export function timelineOf(loan: Loan): Stage[] {
  const lines: Line[][] = titles.map(() => []);
  let reached = 0;
  for (const event of loan.events) {
    // A close-out passes through "on its way back", which nobody said.
    const unsaid = event.kind === 'returning' && event.actorId !== loan.borrowerId;
    if (!unsaid) lines[reached]?.push(lineFor(event, loan));
    if (finishers.includes(event.kind)) reached++;
  }
  lines[reached]?.push(...awaited(loan));

  return titles.map((title, index) => {
    // A lost item's loan ends as returned, but nothing came back.
    const here = loan.lost ? 'stopped' : (lastStage[loan.state] ?? 'current');
    const progress = index < reached ? 'done' : index > reached ? 'ahead' : here;
    return { title, progress, lines: lines[index] ?? [] };
  });
}

/** The last thing that the other party wrote since my own last step. */
export function latestNote(loan: Loan): string | null {
  let latest = null;
  for (const event of loan.events) {
    latest = event.actorId === partnerIn(loan).id ? (lineFor(event, loan).note ?? latest) : null;
  }
  return latest;
}
