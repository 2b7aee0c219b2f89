import type { UseQueryResult } from '@tanstack/react-query';
import { endOfToday, startOfToday } from 'date-fns';

import { useDatabaseQuery } from '@/hooks/use-database-query';
import { countAthletes, countTestedAthletes, searchAthletes } from '@/lib/database/athlete-list';

type RosterOverview = {
  athleteCount: number;
  testedTodayCount: number;
  firstAthleteId: string | null;
};

export function useRosterOverview(): UseQueryResult<RosterOverview> {
  const startTime = startOfToday().toISOString();
  const endTime = endOfToday().toISOString();

  return useDatabaseQuery(
    ['roster-overview', startTime, endTime],
    async (reader) => {
      const [firstAthlete] = await searchAthletes(
        reader,
        { searchText: '', ownership: 'all' },
        { offset: 0, limit: 1 },
      );
      return {
        athleteCount: (await countAthletes(reader)).all,
        testedTodayCount: await countTestedAthletes(reader, startTime, endTime),
        firstAthleteId: firstAthlete?.id ?? null,
      };
    },
    { keepsPreviousResult: true },
  );
}
