import { useStore } from 'zustand';

import { OptionPanel } from '@/components/recording/option-panel';
import { ActionButton, BottomSheet } from '@/components/ui';
import type { SessionExit } from '@/hooks/recording/use-session-exit';
import { formatCount } from '@/lib/format/text';
import type { Recorder } from '@/lib/recording/recorder';

/** The sheet's title and the description of each choice. */
export type LeaveTexts = { title: string; finish: string; later: string; abandon: string };

const SESSION_TEXTS: LeaveTexts = {
  title: 'Leave this session?',
  finish: 'See the results of the jumps so far.',
  later: 'Resume it from the athlete’s page.',
  abandon: 'Kept in the history, not in trends.',
};

type LeaveSessionSheetProps = { recorder: Recorder; exit: SessionExit; texts?: LeaveTexts };

export function LeaveSessionSheet({
  recorder,
  exit,
  texts = SESSION_TEXTS,
}: LeaveSessionSheetProps) {
  const { trials, unsavedTrialIds } = useStore(recorder.store);
  const unsavedCount = unsavedTrialIds.length;

  return (
    <BottomSheet
      isVisible
      title={texts.title}
      subtitle={`${formatCount(trials.length, 'jump')} recorded`}
      onClose={exit.stay}
      footer={<ActionButton variant="outlined" label="Keep recording" onPress={exit.stay} />}
    >
      <OptionPanel
        icon="checkmark"
        tone="primary"
        title="Finish now"
        description={texts.finish}
        onPress={() => exit.end('completed')}
      />
      <OptionPanel
        icon={unsavedCount > 0 ? 'warning-outline' : 'time-outline'}
        tone={unsavedCount > 0 ? 'critical' : 'secondary'}
        title="Continue later"
        description={
          unsavedCount > 0
            ? `You will lose ${formatCount(unsavedCount, 'jump')} that could not be saved.`
            : texts.later
        }
        onPress={exit.leave}
      />
      <OptionPanel
        icon="close"
        tone="critical"
        title="Abandon"
        description={texts.abandon}
        onPress={() => exit.end('abandoned')}
      />
    </BottomSheet>
  );
}
