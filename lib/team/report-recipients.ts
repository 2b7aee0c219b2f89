import type { ListedEmail } from '@/lib/database/report-emails';
import type { TeamTestSummary } from '@/lib/database/team-test-summary';
import { formatCount, joinDetails } from '@/lib/format/text';

type ReportRecipient = { sessionId: string; recipient: string };

/** The Smart reports whose athlete has an address to which no e-mail has been requested. */
export function listUnsentReports({ test, results, emails }: TeamTestSummary): ReportRecipient[] {
  if (test.protocol !== 'smart') return [];
  return results
    .flatMap(({ sessionId, email }) => (sessionId && email ? { sessionId, recipient: email } : []))
    .filter(
      ({ sessionId, recipient }) =>
        !emails.some((email) => email.sessionId === sessionId && email.recipient === recipient),
    );
}

export function listNamesWithoutAddress({ results }: TeamTestSummary): string[] {
  return results.filter(({ sessionId, email }) => sessionId && !email).map(({ name }) => name);
}

/** "2 reports sent · 1 report not sent" */
export function formatEmailCounts(emails: readonly ListedEmail[]): string {
  const sentCount = emails.filter(({ status }) => status === 'accepted').length;
  const failedCount = emails.filter(({ status }) => status === 'failed').length;
  const waitingCount = emails.length - sentCount - failedCount;
  const parts = [
    sentCount > 0 && `${formatCount(sentCount, 'report')} sent`,
    waitingCount > 0 && `${formatCount(waitingCount, 'report')} waiting to send`,
    failedCount > 0 && `${formatCount(failedCount, 'report')} not sent`,
  ];
  return joinDetails(parts);
}
