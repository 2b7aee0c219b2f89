import { Badge } from '@/components/ui';
import type { Session } from '@/lib/records';

const PROTOCOL_BADGES = {
  smart: { label: 'Smart', tone: 'primary' },
  manual: { label: 'Manual', tone: 'secondary' },
} as const;

type ProtocolBadgeProps = { protocol: Session['protocol'] };

export function ProtocolBadge({ protocol }: ProtocolBadgeProps) {
  return <Badge {...PROTOCOL_BADGES[protocol]} />;
}
