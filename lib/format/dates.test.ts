import {
  calculateAgeYears,
  formatDate,
  formatDateTime,
  formatRelativeDate,
} from '@/lib/format/dates';

const NOW = new Date(2027, 0, 11, 12);

it.each([
  [new Date(2027, 0, 11, 0, 5), 'Today'],
  [new Date(2027, 0, 8), '8 Jan'],
  [new Date(2026, 11, 28), '28 Dec'],
  [new Date(2026, 4, 3), '3 May 2026'],
])('shows %s as %s', (date, expected) => {
  expect(formatRelativeDate(date.toISOString(), NOW)).toBe(expected);
});

it('shows a time in the time zone of the device', () => {
  expect(formatDateTime(new Date(2027, 0, 11, 9, 20).toISOString())).toBe('11 Jan 2027, 9:20');
});

it('shows a calendar date unchanged', () => {
  expect(formatDate('2003-05-01')).toBe('1 May 2003');
});

it.each([
  ['2004-01-11', 23],
  ['2004-01-12', 22],
])('counts the completed years since %s as %d', (birthDate, expected) => {
  expect(calculateAgeYears(birthDate, NOW)).toBe(expected);
});
