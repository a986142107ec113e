import dayjs from 'dayjs';

/*
 * A calendar date is a string such as `2027-04-17`. It is only ever read as a local day, never as
 * an instant, so it cannot shift between zones. Two of them compare correctly with `<`.
 */

export const toCalendarDate = (date: Date): string => dayjs(date).format('YYYY-MM-DD');

/** Local noon, which every day has, for a date picker. */
export const fromCalendarDate = (date: string): Date => dayjs(`${date}T12:00`).toDate();

export const today = (): string => toCalendarDate(new Date());

export const addDays = (date: string, days: number): string =>
  toCalendarDate(dayjs(fromCalendarDate(date)).add(days, 'day').toDate());

/** Negative when `until` comes first. */
export const daysBetween = (from: string, until: string): number =>
  Math.round(dayjs(fromCalendarDate(until)).diff(fromCalendarDate(from), 'day', true));

const inThisYear = (date: string) => date.slice(0, 4) === today().slice(0, 4);

/** "Sat 17 Apr", with the year when it is not this one. */
export const formatDate = (date: string): string =>
  dayjs(fromCalendarDate(date)).format(inThisYear(date) ? 'ddd D MMM' : 'ddd D MMM YYYY');

/** "17–19 Apr" or "28 Apr – 2 May", with years when they are not this one. */
export function formatDateRange(from: string, until: string): string {
  if (from === until) return formatDate(from);
  const [first, last] = [dayjs(fromCalendarDate(from)), dayjs(fromCalendarDate(until))];
  const end = last.format(inThisYear(from) && inThisYear(until) ? 'D MMM' : 'D MMM YYYY');
  if (first.isSame(last, 'month')) return `${first.date()}–${end}`;
  return `${first.format(first.isSame(last, 'year') ? 'D MMM' : 'D MMM YYYY')} – ${end}`;
}

/** The local day on which a timestamp falls. */
export const dayOf = (timestamp: string): string => toCalendarDate(new Date(timestamp));

/** The time of day, on the 12-hour or 24-hour clock as the device's language has it. */
export const formatTime = (timestamp: string): string =>
  new Date(timestamp).toLocaleTimeString(undefined, { hour: 'numeric', minute: '2-digit' });

/** "Today, 14:05", "Yesterday, 9:30" or "Sat 17 Apr, 14:05". */
export function formatDateTime(timestamp: string): string {
  const day = dayOf(timestamp);
  const name = ['Today', 'Yesterday'][daysBetween(day, today())] ?? formatDate(day);
  return `${name}, ${formatTime(timestamp)}`;
}

/** "Just now", "5 min ago", "3 h ago", "Yesterday", and after that the date. */
export function formatAgo(timestamp: string): string {
  const minutes = dayjs().diff(timestamp, 'minute');
  if (minutes < 1) return 'Just now';
  if (minutes < 60) return `${minutes} min ago`;
  const days = daysBetween(dayOf(timestamp), today());
  if (days === 0) return `${Math.floor(minutes / 60)} h ago`;
  return days === 1 ? 'Yesterday' : formatDate(dayOf(timestamp));
}

export const deviceTimeZone = (): string => Intl.DateTimeFormat().resolvedOptions().timeZone;
