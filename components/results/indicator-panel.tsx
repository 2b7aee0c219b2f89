import { BandBadge } from '@/components/results/band-badge';
import { BandScale } from '@/components/results/band-scale';
import { HeightBars } from '@/components/results/height-bars';
import { ReportPanel } from '@/components/results/report-panel';
import { ReportParagraph } from '@/components/results/report-paragraph';
import { UnavailablePanel } from '@/components/results/unavailable-panel';
import { MeasureValue } from '@/components/ui';
import { useFormatter } from '@/hooks/use-formatter';
import type { BandedSection, UnavailableSection } from '@/lib/report/sections';

type IndicatorPanelProps = { section: BandedSection | UnavailableSection };

export function IndicatorPanel({ section }: IndicatorPanelProps) {
  const { formatIndicator } = useFormatter();
  if (!section.isAvailable) return <UnavailablePanel section={section} />;

  return (
    <ReportPanel
      title={section.name}
      rail={section.band.tone}
      badge={<BandBadge band={section.band} />}
      trailing={
        <MeasureValue variant="display" value={formatIndicator(section.valuePct)} unit="%" />
      }
    >
      <BandScale indicator={section.indicator} valuePct={section.valuePct} />
      {section.bars.length > 0 && <HeightBars bars={section.bars} />}
      <ReportParagraph text={section.paragraph} provisionalNote={section.provisionalNote} />
    </ReportPanel>
  );
}
