import { SMART_GESTURES, TRIALS_PER_STEP, type SmartGesture } from '@/lib/gestures';
import { isCountedTrial } from '@/lib/metrics/trials';
import type { RecordedTrial } from '@/lib/recording/target';

export const SMART_STEP_INSTRUCTIONS: Record<SmartGesture, readonly string[]> = {
  SJ: [
    'Hands on hips, squat to 90 degrees.',
    'Hold for two seconds, then jump. No dip.',
    'Legs straight in the air, land on the mat.',
  ],
  CMJ: [
    'Stand tall, hands on hips.',
    'Dip fast and jump without a pause.',
    'Legs straight in the air, land on the mat.',
  ],
  CMJ_L: [
    'Balance on the left leg, hands on hips.',
    'Dip and jump. Keep the free leg still.',
    'Land on the mat on the same leg.',
  ],
  CMJ_R: [
    'Balance on the right leg, hands on hips.',
    'Dip and jump. Keep the free leg still.',
    'Land on the mat on the same leg.',
  ],
  ABK: [
    'Stand tall, arms free.',
    'Swing back as you dip, then reach up.',
    'Legs straight in the air, land on the mat.',
  ],
};

export type StepState = {
  gesture: SmartGesture;
  countedCount: number;
  isCurrent: boolean;
  /** The assessor moved past it, and it has no counted trial. */
  isSkipped: boolean;
  isComplete: boolean;
};

/** `trials` are those of one Smart session. */
export function getStepStates(
  trials: readonly RecordedTrial[],
  currentGesture: SmartGesture,
): StepState[] {
  const currentIndex = SMART_GESTURES.indexOf(currentGesture);
  return SMART_GESTURES.map((gesture, index) => {
    const countedCount = trials.filter(
      (trial) => trial.gesture === gesture && isCountedTrial(trial),
    ).length;
    return {
      gesture,
      countedCount,
      isCurrent: index === currentIndex,
      isSkipped: index < currentIndex && countedCount === 0,
      isComplete: countedCount >= TRIALS_PER_STEP,
    };
  });
}
