import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { useStore } from 'zustand';

import { GuidedTrials } from '@/components/recording/guided-trials';
import { JumpReadout } from '@/components/recording/jump-readout';
import { RecordingStatus } from '@/components/recording/recording-status';
import { StepGuide } from '@/components/recording/step-guide';
import { StepProgress } from '@/components/recording/step-progress';
import { AppText } from '@/components/ui';
import { spacing } from '@/constants/theme';
import { useMatState } from '@/context/mat-context';
import { useLayout } from '@/hooks/use-layout';
import {
  SMART_GESTURES,
  SMART_STEP_TITLES,
  TRIALS_PER_STEP,
  type SmartGesture,
} from '@/lib/gestures';
import { isCountedTrial } from '@/lib/metrics/trials';
import type { Recorder } from '@/lib/recording/recorder';
import { getStepStates } from '@/lib/recording/smart-steps';
import { listSetTrials } from '@/lib/recording/target';

/** In a shorter window the guide would push the slots out of view, so it follows them. */
const MIN_GUIDE_FIRST_HEIGHT = 800;

type SmartSessionBodyProps = {
  recorder: Recorder;
  gesture: SmartGesture;
  onSelectStep: (gesture: SmartGesture) => void;
};

export function SmartSessionBody({ recorder, gesture, onSelectStep }: SmartSessionBodyProps) {
  const { trials, target, isPaused, unsavedTrialIds } = useStore(recorder.store);
  const isLost = useMatState(({ status }) => status === 'lost');
  const isSplit = useLayout() === 'split';
  const { height, fontScale } = useWindowDimensions();
  const setTrials = listSetTrials(trials, target);
  const countedCount = setTrials.filter(isCountedTrial).length;

  const progress = <StepProgress steps={getStepStates(trials, gesture)} onSelect={onSelectStep} />;
  const title = <StepTitle gesture={gesture} countedCount={countedCount} />;

  if (isSplit) {
    return (
      <View style={styles.panes}>
        <View style={styles.pane}>
          {progress}
          {title}
          <StepGuide gesture={gesture} />
        </View>
        <View style={styles.pane}>
          <RecordingStatus recorder={recorder} />
          <JumpReadout recorder={recorder} />
          <GuidedTrials recorder={recorder} />
        </View>
      </View>
    );
  }

  const isGuideFirst = height / fontScale >= MIN_GUIDE_FIRST_HEIGHT;
  const hasNotice = isLost || isPaused || unsavedTrialIds.length > 0;
  const hasUncountedRows = setTrials.length > countedCount;
  return (
    <>
      <RecordingStatus recorder={recorder} />
      {progress}
      {title}
      {isGuideFirst && (
        <StepGuide gesture={gesture} hasInstructions={!hasNotice && !hasUncountedRows} />
      )}
      <GuidedTrials recorder={recorder} />
      {!isGuideFirst && <StepGuide gesture={gesture} />}
    </>
  );
}

function StepTitle({ gesture, countedCount }: { gesture: SmartGesture; countedCount: number }) {
  const step = `Step ${SMART_GESTURES.indexOf(gesture) + 1} of ${SMART_GESTURES.length}`;
  const isComplete = countedCount >= TRIALS_PER_STEP;
  const trial = isComplete ? 'Complete' : `Trial ${countedCount + 1} of ${TRIALS_PER_STEP}`;

  return (
    <View>
      <AppText variant="overline" color={isComplete ? 'positive' : 'primary'}>
        {`${step} · ${trial}`}
      </AppText>
      <AppText variant="heading1" role="heading">
        {SMART_STEP_TITLES[gesture]}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  panes: { flexDirection: 'row', gap: spacing.xxl },
  pane: { flex: 1, gap: spacing.lg },
});
