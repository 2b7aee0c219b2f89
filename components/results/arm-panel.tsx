import { ReportPanel } from '@/components/results/report-panel';
import { ReportParagraph } from '@/components/results/report-paragraph';
import { UnavailablePanel } from '@/components/results/unavailable-panel';
import { MeasureValue } from '@/components/ui';
import { useFormatter } from '@/hooks/use-formatter';
import type { SmartReport } from '@/lib/report/smart-report';

type ArmPanelProps = { section: SmartReport['armContribution'] };

export function ArmPanel({ section }: ArmPanelProps) {
  const { formatSignedIndicator } = useFormatter();
  if (!section.isAvailable) return <UnavailablePanel section={section} isMinor />;

  return (
    <ReportPanel
      title={section.name}
      isMinor
      trailing={<MeasureValue value={formatSignedIndicator(section.valuePct)} unit="%" />}
    >
      <ReportParagraph text={section.paragraph} provisionalNote={section.provisionalNote} />
    </ReportPanel>
  );
}
