import { useStore } from 'zustand';

import { ActionButton } from '@/components/ui';
import type { TeamTest } from '@/lib/database/schema/team-tests';
import { isCountedTrial } from '@/lib/metrics/trials';
import type { Recorder } from '@/lib/recording/recorder';
import { listSetTrials } from '@/lib/recording/target';
import { isLastStep } from '@/lib/team/turns';

type NextTurnButtonProps = {
  recorder: Recorder;
  test: TeamTest;
  isFinishing: boolean;
  onNext: () => void;
  onFinish: () => void;
};

/** Disabled until the athlete has jumped, so that a double tap cannot skip the next one. */
export function NextTurnButton(props: NextTurnButtonProps) {
  const { recorder, test, isFinishing, onNext, onFinish } = props;
  const isDisabled = useStore(
    recorder.store,
    ({ trials, target }) => !listSetTrials(trials, target).some(isCountedTrial),
  );
  const isLastAthlete = test.queue.length === 1;

  if (isLastAthlete && isLastStep(test)) {
    return (
      <ActionButton
        icon="checkmark"
        label="Finish test"
        isDisabled={isDisabled}
        isBusy={isFinishing}
        onPress={onFinish}
      />
    );
  }
  return (
    <ActionButton
      icon="arrow-forward"
      label={isLastAthlete ? 'Next step' : 'Next athlete'}
      isDisabled={isDisabled}
      onPress={onNext}
    />
  );
}
