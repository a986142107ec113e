import {
  addDays,
  daysBetween,
  formatAgo,
  formatDate,
  formatDateRange,
  fromCalendarDate,
  toCalendarDate,
} from './dates';

beforeAll(() => jest.useFakeTimers({ now: new Date(2027, 3, 17, 15, 0) }));
afterAll(() => jest.useRealTimers());

test('every day of two years survives a picker, and is one day after the last', () => {
  for (let days = 0; days < 731; days++) {
    const date = new Date(Date.UTC(2027, 0, 1 + days)).toISOString().slice(0, 10);
    expect(toCalendarDate(fromCalendarDate(date))).toBe(date);
    expect(addDays('2027-01-01', days)).toBe(date);
    expect(daysBetween('2027-01-01', date)).toBe(days);
  }
});

test('dates and ranges name a month once, and a year only when it is another', () => {
  expect(formatDate('2028-04-17')).toBe('Mon 17 Apr 2028');
  expect(formatDateRange('2027-04-17', '2027-04-17')).toBe('Sat 17 Apr');
  expect(formatDateRange('2027-04-17', '2027-04-19')).toBe('17–19 Apr');
  expect(formatDateRange('2027-04-28', '2027-05-02')).toBe('28 Apr – 2 May');
  expect(formatDateRange('2027-12-30', '2028-01-02')).toBe('30 Dec 2027 – 2 Jan 2028');
});

test.each([
  [new Date(2027, 3, 17, 15, 2), 'Just now'],
  [new Date(2027, 3, 17, 14, 55), '5 min ago'],
  [new Date(2027, 3, 17, 0, 30), '14 h ago'],
  [new Date(2027, 3, 16, 23, 30), 'Yesterday'],
  [new Date(2027, 3, 15, 23, 30), 'Thu 15 Apr'],
])('%s reads as "%s"', (at, words) => {
  expect(formatAgo(at.toISOString())).toBe(words);
});
