import type { Gesture } from '@/lib/gestures';
import { groupTrials, isCountedTrial } from '@/lib/metrics/trials';
import type { Trial } from '@/lib/records';

export type KeyResult = { gesture: Gesture; name: string; heightCm: number };

type KeyTrial = Pick<Trial, 'gesture' | 'label' | 'flightMs' | 'heightCm' | 'discarded'>;

/** The best CMJ, else the best of the first gesture. `trials` must be in recording order. */
export function findKeyResult(trials: readonly KeyTrial[]): KeyResult | null {
  const countedTrials = trials.filter(isCountedTrial);
  const cmjTrials = countedTrials.filter((trial) => trial.gesture === 'CMJ');
  const [group] = groupTrials(
    cmjTrials.length > 0 ? cmjTrials.map((trial) => ({ ...trial, label: null })) : countedTrials,
  );
  if (!group) return null;
  const heightCm = Math.max(...group.trials.map((trial) => trial.heightCm));
  return { gesture: group.gesture, name: group.name, heightCm };
}
