import type { UseQueryResult } from '@tanstack/react-query';

import { useDatabaseQuery } from '@/hooks/use-database-query';
import { getBackupSummary, type BackupSummary } from '@/lib/database/backup-summary';

export function useBackupSummary(): UseQueryResult<BackupSummary> {
  return useDatabaseQuery(['backup-summary'], getBackupSummary);
}
