import type { TrendPoint } from '@/lib/charts/trend';
import type { Reader } from '@/lib/database/database';
import { countSessions } from '@/lib/database/session-history';
import {
  getHeightTrendsByGesture,
  listIndicatorPoints,
  listReactiveTrends,
  type IndicatorPoint,
  type ReactiveTrend,
} from '@/lib/database/trends';
import type { SmartGesture } from '@/lib/gestures';

export type AthleteProgress = {
  sessionCount: number;
  heights: Record<SmartGesture, TrendPoint[]>;
  q: ReactiveTrend[];
  rsi: ReactiveTrend[];
  indicators: IndicatorPoint[];
};

export async function getAthleteProgress(
  reader: Reader,
  athleteId: string,
): Promise<AthleteProgress> {
  const [sessionCount, heights, qTrends, rsiTrends, indicators] = await Promise.all([
    countSessions(reader, athleteId),
    getHeightTrendsByGesture(reader, athleteId),
    listReactiveTrends(reader, [athleteId], 'q'),
    listReactiveTrends(reader, [athleteId], 'rsi'),
    listIndicatorPoints(reader, athleteId),
  ]);

  return {
    sessionCount,
    heights,
    q: qTrends.get(athleteId) ?? [],
    rsi: rsiTrends.get(athleteId) ?? [],
    indicators,
  };
}
