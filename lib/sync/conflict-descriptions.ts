import type { ConflictDetail } from '@/lib/database/conflicts';
import { formatSessionTitle } from '@/lib/format/session-title';

export function getConflictAthleteName({ athlete, losingVersion }: ConflictDetail): string {
  return athlete?.name ?? ('name' in losingVersion ? losingVersion.name : '');
}

/** Names the record within its athlete. */
export function describeConflictRecord({ reason, session, losingVersion }: ConflictDetail): string {
  if (reason === 'deleted_elsewhere') return 'Deleted on another device';
  if (!session) return reason === 'delete_refused' ? 'Not deleted' : 'Profile';
  const trialPrefix = 'order' in losingVersion ? `Jump ${losingVersion.order + 1} · ` : '';
  return `${trialPrefix}${formatSessionTitle(session)}`;
}

export function explainConflict({ reason, athlete, recordType }: ConflictDetail): string {
  switch (reason) {
    case 'concurrent_edit':
      return 'This was changed on two devices. The newer change is in use, and the other was kept.';
    case 'rejected_edit':
      return 'The cloud couldn’t accept your change, and another device has changed this since.';
    case 'delete_refused':
      return `This ${recordType} wasn’t deleted, because another device had added or changed something that you hadn’t seen yet. Check it, and delete it again if you still want to.`;
    case 'deleted_elsewhere':
      return athlete
        ? 'This work hadn’t been backed up when its session was deleted. Restore adds it to the history again.'
        : 'This work hadn’t been backed up when the athlete was deleted. Restore adds the athlete again, with this work only.';
  }
}
