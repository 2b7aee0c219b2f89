import { StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';

import { TrialRow } from '@/components/recording/trial-row';
import {
  OpenTrialSlot,
  RecordedTrialSlot,
  type OpenSlotStatus,
} from '@/components/recording/trial-slot';
import { PanelRow } from '@/components/ui';
import { spacing } from '@/constants/theme';
import { useMatState } from '@/context/mat-context';
import { useTrialDiscard } from '@/hooks/recording/use-trial-discard';
import { TRIALS_PER_STEP } from '@/lib/gestures';
import { isCountedTrial } from '@/lib/metrics/trials';
import { getHighlight } from '@/lib/recording/highlight';
import type { Recorder } from '@/lib/recording/recorder';
import { listSetTrials } from '@/lib/recording/target';

/** The three slots of the recorder's guided set, over the jumps that did not count. */
export function GuidedTrials({ recorder }: { recorder: Recorder }) {
  const { trials, target, personalBests, isPaused } = useStore(recorder.store);
  const isConnected = useMatState(({ status }) => status === 'connected');
  const { discard, restore } = useTrialDiscard(recorder);
  const setTrials = listSetTrials(trials, target);
  const countedTrials = setTrials.filter(isCountedTrial);
  const uncountedTrials = setTrials.filter((trial) => !isCountedTrial(trial)).reverse();
  const hasOpenSlot = countedTrials.length < TRIALS_PER_STEP;

  function getOpenStatus(slotIndex: number): OpenSlotStatus {
    if (slotIndex > countedTrials.length) return 'waiting';
    if (!isConnected) return 'noMat';
    return isPaused ? 'paused' : 'ready';
  }

  return (
    <View style={styles.trials}>
      <View style={styles.slots}>
        {Array.from({ length: TRIALS_PER_STEP }, (_, index) => {
          const trial = countedTrials[index];
          return trial ? (
            <RecordedTrialSlot
              key={index}
              number={index + 1}
              trial={trial}
              highlight={getHighlight(trial, trials, personalBests)}
              onRedo={() => discard(trial)}
            />
          ) : (
            <OpenTrialSlot key={index} number={index + 1} status={getOpenStatus(index)} />
          );
        })}
      </View>
      {uncountedTrials.length > 0 && (
        <View>
          {uncountedTrials.map((trial, index) => (
            <PanelRow
              key={trial.id}
              isFirst={index === 0}
              isLast={index === uncountedTrials.length - 1}
            >
              <TrialRow
                trial={trial}
                number={setTrials.indexOf(trial) + 1}
                onRestore={hasOpenSlot ? restore : undefined}
              />
            </PanelRow>
          ))}
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  trials: { gap: spacing.sm },
  slots: { flexDirection: 'row', gap: spacing.sm },
});
