import type { Formatter } from '@/lib/format/formatter';
import { formatCount } from '@/lib/format/text';
import { GESTURE_NAMES, type SmartGesture } from '@/lib/gestures';
import type { RangeComparison } from '@/lib/metrics/normal-range';
import { calculateMean } from '@/lib/metrics/statistics';

export type RankingMeasure = SmartGesture | 'q' | 'rsi';

export const MEASURE_NAMES: Record<RankingMeasure, string> = {
  ...GESTURE_NAMES,
  q: 'Q index',
  rsi: 'RSI',
};

/** The axis of the ranking's chart reaches this far to each side of the baseline. */
const AXIS_LIMIT_PCT = 11;

export type AthleteResult = {
  athleteId: string;
  name: string;
  value: number | null;
  comparison: RangeComparison | null;
  /** The date of the result, or why there is none. */
  caption: string;
};

export type Ranked<Result = AthleteResult> = Result & { rank: number | null };

export function isReactiveMeasure(measure: RankingMeasure): measure is 'q' | 'rsi' {
  return measure === 'q' || measure === 'rsi';
}

/** Highest first. Equal values share a rank, and athletes without a value follow unranked. */
export function rankResults<Result extends AthleteResult>(results: Result[]): Ranked<Result>[] {
  const sorted = [...results].sort((first, second) => (second.value ?? -1) - (first.value ?? -1));
  let rank = 0;
  return sorted.map((result, index) => {
    if (result.value !== sorted[index - 1]?.value) rank = index + 1;
    return { ...result, rank: result.value === null ? null : rank };
  });
}

/** From 0 to 1, with the baseline at 0.5. A change beyond the axis is clamped. */
export function calculateAxisPosition(changePct: number): number {
  return Math.min(Math.max(0.5 + changePct / (2 * AXIS_LIMIT_PCT), 0), 1);
}

export function formatResult(
  measure: RankingMeasure,
  value: number | null,
  formatter: Formatter,
): string {
  return isReactiveMeasure(measure) ? formatter.formatRatio(value) : formatter.formatHeight(value);
}

export function formatResultWithUnit(
  measure: RankingMeasure,
  value: number,
  formatter: Formatter,
): string {
  return isReactiveMeasure(measure)
    ? formatter.formatRatio(value)
    : formatter.formatHeightWithUnit(value);
}

export function calculateMeanResult(results: readonly AthleteResult[]): number | null {
  return calculateMean(results.flatMap(({ value }) => value ?? []));
}

export function countResultsBelowNormal(results: readonly AthleteResult[]): number {
  return results.filter(({ comparison }) => comparison?.status === 'below').length;
}

/** "Mean CMJ 33.0 cm · 1 athlete below normal" */
export function formatRankingSummary(
  results: readonly AthleteResult[],
  measure: RankingMeasure,
  formatter: Formatter,
): string {
  const mean = calculateMeanResult(results);
  if (mean === null) return `No ${MEASURE_NAMES[measure]} results yet`;
  const meanText = `Mean ${MEASURE_NAMES[measure]} ${formatResultWithUnit(measure, mean, formatter)}`;
  const belowCount = countResultsBelowNormal(results);
  if (belowCount === 0) return meanText;
  return `${meanText} · ${formatCount(belowCount, 'athlete')} below normal`;
}
