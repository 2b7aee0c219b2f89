import { useIsFocused } from '@react-navigation/native';
import { keepPreviousData, useInfiniteQuery, type InfiniteData } from '@tanstack/react-query';

import { useDatabase } from '@/context/database-context';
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
  const { data, isError, hasNextPage, fetchNextPage, refetch } = useInfiniteQuery({
    queryKey,
    queryFn: ({ pageParam: offset }) =>
      database.read((reader) => query(reader, { offset, limit: PAGE_SIZE })),
    initialPageParam: 0,
    getNextPageParam: (rows, _pages, offset) =>
      rows.length < PAGE_SIZE ? null : offset + PAGE_SIZE,
    select: joinPages<Row>,
    enabled: useIsFocused(),
    placeholderData: keepPreviousData,
  });

  async function loadNextPage() {
    if (!hasNextPage) return;
    // Cancelling a refetch would leave the loaded pages stale.
    await fetchNextPage({ cancelRefetch: false });
  }

  return {
    rows: data,
    isError,
    loadNextPage: () => void loadNextPage(),
    reload: () => void refetch(),
  };
}
