import { useStore } from 'zustand';

import { MatBanner } from '@/components/mat/mat-banner';
import { Notice } from '@/components/ui';
import { useMatState } from '@/context/mat-context';
import { useAction } from '@/hooks/use-action';
import { formatCount } from '@/lib/format/text';
import type { Recorder } from '@/lib/recording/recorder';

/** The mat banner, and a notice while jumps are unsaved or recording is paused. */
export function RecordingStatus({ recorder }: { recorder: Recorder }) {
  const isPaused = useStore(recorder.store, (state) => state.isPaused);
  const unsavedCount = useStore(recorder.store, (state) => state.unsavedTrialIds.length);
  const isLost = useMatState(({ status }) => status === 'lost');
  // Constant while connected, so that a landing does not render the banner again.
  const savedCount = useStore(recorder.store, ({ trials }) =>
    isLost ? trials.length - unsavedCount : 0,
  );
  const retry = useAction(recorder.saveTrials, {
    errorMessage: 'Still not saved. Free some storage on this device, then try again.',
  });

  return (
    <>
      <MatBanner lostMessage={formatLostMessage(savedCount)} />
      {unsavedCount > 0 && (
        <Notice
          tone="critical"
          title={`${formatCount(unsavedCount, 'jump')} not saved`}
          message="This device’s storage may be full. Keep this screen open."
          action={{ label: 'Retry', onPress: retry.run, isBusy: retry.isRunning }}
        />
      )}
      {isPaused && (
        <Notice
          tone="caution"
          icon="pause-circle"
          message="Paused. Jumps are not recorded."
          action={{ label: 'Resume', onPress: () => recorder.setPaused(false) }}
        />
      )}
    </>
  );
}

function formatLostMessage(savedCount: number): string {
  if (savedCount === 0) return 'Recording continues when the mat is back.';
  const saved = savedCount === 1 ? 'Your trial is saved' : `Your ${savedCount} trials are saved`;
  return `${saved}. A jump in flight is not recorded, so repeat it.`;
}
