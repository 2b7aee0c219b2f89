import type { UseQueryResult } from '@tanstack/react-query';

import { useDatabaseQuery } from '@/hooks/use-database-query';
import { getReportDetail, type ReportDetail } from '@/lib/database/report-detail';

export function useReportDetail(sessionId: string): UseQueryResult<ReportDetail | null> {
  return useDatabaseQuery(['report', sessionId], (reader) => getReportDetail(reader, sessionId));
}
