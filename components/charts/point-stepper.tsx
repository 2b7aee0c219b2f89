import { StyleSheet, View } from 'react-native';

import { AppText, IconButton, Touchable } from '@/components/ui';
import { size, spacing } from '@/constants/theme';
import { useFormatter } from '@/hooks/use-formatter';
import { formatSessionValues, listChartSessions, type Chart } from '@/lib/charts/chart';
import { formatDateTime } from '@/lib/format/dates';

type PointStepperProps = {
  chart: Chart;
  sessionId: string;
  onSelectSession: (sessionId: string) => void;
  onOpenSession: (sessionId: string) => void;
};

/** The selected point's value. Its arrows reach points that are too close together to touch. */
export function PointStepper({
  chart,
  sessionId,
  onSelectSession,
  onOpenSession,
}: PointStepperProps) {
  const formatter = useFormatter();
  const sessions = listChartSessions(chart);
  const index = sessions.findIndex((point) => point.sessionId === sessionId);
  const [previous, selected, next] = [sessions[index - 1], sessions[index], sessions[index + 1]];
  if (!selected) return null;

  return (
    <View style={styles.stepper}>
      <IconButton
        variant="outlined"
        icon="chevron-back"
        iconSize={20}
        label="Previous result"
        isDisabled={!previous}
        onPress={() => previous && onSelectSession(previous.sessionId)}
      />
      <Touchable aria-live="polite" onPress={() => onOpenSession(sessionId)} style={styles.result}>
        <View style={styles.line}>
          {formatSessionValues(chart, sessionId, formatter).map((value) => (
            <AppText key={value} variant={chart.series.length > 1 ? 'smallBold' : 'paragraphBold'}>
              {value}
            </AppText>
          ))}
        </View>
        <View style={styles.line}>
          <AppText variant="footnote" color="textSecondary">
            {formatDateTime(selected.startedAt)}
          </AppText>
          <AppText variant="footnote" color="primary">
            Open session
          </AppText>
        </View>
      </Touchable>
      <IconButton
        variant="outlined"
        icon="chevron-forward"
        iconSize={20}
        label="Next result"
        isDisabled={!next}
        onPress={() => next && onSelectSession(next.sessionId)}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  stepper: { flexDirection: 'row', alignItems: 'center', gap: spacing.xs, marginTop: spacing.xs },
  line: { flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'center', columnGap: spacing.sm },
  result: { flex: 1, minHeight: size.touchTarget, justifyContent: 'center' },
});
