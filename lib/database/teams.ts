import { and, count, eq, sql } from 'drizzle-orm';

import type { TrendPoint } from '@/lib/charts/trend';
import type { Reader } from '@/lib/database/database';
import { athletes } from '@/lib/database/schema/records';
import { listHeightTrends, listReactiveTrends, type ReactiveTrend } from '@/lib/database/trends';
import { formatRelativeDate } from '@/lib/format/dates';
import { compareWithNormalRange, MAX_BASELINE_RESULTS } from '@/lib/metrics/normal-range';
import type { Athlete } from '@/lib/records';
import {
  isReactiveMeasure,
  rankResults,
  type AthleteResult,
  type Ranked,
  type RankingMeasure,
} from '@/lib/team/ranking';

// In this module a `team` of null selects every athlete.

export type TeamOption = { team: string | null; athleteCount: number; ownedCount: number };

export type TeamMember = Pick<Athlete, 'id' | 'name' | 'team' | 'massKg' | 'ownerId'>;

export type RankingFilter = {
  team: string | null;
  measure: RankingMeasure;
  /** The test whose Q or RSI is ranked. Null selects the one that most athletes have done. */
  groupKey: string | null;
};

export type ReactiveGroup = Pick<ReactiveTrend, 'key' | 'name'> & { athleteCount: number };

export type TeamRanking = {
  measure: RankingMeasure;
  results: Ranked[];
  /** Empty for a height. Q and RSI are ranked within one test, never across tests. */
  groups: ReactiveGroup[];
  groupKey: string | null;
};

/** The teams with the most owned athletes first, then the option for every athlete. */
export async function listTeamOptions({ db, assessorId }: Reader): Promise<TeamOption[]> {
  const ownedCount = sql<number>`sum(${athletes.ownerId} = ${assessorId})`;
  const rows = await db
    .select({ team: athletes.team, athleteCount: count(), ownedCount })
    .from(athletes)
    .where(eq(athletes.deleted, false))
    .groupBy(athletes.team)
    .orderBy(sql`${ownedCount} desc`, sql`${athletes.team} collate nocase`);

  const everyone = {
    team: null,
    athleteCount: rows.reduce((sum, row) => sum + row.athleteCount, 0),
    ownedCount: rows.reduce((sum, row) => sum + row.ownedCount, 0),
  };
  return [...rows.filter(({ team }) => team !== null), everyone];
}

function listTeamMembers({ db }: Reader, team: string | null): Promise<TeamMember[]> {
  const { id, name, massKg, ownerId } = athletes;
  return db
    .select({ id, name, team: athletes.team, massKg, ownerId })
    .from(athletes)
    .where(and(eq(athletes.deleted, false), team === null ? undefined : eq(athletes.team, team)))
    .orderBy(athletes.searchName, athletes.id);
}

export async function listOwnedTeamMembers(
  reader: Reader,
  team: string | null,
): Promise<TeamMember[]> {
  const members = await listTeamMembers(reader, team);
  return members.filter(({ ownerId }) => ownerId === reader.assessorId);
}

export async function getTeamRanking(
  reader: Reader,
  { team, measure, groupKey }: RankingFilter,
): Promise<TeamRanking> {
  const members = await listTeamMembers(reader, team);
  const athleteIds = members.map(({ id }) => id);

  if (!isReactiveMeasure(measure)) {
    const pointLimit = MAX_BASELINE_RESULTS + 1;
    const trends = await listHeightTrends(reader, athleteIds, measure, { pointLimit });
    const results = members.map((member) => buildLatestResult(member, trends.get(member.id)));
    return { measure, results: rankResults(results), groups: [], groupKey: null };
  }

  const trends = await listReactiveTrends(reader, athleteIds, measure);
  const groups = listReactiveGroups([...trends.values()].flat());
  const group = groups.find(({ key }) => key === groupKey) ?? groups[0];
  const results = members.map((member) =>
    buildLatestResult(member, trends.get(member.id)?.find(({ key }) => key === group?.key)?.points),
  );
  return { measure, results: rankResults(results), groups, groupKey: group?.key ?? null };
}

function buildLatestResult({ id, name }: TeamMember, points: TrendPoint[] = []): AthleteResult {
  const latest = points.at(-1);
  if (!latest) {
    return { athleteId: id, name, value: null, comparison: null, caption: 'No result yet' };
  }
  const earlierResults = points.slice(0, -1).map(({ value }) => value);
  const comparison = compareWithNormalRange(latest.value, earlierResults);
  const date = formatRelativeDate(latest.startedAt);
  return { athleteId: id, name, value: latest.value, comparison, caption: date };
}

function listReactiveGroups(trends: ReactiveTrend[]): ReactiveGroup[] {
  const groups = new Map<string, ReactiveGroup>();
  for (const { key, name } of trends) {
    const group = groups.get(key) ?? { key, name, athleteCount: 0 };
    groups.set(key, { ...group, athleteCount: group.athleteCount + 1 });
  }
  return [...groups.values()].sort((first, second) => second.athleteCount - first.athleteCount);
}
