import type { PendingUpload } from '@/lib/database/pending-uploads';
import type { RejectionReason } from '@/lib/database/schema/sync';
import { formatSessionTitle } from '@/lib/format/session-title';
import { formatCount } from '@/lib/format/text';

const MISMATCH_MESSAGE = 'It doesn’t match what the cloud holds. It stays on this device.';

const REJECTION_MESSAGES: Record<RejectionReason, string> = {
  invalid: 'The cloud can’t accept one of its values. Check it and save it again.',
  unknown_parent: 'It uploads as soon as its athlete and session have been accepted.',
  self_share: 'You can’t share an athlete with yourself.',
  forbidden: 'It belongs to another account. It stays on this device.',
  parent_changed: MISMATCH_MESSAGE,
  duplicate: MISMATCH_MESSAGE,
};

export function describeUpload({ athlete, session, share, trialCount }: PendingUpload): string {
  if (!athlete) return 'Reviewed on this device';
  if (share) {
    return `${share.status === 'revoked' ? 'Stop sharing' : 'Share'} with ${share.colleagueEmail}`;
  }
  if (session?.deleted) return `Deleted: ${formatSessionTitle(session)}`;
  if (session && trialCount > 0) {
    return `${formatSessionTitle(session)}\n${formatCount(trialCount, 'jump')}`;
  }
  if (session) return formatSessionTitle(session);
  if (athlete.deleted) return 'Deleted athlete';
  return athlete.changedAt === null ? 'New athlete' : 'Edited profile';
}

export function explainRejection(reason: RejectionReason, { share }: PendingUpload): string {
  if (share && reason === 'invalid') return 'The cloud can’t use this address.';
  return REJECTION_MESSAGES[reason];
}
