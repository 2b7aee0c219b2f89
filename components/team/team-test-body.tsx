import { ScrollView, StyleSheet, View } from 'react-native';

import { RecordingStatus } from '@/components/recording/recording-status';
import { StepGuide } from '@/components/recording/step-guide';
import { NextUpPanel } from '@/components/team/next-up-panel';
import { QueueList } from '@/components/team/queue-list';
import { TurnStage, type TurnStageProps } from '@/components/team/turn-stage';
import { spacing } from '@/constants/theme';
import { useLayout } from '@/hooks/use-layout';
import { getStepGesture } from '@/lib/team/protocols';
import { listStandings } from '@/lib/team/standings';
import { isSmartStepStart } from '@/lib/team/turns';

export function TeamTestBody({ onEnd, ...props }: TurnStageProps & { onEnd: () => void }) {
  const { recorder, turn, earlierHeights, onChange } = props;
  const { test } = turn;
  const isSplit = useLayout() === 'split';
  const [, ...others] = listStandings(turn, turn.trials, earlierHeights);
  const nextUp = others.find(({ status }) => status === 'waiting');

  const queue = (
    <QueueList
      test={test}
      standings={others.filter((standing) => standing !== nextUp)}
      onEnd={onEnd}
      onSelect={(athleteId) => onChange({ type: 'selectAthlete', athleteId })}
      header={
        <>
          <RecordingStatus recorder={recorder} />
          {!isSplit && <TurnStage {...props} />}
          {nextUp && <NextUpPanel standing={nextUp} />}
          {isSplit && isSmartStepStart(test) && (
            <StepGuide gesture={getStepGesture('smart', test.stepIndex)} />
          )}
        </>
      }
    />
  );
  if (!isSplit) return queue;

  return (
    <View style={styles.panes}>
      <View style={styles.stagePane}>
        <ScrollView contentContainerStyle={styles.stage}>
          <TurnStage {...props} />
        </ScrollView>
      </View>
      <View style={styles.queuePane}>{queue}</View>
    </View>
  );
}

const styles = StyleSheet.create({
  panes: { flex: 1, flexDirection: 'row', gap: spacing.xxl },
  stagePane: { flex: 3 },
  stage: { gap: spacing.lg, paddingBottom: spacing.lg },
  queuePane: { flex: 2 },
});
