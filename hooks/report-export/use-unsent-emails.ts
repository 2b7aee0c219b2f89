import type { UseQueryResult } from '@tanstack/react-query';

import { useDatabaseQuery } from '@/hooks/use-database-query';
import { listUnsentEmails, type ListedEmail } from '@/lib/database/report-emails';

export function useUnsentEmails(): UseQueryResult<ListedEmail[]> {
  return useDatabaseQuery(['unsent-emails'], listUnsentEmails);
}
