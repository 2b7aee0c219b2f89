import { eq, inArray, isNotNull, isNull, or } from 'drizzle-orm';

import { isVisibleConflict } from '@/lib/database/conflicts';
import type { Reader } from '@/lib/database/database';
import { trials } from '@/lib/database/schema/records';
import { conflicts, uploadQueue } from '@/lib/database/schema/sync';

export type BackupSummary = {
  waitingCount: number;
  rejectedCount: number;
  conflictCount: number;
};

export type SessionSyncState = 'local' | 'synced' | 'conflict';

export async function getBackupSummary(reader: Reader): Promise<BackupSummary> {
  const { db } = reader;
  const rejectedCount = await db.$count(uploadQueue, isNotNull(uploadQueue.rejectionReason));
  return {
    waitingCount: (await db.$count(uploadQueue)) - rejectedCount,
    rejectedCount,
    conflictCount: await db.$count(conflicts, isVisibleConflict(reader)),
  };
}

/** Counts what deleting the file would lose: queue entries, and conflicts that the server lacks. */
export async function countUnsyncedRecords({ db }: Reader): Promise<number> {
  return (await db.$count(uploadQueue)) + (await db.$count(conflicts, isNull(conflicts.changedAt)));
}

export async function getSessionSyncState(
  { db }: Reader,
  sessionId: string,
): Promise<SessionSyncState> {
  if ((await db.$count(conflicts, eq(conflicts.sessionId, sessionId))) > 0) return 'conflict';

  const trialIds = db.select({ id: trials.id }).from(trials).where(eq(trials.sessionId, sessionId));
  const entryCount = await db.$count(
    uploadQueue,
    or(eq(uploadQueue.recordId, sessionId), inArray(uploadQueue.recordId, trialIds)),
  );
  return entryCount > 0 ? 'local' : 'synced';
}
