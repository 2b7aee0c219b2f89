import { GESTURE_NAMES, type Gesture } from '@/lib/gestures';
import { isValidFlight } from '@/lib/metrics/measures';
import { calculateChangePct, calculateMedian } from '@/lib/metrics/statistics';
import type { Trial } from '@/lib/records';

const SUSPECT_FLIGHT_MS = 800;
const SUSPECT_DEVIATION_PCT = 25;
const MIN_TRIALS_FOR_MEDIAN = 3;

type LabelledTrial = Pick<Trial, 'gesture' | 'label'>;
type CheckedTrial = LabelledTrial & Pick<Trial, 'id' | 'flightMs' | 'heightCm' | 'discarded'>;

export type TrialGroup<Item = Trial> = {
  key: string;
  gesture: Gesture;
  /** The label as it was first typed, or the name of the gesture. */
  name: string;
  /** Every trial of the group, including those that do not count. */
  trials: Item[];
};

export function isCountedTrial(trial: Pick<Trial, 'flightMs' | 'discarded'>): boolean {
  return !trial.discarded && isValidFlight(trial.flightMs);
}

export function getGroupName({ gesture, label }: LabelledTrial): string {
  return label?.trim() || GESTURE_NAMES[gesture];
}

export function getGroupKey(trial: LabelledTrial): string {
  return `${trial.gesture}:${getGroupName(trial).toLowerCase()}`;
}

/** Groups by gesture and trimmed, case-folded label, in order of first appearance. */
export function groupTrials<Item extends LabelledTrial>(
  trials: readonly Item[],
): TrialGroup<Item>[] {
  const groups = new Map<string, TrialGroup<Item>>();
  for (const trial of trials) {
    const key = getGroupKey(trial);
    const group = groups.get(key);
    if (group) group.trials.push(trial);
    else {
      groups.set(key, { key, gesture: trial.gesture, name: getGroupName(trial), trials: [trial] });
    }
  }
  return [...groups.values()];
}

/**
 * The ids of the counted trials that are marked "Check this jump". The mat cannot tell a jump from
 * a step off and back on, so an implausible trial is marked and keeps counting.
 */
export function findSuspectTrialIds(trials: readonly CheckedTrial[]): Set<string> {
  const groups = groupTrials(trials.filter(isCountedTrial));
  return new Set(groups.flatMap((group) => findSuspectTrials(group.trials)).map(({ id }) => id));
}

function findSuspectTrials(trials: CheckedTrial[]): CheckedTrial[] {
  const medianCm =
    trials.length >= MIN_TRIALS_FOR_MEDIAN
      ? calculateMedian(trials.map((trial) => trial.heightCm))
      : null;
  return trials.filter(
    ({ flightMs, heightCm }) =>
      flightMs > SUSPECT_FLIGHT_MS ||
      (medianCm !== null &&
        Math.abs(calculateChangePct(heightCm, medianCm)) > SUSPECT_DEVIATION_PCT),
  );
}
