import { StyleSheet, View } from 'react-native';

import { RangeBadge } from '@/components/charts/range-badge';
import { AppText } from '@/components/ui';
import { spacing } from '@/constants/theme';
import { useFormatter } from '@/hooks/use-formatter';
import { useLayout } from '@/hooks/use-layout';
import type { Standing } from '@/lib/team/standings';

type CurrentAthleteProps = { standing: Standing; overline: string };

export function CurrentAthlete({ standing, overline }: CurrentAthleteProps) {
  const formatter = useFormatter();
  const isPhone = useLayout() === 'phone';
  const { name, comparison, baselineCm } = standing;

  function renderBaseline() {
    if (comparison) return `${formatter.formatChange(comparison.changePct)} % vs baseline`;
    if (baselineCm === null) return 'No baseline yet';
    return `Baseline ${formatter.formatHeightWithUnit(baselineCm)}`;
  }

  // The column of the baseline has a constant width, so that a landing never wraps the name anew.
  return (
    <View style={styles.row}>
      <View style={styles.titles}>
        <AppText variant="overline" color="primary">
          {overline}
        </AppText>
        <AppText
          variant="heading1"
          role="heading"
          numberOfLines={2}
          style={isPhone ? styles.name : styles.tabletName}
        >
          {name}
        </AppText>
      </View>
      <View accessible style={styles.baseline}>
        {comparison && <RangeBadge status={comparison.status} />}
        <AppText variant="footnote" color="textSecondary" align="right">
          {renderBaseline()}
        </AppText>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'flex-end', gap: spacing.xs },
  titles: { flexGrow: 1, flexShrink: 1, flexBasis: 150 },
  name: { fontSize: 32, lineHeight: 38 },
  tabletName: { fontSize: 48, lineHeight: 56 },
  baseline: { minWidth: 124, alignItems: 'flex-end', gap: spacing.xs, paddingBottom: spacing.xs },
});
