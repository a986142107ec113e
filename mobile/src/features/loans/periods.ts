import type { ItemCard } from '@folds/contract';

import { addDays, formatDate, fromCalendarDate } from '@/services/dates';

export interface Period {
  fromDate: string;
  untilDate: string;
}

export type AskedItem = Pick<ItemCard, 'id' | 'name' | 'availability' | 'dueDate'>;

const weekFrom = (fromDate: string): Period => ({ fromDate, untilDate: addDays(fromDate, 7) });

/** The coming Saturday and Sunday, or what is left of them. */
function weekend(today: string): Period {
  const daysToSunday = (7 - fromCalendarDate(today).getDay()) % 7;
  return {
    fromDate: addDays(today, Math.max(0, daysToSunday - 1)),
    untilDate: addDays(today, daysToSunday),
  };
}

const comesBackOn = ({ dueDate }: AskedItem, today: string) =>
  dueDate && dueDate >= today ? dueDate : null;

/** A week from the first day that the item should be free. */
export function suggestedPeriod(item: AskedItem, today: string): Period {
  const due = comesBackOn(item, today);
  return weekFrom(due ? addDays(due, 1) : today);
}

/** The periods that can be picked with one tap, by their labels. */
export const presetsFor = (item: AskedItem, today: string): Record<string, Period> => ({
  Today: { fromDate: today, untilDate: today },
  'This weekend': weekend(today),
  'A week': weekFrom(today),
  ...(comesBackOn(item, today) && { 'Once it’s back': suggestedPeriod(item, today) }),
});

export const earliestExtension = (untilDate: string, today: string): string =>
  untilDate < today ? today : addDays(untilDate, 1);

/** The later dates that can be picked with one tap. An overdue loan counts from today. */
export const extensionsFor = (untilDate: string, today: string) =>
  Object.entries({ 'A day': 1, '3 days': 3, 'A week': 7 }).map(([label, days]) => ({
    label,
    value: addDays(untilDate < today ? today : untilDate, days),
  }));

/** Says that the item is out, and until when. */
export function absenceOf({ availability, dueDate }: AskedItem, today: string): string | null {
  if (!dueDate) return null;
  const where = availability === 'reserved' ? 'It is reserved' : 'It is on loan';
  const due = `${dueDate < today ? 'was' : 'is'} due back on ${formatDate(dueDate)}`;
  return `${where} and ${due}. You can ask now, and the owner can say yes once it is back.`;
}
