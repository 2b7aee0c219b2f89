import { useMemo } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';

import { GestureField } from '@/components/recording/gesture-field';
import { JumpReadout } from '@/components/recording/jump-readout';
import { LiveTrialTable } from '@/components/recording/live-trial-table';
import { RecordingStatus } from '@/components/recording/recording-status';
import { SetPanel } from '@/components/recording/set-panel';
import { spacing } from '@/constants/theme';
import { useSavedRecorderState } from '@/hooks/recording/use-saved-recorder-state';
import { useLayout } from '@/hooks/use-layout';
import type { Recorder } from '@/lib/recording/recorder';

type ManualSessionBodyProps = { recorder: Recorder; onEditGesture: () => void };

export function ManualSessionBody({ recorder, onEditGesture }: ManualSessionBodyProps) {
  const isSplit = useLayout() === 'split';
  // The readout subscribes by itself and paints first.
  const state = useSavedRecorderState(recorder);

  const liveSections = useMemo(
    () => (
      <>
        <RecordingStatus recorder={recorder} />
        <GestureField recorder={recorder} onEdit={onEditGesture} />
        <JumpReadout recorder={recorder} />
      </>
    ),
    [recorder, onEditGesture],
  );
  const summary = useMemo(
    () => (
      <>
        {liveSections}
        <SetPanel trials={state.trials} target={state.target} />
      </>
    ),
    [liveSections, state],
  );

  return (
    <View style={styles.panes}>
      {isSplit && (
        <ScrollView style={styles.pane} contentContainerStyle={styles.summary}>
          {summary}
        </ScrollView>
      )}
      <View style={styles.pane}>
        <LiveTrialTable recorder={recorder} state={state} header={isSplit ? null : summary} />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  // Each pane has its own margins, so that chips and scroll bars reach the screen's edge.
  panes: { flex: 1, flexDirection: 'row', marginHorizontal: -spacing.lg },
  pane: { flex: 1 },
  summary: { gap: spacing.lg, paddingHorizontal: spacing.lg, paddingBottom: spacing.lg },
});
