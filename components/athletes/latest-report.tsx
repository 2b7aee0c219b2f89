import { useNavigation } from '@react-navigation/native';
import { StyleSheet, View } from 'react-native';

import { BandBadge } from '@/components/results/band-badge';
import { AppText, Badge, MeasureValue, Panel, SectionHeader, Touchable } from '@/components/ui';
import { spacing } from '@/constants/theme';
import { useFormatter } from '@/hooks/use-formatter';
import type { IndicatorPoint } from '@/lib/database/trends';
import { formatRelativeDate } from '@/lib/format/dates';
import { BANDED_INDICATORS, getBand, INDICATOR_NAMES } from '@/lib/metrics/bands';

type LatestReportProps = { report: IndicatorPoint };

export function LatestReport({ report: { sessionId, startedAt, indicators } }: LatestReportProps) {
  const navigation = useNavigation();
  const formatter = useFormatter();

  return (
    <>
      <SectionHeader title="Latest Smart report" detail={formatRelativeDate(startedAt)} />
      <Touchable
        accessibilityHint="Opens the report"
        onPress={() => navigation.navigate('SmartReport', { sessionId })}
        style={styles.cards}
      >
        {BANDED_INDICATORS.map((indicator) => {
          const valuePct = indicators[`${indicator}Pct`];
          const band = valuePct === null ? null : getBand(indicator, valuePct);
          return (
            <Panel key={indicator} rail={band?.tone ?? 'neutral'} style={styles.card}>
              <View style={styles.header}>
                <AppText variant="paragraphBold">{INDICATOR_NAMES[indicator]}</AppText>
                {band ? <BandBadge band={band} /> : <Badge label="Not available" />}
              </View>
              <MeasureValue
                variant="display"
                value={formatter.formatIndicator(valuePct)}
                unit={band ? '%' : undefined}
              />
            </Panel>
          );
        })}
      </Touchable>
    </>
  );
}

const styles = StyleSheet.create({
  cards: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.md },
  card: { flexGrow: 1, flexBasis: 160, gap: spacing.xs },
  header: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: spacing.xs,
  },
});
