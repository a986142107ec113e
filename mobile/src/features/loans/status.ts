import type { LoanState, LoanSummary, Person } from '@folds/contract';

import type { Tone } from '@/theme/tokens';

interface Status {
  label: string;
  tone: Tone;
}

const statuses: Record<LoanState, Status> = {
  requested: { label: 'Requested', tone: 'brand' },
  accepted: { label: 'Accepted', tone: 'info' },
  declined: { label: 'Declined', tone: 'neutral' },
  cancelled: { label: 'Cancelled', tone: 'neutral' },
  handed_off: { label: 'On loan', tone: 'warning' },
  returning: { label: 'On its way back', tone: 'info' },
  returned: { label: 'Returned', tone: 'success' },
};

/** The chip on a loan. */
export function statusOf({ state, overdue, lost }: LoanSummary): Status {
  if (overdue) return { label: 'Overdue', tone: 'danger' };
  return lost ? { label: 'Lost', tone: 'neutral' } : statuses[state];
}

/** The other party. */
export const partnerIn = (loan: LoanSummary): Person =>
  loan.role === 'owner' ? loan.borrower : loan.owner;
