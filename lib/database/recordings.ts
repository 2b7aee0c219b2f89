import { and, desc, eq, inArray } from 'drizzle-orm';

import { getAthlete } from '@/lib/database/athletes';
import type { Reader, Transaction } from '@/lib/database/database';
import { listPersonalBests } from '@/lib/database/personal-bests';
import { insertRecords, updateRecord } from '@/lib/database/record-writes';
import { regenerateReport } from '@/lib/database/reports';
import { recordings } from '@/lib/database/schema/recordings';
import { athletes, sessions, trials } from '@/lib/database/schema/records';
import { createSession, deleteSession, getSessionDetail } from '@/lib/database/sessions';
import { listSessionTrials } from '@/lib/database/trials';
import { SMART_GESTURES, type SmartGesture } from '@/lib/gestures';
import { isCountedTrial } from '@/lib/metrics/trials';
import type { PersonalBest } from '@/lib/recording/highlight';
import { getFirstSet, type RecordedTrial, type TrialSet } from '@/lib/recording/target';
import type { Session, Trial } from '@/lib/records';

/** A session in progress that was started on this device. */
export type UnfinishedSession = {
  session: Session;
  athleteName: string;
  currentSet: TrialSet;
  trialCount: number;
};

export type Recording = UnfinishedSession & { trials: Trial[]; personalBests: PersonalBest[] };

export type EndStatus = Exclude<Session['status'], 'in_progress'>;

/** Creates a session that this device can resume. */
export async function startRecording(
  transaction: Transaction,
  newSession: Parameters<typeof createSession>[1],
): Promise<Session> {
  if (!(await getAthlete(transaction, newSession.athleteId))) {
    throw new Error(`athlete id=${newSession.athleteId} is deleted or missing`);
  }
  const session = await createSession(transaction, newSession);
  await saveCurrentSet(transaction, session.id, getFirstSet(session.protocol));
  return session;
}

export async function saveCurrentSet(
  { db }: Transaction,
  sessionId: string,
  { gesture, label, setIndex }: TrialSet,
): Promise<void> {
  await db
    .insert(recordings)
    .values({ sessionId, gesture, label, setIndex })
    .onConflictDoUpdate({ target: recordings.sessionId, set: { gesture, label, setIndex } });
}

/** Leaves out the trials of a session that a sync has removed, which would be orphans. */
export async function insertTrials(
  transaction: Transaction,
  newTrials: RecordedTrial[],
): Promise<void> {
  const storedSessions = await transaction.db
    .select({ id: sessions.id })
    .from(sessions)
    .where(
      inArray(
        sessions.id,
        newTrials.map(({ sessionId }) => sessionId),
      ),
    );
  const storedIds = new Set(storedSessions.map(({ id }) => id));
  await insertRecords(
    transaction,
    'trial',
    newTrials.filter(({ sessionId }) => storedIds.has(sessionId)),
  );
}

/** Newest first. */
export function listUnfinishedSessions({ db }: Reader): Promise<UnfinishedSession[]> {
  const { gesture, label, setIndex } = recordings;
  return (
    db
      .select({
        session: sessions,
        athleteName: athletes.name,
        currentSet: { gesture, label, setIndex },
        trialCount: db.$count(trials, eq(trials.sessionId, sessions.id)),
      })
      .from(recordings)
      // A cross join makes SQLite start from `recordings`, which has a few rows at most.
      .crossJoin(sessions)
      .innerJoin(athletes, eq(athletes.id, sessions.athleteId))
      .where(
        and(
          eq(sessions.id, recordings.sessionId),
          eq(sessions.status, 'in_progress'),
          eq(sessions.deleted, false),
          eq(athletes.deleted, false),
        ),
      )
      .orderBy(desc(sessions.startedAt))
  );
}

/** Resolves to null when the session has ended, or when it or its athlete is deleted. */
export async function getUnfinishedSession(
  reader: Reader,
  sessionId: string,
): Promise<UnfinishedSession | null> {
  const unfinishedSessions = await listUnfinishedSessions(reader);
  return unfinishedSessions.find(({ session }) => session.id === sessionId) ?? null;
}

export async function getRecording(reader: Reader, sessionId: string): Promise<Recording | null> {
  const unfinishedSession = await getUnfinishedSession(reader, sessionId);
  if (!unfinishedSession) return null;
  return {
    ...unfinishedSession,
    trials: await listSessionTrials(reader, sessionId),
    personalBests: await listPersonalBests(reader, [unfinishedSession.session.athleteId]),
  };
}

/** Records the mat of a session that was started before a mat was connected. */
export function setSessionMat(
  transaction: Transaction,
  sessionId: string,
  matId: string,
): Promise<void> {
  return updateRecord(transaction, 'session', sessionId, { matId });
}

/** Resolves to false when no session remains: one without trials is deleted. */
export async function endSession(
  transaction: Transaction,
  sessionId: string,
  status: EndStatus,
): Promise<boolean> {
  await transaction.db.delete(recordings).where(eq(recordings.sessionId, sessionId));
  const detail = await getSessionDetail(transaction, sessionId);
  if (!detail) return false;

  const lastTrial = detail.trials.at(-1);
  if (!lastTrial) {
    await deleteSession(transaction, sessionId);
    return false;
  }

  const isSmart = detail.session.protocol === 'smart';
  await updateRecord(transaction, 'session', sessionId, {
    status,
    // A session can be finished days after its last jump, which must not count as its duration.
    endedAt: lastTrial.updatedAt,
    skippedGestures: isSmart ? listSkippedSteps(detail.trials) : [],
  });
  if (isSmart && status === 'completed') await regenerateReport(transaction, sessionId);
  return true;
}

function listSkippedSteps(sessionTrials: Trial[]): SmartGesture[] {
  const measuredGestures = new Set(
    sessionTrials.filter(isCountedTrial).map(({ gesture }) => gesture),
  );
  return SMART_GESTURES.filter((gesture) => !measuredGestures.has(gesture));
}
