import { hasWaitingEntry } from '@/lib/database/upload-queue';
import { pullPages } from '@/lib/sync/pull';
import { pushQueue } from '@/lib/sync/push';
import type { SyncTarget } from '@/lib/sync/types';

export type SyncProgress = {
  direction: 'upload' | 'download';
  /** Records transferred in `direction` since the sync began. */
  recordCount: number;
};

/**
 * Runs until nothing waits to be sent and the last page is applied, and rejects at the first
 * failure. A page is pulled only when the queue is empty, so a new jump overtakes a long download.
 * Calls for one database must not overlap.
 */
export async function synchronize(
  target: SyncTarget,
  onProgress?: (progress: SyncProgress) => void,
): Promise<void> {
  const recordCounts = { upload: 0, download: 0 };
  const createCounter = (direction: SyncProgress['direction']) => (recordCount: number) => {
    recordCounts[direction] += recordCount;
    onProgress?.({ direction, recordCount: recordCounts[direction] });
  };

  do {
    while (await target.database.read(hasWaitingEntry)) {
      await pushQueue(target, createCounter('upload'));
    }
  } while (!(await pullPages(target, createCounter('download'))));
}
