import { and, desc, eq } from 'drizzle-orm';

import type { Reader } from '@/lib/database/database';
import { filterCompletedSessions } from '@/lib/database/result-filters';
import { sessions } from '@/lib/database/schema/records';
import { getSessionDetail, type SessionDetail } from '@/lib/database/sessions';
import { getHeightTrend } from '@/lib/database/trends';
import { listSessionTrials } from '@/lib/database/trials';
import type { Session } from '@/lib/records';
import type { ReportHistory } from '@/lib/report/smart-report';

export type ReportDetail = SessionDetail & { history: ReportHistory };

/** The input of `buildSmartReport`. Resolves to null when the session is deleted or missing. */
export async function getReportDetail(
  reader: Reader,
  sessionId: string,
): Promise<ReportDetail | null> {
  const detail = await getSessionDetail(reader, sessionId);
  if (!detail) return null;
  const { athleteId, startedAt } = detail.session;
  const history = {
    earlierCmjResults: await getHeightTrend(reader, athleteId, 'CMJ', { before: startedAt }),
    previousSmartSession: await getPreviousSmartSession(reader, detail.session),
  };
  return { ...detail, history };
}

async function getPreviousSmartSession(
  reader: Reader,
  session: Session,
): Promise<ReportHistory['previousSmartSession']> {
  const [previous] = await reader.db
    .select({ id: sessions.id, startedAt: sessions.startedAt })
    .from(sessions)
    .where(
      and(
        eq(sessions.athleteId, session.athleteId),
        eq(sessions.protocol, 'smart'),
        filterCompletedSessions(session.startedAt),
      ),
    )
    .orderBy(desc(sessions.startedAt))
    .limit(1);
  if (!previous) return null;
  return { startedAt: previous.startedAt, trials: await listSessionTrials(reader, previous.id) };
}
