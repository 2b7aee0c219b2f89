import { formatSessionDuration } from '@/lib/format/duration';

it.each([
  ['2027-01-11T09:00:45Z', { value: '45', unit: 's' }],
  ['2027-01-11T09:13:40Z', { value: '14', unit: 'min' }],
  ['2027-01-12T09:00:00Z', { value: '24', unit: 'h' }],
  ['2027-01-11T08:00:00Z', { value: '0', unit: 's' }],
  [null, { value: '–' }],
])('shows a session from 9:00 to %s as %j', (endedAt, expected) => {
  expect(formatSessionDuration({ startedAt: '2027-01-11T09:00:00Z', endedAt })).toEqual(expected);
});
