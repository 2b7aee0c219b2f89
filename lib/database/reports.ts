import { eq } from 'drizzle-orm';

import type { Reader, Transaction } from '@/lib/database/database';
import { insertRecord, updateRecord } from '@/lib/database/record-writes';
import { reports } from '@/lib/database/schema/records';
import { getSessionDetail } from '@/lib/database/sessions';
import { calculateIndicators } from '@/lib/metrics/indicators';
import type { Report } from '@/lib/records';
import { composeStoredText, hasReport } from '@/lib/report/smart-report';

export async function getReport({ db }: Reader, sessionId: string): Promise<Report | null> {
  const [report] = await db.select().from(reports).where(eq(reports.id, sessionId));
  return report ?? null;
}

/**
 * Stores the Report of an owned, completed Smart session, and does nothing for any other session.
 * An unchanged report is not written, so that two devices never upload it back and forth.
 */
export async function regenerateReport(transaction: Transaction, sessionId: string): Promise<void> {
  const detail = await getSessionDetail(transaction, sessionId);
  if (!detail || !hasReport(detail.session)) return;
  const { session, trials } = detail;
  if (session.ownerId !== transaction.assessorId) return;

  const content = {
    indicators: calculateIndicators(trials),
    text: composeStoredText(session, trials),
    generatedAt: transaction.timestamp,
  };
  const storedReport = await getReport(transaction, sessionId);
  if (!storedReport) {
    const parentIds = { sessionId, athleteId: session.athleteId };
    await insertRecord(transaction, 'report', { id: sessionId, ...parentIds, ...content });
  } else if (storedReport.text !== content.text) {
    await updateRecord(transaction, 'report', sessionId, content);
  }
}
