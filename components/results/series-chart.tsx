import { StyleSheet, View } from 'react-native';

import { BarLabel, UncountedBar } from '@/components/charts/bar-parts';
import { AppText } from '@/components/ui';
import { radius, spacing, type Theme } from '@/constants/theme';
import { useStyles } from '@/context/theme-context';
import { useFormatter } from '@/hooks/use-formatter';
import { formatCount } from '@/lib/format/text';
import { summarizeMeasure } from '@/lib/metrics/summary';
import { isCountedTrial } from '@/lib/metrics/trials';
import type { Trial } from '@/lib/records';

const BAR_WIDTH = '82%';
const MAX_BAR_HEIGHT = 72;
/** With more bars, their values do not fit a 320 pt screen. */
const MAX_LABELLED_BAR_COUNT = 10;

type SeriesChartProps = { trials: readonly Trial[] };

/** Every jump of a set, so that a decline shows. The live chart has only the last eight. */
export function SeriesChart({ trials }: SeriesChartProps) {
  const styles = useStyles(createStyles);
  const { formatHeight, formatHeightWithUnit, heightUnit } = useFormatter();
  const summary = summarizeMeasure(trials, 'heightCm');
  const bestCm = summary?.best ?? null;
  const meanCm = summary?.mean ?? null;
  const isLabelled = trials.length <= MAX_LABELLED_BAR_COUNT;
  const description =
    `Height of ${formatCount(trials.length, 'jump')}: ` +
    `mean ${formatHeightWithUnit(meanCm)}, best ${formatHeightWithUnit(bestCm)}`;

  function renderBar(trial: Trial) {
    if (bestCm === null || !isCountedTrial(trial)) {
      return (
        <View style={styles.uncountedBar}>
          <UncountedBar isDiscarded={trial.discarded} hasIcon={isLabelled} />
        </View>
      );
    }
    const isBest = trial.heightCm === bestCm;
    const height = (trial.heightCm / bestCm) * MAX_BAR_HEIGHT;
    return (
      <>
        {isLabelled && <BarLabel text={formatHeight(trial.heightCm)} isEmphasized={isBest} />}
        <View style={[styles.bar, { height }, !isBest && styles.lowerBar]} />
      </>
    );
  }

  return (
    <View accessible role="img" aria-label={description} style={styles.chart}>
      <View style={styles.captions}>
        <AppText variant="footnote" color="textSecondary">
          Height, {heightUnit}
        </AppText>
        <AppText variant="footnote" color="textSecondary">
          Mean {formatHeight(meanCm)} · best {formatHeight(bestCm)}
        </AppText>
      </View>
      <View style={styles.bars}>
        {trials.map((trial, index) => (
          <View key={trial.id} style={styles.column}>
            {renderBar(trial)}
            {isLabelled && <BarLabel text={String(index + 1)} />}
          </View>
        ))}
      </View>
      {!isLabelled && (
        <View style={styles.captions}>
          <BarLabel text="Jump 1" />
          <BarLabel text={`Jump ${trials.length}`} />
        </View>
      )}
    </View>
  );
}

const createStyles = ({ colors }: Theme) =>
  StyleSheet.create({
    chart: { gap: spacing.sm, paddingHorizontal: spacing.lg, paddingVertical: spacing.md },
    captions: { flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'space-between' },
    bars: { flexDirection: 'row', alignItems: 'flex-end' },
    column: { flex: 1, maxWidth: 56, alignItems: 'center', gap: spacing.xs },
    bar: { width: BAR_WIDTH, borderRadius: radius.bar, backgroundColor: colors.primary },
    uncountedBar: { width: BAR_WIDTH },
    lowerBar: { opacity: 0.42 },
  });
