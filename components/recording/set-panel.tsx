import { memo } from 'react';
import { StyleSheet, View } from 'react-native';

import { TrialBars } from '@/components/recording/trial-bars';
import { AppText, MeasureRow, Panel, Separator, type Measure } from '@/components/ui';
import { spacing } from '@/constants/theme';
import { useFormatter } from '@/hooks/use-formatter';
import { useLayout } from '@/hooks/use-layout';
import type { Formatter } from '@/lib/format/formatter';
import { isReactiveGesture } from '@/lib/gestures';
import { calculateRsi } from '@/lib/metrics/measures';
import { summarizeMeasure } from '@/lib/metrics/summary';
import { isCountedTrial } from '@/lib/metrics/trials';
import { listSetTrials, type RecordedTrial, type RecordingTarget } from '@/lib/recording/target';

const TABLET_BAR_HEIGHT = 120;

type SetPanelProps = { trials: readonly RecordedTrial[]; target: RecordingTarget };

/** The measures of the last counted jump, over the heights of its set. */
export const SetPanel = memo(function SetPanel({ trials, target }: SetPanelProps) {
  const formatter = useFormatter();
  const isSplit = useLayout() === 'split';
  const setTrials = listSetTrials(trials, target);
  const lastTrial = setTrials.filter(isCountedTrial).at(-1);
  const heights = summarizeMeasure(setTrials, 'heightCm');

  return (
    <Panel isPadded={false}>
      <MeasureRow
        measures={listMeasures(lastTrial, isReactiveGesture(target.gesture), formatter)}
      />
      <Separator />
      <View style={styles.chart}>
        <View style={styles.caption}>
          <AppText variant="footnote" color="textSecondary">
            Height, {formatter.heightUnit}
          </AppText>
          {setTrials.length > 0 && (
            <AppText variant="footnote" color="textSecondary">
              {`Mean ${formatter.formatHeight(heights?.mean ?? null)} · ${heights?.count ?? 0} of ${setTrials.length} valid`}
            </AppText>
          )}
        </View>
        <TrialBars trials={setTrials} maxBarHeight={isSplit ? TABLET_BAR_HEIGHT : undefined} />
      </View>
    </Panel>
  );
});

function listMeasures(
  trial: RecordedTrial | undefined,
  isReactive: boolean,
  { formatMs, formatEnergy, formatRatio }: Formatter,
): Measure[] {
  return [
    { label: 'Flight', value: formatMs(trial?.flightMs ?? null), unit: 'ms' },
    { label: 'Contact', value: formatMs(trial?.contactMs ?? null), unit: 'ms' },
    isReactive
      ? { label: 'RSI', value: formatRatio(trial ? calculateRsi(trial) : null) }
      : { label: 'Energy', value: formatEnergy(trial?.energyJ ?? null), unit: 'J' },
    { label: 'Q index', value: formatRatio(trial?.q ?? null) },
  ];
}

const styles = StyleSheet.create({
  chart: { gap: spacing.xs, paddingHorizontal: spacing.md, paddingVertical: spacing.sm },
  caption: { flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'space-between' },
});
