import { useStore } from 'zustand';

import { ActionButton } from '@/components/ui';
import { useTrialDiscard } from '@/hooks/recording/use-trial-discard';
import { isCountedTrial } from '@/lib/metrics/trials';
import type { Recorder } from '@/lib/recording/recorder';
import { listSetTrials } from '@/lib/recording/target';

/** Discards the last counted trial of the recorder's guided set. */
export function RedoButton({ recorder }: { recorder: Recorder }) {
  const { trials, target } = useStore(recorder.store);
  const { discard } = useTrialDiscard(recorder);
  const countedTrials = listSetTrials(trials, target).filter(isCountedTrial);
  const lastTrial = countedTrials.at(-1);

  return (
    <ActionButton
      variant="outlined"
      icon="refresh"
      label={lastTrial ? `Redo trial ${countedTrials.length}` : 'Redo trial'}
      isDisabled={!lastTrial}
      onPress={() => lastTrial && discard(lastTrial)}
    />
  );
}
