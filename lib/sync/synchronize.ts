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
 * Runs until nothing waits to be sent and nothing is left to pull, and rejects at the first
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

  let isUpToDate = false;
  while (!isUpToDate) {
    while (await target.database.read(hasWaitingEntry)) {
      isUpToDate = await pushQueue(target, createCounter('upload'));
    }
    isUpToDate ||= await pullPages(target, createCounter('download'));
  }
}
