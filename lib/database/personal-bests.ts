import { and, between, eq, inArray, sql } from 'drizzle-orm';

import type { Reader } from '@/lib/database/database';
import { sessions, trials } from '@/lib/database/schema/records';
import { MAX_VALID_FLIGHT_MS, MIN_VALID_FLIGHT_MS } from '@/lib/metrics/measures';
import type { PersonalBest } from '@/lib/recording/highlight';

export function listPersonalBests({ db }: Reader, athleteIds: string[]): Promise<PersonalBest[]> {
  return db
    .select({
      athleteId: trials.athleteId,
      gesture: trials.gesture,
      label: trials.label,
      heightCm: sql<number>`max(${trials.heightCm})`,
    })
    .from(trials)
    .innerJoin(sessions, eq(sessions.id, trials.sessionId))
    .where(
      and(
        inArray(trials.athleteId, athleteIds),
        eq(trials.discarded, false),
        between(trials.flightMs, MIN_VALID_FLIGHT_MS, MAX_VALID_FLIGHT_MS),
        eq(sessions.status, 'completed'),
        eq(sessions.deleted, false),
      ),
    )
    .groupBy(trials.athleteId, trials.gesture, trials.label);
}
