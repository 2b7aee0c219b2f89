import type { UseQueryResult } from '@tanstack/react-query';

import { useDatabaseQuery } from '@/hooks/use-database-query';
import { usePagedDatabaseQuery, type PagedRows } from '@/hooks/use-paged-database-query';
import {
  countAthletes,
  listAthleteSummaries,
  type AthleteFilter,
  type AthleteSummary,
  type Ownership,
} from '@/lib/database/athlete-list';

export function useAthleteSummaries(filter: AthleteFilter): PagedRows<AthleteSummary> {
  return usePagedDatabaseQuery(['athlete-summaries', filter], (reader, page) =>
    listAthleteSummaries(reader, filter, page),
  );
}

export function useAthleteCounts(searchText: string): UseQueryResult<Record<Ownership, number>> {
  return useDatabaseQuery(
    ['athlete-counts', searchText],
    (reader) => countAthletes(reader, searchText),
    { keepsPreviousResult: true },
  );
}
