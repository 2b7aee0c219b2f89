import { formatList } from '@/lib/format/text';
import {
  GESTURE_NAMES,
  SMART_STEP_TITLES,
  TRIALS_PER_STEP,
  type SmartGesture,
} from '@/lib/gestures';
import { findSuspectTrialIds, isCountedTrial } from '@/lib/metrics/trials';
import type { Trial } from '@/lib/records';

/** Null when every one of `gestures` has three counted trials and no marked jump. */
export function composeProvisionalNote(
  gestures: readonly SmartGesture[],
  trials: readonly Trial[],
): string | null {
  const suspectIds = findSuspectTrialIds(trials);
  const shortSteps = gestures.filter(
    (gesture) => selectCountedTrials(trials, gesture).length < TRIALS_PER_STEP,
  );
  const markedSteps = gestures.filter((gesture) =>
    selectCountedTrials(trials, gesture).some((trial) => suspectIds.has(trial.id)),
  );
  const reasons = [
    shortSteps.length > 0 && `fewer than three trials in ${listNames(shortSteps)}`,
    markedSteps.length > 0 && `a jump to check in ${listNames(markedSteps)}`,
  ].filter(Boolean);
  return reasons.length > 0 ? `Provisional: ${reasons.join('; ')}.` : null;
}

/** Names those of `gestures` that have no counted trial, and says whether they were skipped. */
export function composeMissingStepsNote(
  gestures: readonly SmartGesture[],
  trials: readonly Trial[],
  skippedGestures: readonly SmartGesture[],
): string {
  return gestures
    .filter((gesture) => selectCountedTrials(trials, gesture).length === 0)
    .map((gesture) => {
      const isSkipped =
        skippedGestures.includes(gesture) || !trials.some((trial) => trial.gesture === gesture);
      return `${isSkipped ? 'Step skipped' : 'No counted trial'}: ${SMART_STEP_TITLES[gesture]}.`;
    })
    .join(' ');
}

function selectCountedTrials(trials: readonly Trial[], gesture: SmartGesture): Trial[] {
  return trials.filter((trial) => trial.gesture === gesture && isCountedTrial(trial));
}

function listNames(gestures: readonly SmartGesture[]): string {
  return formatList(gestures.map((gesture) => GESTURE_NAMES[gesture]));
}
