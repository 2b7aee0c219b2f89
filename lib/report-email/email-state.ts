import type { ListedEmail, ReportEmail } from '@/lib/database/report-emails';
import { formatDateTime } from '@/lib/format/dates';
import type { SyncFailure } from '@/lib/sync/engine';

export type SenderState = { isVerified: boolean; syncFailure: SyncFailure | null };

const FAILURE_MESSAGES: Record<NonNullable<ReportEmail['failureReason']>, string> = {
  rendering: 'The PDF couldn’t be created on this device.',
  recipient: 'The address wasn’t accepted. Check its spelling.',
  too_large: 'The PDF is over the limit of 5 MB. Export it instead.',
  refused: 'The cloud didn’t accept this report.',
};

/** Tells the assessor where the request is, and what it waits for. */
export function describeEmailState(email: ListedEmail, sender: SenderState): string {
  if (email.acceptedAt) return `Accepted for delivery, ${formatDateTime(email.acceptedAt)}`;
  if (email.failureReason) return `Not sent. ${FAILURE_MESSAGES[email.failureReason]}`;
  if (email.status === 'sending') return 'Sending…';
  return `Waiting to send${describeWait(email, sender)}`;
}

function describeWait(email: ListedEmail, { isVerified, syncFailure }: SenderState): string {
  if (syncFailure === 'needs_sign_in') return ' until you sign in again';
  if (!isVerified) return ' until you verify your own address';
  if (syncFailure === 'offline') return ' until you’re back online';
  if (email.hasPendingUpload) return ' until the session is backed up';
  return email.attemptCount > 0 ? '. Saltus tries again by itself.' : '';
}
