import { MeasureRow, Panel } from '@/components/ui';
import { useFormatter } from '@/hooks/use-formatter';
import type { TeamTestSummary } from '@/lib/database/team-test-summary';
import { getKeyGesture } from '@/lib/team/protocols';
import { calculateMeanResult, countResultsBelowNormal, MEASURE_NAMES } from '@/lib/team/ranking';

export function SummaryStrip({ summary: { test, results } }: { summary: TeamTestSummary }) {
  const formatter = useFormatter();
  const testedCount = results.filter(({ sessionId }) => sessionId !== null).length;
  const belowCount = countResultsBelowNormal(results);

  return (
    <Panel isPadded={false}>
      <MeasureRow
        measures={[
          { label: 'Tested', value: String(testedCount), unit: `of ${results.length}` },
          {
            label: `Mean ${MEASURE_NAMES[getKeyGesture(test.protocol)]}`,
            value: formatter.formatHeight(calculateMeanResult(results)),
            unit: formatter.heightUnit,
          },
          {
            label: 'Below normal',
            value: String(belowCount),
            color: belowCount > 0 ? 'critical' : undefined,
          },
        ]}
      />
    </Panel>
  );
}
