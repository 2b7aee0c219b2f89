import { roundToDecimals } from '@/lib/metrics/rounding';

it.each([
  [1.005, 2, 1.01],
  [8.345, 2, 8.35],
  [-6.25, 1, -6.3],
  [2.5, 0, 3],
  [1.0049, 2, 1],
])('rounds %d to %d decimals as %d', (value, decimalCount, expected) => {
  expect(roundToDecimals(value, decimalCount)).toBe(expected);
});

it('never returns negative zero', () => {
  expect(roundToDecimals(-0.04, 1)).toBe(0);
});
