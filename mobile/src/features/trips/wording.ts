import type { ItemCard, LoanSummary, TripSummary } from '@folds/contract';

import { statusOf } from '@/features/loans/status';

/** "From Ada · On loan". */
export const originOf = (loan: LoanSummary): string =>
  `From ${loan.owner.displayName} · ${statusOf(loan).label}`;

export function packingOf({ itemCount, packedCount }: TripSummary): string {
  if (itemCount === 0) return 'Nothing to pack yet';
  return packedCount === itemCount ? 'All packed' : `${packedCount} of ${itemCount} packed`;
}

/** Why an item whose `actions` lack `ask` cannot be asked for. */
export function whyNotAsk({ actions, availability }: ItemCard): string {
  if (actions.includes('edit')) return 'That one is yours. A trip lists what you borrow.';
  return availability === 'passing_along' || availability === 'unavailable'
    ? 'That item is not being lent at the moment.'
    : 'You have already asked for that. Add it from “My loans”.';
}
