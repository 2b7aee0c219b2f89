import type { ConflictDetail } from '@/lib/database/conflicts';
import type { PendingUpload } from '@/lib/database/pending-uploads';
import type { RejectionReason } from '@/lib/database/schema/sync';
import { formatDateTime } from '@/lib/format/dates';
import { capitalize, formatCount } from '@/lib/format/text';
import type { Session } from '@/lib/records';

const MISMATCH_MESSAGE = 'It doesn’t match what the cloud holds. It stays on this device.';

const REJECTION_MESSAGES: Record<RejectionReason, string> = {
  invalid: 'The cloud can’t accept one of its values. Check it and save it again.',
  unknown_parent: 'It uploads as soon as its athlete and session have been accepted.',
  self_share: 'You can’t share an athlete with yourself.',
  forbidden: 'It belongs to another account. It stays on this device.',
  parent_changed: MISMATCH_MESSAGE,
  duplicate: MISMATCH_MESSAGE,
};

/** "Smart session, 11 Jan 2027, 9:20" */
export function describeSession({ protocol, startedAt }: Session): string {
  return `${capitalize(protocol)} session, ${formatDateTime(startedAt)}`;
}

export function describeUpload({ athlete, session, share, trialCount }: PendingUpload): string {
  if (!athlete) return 'Reviewed on this device';
  if (share) {
    return `${share.status === 'revoked' ? 'Stop sharing' : 'Share'} with ${share.colleagueEmail}`;
  }
  if (session?.deleted) return `Deleted: ${describeSession(session)}`;
  if (session && trialCount > 0) {
    return `${describeSession(session)}\n${formatCount(trialCount, 'jump')}`;
  }
  if (session) return describeSession(session);
  if (athlete.deleted) return 'Deleted athlete';
  return athlete.changedAt === null ? 'New athlete' : 'Edited profile';
}

export function explainRejection(reason: RejectionReason, { share }: PendingUpload): string {
  if (share && reason === 'invalid') return 'The cloud can’t use this address.';
  return REJECTION_MESSAGES[reason];
}

export function getConflictAthleteName({ athlete, losingVersion }: ConflictDetail): string {
  return athlete?.name ?? ('name' in losingVersion ? losingVersion.name : '');
}

/** Names the record within its athlete. */
export function describeConflictRecord({ reason, session, losingVersion }: ConflictDetail): string {
  if (reason === 'deleted_elsewhere') return 'Deleted on another device';
  if (!session) return reason === 'delete_refused' ? 'Not deleted' : 'Profile';
  const trialPrefix = 'order' in losingVersion ? `Jump ${losingVersion.order + 1} · ` : '';
  return `${trialPrefix}${describeSession(session)}`;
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
