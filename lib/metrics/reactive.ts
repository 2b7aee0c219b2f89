import { calculateChangePct, calculateMean } from '@/lib/metrics/statistics';
import {
  getMeasureValue,
  summarizeMeasure,
  type MeasuredTrial,
  type MeasureSummary,
} from '@/lib/metrics/summary';
import { isCountedTrial } from '@/lib/metrics/trials';
import type { Trial } from '@/lib/records';

export const FAST_CONTACT_LIMIT_MS = 250;
export const BEST_RSI_JUMP_COUNT = 5;
export const MIN_JUMPS_FOR_HEIGHT_CHANGE = 6;

export type SeriesSummary = {
  q: MeasureSummary | null;
  rsi: MeasureSummary | null;
  /** Mean RSI of the best five fast contacts; `jumpCount` is lower when fewer qualify. */
  bestFiveRsi: { mean: number | null; jumpCount: number };
  /** Change in mean height from the first third of the series to the last. */
  heightChangePct: number | null;
};

/** Splits trials into their sets, in order of first appearance. */
export function splitIntoSets<Item extends Pick<Trial, 'setIndex'>>(
  trials: readonly Item[],
): Item[][] {
  const setIndexes = new Set(trials.map((trial) => trial.setIndex));
  return [...setIndexes].map((setIndex) => trials.filter((trial) => trial.setIndex === setIndex));
}

/** Statistics of one set of repeated jumps. `trials` must be in recording order. */
export function summarizeSeries(trials: readonly MeasuredTrial[]): SeriesSummary {
  const countedTrials = trials.filter(isCountedTrial);
  return {
    q: summarizeMeasure(countedTrials, 'q'),
    rsi: summarizeMeasure(countedTrials, 'rsi'),
    bestFiveRsi: calculateBestFiveRsi(countedTrials),
    heightChangePct: calculateHeightChangePct(countedTrials.map((trial) => trial.heightCm)),
  };
}

function calculateBestFiveRsi(trials: MeasuredTrial[]): SeriesSummary['bestFiveRsi'] {
  const bestValues = trials
    .filter(({ contactMs }) => contactMs !== null && contactMs < FAST_CONTACT_LIMIT_MS)
    .flatMap((trial) => getMeasureValue(trial, 'rsi') ?? [])
    .sort((first, second) => second - first)
    .slice(0, BEST_RSI_JUMP_COUNT);
  return { mean: calculateMean(bestValues), jumpCount: bestValues.length };
}

function calculateHeightChangePct(heightsCm: number[]): number | null {
  if (heightsCm.length < MIN_JUMPS_FOR_HEIGHT_CHANGE) return null;
  const thirdLength = Math.floor(heightsCm.length / 3);
  const firstMeanCm = calculateMean(heightsCm.slice(0, thirdLength));
  const lastMeanCm = calculateMean(heightsCm.slice(-thirdLength));
  if (firstMeanCm === null || lastMeanCm === null) return null;
  return calculateChangePct(lastMeanCm, firstMeanCm);
}
