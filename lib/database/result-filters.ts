import { and, between, eq, lt, type SQL } from 'drizzle-orm';

import { inIds } from '@/lib/database/in-ids';
import { sessions, trials } from '@/lib/database/schema/records';
import { MAX_VALID_FLIGHT_MS, MIN_VALID_FLIGHT_MS } from '@/lib/metrics/measures';

/** The SQL form of `isCountedTrial`. */
export function filterCountedTrials(athleteIds: readonly string[]): SQL | undefined {
  return and(
    inIds(trials.athleteId, athleteIds),
    eq(trials.discarded, false),
    between(trials.flightMs, MIN_VALID_FLIGHT_MS, MAX_VALID_FLIGHT_MS),
  );
}

export function filterCompletedSessions(before?: string): SQL | undefined {
  return and(
    eq(sessions.status, 'completed'),
    eq(sessions.deleted, false),
    before === undefined ? undefined : lt(sessions.startedAt, before),
  );
}
