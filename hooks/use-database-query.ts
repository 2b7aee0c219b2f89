import { keepPreviousData, useQuery, type UseQueryResult } from '@tanstack/react-query';

import { useDatabase } from '@/context/database-context';
import { useEnabledOnFocus } from '@/hooks/use-enabled-on-focus';
import type { Reader } from '@/lib/database/database';

type DatabaseQueryOptions = {
  /** Shows the previous key's result while the next one loads, as a search does. */
  keepsPreviousResult?: boolean;
};

/**
 * Runs `query` again after each write. A covered screen waits until it is focused, so that it
 * does not compete with a recording. `queryKey` must hold every argument of `query`.
 */
export function useDatabaseQuery<Result>(
  queryKey: readonly unknown[],
  query: (reader: Reader) => Promise<Result>,
  { keepsPreviousResult = false }: DatabaseQueryOptions = {},
): UseQueryResult<Result> {
  const database = useDatabase();
  return useQuery({
    queryKey,
    queryFn: () => database.read(query),
    enabled: useEnabledOnFocus(),
    placeholderData: keepsPreviousResult ? keepPreviousData : undefined,
  });
}
