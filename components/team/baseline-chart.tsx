import { StyleSheet, View, type DimensionValue } from 'react-native';

import { RANGE_STATUS_APPEARANCE } from '@/components/charts/range-badge';
import { radius, size, type Theme } from '@/constants/theme';
import { useStyles, useTheme } from '@/context/theme-context';
import type { RangeComparison } from '@/lib/metrics/normal-range';
import { calculateChangePct } from '@/lib/metrics/statistics';
import { calculateAxisPosition } from '@/lib/team/ranking';

const HEIGHT = 16;
const DOT_SIZE = 9;

/** A result as a dot on the shared axis, over a box for the athlete's own normal range. */
export function BaselineChart({ comparison }: { comparison: RangeComparison }) {
  const styles = useStyles(createStyles);
  const { colors, tones } = useTheme();
  const { status, changePct, lower, baseline } = comparison;
  // The range is symmetric about the baseline.
  const rangeInset = getAxisOffset(calculateChangePct(lower, baseline));
  const backgroundColor =
    status === 'within' ? colors.textPrimary : tones[RANGE_STATUS_APPEARANCE[status].tone].mark;

  return (
    <View style={styles.chart}>
      <View style={styles.axis} />
      <View style={[styles.range, { left: rangeInset, right: rangeInset }]} />
      <View style={[styles.dot, { left: getAxisOffset(changePct), backgroundColor }]} />
    </View>
  );
}

function getAxisOffset(changePct: number): DimensionValue {
  return `${calculateAxisPosition(changePct) * 100}%`;
}

const createStyles = ({ colors }: Theme) =>
  StyleSheet.create({
    chart: { height: HEIGHT, marginHorizontal: DOT_SIZE / 2, justifyContent: 'center' },
    axis: { height: size.edge, backgroundColor: colors.outline },
    range: {
      position: 'absolute',
      height: HEIGHT,
      borderRadius: radius.bar,
      backgroundColor: colors.secondary,
      opacity: 0.3,
    },
    dot: {
      position: 'absolute',
      width: DOT_SIZE,
      height: DOT_SIZE,
      marginLeft: -DOT_SIZE / 2,
      borderRadius: radius.full,
    },
  });
