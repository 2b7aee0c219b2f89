import { ReactiveTable } from '@/components/results/reactive-table';
import { SeriesChart } from '@/components/results/series-chart';
import { ListItem, MeasureValue, Panel, SectionHeader, Separator } from '@/components/ui';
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
        <ListItem
          title="Best-five RSI"
          subtitle={describeBestFiveRsi(series)}
          trailing={<MeasureValue value={formatRatio(series.bestFiveRsi.mean)} />}
        />
        <Separator />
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
      </Panel>
    </>
  );
}
