import { and, count, eq, type SQL } from 'drizzle-orm';

import type { Reader } from '@/lib/database/database';
import { inIds } from '@/lib/database/in-ids';
import { athletes, sessions, trials } from '@/lib/database/schema/records';
import type { SessionDetail } from '@/lib/database/sessions';
import type { Athlete } from '@/lib/records';

export type ExportScope =
  | { kind: 'session'; sessionId: string }
  | { kind: 'athlete'; athleteId: string }
  | { kind: 'team'; team: string }
  | { kind: 'all' };

export async function countExportRecords(
  { db }: Reader,
  scope: ExportScope,
): Promise<{ athleteCount: number; sessionCount: number }> {
  const [row] = await db
    .select({ sessionCount: count() })
    .from(sessions)
    .innerJoin(athletes, eq(athletes.id, sessions.athleteId))
    .where(filterSessions(scope));
  const athleteCount = await db.$count(athletes, filterAthletes(scope));
  return { athleteCount, sessionCount: row?.sessionCount ?? 0 };
}

export function listExportAthletes({ db }: Reader, scope: ExportScope): Promise<Athlete[]> {
  return db
    .select()
    .from(athletes)
    .where(filterAthletes(scope))
    .orderBy(athletes.searchName, athletes.id);
}

/** Ordered by athlete, then by time. */
export async function listExportSessionIds({ db }: Reader, scope: ExportScope): Promise<string[]> {
  const rows = await db
    .select({ id: sessions.id })
    .from(sessions)
    .innerJoin(athletes, eq(athletes.id, sessions.athleteId))
    .where(filterSessions(scope))
    .orderBy(athletes.searchName, athletes.id, sessions.startedAt);
  return rows.map((row) => row.id);
}

/** In the order of `sessionIds`. A session that no longer exists is omitted. */
export async function listSessionDetails(
  { db }: Reader,
  sessionIds: string[],
): Promise<SessionDetail[]> {
  const sessionRows = await db
    .select({ athlete: athletes, session: sessions })
    .from(sessions)
    .innerJoin(athletes, eq(athletes.id, sessions.athleteId))
    .where(inIds(sessions.id, sessionIds));
  const trialRows = await db
    .select()
    .from(trials)
    .where(inIds(trials.sessionId, sessionIds))
    .orderBy(trials.order);

  const details = new Map<string, SessionDetail>(
    sessionRows.map((row) => [row.session.id, { ...row, trials: [] }]),
  );
  for (const trial of trialRows) details.get(trial.sessionId)?.trials.push(trial);
  return sessionIds.flatMap((sessionId) => details.get(sessionId) ?? []);
}

function filterAthletes(scope: ExportScope): SQL | undefined {
  return and(
    eq(athletes.deleted, false),
    scope.kind === 'athlete' ? eq(athletes.id, scope.athleteId) : undefined,
    scope.kind === 'team' ? eq(athletes.team, scope.team) : undefined,
  );
}

function filterSessions(scope: ExportScope): SQL | undefined {
  return and(
    filterAthletes(scope),
    eq(sessions.deleted, false),
    scope.kind === 'session' ? eq(sessions.id, scope.sessionId) : undefined,
  );
}
