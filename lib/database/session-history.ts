import { and, desc, eq, inArray, type SQL } from 'drizzle-orm';

import type { Page } from '@/lib/database/athlete-list';
import type { Reader } from '@/lib/database/database';
import { sessions, trials } from '@/lib/database/schema/records';
import { findKeyResult, type KeyResult } from '@/lib/metrics/key-result';
import { groupTrials, isCountedTrial } from '@/lib/metrics/trials';
import type { Session } from '@/lib/records';

export type SessionSummary = Pick<Session, 'id' | 'protocol' | 'status' | 'startedAt'> & {
  keyResult: KeyResult | null;
  gestureNames: string[];
  trialCount: number;
};

/** Newest first. The names and the count are those of the counted trials. */
export async function listSessionSummaries(
  { db }: Reader,
  athleteId: string,
  page: Page,
): Promise<SessionSummary[]> {
  const pageSessions = await db
    .select({
      id: sessions.id,
      protocol: sessions.protocol,
      status: sessions.status,
      startedAt: sessions.startedAt,
    })
    .from(sessions)
    .where(filterSessions(athleteId))
    .orderBy(desc(sessions.startedAt), desc(sessions.id))
    .limit(page.limit)
    .offset(page.offset);
  const sessionIds = pageSessions.map((session) => session.id);
  const pageTrials = await db
    .select({
      sessionId: trials.sessionId,
      gesture: trials.gesture,
      label: trials.label,
      flightMs: trials.flightMs,
      heightCm: trials.heightCm,
      discarded: trials.discarded,
    })
    .from(trials)
    .where(inArray(trials.sessionId, sessionIds))
    .orderBy(trials.order);

  return pageSessions.map((session) => {
    const countedTrials = pageTrials.filter(
      (trial) => trial.sessionId === session.id && isCountedTrial(trial),
    );
    return {
      ...session,
      keyResult: findKeyResult(countedTrials),
      gestureNames: groupTrials(countedTrials).map((group) => group.name),
      trialCount: countedTrials.length,
    };
  });
}

export async function countSessions({ db }: Reader, athleteId: string): Promise<number> {
  return db.$count(sessions, filterSessions(athleteId));
}

function filterSessions(athleteId: string): SQL | undefined {
  return and(eq(sessions.athleteId, athleteId), eq(sessions.deleted, false));
}
