import { formatDateTime } from '@/lib/format/dates';
import { capitalize } from '@/lib/format/text';
import type { Session } from '@/lib/records';

/** "Smart session, 11 Jan 2027, 9:20" */
export function formatSessionTitle({ protocol, startedAt }: Session): string {
  return `${capitalize(protocol)} session, ${formatDateTime(startedAt)}`;
}
