import { HorizontalBar } from '@/components/results/horizontal-bar';
import { StatisticsTable } from '@/components/results/statistics-table';
import { Panel, SectionHeader } from '@/components/ui';
import { useFormatter } from '@/hooks/use-formatter';
import { formatMeasureSummary } from '@/lib/format/measures';
import { attachUnits, formatCount } from '@/lib/format/text';
import { summarizeMeasure } from '@/lib/metrics/summary';
import type { TrialGroup } from '@/lib/metrics/trials';

type GestureTableProps = { groups: readonly TrialGroup[] };

export function GestureTable({ groups }: GestureTableProps) {
  const formatter = useFormatter();
  const results = groups.map((group) => ({
    ...group,
    summary: summarizeMeasure(group.trials, 'heightCm'),
  }));
  const maxMeanCm = Math.max(...results.map(({ summary }) => summary?.mean ?? 0));

  return (
    <>
      <SectionHeader
        title="Jump height"
        detail={describeTrialCounts(results.map(({ summary }) => summary?.count ?? 0))}
      />
      <Panel isPadded={false}>
        <StatisticsTable
          nameHeading="Gesture"
          valueHeadings={[`Mean ${formatter.heightUnit}`, `Best ${formatter.heightUnit}`, 'CV %']}
          isProminent
          rows={results.map(({ key, name, summary }) => ({
            key,
            name: attachUnits(name),
            detail: summary && <HorizontalBar fraction={summary.mean / maxMeanCm} thickness={6} />,
            values: formatMeasureSummary('heightCm', summary, formatter),
          }))}
        />
      </Panel>
    </>
  );
}

function describeTrialCounts(trialCounts: number[]): string {
  const minCount = Math.min(...trialCounts);
  const maxCount = Math.max(...trialCounts);
  if (minCount !== maxCount) return `${minCount}–${maxCount} trials each`;
  return `${formatCount(maxCount, 'trial')}${trialCounts.length > 1 ? ' each' : ''}`;
}
