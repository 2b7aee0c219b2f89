import { calculateNormalRange, compareWithNormalRange } from '@/lib/metrics/normal-range';

const STEADY_RESULTS = [40, 40, 40, 40];

it('has no range with three earlier results', () => {
  expect(calculateNormalRange([30, 31, 32])).toBeNull();
});

it('spans two standard deviations on each side', () => {
  expect(calculateNormalRange([28, 28, 30, 32, 32])).toEqual({
    baseline: 30,
    lower: 26,
    upper: 34,
  });
});

it('spans at least 5 % of the baseline on each side', () => {
  expect(calculateNormalRange(STEADY_RESULTS)).toEqual({ baseline: 40, lower: 38, upper: 42 });
});

it('uses only the last eight results', () => {
  expect(calculateNormalRange([10, ...STEADY_RESULTS, ...STEADY_RESULTS])?.baseline).toBe(40);
});

it.each([
  [42.1, 'above'],
  [42, 'within'],
  [38, 'within'],
  [37.9, 'below'],
])('classifies %d against 38–42 as %s', (result, expected) => {
  expect(compareWithNormalRange(result, STEADY_RESULTS)?.status).toBe(expected);
});

it('states the change from the baseline', () => {
  expect(compareWithNormalRange(43, STEADY_RESULTS)?.changePct).toBeCloseTo(7.5);
});
