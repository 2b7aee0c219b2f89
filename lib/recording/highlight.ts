import { roundToDecimals } from '@/lib/metrics/rounding';
import { findSuspectTrialIds, getGroupKey, isCountedTrial } from '@/lib/metrics/trials';
import type { GestureLabel, RecordedTrial } from '@/lib/recording/target';

/** An athlete's best counted height of one gesture and label in completed sessions. */
export type PersonalBest = GestureLabel & Pick<RecordedTrial, 'athleteId' | 'heightCm'>;

export type Highlight = 'suspect' | 'personalBest' | 'bestOfSet';

/**
 * What the readout says about a counted trial. A personal best needs an earlier session to beat,
 * and a suspect trial is never marked as a best.
 */
export function getHighlight(
  trial: RecordedTrial,
  trials: readonly RecordedTrial[],
  personalBests: readonly PersonalBest[],
): Highlight | null {
  const groupKey = getGroupKey(trial);
  const isSameGroup = (other: PersonalBest) =>
    other.athleteId === trial.athleteId && getGroupKey(other) === groupKey;
  const groupTrials = trials.filter((other) => isCountedTrial(other) && isSameGroup(other));
  if (findSuspectTrialIds(groupTrials).has(trial.id)) return 'suspect';

  const earlierTrials = groupTrials.filter(({ order }) => order < trial.order);
  const earlierBests = personalBests.filter(isSameGroup);
  if (earlierBests.length > 0 && exceedsAll(trial, [...earlierBests, ...earlierTrials])) {
    return 'personalBest';
  }

  const earlierSetTrials = earlierTrials.filter(({ setIndex }) => setIndex === trial.setIndex);
  return earlierSetTrials.length > 0 && exceedsAll(trial, earlierSetTrials) ? 'bestOfSet' : null;
}

/** Compares displayed values, so that a best never shows the same number as the one it beat. */
function exceedsAll(trial: RecordedTrial, others: readonly { heightCm: number }[]): boolean {
  const highestCm = Math.max(...others.map(({ heightCm }) => heightCm));
  return roundToDecimals(trial.heightCm, 1) > roundToDecimals(highestCm, 1);
}
