import { and, desc, eq } from 'drizzle-orm';

import type { Reader, Transaction } from '@/lib/database/database';
import { inIds } from '@/lib/database/in-ids';
import { endSession, type EndStatus } from '@/lib/database/recordings';
import { athletes, sessions, trials } from '@/lib/database/schema/records';
import { teamTests, type Participant, type TeamTest } from '@/lib/database/schema/team-tests';
import { deleteSession } from '@/lib/database/sessions';
import { listHeightTrends } from '@/lib/database/trends';
import type { SmartGesture } from '@/lib/gestures';
import { MAX_BASELINE_RESULTS } from '@/lib/metrics/normal-range';
import { isCountedTrial } from '@/lib/metrics/trials';
import type { Athlete, Session, Trial } from '@/lib/records';

export type NewTeamTest = Pick<TeamTest, 'team' | 'protocol'> & {
  participants: Pick<Participant, 'athleteId' | 'massKg'>[];
};

/** A team test without the athletes and sessions that were deleted since it was saved. */
export type TeamTestDetail = {
  test: TeamTest;
  athletes: Athlete[];
  sessions: Session[];
};

export type UnfinishedTeamTest = { test: TeamTest; trialCount: number };

export async function startTeamTest(
  { db, createId, timestamp }: Transaction,
  { participants, ...newTest }: NewTeamTest,
): Promise<TeamTest> {
  const test: TeamTest = {
    ...newTest,
    id: createId(),
    status: 'in_progress',
    startedAt: timestamp,
    stepIndex: 0,
    participants: participants.map((entry) => ({ ...entry, sessionId: null, isAbsent: false })),
    queue: participants.map(({ athleteId }) => athleteId),
  };
  await db.insert(teamTests).values(test);
  return test;
}

export async function saveTeamTest({ db }: Transaction, test: TeamTest): Promise<void> {
  await db.update(teamTests).set(test).where(eq(teamTests.id, test.id));
}

export async function getLatestTeamTest({ db }: Reader): Promise<TeamTest | null> {
  const [test] = await db.select().from(teamTests).orderBy(desc(teamTests.startedAt)).limit(1);
  return test ?? null;
}

export async function listUnfinishedTeamTests({ db }: Reader): Promise<UnfinishedTeamTest[]> {
  const tests = await db.select().from(teamTests).where(eq(teamTests.status, 'in_progress'));
  return Promise.all(
    tests.map(async (test) => ({
      test,
      trialCount: await db.$count(trials, inIds(trials.sessionId, listSessionIds(test))),
    })),
  );
}

export async function getTeamTestDetail(
  { db }: Reader,
  teamTestId: string,
): Promise<TeamTestDetail | null> {
  const [test] = await db.select().from(teamTests).where(eq(teamTests.id, teamTestId));
  if (!test) return null;

  const storedAthletes = await db
    .select()
    .from(athletes)
    .where(and(inIds(athletes.id, listAthleteIds(test)), eq(athletes.deleted, false)));
  const athleteIds = new Set(storedAthletes.map(({ id }) => id));
  const sessionRows = await db
    .select()
    .from(sessions)
    .where(and(inIds(sessions.id, listSessionIds(test)), eq(sessions.deleted, false)));
  const storedSessions = sessionRows.filter(({ athleteId }) => athleteIds.has(athleteId));

  const participants = test.participants
    .filter(({ athleteId }) => athleteIds.has(athleteId))
    .map((participant) => ({
      ...participant,
      sessionId: storedSessions.find(({ id }) => id === participant.sessionId)?.id ?? null,
    }));
  const queue = test.queue.filter((athleteId) => athleteIds.has(athleteId));
  return {
    test: { ...test, participants, queue },
    athletes: storedAthletes,
    sessions: storedSessions,
  };
}

export function listTeamTestTrials({ db }: Reader, test: TeamTest): Promise<Trial[]> {
  return db
    .select()
    .from(trials)
    .where(inIds(trials.sessionId, listSessionIds(test)))
    .orderBy(trials.order);
}

/** Each athlete's latest results of `gesture` before the test, oldest first. */
export async function listEarlierHeights(
  reader: Reader,
  test: TeamTest,
  gesture: SmartGesture,
): Promise<Map<string, number[]>> {
  const trends = await listHeightTrends(reader, listAthleteIds(test), gesture, {
    before: test.startedAt,
    pointLimit: MAX_BASELINE_RESULTS,
  });
  return new Map([...trends].map(([id, points]) => [id, points.map(({ value }) => value)]));
}

/**
 * Ends every session of the test, and deletes those without a counted trial. Resolves to false
 * when no session remains. Only a completed test with a session keeps its row, for the summary.
 */
export async function endTeamTest(
  transaction: Transaction,
  teamTestId: string,
  status: EndStatus,
): Promise<boolean> {
  const detail = await getTeamTestDetail(transaction, teamTestId);
  if (!detail) return false;
  const testTrials = await listTeamTestTrials(transaction, detail.test);
  const measuredIds = new Set(testTrials.filter(isCountedTrial).map(({ sessionId }) => sessionId));

  for (const { id } of detail.sessions.filter((session) => session.status === 'in_progress')) {
    if (measuredIds.has(id)) await endSession(transaction, id, status);
    else await deleteSession(transaction, id);
  }

  const isKept = measuredIds.size > 0;
  if (isKept && status === 'completed') await saveTeamTest(transaction, { ...detail.test, status });
  else await transaction.db.delete(teamTests).where(eq(teamTests.id, teamTestId));
  return isKept;
}

export function listAthleteIds({ participants }: TeamTest): string[] {
  return participants.map(({ athleteId }) => athleteId);
}

export function listSessionIds({ participants }: TeamTest): string[] {
  return participants.flatMap(({ sessionId }) => sessionId ?? []);
}
