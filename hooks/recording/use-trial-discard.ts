import { useMemo } from 'react';

import { showToast } from '@/components/ui';
import type { Recorder } from '@/lib/recording/recorder';
import type { RecordedTrial } from '@/lib/recording/target';

type TrialDiscard = {
  discard(trial: RecordedTrial): void;
  discardWithUndo(trial: RecordedTrial): void;
  restore(trial: RecordedTrial): void;
};

/** The functions are stable, so that memoized rows can take them. */
export function useTrialDiscard(recorder: Recorder): TrialDiscard {
  return useMemo(() => {
    function reportFailure(error: unknown) {
      console.warn('Changing trial.discarded failed', error);
      showToast({ tone: 'critical', message: 'That change wasn’t saved. Try again.' });
    }

    function restore({ id }: RecordedTrial) {
      recorder.setDiscarded(id, false).catch(reportFailure);
    }

    function offerUndo(trial: RecordedTrial) {
      showToast({
        message: 'Jump deleted',
        action: { label: 'Undo', onPress: () => restore(trial) },
      });
    }

    return {
      discard: ({ id }) => void recorder.setDiscarded(id, true).catch(reportFailure),
      discardWithUndo: (trial) =>
        void recorder.setDiscarded(trial.id, true).then(() => offerUndo(trial), reportFailure),
      restore,
    };
  }, [recorder]);
}
