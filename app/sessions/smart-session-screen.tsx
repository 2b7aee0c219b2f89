import { useState } from 'react';
import { useStore } from 'zustand';

import type { StackScreenProps } from '@/app/routes';
import { RecordingLoader } from '@/components/recording/recording-loader';
import { RedoButton } from '@/components/recording/redo-button';
import { SessionLayout } from '@/components/recording/session-layout';
import { SmartSessionBody } from '@/components/recording/smart-session-body';
import { ActionButton, ConfirmDialog, showToast } from '@/components/ui';
import { useSessionRecorder } from '@/hooks/recording/use-session-recorder';
import { useAction } from '@/hooks/use-action';
import { useHasJustChanged } from '@/hooks/use-has-just-changed';
import type { Recording } from '@/lib/database/recordings';
import { SMART_GESTURES, SMART_STEP_TITLES, type SmartGesture } from '@/lib/gestures';
import { getSmartStepSet, isTargetComplete } from '@/lib/recording/target';

const TITLE = 'Smart session';

export function SmartSessionScreen({ route }: StackScreenProps<'SmartSession'>) {
  return (
    <RecordingLoader title={TITLE} sessionId={route.params.sessionId}>
      {(recording) => <SmartSession key={recording.session.id} recording={recording} />}
    </RecordingLoader>
  );
}

function SmartSession({ recording }: { recording: Recording }) {
  const { recorder, exit, subtitle } = useSessionRecorder(recording);
  const [isConfirmingFinish, setIsConfirmingFinish] = useState(false);
  const stepIndex = useStore(recorder.store, ({ target }) => target.setIndex);
  const isStepComplete = useStore(recorder.store, ({ trials, target }) =>
    isTargetComplete(trials, target),
  );
  const isNewStep = useHasJustChanged(stepIndex);
  const gesture = SMART_GESTURES[stepIndex] ?? SMART_GESTURES[0];
  const nextGesture = SMART_GESTURES[stepIndex + 1];

  const goToStep = useAction((step: SmartGesture) => recorder.moveToSet(getSmartStepSet(step)), {
    errorMessage: 'The step wasn’t changed. Try again.',
  });

  function skipStep() {
    if (!nextGesture) {
      setIsConfirmingFinish(true);
      return;
    }
    goToStep.run(nextGesture);
    showToast({
      message: `${SMART_STEP_TITLES[gesture]} skipped`,
      action: { label: 'Undo', onPress: () => goToStep.run(gesture) },
    });
  }

  function finishSession() {
    setIsConfirmingFinish(false);
    exit.end('completed');
  }

  function renderStepButton() {
    if (!isStepComplete) {
      return (
        <ActionButton
          variant="outlined"
          icon="play-skip-forward-outline"
          label="Skip step"
          isDisabled={isNewStep}
          onPress={skipStep}
        />
      );
    }
    return nextGesture ? (
      <ActionButton
        icon="arrow-forward"
        label="Next step"
        onPress={() => goToStep.run(nextGesture)}
      />
    ) : (
      <ActionButton
        icon="checkmark"
        label="Finish"
        isBusy={exit.isEnding}
        onPress={finishSession}
      />
    );
  }

  return (
    <>
      <SessionLayout
        title={TITLE}
        subtitle={subtitle}
        recorder={recorder}
        exit={exit}
        actions={
          <>
            <RedoButton recorder={recorder} />
            {renderStepButton()}
          </>
        }
      >
        <SmartSessionBody recorder={recorder} gesture={gesture} onSelectStep={goToStep.run} />
      </SessionLayout>
      <ConfirmDialog
        isVisible={isConfirmingFinish}
        title="Skip the last step and finish?"
        message="The report uses the trials recorded so far."
        confirmLabel="Finish"
        onConfirm={finishSession}
        onCancel={() => setIsConfirmingFinish(false)}
      />
    </>
  );
}
