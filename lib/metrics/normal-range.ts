import {
  calculateChangePct,
  calculateMean,
  calculateStandardDeviation,
} from '@/lib/metrics/statistics';

export const MIN_BASELINE_RESULTS = 4;
export const MAX_BASELINE_RESULTS = 8;
const RANGE_STANDARD_DEVIATIONS = 2;
const MIN_RANGE_FRACTION = 0.05;

export type NormalRange = { baseline: number; lower: number; upper: number };

export type RangeStatus = 'above' | 'within' | 'below';

export type RangeComparison = NormalRange & { status: RangeStatus; changePct: number };

export const RANGE_STATUS_LABELS: Record<RangeStatus, string> = {
  above: 'Above normal',
  within: 'Within normal',
  below: 'Below normal',
};

export const NORMAL_RANGE_NOTE =
  `The normal range is a rule of thumb from this athlete’s own last ${MIN_BASELINE_RESULTS} to ` +
  `${MAX_BASELINE_RESULTS} results. It is not a comparison with other athletes.`;

/** `earlierResults` is oldest first and excludes the result that is compared. */
export function calculateNormalRange(earlierResults: readonly number[]): NormalRange | null {
  const results = earlierResults.slice(-MAX_BASELINE_RESULTS);
  const baseline = calculateMean(results);
  const standardDeviation = calculateStandardDeviation(results);
  if (results.length < MIN_BASELINE_RESULTS || baseline === null || standardDeviation === null) {
    return null;
  }
  const margin = Math.max(
    RANGE_STANDARD_DEVIATIONS * standardDeviation,
    MIN_RANGE_FRACTION * baseline,
  );
  return { baseline, lower: baseline - margin, upper: baseline + margin };
}

/** Null when `earlierResults` is too short for a baseline. */
export function compareWithNormalRange(
  result: number,
  earlierResults: readonly number[],
): RangeComparison | null {
  const range = calculateNormalRange(earlierResults);
  if (!range) return null;
  return {
    ...range,
    status: getRangeStatus(result, range),
    changePct: calculateChangePct(result, range.baseline),
  };
}

function getRangeStatus(result: number, range: NormalRange): RangeStatus {
  if (result > range.upper) return 'above';
  return result < range.lower ? 'below' : 'within';
}
