import type { NewRecord } from '@/lib/database/record-writes';
import { SMART_GESTURES, TRIALS_PER_STEP, type SmartGesture } from '@/lib/gestures';
import { isCountedTrial } from '@/lib/metrics/trials';
import type { Session, Trial } from '@/lib/records';

/** A trial without its sync fields, which it gains only when it is stored. */
export type RecordedTrial = NewRecord<'trial'>;

export type GestureLabel = Pick<Trial, 'gesture' | 'label'>;

export type TrialSet = GestureLabel & Pick<Trial, 'setIndex'>;

/** The session and set that receive the next jump. */
export type RecordingTarget = TrialSet & {
  session: Pick<Session, 'id' | 'athleteId' | 'massKgAtTest' | 'matId'>;
  /** A guided set is three standing jumps. Any other set has no limit. */
  isGuided: boolean;
};

export function getSmartStepSet(gesture: SmartGesture): TrialSet {
  return { gesture, label: null, setIndex: SMART_GESTURES.indexOf(gesture) };
}

export function getFirstSet(protocol: Session['protocol']): TrialSet {
  return protocol === 'smart'
    ? getSmartStepSet('SJ')
    : { gesture: 'custom', label: null, setIndex: 0 };
}

export function isInTargetSet(trial: RecordedTrial, target: RecordingTarget): boolean {
  return trial.sessionId === target.session.id && trial.setIndex === target.setIndex;
}

export function listSetTrials(
  trials: readonly RecordedTrial[],
  target: RecordingTarget,
): RecordedTrial[] {
  return trials.filter((trial) => isInTargetSet(trial, target));
}

export function isTargetComplete(
  trials: readonly RecordedTrial[],
  target: RecordingTarget,
): boolean {
  return (
    target.isGuided &&
    listSetTrials(trials, target).filter(isCountedTrial).length >= TRIALS_PER_STEP
  );
}
