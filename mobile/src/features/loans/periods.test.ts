import { absenceOf, extensionsFor, presetsFor, suggestedPeriod } from './periods';

const free = { availability: 'available', dueDate: null };
const out = { availability: 'on_loan', dueDate: '2027-04-17' };

test.each([
  ['Monday', '2027-04-12', '2027-04-17'],
  ['Saturday', '2027-04-17', '2027-04-17'],
  ['Sunday', '2027-04-18', '2027-04-18'],
])('on a %s, this weekend never starts in the past', (_, today, fromDate) => {
  expect(presetsFor(free, today)['This weekend']).toEqual({ fromDate, untilDate: '2027-04-18' });
});

test('an item that is out is suggested from the day after it is due', () => {
  expect(suggestedPeriod(out, '2027-04-12').fromDate).toBe('2027-04-18');
  expect(absenceOf(out, '2027-04-12')).toMatch('It is on loan and is due back on Sat 17 Apr');
  expect(absenceOf(free, '2027-04-12')).toBeNull();
});

test('an overdue item is suggested from today', () => {
  expect(suggestedPeriod(out, '2027-04-20').fromDate).toBe('2027-04-20');
  expect(absenceOf(out, '2027-04-20')).toMatch('was due back');
});

test('more time counts from the agreed day, or from today once that has passed', () => {
  const dates = (today) => extensionsFor('2027-04-17', today).map(({ value }) => value);
  expect(dates('2027-04-12')).toEqual(['2027-04-18', '2027-04-20', '2027-04-24']);
  expect(dates('2027-04-20')).toEqual(['2027-04-21', '2027-04-23', '2027-04-27']);
});
