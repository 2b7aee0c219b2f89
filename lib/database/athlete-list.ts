import {
  and,
  between,
  count,
  countDistinct,
  eq,
  isNotNull,
  max,
  ne,
  sql,
  type SQL,
} from 'drizzle-orm';

import type { Reader } from '@/lib/database/database';
import { inIds } from '@/lib/database/in-ids';
import { athletes, sessions } from '@/lib/database/schema/records';
import { listHeightTrends } from '@/lib/database/trends';
import type { Athlete } from '@/lib/records';
import { normalizeSearchText } from '@/lib/search-text';

export type Ownership = 'all' | 'owned' | 'shared';

export type AthleteFilter = { searchText: string; ownership: Ownership };

export type Page = { offset: number; limit: number };

export type AthleteSummary = Pick<Athlete, 'id' | 'name' | 'sport'> & {
  isShared: boolean;
  lastSessionAt: string | null;
  /** The latest CMJ results, oldest first. */
  cmjHeightsCm: number[];
};

const SPARKLINE_POINT_COUNT = 8;

/** The athletes whose name contains every word of `searchText`, ordered by name. */
export function searchAthletes(
  reader: Reader,
  filter: AthleteFilter,
  page: Page,
): Promise<Athlete[]> {
  return reader.db
    .select()
    .from(athletes)
    .where(filterAthletes(reader, filter))
    .orderBy(athletes.searchName, athletes.id)
    .limit(page.limit)
    .offset(page.offset);
}

export async function listAthleteSummaries(
  reader: Reader,
  filter: AthleteFilter,
  page: Page,
): Promise<AthleteSummary[]> {
  const pageAthletes = await searchAthletes(reader, filter, page);
  const athleteIds = pageAthletes.map((athlete) => athlete.id);
  const [lastSessionTimes, trends] = await Promise.all([
    listLastSessionTimes(reader, athleteIds),
    listHeightTrends(reader, athleteIds, 'CMJ', { pointLimit: SPARKLINE_POINT_COUNT }),
  ]);

  return pageAthletes.map(({ id, name, sport, ownerId }) => ({
    id,
    name,
    sport,
    isShared: ownerId !== reader.assessorId,
    lastSessionAt: lastSessionTimes.get(id) ?? null,
    cmjHeightsCm: trends.get(id)?.map((point) => point.value) ?? [],
  }));
}

export async function countAthletes(
  reader: Reader,
  searchText = '',
): Promise<Record<Ownership, number>> {
  const [{ all, owned } = { all: 0, owned: 0 }] = await reader.db
    .select({
      all: count(),
      owned: sql<number>`count(*) filter (where ${eq(athletes.ownerId, reader.assessorId)})`,
    })
    .from(athletes)
    .where(filterAthletes(reader, { searchText, ownership: 'all' }));
  return { all, owned, shared: all - owned };
}

/** The number of athletes with a completed session that started between the two times. */
export async function countTestedAthletes(
  { db }: Reader,
  startTime: string,
  endTime: string,
): Promise<number> {
  const [row] = await db
    .select({ athleteCount: countDistinct(sessions.athleteId) })
    .from(sessions)
    .innerJoin(athletes, eq(athletes.id, sessions.athleteId))
    .where(
      and(
        between(sessions.startedAt, startTime, endTime),
        eq(sessions.status, 'completed'),
        eq(sessions.deleted, false),
        eq(athletes.deleted, false),
      ),
    );
  return row?.athleteCount ?? 0;
}

export async function listTeamNames({ db }: Reader): Promise<string[]> {
  const rows = await db
    .selectDistinct({ team: sql<string>`${athletes.team}` })
    .from(athletes)
    .where(and(isNotNull(athletes.team), eq(athletes.deleted, false)))
    .orderBy(sql`${athletes.team} collate nocase`);
  return rows.map((row) => row.team);
}

async function listLastSessionTimes(
  { db }: Reader,
  athleteIds: string[],
): Promise<Map<string, string | null>> {
  const rows = await db
    .select({ athleteId: sessions.athleteId, startedAt: max(sessions.startedAt) })
    .from(sessions)
    .where(and(inIds(sessions.athleteId, athleteIds), eq(sessions.deleted, false)))
    .groupBy(sessions.athleteId);
  return new Map(rows.map((row) => [row.athleteId, row.startedAt]));
}

function filterAthletes(
  { assessorId }: Reader,
  { searchText, ownership }: AthleteFilter,
): SQL | undefined {
  const words = normalizeSearchText(searchText).split(' ').filter(Boolean);
  const ownershipFilters = {
    all: undefined,
    owned: eq(athletes.ownerId, assessorId),
    shared: ne(athletes.ownerId, assessorId),
  };
  return and(
    eq(athletes.deleted, false),
    ownershipFilters[ownership],
    // Unlike LIKE, instr gives "%" and "_" no special meaning.
    ...words.map((word) => sql`instr(${athletes.searchName}, ${word}) > 0`),
  );
}
