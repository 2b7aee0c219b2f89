import { StatisticsTable } from '@/components/results/statistics-table';
import { useFormatter } from '@/hooks/use-formatter';
import { formatMeasureSummary } from '@/lib/format/measures';
import { summarizeMeasure } from '@/lib/metrics/summary';
import type { Trial } from '@/lib/records';

const REACTIVE_MEASURES = [
  { measure: 'contactMs', name: 'Contact, ms' },
  { measure: 'q', name: 'Q index' },
  { measure: 'rsi', name: 'RSI' },
] as const;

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
