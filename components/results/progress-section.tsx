import { RangeBadge } from '@/components/charts/range-badge';
import { ReportPanel } from '@/components/results/report-panel';
import { ReportParagraph } from '@/components/results/report-paragraph';
import { StatisticsTable } from '@/components/results/statistics-table';
import { AppText, MeasureValue, Panel, SectionHeader } from '@/components/ui';
import { useFormatter } from '@/hooks/use-formatter';
import { formatShortDate } from '@/lib/format/dates';
import { NORMAL_RANGE_NOTE } from '@/lib/metrics/normal-range';
import type { SmartReport } from '@/lib/report/smart-report';

type ProgressSectionProps = Pick<SmartReport, 'bestCmj' | 'sincePrevious'>;

export function ProgressSection({ bestCmj, sincePrevious }: ProgressSectionProps) {
  const { formatHeight, heightUnit } = useFormatter();

  return (
    <>
      {bestCmj && (
        <>
          <SectionHeader title="Progress" />
          <ReportPanel
            title="Best CMJ"
            isMinor
            badge={bestCmj.range && <RangeBadge status={bestCmj.range.status} />}
            trailing={<MeasureValue value={formatHeight(bestCmj.heightCm)} unit={heightUnit} />}
          >
            <ReportParagraph text={bestCmj.sentence} />
            {bestCmj.range && (
              <AppText variant="footnote" color="textTertiary">
                {NORMAL_RANGE_NOTE}
              </AppText>
            )}
          </ReportPanel>
        </>
      )}
      {sincePrevious && (
        <>
          <SectionHeader
            title="Since last Smart session"
            detail={formatShortDate(sincePrevious.startedAt)}
          />
          <Panel isPadded={false}>
            <StatisticsTable
              nameHeading="Measure"
              valueHeadings={['Before', 'Now', 'Change']}
              emphasizedIndex={2}
              rows={sincePrevious.rows.map(({ name, unit, previous, current, change }) => ({
                key: name,
                name: `${name}, ${unit}`,
                values: [previous, current, change],
              }))}
            />
          </Panel>
        </>
      )}
    </>
  );
}
