import { Badge, type IconName } from '@/components/ui';
import type { Tone } from '@/constants/theme';
import { RANGE_STATUS_LABELS, type RangeStatus } from '@/lib/metrics/normal-range';

export const RANGE_STATUS_APPEARANCE: Record<RangeStatus, { tone: Tone; icon: IconName }> = {
  above: { tone: 'positive', icon: 'arrow-up' },
  within: { tone: 'secondary', icon: 'remove' },
  below: { tone: 'critical', icon: 'arrow-down' },
};

type RangeBadgeProps = {
  /** Null when the athlete has too few earlier results for a normal range. */
  status: RangeStatus | null;
};

export function RangeBadge({ status }: RangeBadgeProps) {
  if (status === null) return <Badge label="No baseline yet" />;
  return <Badge label={RANGE_STATUS_LABELS[status]} {...RANGE_STATUS_APPEARANCE[status]} />;
}
