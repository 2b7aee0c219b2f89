import { Badge, type IconName } from '@/components/ui';
import type { Band } from '@/lib/metrics/bands';

const BAND_ICONS: Record<Band['tone'], IconName> = {
  positive: 'checkmark-circle',
  caution: 'alert-circle',
  critical: 'warning',
};

type BandBadgeProps = { band: Band };

export function BandBadge({ band }: BandBadgeProps) {
  return <Badge label={band.label} tone={band.tone} icon={BAND_ICONS[band.tone]} />;
}
