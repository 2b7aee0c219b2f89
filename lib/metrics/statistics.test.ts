import {
  calculateChangePct,
  calculateCvPct,
  calculateMean,
  calculateMedian,
  calculateStandardDeviation,
} from '@/lib/metrics/statistics';

it('averages the values', () => {
  expect(calculateMean([28, 30, 35])).toBe(31);
});

it('has no mean without values', () => {
  expect(calculateMean([])).toBeNull();
});

it('takes the middle of an odd count as the median', () => {
  expect(calculateMedian([100, 9, 30])).toBe(30);
});

it('averages the middle pair of an even count as the median', () => {
  expect(calculateMedian([40, 10, 20, 30])).toBe(25);
});

it('divides by n − 1 for the standard deviation', () => {
  expect(calculateStandardDeviation([28, 30, 32])).toBe(2);
});

it('divides the standard deviation by the mean for the CV', () => {
  expect(calculateCvPct([38, 40, 42])).toBeCloseTo(5);
});

it('has no CV for one value', () => {
  expect(calculateCvPct([30])).toBeNull();
});

it('measures a change against the reference', () => {
  expect(calculateChangePct(30, 40)).toBe(-25);
});
