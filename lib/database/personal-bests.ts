import { and, eq, sql } from 'drizzle-orm';

import type { Reader } from '@/lib/database/database';
import { filterCompletedSessions, filterCountedTrials } from '@/lib/database/result-filters';
import { sessions, trials } from '@/lib/database/schema/records';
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
    .where(and(filterCountedTrials(athleteIds), filterCompletedSessions()))
    .groupBy(trials.athleteId, trials.gesture, trials.label);
}
