import type { UseQueryResult } from '@tanstack/react-query';

import { useDatabaseQuery } from '@/hooks/use-database-query';
import { searchAthletes } from '@/lib/database/athlete-list';
import type { Athlete } from '@/lib/records';

const MAX_TARGET_COUNT = 30;

type MoveTargets = { athletes: Athlete[]; hasMore: boolean };

/** The first owned athletes that match `searchText`, without the session's current athlete. */
export function useMoveTargets(
  currentAthleteId: string,
  searchText: string,
): UseQueryResult<MoveTargets> {
  return useDatabaseQuery(
    ['move-targets', currentAthleteId, searchText],
    async (reader) => {
      // One extra row may be the current athlete, and the second shows that there are more.
      const page = { offset: 0, limit: MAX_TARGET_COUNT + 2 };
      const matches = await searchAthletes(reader, { searchText, ownership: 'owned' }, page);
      const others = matches.filter((athlete) => athlete.id !== currentAthleteId);
      return {
        athletes: others.slice(0, MAX_TARGET_COUNT),
        hasMore: others.length > MAX_TARGET_COUNT,
      };
    },
    { keepsPreviousResult: true },
  );
}
