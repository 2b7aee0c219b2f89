import { StatisticsTable } from '@/components/results/statistics-table';
import { useFormatter } from '@/hooks/use-formatter';
import { formatMeasureSummary } from '@/lib/format/measures';
import { summarizeMeasure } from '@/lib/metrics/summary';
import type { Trial } from '@/lib/records';
import { REACTIVE_MEASURES } from '@/lib/report/series-text';

type ReactiveTableProps = { trials: readonly Trial[] };

export function ReactiveTable({ trials }: ReactiveTableProps) {
  const formatter = useFormatter();
  return (
    <StatisticsTable
      nameHeading="Measure"
      valueHeadings={['Mean', 'Best', 'CV %']}
      rows={REACTIVE_MEASURES.map(({ measure, name }) => ({
        key: measure,
        name,
        values: formatMeasureSummary(measure, summarizeMeasure(trials, measure), formatter),
      }))}
    />
  );
}
