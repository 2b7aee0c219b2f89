import { StyleSheet, View } from 'react-native';

import { ReactiveTable } from '@/components/results/reactive-table';
import { SeriesChart } from '@/components/results/series-chart';
import { ListItem, MeasureValue, Panel, SectionHeader, Separator } from '@/components/ui';
import { spacing } from '@/constants/theme';
import { useFormatter } from '@/hooks/use-formatter';
import { summarizeSeries } from '@/lib/metrics/reactive';
import type { Trial } from '@/lib/records';
import { describeBestFiveRsi, describeHeightChange } from '@/lib/report/series-text';

type SeriesPanelProps = { title: string; trials: readonly Trial[] };

/** One set of repeated jumps. */
export function SeriesPanel({ title, trials }: SeriesPanelProps) {
  const { formatRatio, formatChange } = useFormatter();
  const series = summarizeSeries(trials);

  return (
    <>
      <SectionHeader title={title} detail="Reactive strength" />
      <Panel isPadded={false}>
        <SeriesChart trials={trials} />
        <Separator />
        <ReactiveTable trials={trials} />
        <Separator />
        <View style={styles.inset}>
          <ListItem
            title="Best-five RSI"
            subtitle={describeBestFiveRsi(series)}
            trailing={<MeasureValue value={formatRatio(series.bestFiveRsi.mean)} />}
          />
        </View>
        <Separator />
        <View style={styles.inset}>
          <ListItem
            title="Height change"
            subtitle={describeHeightChange(series)}
            trailing={
              <MeasureValue
                value={formatChange(series.heightChangePct)}
                unit={series.heightChangePct === null ? undefined : '%'}
              />
            }
          />
        </View>
      </Panel>
    </>
  );
}

// Aligns a list item's text with the table above it.
const styles = StyleSheet.create({ inset: { paddingHorizontal: spacing.xs } });
