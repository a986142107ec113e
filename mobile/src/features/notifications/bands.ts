import { dayOf, daysBetween, today } from '@/services/dates';

/** The inbox's heading for a time. A server whose clock runs ahead still reads as today. */
export const bandOf = (timestamp: string): string =>
  ['Today', 'Yesterday'][Math.max(0, daysBetween(dayOf(timestamp), today()))] ?? 'Earlier';
