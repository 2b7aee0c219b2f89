import { attachUnits, formatCount, formatList } from '@/lib/format/text';

it.each([
  [0, '0 sessions'],
  [1, '1 session'],
  [2, '2 sessions'],
])('counts %d as %s', (count, expected) => {
  expect(formatCount(count, 'session')).toBe(expected);
});

it.each([
  [['SJ'], 'SJ'],
  [['SJ', 'CMJ'], 'SJ and CMJ'],
  [['SJ', 'CMJ', 'Abalakov'], 'SJ, CMJ and Abalakov'],
])('lists %j as %s', (items, expected) => {
  expect(formatList(items)).toBe(expected);
});

it('keeps a number and its unit on one line', () => {
  expect(attachUnits('34.0 cm in 3 trials')).toBe('34.0\u00A0cm in 3 trials');
});
