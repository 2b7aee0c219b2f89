import { and, eq, inArray, isNotNull, lte, sql, type SQL } from 'drizzle-orm';

import type { TrendPoint } from '@/lib/charts/trend';
import type { Reader } from '@/lib/database/database';
import { filterCompletedSessions, filterCountedTrials } from '@/lib/database/result-filters';
import { reports, sessions, trials } from '@/lib/database/schema/records';
import { SMART_GESTURES, type SmartGesture } from '@/lib/gestures';
import { getGroupKey, getGroupName } from '@/lib/metrics/trials';
import type { Indicators } from '@/lib/records';

// A trend has one point per completed session, oldest first.

type HeightTrendOptions = {
  /** Only sessions that started before this time. */
  before?: string;
  /** Only this many of each athlete's latest points. */
  pointLimit?: number;
};

export type ReactiveMeasure = 'q' | 'rsi';

/** The trend of one gesture and label. Q and RSI are never pooled across labels. */
export type ReactiveTrend = { key: string; name: string; points: TrendPoint[] };

export type IndicatorPoint = Omit<TrendPoint, 'value'> & { indicators: Indicators };

/** The SQL forms of `Trial.q` and `calculateRsi`. */
const REACTIVE_VALUES: Record<ReactiveMeasure, SQL> = {
  q: sql`${trials.q}`,
  rsi: sql`${trials.heightCm} * 10 / ${trials.contactMs}`,
};

/** The best counted height of `gesture`, by athlete id. An athlete without one has no entry. */
export async function listHeightTrends(
  { db }: Reader,
  athleteIds: readonly string[],
  gesture: SmartGesture,
  { before, pointLimit }: HeightTrendOptions = {},
): Promise<Map<string, TrendPoint[]>> {
  const points = db
    .select({
      athleteId: trials.athleteId,
      sessionId: trials.sessionId,
      startedAt: sessions.startedAt,
      value: sql<number>`max(${trials.heightCm})`.as('value'),
      recencyRank: sql<number>`row_number() over (
        partition by ${trials.athleteId} order by ${sessions.startedAt} desc, ${sessions.id} desc
      )`.as('recency_rank'),
    })
    .from(trials)
    .innerJoin(sessions, eq(sessions.id, trials.sessionId))
    .where(
      and(
        filterCountedTrials(athleteIds),
        eq(trials.gesture, gesture),
        filterCompletedSessions(before),
      ),
    )
    .groupBy(trials.athleteId, trials.sessionId)
    .as('points');
  const rows = await db
    .select()
    .from(points)
    .where(pointLimit === undefined ? undefined : lte(points.recencyRank, pointLimit))
    .orderBy(points.startedAt, points.sessionId);

  const trends = new Map<string, TrendPoint[]>();
  for (const { athleteId, sessionId, startedAt, value } of rows) {
    const trend = trends.get(athleteId) ?? [];
    trend.push({ sessionId, startedAt, value });
    trends.set(athleteId, trend);
  }
  return trends;
}

export async function getHeightTrend(
  reader: Reader,
  athleteId: string,
  gesture: SmartGesture,
  options?: HeightTrendOptions,
): Promise<TrendPoint[]> {
  const trends = await listHeightTrends(reader, [athleteId], gesture, options);
  return trends.get(athleteId) ?? [];
}

/** `getHeightTrend` of every Smart gesture, in one statement. */
export async function getHeightTrendsByGesture(
  { db }: Reader,
  athleteId: string,
): Promise<Record<SmartGesture, TrendPoint[]>> {
  const rows = await db
    .select({
      gesture: trials.gesture,
      sessionId: trials.sessionId,
      startedAt: sessions.startedAt,
      value: sql<number>`max(${trials.heightCm})`,
    })
    .from(trials)
    .innerJoin(sessions, eq(sessions.id, trials.sessionId))
    .where(
      and(
        filterCountedTrials([athleteId]),
        inArray(trials.gesture, SMART_GESTURES),
        filterCompletedSessions(),
      ),
    )
    .groupBy(trials.gesture, trials.sessionId)
    .orderBy(sessions.startedAt, trials.sessionId);

  const trends: Record<SmartGesture, TrendPoint[]> = {
    SJ: [],
    CMJ: [],
    CMJ_L: [],
    CMJ_R: [],
    ABK: [],
  };
  for (const { gesture, ...point } of rows) trends[gesture as SmartGesture].push(point);
  return trends;
}

/** The session mean of `measure` per label, by athlete id, the most recently tested label first. */
export async function listReactiveTrends(
  { db }: Reader,
  athleteIds: readonly string[],
  measure: ReactiveMeasure,
): Promise<Map<string, ReactiveTrend[]>> {
  const rows = await db
    .select({
      athleteId: trials.athleteId,
      sessionId: trials.sessionId,
      startedAt: sessions.startedAt,
      gesture: trials.gesture,
      label: trials.label,
      sum: sql<number>`sum(${REACTIVE_VALUES[measure]})`,
      trialCount: sql<number>`count(*)`,
    })
    .from(trials)
    .innerJoin(sessions, eq(sessions.id, trials.sessionId))
    .where(
      and(
        filterCountedTrials(athleteIds),
        isNotNull(REACTIVE_VALUES[measure]),
        filterCompletedSessions(),
      ),
    )
    .groupBy(trials.sessionId, trials.gesture, trials.label)
    .orderBy(sql`${sessions.startedAt} desc`, sql`${sessions.id} desc`, sql`min(${trials.order})`);

  // SQLite folds case for ASCII only, so the spellings of one label are merged here.
  const totals = new Map<string, (typeof rows)[number]>();
  for (const row of rows) {
    const totalKey = `${row.sessionId}:${getGroupKey(row)}`;
    const total = totals.get(totalKey) ?? { ...row, sum: 0, trialCount: 0 };
    totals.set(totalKey, {
      ...total,
      sum: total.sum + row.sum,
      trialCount: total.trialCount + row.trialCount,
    });
  }

  const trendsByAthlete = new Map<string, ReactiveTrend[]>();
  for (const { athleteId, sessionId, startedAt, sum, trialCount, ...group } of totals.values()) {
    const key = getGroupKey(group);
    const point = { sessionId, startedAt, value: sum / trialCount };
    const trends = trendsByAthlete.get(athleteId) ?? [];
    const trend = trends.find((candidate) => candidate.key === key);
    if (trend) trend.points.unshift(point);
    else trends.push({ key, name: getGroupName(group), points: [point] });
    trendsByAthlete.set(athleteId, trends);
  }
  return trendsByAthlete;
}

export function listIndicatorPoints({ db }: Reader, athleteId: string): Promise<IndicatorPoint[]> {
  return db
    .select({
      sessionId: reports.sessionId,
      startedAt: sessions.startedAt,
      indicators: reports.indicators,
    })
    .from(reports)
    .innerJoin(sessions, eq(sessions.id, reports.sessionId))
    .where(and(eq(reports.athleteId, athleteId), filterCompletedSessions()))
    .orderBy(sessions.startedAt, sessions.id);
}
