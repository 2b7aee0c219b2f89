import type { UseQueryResult } from '@tanstack/react-query';

import { useDatabaseQuery } from '@/hooks/use-database-query';
import { getAthlete } from '@/lib/database/athletes';
import type { Athlete } from '@/lib/records';

export function useAthlete(athleteId: string): UseQueryResult<Athlete | null> {
  return useDatabaseQuery(['athlete', athleteId], (reader) => getAthlete(reader, athleteId));
}
