import { ApiError, hasErrorCode, isTransientError } from '@/lib/api/api-error';
import type { Database } from '@/lib/database/database';
import {
  claimNextEmail,
  hasReportEmails,
  listSendableEmails,
  recoverReportEmails,
  updateReportEmail,
  type ReportEmail,
} from '@/lib/database/report-emails';
import type { Unsubscribe } from '@/lib/services';
import { calculateRetryDelayMs } from '@/lib/sync/backoff';
import type { SyncEngine } from '@/lib/sync/engine';

type SenderOptions = {
  database: Database;
  syncEngine: Pick<SyncEngine, 'store' | 'syncNow'>;
  /** Renders the PDF and uploads it. */
  sendEmail(email: ReportEmail, signal: AbortSignal): Promise<void>;
};

/**
 * Sends the queue after each successful sync, which shows that the server is reachable and has the
 * reports. The sync engine never waits for it. The returned function stops it.
 */
export function startEmailSender({ database, syncEngine, sendEmail }: SenderOptions): Unsubscribe {
  const controller = new AbortController();
  const { signal } = controller;
  let isSending = false;
  let failureCount = 0;
  let backoffTimer: ReturnType<typeof setTimeout> | undefined;

  // The origin `sync` keeps these writes from scheduling another sync.
  const writeState: Database['write'] = (operation) => database.write(operation, 'sync');
  const hasSendableEmail = async () => (await database.read(listSendableEmails)).length > 0;

  async function resumeQueue() {
    if (!(await database.read(hasReportEmails))) return;
    await writeState(recoverReportEmails);
    if (await hasSendableEmail()) await syncEngine.syncNow();
  }

  async function sendQueue() {
    if (isSending || backoffTimer !== undefined) return;
    isSending = true;
    try {
      while (!signal.aborted && (await hasSendableEmail())) {
        const email = await writeState(claimNextEmail);
        if (email) await attemptEmail(email);
        failureCount = 0;
      }
    } finally {
      isSending = false;
    }
  }

  /** Rejects when the request is worth repeating. */
  async function attemptEmail(email: ReportEmail) {
    const updateEmail = (changes: Partial<ReportEmail>) =>
      writeState((transaction) => updateReportEmail(transaction, email.id, changes));
    try {
      await sendEmail(email, signal);
    } catch (error) {
      // The next sender recovers an aborted request. The database can be closed by now.
      if (signal.aborted) return;
      if (isRetryable(error)) {
        await updateEmail({ status: 'waiting' });
        throw error;
      }
      if (!(error instanceof ApiError)) console.warn('Rendering a report failed', error);
      await updateEmail({ status: 'failed', failureReason: classifyFailure(error) });
      return;
    }
    await updateEmail({ status: 'accepted', acceptedAt: new Date().toISOString() });
  }

  function scheduleRetry(error: unknown) {
    if (signal.aborted) return;
    if (!(error instanceof ApiError)) console.warn('Sending report e-mails failed', error);
    failureCount += 1;
    clearTimeout(backoffTimer);
    backoffTimer = setTimeout(
      () => {
        backoffTimer = undefined;
        resumeQueue().catch(scheduleRetry);
      },
      calculateRetryDelayMs(failureCount, error),
    );
  }

  const unsubscribe = syncEngine.store.subscribe((status, previous) => {
    const hasSynced = previous.isSyncing && !status.isSyncing && status.failure === null;
    if (hasSynced) sendQueue().catch(scheduleRetry);
  });
  resumeQueue().catch(scheduleRetry);

  return () => {
    controller.abort();
    unsubscribe();
    clearTimeout(backoffTimer);
  };
}

function isRetryable(error: unknown): boolean {
  return (
    isTransientError(error) ||
    hasErrorCode(error, 'invalid_token') ||
    hasErrorCode(error, 'email_not_verified')
  );
}

function classifyFailure(error: unknown): ReportEmail['failureReason'] {
  if (!(error instanceof ApiError)) return 'rendering';
  if (error.code === 'body_too_large') return 'too_large';
  const isRecipientInvalid = error.body?.fields?.some((field) => field.loc.includes('recipient'));
  return isRecipientInvalid ? 'recipient' : 'refused';
}
