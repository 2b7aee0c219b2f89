import { ReportPanel } from '@/components/results/report-panel';
import { ReportParagraph } from '@/components/results/report-paragraph';
import { Badge } from '@/components/ui';
import type { UnavailableSection } from '@/lib/report/sections';

type UnavailablePanelProps = { section: UnavailableSection; isMinor?: boolean };

export function UnavailablePanel({ section, isMinor }: UnavailablePanelProps) {
  return (
    <ReportPanel
      title={section.name}
      isMinor={isMinor}
      rail="neutral"
      badge={<Badge label="Not available" icon="remove-circle-outline" />}
    >
      <ReportParagraph text={section.reason} />
    </ReportPanel>
  );
}
