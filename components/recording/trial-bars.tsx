import { memo } from 'react';
import { StyleSheet, View } from 'react-native';

import { BarLabel, UncountedBar } from '@/components/charts/bar-parts';
import { FadeIn } from '@/components/recording/fade-in';
import { radius, spacing, type Theme } from '@/constants/theme';
import { useStyles } from '@/context/theme-context';
import { useFormatter } from '@/hooks/use-formatter';
import { isCountedTrial } from '@/lib/metrics/trials';
import type { RecordedTrial } from '@/lib/recording/target';

const BAR_COUNT = 8;
const VALUE_HEIGHT = 18;

type TrialBarsProps = {
  /** One set in recording order. The last eight are drawn, numbered by their index in it. */
  trials: readonly RecordedTrial[];
  maxBarHeight?: number;
};

export const TrialBars = memo(function TrialBars({ trials, maxBarHeight = 40 }: TrialBarsProps) {
  const styles = useStyles(createStyles);
  const formatter = useFormatter();
  const visibleTrials = trials.slice(-BAR_COUNT);
  const firstNumber = trials.length - visibleTrials.length + 1;
  const countedTrials = visibleTrials.filter(isCountedTrial);
  const latestTrial = countedTrials.at(-1);
  const highestCm = Math.max(...countedTrials.map(({ heightCm }) => heightCm));
  const summary = latestTrial
    ? `latest ${formatter.formatHeightWithUnit(latestTrial.heightCm)}`
    : 'no counted jump';

  function renderBar(trial: RecordedTrial) {
    if (!isCountedTrial(trial)) return <UncountedBar isDiscarded={trial.discarded} />;
    const isLatest = trial === latestTrial;
    const barStyle = [styles.bar, { height: (trial.heightCm / highestCm) * maxBarHeight }];
    return (
      <>
        <BarLabel text={formatter.formatHeight(trial.heightCm)} isEmphasized={isLatest} />
        {isLatest ? <FadeIn style={barStyle} /> : <View style={[barStyle, styles.earlierBar]} />}
      </>
    );
  }

  return (
    <View accessible role="img" aria-label={`Jump heights, ${summary}`} style={styles.chart}>
      {Array.from({ length: BAR_COUNT }, (_, index) => {
        const trial = visibleTrials[index];
        return (
          <View key={firstNumber + index} style={styles.column}>
            <View style={[styles.plot, { height: maxBarHeight + VALUE_HEIGHT }]}>
              {trial ? renderBar(trial) : <View style={styles.emptyBar} />}
            </View>
            <BarLabel text={String(firstNumber + index)} />
          </View>
        );
      })}
    </View>
  );
});

const createStyles = ({ colors }: Theme) =>
  StyleSheet.create({
    chart: { flexDirection: 'row', gap: 6 },
    column: { flex: 1, gap: spacing.xs },
    plot: { justifyContent: 'flex-end', gap: spacing.xs / 2 },
    bar: { minHeight: 2, borderRadius: radius.bar, backgroundColor: colors.primary },
    earlierBar: { opacity: 0.42 },
    emptyBar: { height: 2, borderRadius: radius.bar, backgroundColor: colors.separator },
  });
