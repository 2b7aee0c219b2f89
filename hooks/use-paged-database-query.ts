import { keepPreviousData, useInfiniteQuery, type InfiniteData } from '@tanstack/react-query';
import { useEffect, useState } from 'react';

import { useDatabase } from '@/context/database-context';
import { useEnabledOnFocus } from '@/hooks/use-enabled-on-focus';
import type { Page } from '@/lib/database/athlete-list';
import type { Reader } from '@/lib/database/database';

const PAGE_SIZE = 30;

export type PagedRows<Row> = {
  /** Undefined until the first page has loaded. */
  rows: Row[] | undefined;
  isError: boolean;
  loadNextPage(): void;
  reload(): void;
};

function joinPages<Row>(data: InfiniteData<Row[]>): Row[] {
  return data.pages.flat();
}

/** `useDatabaseQuery` for a long list. The previous key's rows stay while the next ones load. */
export function usePagedDatabaseQuery<Row>(
  queryKey: readonly unknown[],
  query: (reader: Reader, page: Page) => Promise<Row[]>,
): PagedRows<Row> {
  const database = useDatabase();
  const { data, isError, isFetching, hasNextPage, fetchNextPage, refetch } = useInfiniteQuery({
    queryKey,
    queryFn: ({ pageParam: offset }) =>
      database.read((reader) => query(reader, { offset, limit: PAGE_SIZE })),
    initialPageParam: 0,
    getNextPageParam: (rows, _pages, offset) =>
      rows.length < PAGE_SIZE ? null : offset + PAGE_SIZE,
    select: joinPages<Row>,
    enabled: useEnabledOnFocus(),
    placeholderData: keepPreviousData,
  });

  // A write cancels a page that is loading, so the request stands until the rows change.
  const [exhaustedRows, setExhaustedRows] = useState<Row[]>();
  const needsNextPage = data === exhaustedRows && hasNextPage && !isFetching && !isError;
  useEffect(() => {
    if (needsNextPage) void fetchNextPage();
  }, [needsNextPage, fetchNextPage]);

  return {
    rows: data,
    isError,
    loadNextPage: () => setExhaustedRows(data),
    reload: () => void refetch(),
  };
}
