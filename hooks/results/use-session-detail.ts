import type { UseQueryResult } from '@tanstack/react-query';

import { useDatabaseQuery } from '@/hooks/use-database-query';
import { getSessionDetail, type SessionDetail } from '@/lib/database/sessions';

export function useSessionDetail(sessionId: string): UseQueryResult<SessionDetail | null> {
  return useDatabaseQuery(['session', sessionId], (reader) => getSessionDetail(reader, sessionId));
}
