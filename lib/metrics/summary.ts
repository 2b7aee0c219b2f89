import { calculateRsi } from '@/lib/metrics/measures';
import { calculateCvPct, calculateMean } from '@/lib/metrics/statistics';
import { isCountedTrial } from '@/lib/metrics/trials';
import type { Trial } from '@/lib/records';

export type Measure = 'heightCm' | 'flightMs' | 'contactMs' | 'energyJ' | 'q' | 'rsi';

export type MeasuredTrial = Pick<Trial, Exclude<Measure, 'rsi'> | 'discarded'>;

export type MeasureSummary = {
  count: number;
  mean: number;
  best: number;
  cvPct: number | null;
};

export function getMeasureValue(trial: MeasuredTrial, measure: Measure): number | null {
  return measure === 'rsi' ? calculateRsi(trial) : trial[measure];
}

/** Statistics of the counted trials that have the measure. Null when there is none. */
export function summarizeMeasure(
  trials: readonly MeasuredTrial[],
  measure: Measure,
): MeasureSummary | null {
  const values = trials
    .filter(isCountedTrial)
    .map((trial) => getMeasureValue(trial, measure))
    .filter((value) => value !== null);
  return summarizeValues(values, measure === 'contactMs' ? Math.min : Math.max);
}

export function summarizeValues(
  values: readonly number[],
  selectBest = Math.max,
): MeasureSummary | null {
  const mean = calculateMean(values);
  if (mean === null) return null;
  return { count: values.length, mean, best: selectBest(...values), cvPct: calculateCvPct(values) };
}
