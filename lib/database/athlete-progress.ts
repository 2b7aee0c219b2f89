import type { TrendPoint } from '@/lib/charts/trend';
import type { Reader } from '@/lib/database/database';
import { countSessions } from '@/lib/database/session-history';
import {
  getHeightTrend,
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
  const qTrends = await listReactiveTrends(reader, [athleteId], 'q');
  const rsiTrends = await listReactiveTrends(reader, [athleteId], 'rsi');

  return {
    sessionCount: await countSessions(reader, athleteId),
    heights: {
      SJ: await getHeightTrend(reader, athleteId, 'SJ'),
      CMJ: await getHeightTrend(reader, athleteId, 'CMJ'),
      CMJ_L: await getHeightTrend(reader, athleteId, 'CMJ_L'),
      CMJ_R: await getHeightTrend(reader, athleteId, 'CMJ_R'),
      ABK: await getHeightTrend(reader, athleteId, 'ABK'),
    },
    q: qTrends.get(athleteId) ?? [],
    rsi: rsiTrends.get(athleteId) ?? [],
    indicators: await listIndicatorPoints(reader, athleteId),
  };
}
