import { StyleSheet, View } from 'react-native';

import { RangeBadge } from '@/components/charts/range-badge';
import { AppText, Badge, Icon, ListItem, PanelRow } from '@/components/ui';
import { useFormatter } from '@/hooks/use-formatter';
import type { Standing } from '@/lib/team/standings';

type QueueRowProps = {
  standing: Standing;
  /** The athlete's number in the step, shown while they wait. */
  number: number;
  isFirst: boolean;
  isLast: boolean;
  onPress: () => void;
};

export function QueueRow({ standing, number, isFirst, isLast, onPress }: QueueRowProps) {
  const formatter = useFormatter();
  const { name, status, bestHeightCm, comparison } = standing;
  const result = bestHeightCm === null ? null : formatter.formatHeightWithUnit(bestHeightCm);

  return (
    <PanelRow isFirst={isFirst} isLast={isLast}>
      <ListItem
        aria-label={[`Call ${name}`, status, result].filter(Boolean).join(', ')}
        title={name}
        titleColor={status === 'waiting' ? 'textPrimary' : 'textSecondary'}
        numberOfLines={2}
        onPress={onPress}
        leading={
          <View style={styles.marker}>
            {status === 'waiting' && (
              <AppText variant="numberSmall" color="textTertiary">
                {number}
              </AppText>
            )}
            {status === 'done' && <Icon name="checkmark-circle" color="primary" />}
            {status === 'absent' && <Icon name="remove-circle-outline" color="textTertiary" />}
          </View>
        }
        trailing={
          <>
            {status === 'absent' && <Badge label="Absent" />}
            {status === 'done' && result === null && <Badge label="Skipped" />}
            {comparison && comparison.status !== 'within' && (
              <RangeBadge status={comparison.status} />
            )}
            {result !== null && (
              <AppText variant="numberSmall">{formatter.formatHeight(bestHeightCm)}</AppText>
            )}
          </>
        }
      />
    </PanelRow>
  );
}

const styles = StyleSheet.create({ marker: { minWidth: 20, alignItems: 'center' } });
