import { useStore } from 'zustand';

import { OptionPanel } from '@/components/recording/option-panel';
import { ActionButton, BottomSheet } from '@/components/ui';
import type { SessionExit } from '@/hooks/use-session-exit';
import { formatCount } from '@/lib/format/text';
import type { Recorder } from '@/lib/recording/recorder';

type LeaveSessionSheetProps = { recorder: Recorder; exit: SessionExit };

export function LeaveSessionSheet({ recorder, exit }: LeaveSessionSheetProps) {
  const { trials, unsavedTrialIds, target } = useStore(recorder.store);
  const unsavedCount = unsavedTrialIds.length;

  return (
    <BottomSheet
      isVisible
      title="Leave this session?"
      subtitle={`${formatCount(trials.length, 'jump')} recorded`}
      onClose={exit.stay}
      footer={<ActionButton variant="outlined" label="Keep recording" onPress={exit.stay} />}
    >
      <OptionPanel
        icon="checkmark"
        tone="primary"
        title="Finish now"
        description={
          target.isGuided
            ? 'Skip what is left and open the report.'
            : 'End the session and open its result.'
        }
        onPress={() => exit.end('completed')}
      />
      <OptionPanel
        icon={unsavedCount > 0 ? 'warning-outline' : 'time-outline'}
        tone={unsavedCount > 0 ? 'critical' : 'secondary'}
        title="Continue later"
        description={
          unsavedCount > 0
            ? `You will lose ${formatCount(unsavedCount, 'jump')} that could not be saved.`
            : 'Resume it from the athlete’s page.'
        }
        onPress={exit.leave}
      />
      <OptionPanel
        icon="close"
        tone="critical"
        title="Abandon"
        description="Kept in the history, not in trends."
        onPress={() => exit.end('abandoned')}
      />
    </BottomSheet>
  );
}
