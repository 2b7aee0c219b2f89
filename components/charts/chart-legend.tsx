import { StyleSheet, View } from 'react-native';
import Svg, { Line } from 'react-native-svg';

import { BAND_OPACITY } from '@/components/charts/trend-chart';
import { AppText } from '@/components/ui';
import { spacing } from '@/constants/theme';
import { useTheme } from '@/context/theme-context';
import { useFormatter } from '@/hooks/use-formatter';
import { getQuantityFormat, getRangeComparison, type Chart } from '@/lib/charts/chart';

type ChartLegendProps = { chart: Chart };

/** The limits of the normal range, or else the latest value of each series. */
export function ChartLegend({ chart }: ChartLegendProps) {
  const { tones } = useTheme();
  const formatter = useFormatter();
  const { formatValue, formatValueWithUnit } = getQuantityFormat(chart.quantity, formatter);
  const range = getRangeComparison(chart);

  if (range) {
    const backgroundColor = tones[chart.series[0]?.tone ?? 'primary'].mark;
    return (
      <View style={[styles.legend, styles.spread]}>
        <View style={styles.entry}>
          <View style={[styles.swatch, { backgroundColor }]} />
          <AppText variant="footnote" color="textSecondary" style={styles.label}>
            {`Normal range ${formatValue(range.lower)}–${formatValueWithUnit(range.upper)}`}
          </AppText>
        </View>
        <AppText
          variant="footnote"
          color="textSecondary"
        >{`${formatter.formatChange(range.changePct)} % vs baseline`}</AppText>
      </View>
    );
  }

  return (
    <View style={styles.legend}>
      {chart.series.map(({ name, tone, points }, index) => {
        const latest = points.at(-1);
        if (!latest) return null;
        return (
          <View key={name} style={styles.entry}>
            <Svg width={16} height={4}>
              <Line
                x1={0}
                x2={16}
                y1={2}
                y2={2}
                stroke={tones[tone].mark}
                strokeWidth={2.5}
                strokeDasharray={index > 0 ? [6, 4] : undefined}
              />
            </Svg>
            <AppText variant="footnote" color="textSecondary" style={styles.label}>
              {`${chart.series.length > 1 ? name : 'Latest'} ${formatValueWithUnit(latest.value)}`}
            </AppText>
          </View>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  legend: { flexDirection: 'row', flexWrap: 'wrap', columnGap: spacing.md },
  spread: { justifyContent: 'space-between', columnGap: spacing.xs },
  entry: { flexShrink: 1, flexDirection: 'row', alignItems: 'center', gap: 6 },
  label: { flexShrink: 1 },
  swatch: { width: 14, height: 10, borderRadius: 2, opacity: 2 * BAND_OPACITY },
});
