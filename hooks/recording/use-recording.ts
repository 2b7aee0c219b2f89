import { useQuery, useQueryClient, type UseQueryResult } from '@tanstack/react-query';
import { useEffect } from 'react';

import { useDatabase } from '@/context/database-context';
import { getRecording, getUnfinishedSession, type Recording } from '@/lib/database/recordings';

/**
 * Loads a session in progress once, so that a landing causes no query. The result becomes null
 * when a sync ends or deletes the session, or deletes its athlete.
 */
export function useRecording(sessionId: string): UseQueryResult<Recording | null> {
  const database = useDatabase();
  const queryClient = useQueryClient();

  useEffect(() => {
    async function clearIfRemoved() {
      const session = await database.read((reader) => getUnfinishedSession(reader, sessionId));
      if (!session) queryClient.setQueryData(['recording', sessionId], null);
    }

    return database.subscribe((origin) => {
      if (origin !== 'sync') return;
      // The next sync repeats the check.
      clearIfRemoved().catch((error: unknown) => console.warn('Session check failed', error));
    });
  }, [database, queryClient, sessionId]);

  return useQuery({
    queryKey: ['recording', sessionId],
    queryFn: () => database.read((reader) => getRecording(reader, sessionId)),
    staleTime: 'static',
  });
}
