import { compareWithNormalRange, type RangeComparison } from '@/lib/metrics/normal-range';

/** The result of one completed session. */
export type TrendPoint = { sessionId: string; startedAt: string; value: number };

/** Compares the last of `points`, which are oldest first, with the normal range of the others. */
export function compareLatestPoint(points: readonly TrendPoint[]): RangeComparison | null {
  const values = points.map((point) => point.value);
  const latestValue = values.pop();
  return latestValue === undefined ? null : compareWithNormalRange(latestValue, values);
}
