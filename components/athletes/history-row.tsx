import { memo } from 'react';
import { StyleSheet, View } from 'react-native';

import { ProtocolBadge } from '@/components/results/protocol-badge';
import { AppText, Badge, Icon, MeasureValue, PanelRow, Touchable } from '@/components/ui';
import { size, spacing } from '@/constants/theme';
import { useFormatter } from '@/hooks/use-formatter';
import { useHasLargeText } from '@/hooks/use-has-large-text';
import type { SessionSummary } from '@/lib/database/session-history';
import { formatDateTime, formatShortDate } from '@/lib/format/dates';
import { SESSION_STATUS_LABELS } from '@/lib/format/session-status';
import { capitalize, formatCount, joinDetails } from '@/lib/format/text';

const STATUS_BADGES = {
  in_progress: { label: SESSION_STATUS_LABELS.in_progress, tone: 'caution' },
  abandoned: { label: SESSION_STATUS_LABELS.abandoned, tone: 'neutral' },
  completed: null,
} as const;

type HistoryRowProps = {
  session: SessionSummary;
  isFirst: boolean;
  isLast: boolean;
  isWide: boolean;
  onPress: (sessionId: string) => void;
};

export const HistoryRow = memo(function HistoryRow({
  session,
  isFirst,
  isLast,
  isWide,
  onPress,
}: HistoryRowProps) {
  const formatter = useFormatter();
  const hasLargeText = useHasLargeText();
  const { id, protocol, status, startedAt, keyResult } = session;
  const statusBadge = STATUS_BADGES[status];
  const label = [
    `${capitalize(protocol)} session`,
    formatDateTime(startedAt),
    statusBadge?.label,
    keyResult && `${keyResult.name} ${formatter.formatHeightWithUnit(keyResult.heightCm)}`,
  ];

  return (
    <PanelRow isFirst={isFirst} isLast={isLast}>
      <Touchable
        aria-label={label.filter(Boolean).join(', ')}
        onPress={() => onPress(id)}
        style={styles.row}
      >
        <View style={styles.columns}>
          <AppText variant="smallBold" style={styles.date}>
            {formatShortDate(startedAt)}
          </AppText>
          <ProtocolBadge protocol={protocol} />
          {isWide && (
            <AppText
              variant="small"
              color="textSecondary"
              numberOfLines={1}
              style={styles.description}
            >
              {describeTrials(session)}
            </AppText>
          )}
          <View style={[styles.result, hasLargeText && styles.resultLine]}>
            {statusBadge && <Badge {...statusBadge} />}
            {!statusBadge && (
              <>
                <AppText
                  variant="small"
                  color="textTertiary"
                  numberOfLines={1}
                  style={styles.resultName}
                >
                  {keyResult?.name ?? 'No valid jump'}
                </AppText>
                {keyResult && (
                  <MeasureValue
                    variant="numberSmall"
                    value={formatter.formatHeight(keyResult.heightCm)}
                    unit={formatter.heightUnit}
                  />
                )}
              </>
            )}
          </View>
        </View>
        <Icon name="chevron-forward" size={18} color="textTertiary" />
      </Touchable>
    </PanelRow>
  );
});

function describeTrials({ protocol, gestureNames, trialCount }: SessionSummary): string {
  if (protocol === 'smart') return formatCount(trialCount, 'trial');
  return joinDetails([gestureNames.join(', '), formatCount(trialCount, 'jump')]);
}

const styles = StyleSheet.create({
  row: {
    minHeight: size.touchTarget + spacing.xs,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingLeft: spacing.lg,
    paddingRight: spacing.sm,
    paddingVertical: spacing.sm,
  },
  columns: {
    flex: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: spacing.sm,
    rowGap: spacing.xs,
  },
  date: { minWidth: 52 },
  description: { flex: 1, paddingLeft: spacing.sm },
  result: {
    flexGrow: 1,
    flexShrink: 1,
    flexBasis: 100,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'baseline',
    justifyContent: 'flex-end',
    columnGap: 6,
  },
  resultLine: { flexBasis: '100%', justifyContent: 'flex-start' },
  resultName: { flexShrink: 1 },
});
