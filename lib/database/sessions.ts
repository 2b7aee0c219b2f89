import { and, eq } from 'drizzle-orm';

import { getAthlete } from '@/lib/database/athletes';
import type { Reader, Transaction } from '@/lib/database/database';
import { insertRecord, updateRecord } from '@/lib/database/record-writes';
import { sessions } from '@/lib/database/schema/records';
import { listSessionTrials } from '@/lib/database/trials';
import { calculateEnergyJ } from '@/lib/metrics/measures';
import type { Athlete, Session, Trial } from '@/lib/records';

export type SessionDetail = {
  athlete: Athlete;
  session: Session;
  trials: Trial[];
};

type NewSession = Pick<Session, 'athleteId' | 'protocol' | 'massKgAtTest' | 'matId'>;

/** Resolves to null when the session or its athlete is deleted or missing. */
export async function getSessionDetail(
  reader: Reader,
  sessionId: string,
): Promise<SessionDetail | null> {
  const [session] = await reader.db
    .select()
    .from(sessions)
    .where(and(eq(sessions.id, sessionId), eq(sessions.deleted, false)));
  const athlete = session && (await getAthlete(reader, session.athleteId));
  if (!session || !athlete) return null;

  // After a conflict, the session and its trials can come from devices with different body masses.
  const trials = (await listSessionTrials(reader, sessionId)).map((trial) => ({
    ...trial,
    energyJ: calculateEnergyJ(trial.flightMs, session.massKgAtTest),
  }));
  return { athlete, session, trials };
}

export function createSession(transaction: Transaction, session: NewSession): Promise<Session> {
  return insertRecord(transaction, 'session', {
    ...session,
    id: transaction.createId(),
    startedAt: transaction.timestamp,
    endedAt: null,
    status: 'in_progress',
    notes: null,
    skippedGestures: [],
    deleted: false,
  });
}

/** Marks only the session. Queries hide the descendants until sync removes them. */
export function deleteSession(transaction: Transaction, sessionId: string): Promise<void> {
  return updateRecord(transaction, 'session', sessionId, { deleted: true });
}
