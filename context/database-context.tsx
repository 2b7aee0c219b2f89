import { QueryClient, QueryClientProvider } from '@tanstack/react-query';
import { useEffect, useState, type ReactNode } from 'react';

import { createRequiredContext } from '@/context/create-required-context';
import type { Database } from '@/lib/database/database';

// A long pull commits many pages a second; screens refetch at most this often during it.
const SYNC_REFETCH_INTERVAL_MS = 300;

const [DatabaseContext, useDatabase] = createRequiredContext<Database>('DatabaseContext');

export { useDatabase };

type DatabaseProviderProps = {
  database: Database;
  children: ReactNode;
};

/** Give it a `key` per account, so that no cached query outlives a sign-out. */
export function DatabaseProvider({ database, children }: DatabaseProviderProps) {
  const [queryClient] = useState(createQueryClient);

  useEffect(() => {
    let refetchTimer: ReturnType<typeof setTimeout> | undefined;

    function invalidateQueries() {
      clearTimeout(refetchTimer);
      refetchTimer = undefined;
      void queryClient.invalidateQueries();
    }

    const unsubscribe = database.subscribe((origin) => {
      if (origin === 'local') invalidateQueries();
      else refetchTimer ??= setTimeout(invalidateQueries, SYNC_REFETCH_INTERVAL_MS);
    });
    return () => {
      unsubscribe();
      clearTimeout(refetchTimer);
      queryClient.clear();
    };
  }, [database, queryClient]);

  return (
    <DatabaseContext value={database}>
      <QueryClientProvider client={queryClient}>{children}</QueryClientProvider>
    </DatabaseContext>
  );
}

function createQueryClient(): QueryClient {
  return new QueryClient({
    defaultOptions: {
      // A local query stays fresh until the next write, and its result is dropped with its screen.
      queries: { networkMode: 'always', retry: false, staleTime: Infinity, gcTime: 0 },
      mutations: { networkMode: 'always', gcTime: 0 },
    },
  });
}
