import type { Availability, Item, ItemCard } from '@folds/contract';

import { formatDate, today } from '@/services/dates';
import type { Tone } from '@/theme/tokens';

export const availabilityLooks: Record<Availability, { label: string; tone: Tone }> = {
  available: { label: 'Available', tone: 'success' },
  reserved: { label: 'Reserved', tone: 'info' },
  on_loan: { label: 'On loan', tone: 'warning' },
  passing_along: { label: 'Passing along', tone: 'brand' },
  unavailable: { label: 'Unavailable', tone: 'neutral' },
  archived: { label: 'Archived', tone: 'neutral' },
};

export function dueBack({ dueDate }: Pick<ItemCard, 'dueDate'>): string | undefined {
  if (!dueDate) return undefined;
  if (dueDate === today()) return 'Due back today';
  return `${dueDate < today() ? 'Was due' : 'Due back'} ${formatDate(dueDate)}`;
}

/** Who has the item or is promised it. Only the two parties to the loan are ever told. */
export function whoHasIt({ openLoans }: Item, myId?: string): string | undefined {
  const loan = openLoans.find(({ state }) => state !== 'requested');
  if (!loan) return undefined;
  const name = loan.borrower.id === myId ? 'you' : loan.borrower.displayName;
  if (loan.state === 'accepted') return `Promised to ${name}`;
  return loan.state === 'returning' ? `On its way back from ${name}` : `With ${name}`;
}
