import { StyleSheet, View } from 'react-native';

import { RANGE_STATUS_APPEARANCE } from '@/components/charts/range-badge';
import { AppText, Badge } from '@/components/ui';
import { spacing } from '@/constants/theme';
import { useFormatter } from '@/hooks/use-formatter';
import { useLayout } from '@/hooks/use-layout';
import { RANGE_STATUS_LABELS } from '@/lib/metrics/normal-range';
import type { Standing } from '@/lib/team/standings';

type CurrentAthleteProps = { standing: Standing; overline: string };

export function CurrentAthlete({ standing, overline }: CurrentAthleteProps) {
  const isPhone = useLayout() === 'phone';

  return (
    <View>
      <View style={styles.heading}>
        <AppText variant="overline" color="primary">
          {overline}
        </AppText>
        <BaselineStatus standing={standing} />
      </View>
      <AppText
        variant="heading1"
        role="heading"
        numberOfLines={2}
        style={isPhone ? styles.name : styles.tabletName}
      >
        {standing.name}
      </AppText>
    </View>
  );
}

/** The baseline until the first jump, then the best jump's change against it. */
function BaselineStatus({ standing: { comparison, baselineCm } }: { standing: Standing }) {
  const formatter = useFormatter();

  if (comparison) {
    const { status, changePct } = comparison;
    const label = `${RANGE_STATUS_LABELS[status]} ${formatter.formatChange(changePct)} %`;
    return <Badge label={label} {...RANGE_STATUS_APPEARANCE[status]} />;
  }
  return (
    <AppText variant="footnote" color="textSecondary">
      {baselineCm === null
        ? 'No baseline yet'
        : `Baseline ${formatter.formatHeightWithUnit(baselineCm)}`}
    </AppText>
  );
}

const styles = StyleSheet.create({
  heading: {
    minHeight: 24,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    alignContent: 'center',
    justifyContent: 'space-between',
    columnGap: spacing.xs,
  },
  name: { fontSize: 34, lineHeight: 40 },
  tabletName: { fontSize: 56, lineHeight: 64 },
});
