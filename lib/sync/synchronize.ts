import type { Reader } from '@/lib/database/database';
import { listWaitingEntries } from '@/lib/database/upload-queue';
import { pullPage } from '@/lib/sync/pull';
import { pushBatch } from '@/lib/sync/push';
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
  let uploadCount = 0;
  let downloadCount = 0;

  for (;;) {
    const acknowledgedCount = await pushBatch(target);
    if (acknowledgedCount !== null) {
      uploadCount += acknowledgedCount;
      onProgress?.({ direction: 'upload', recordCount: uploadCount });
      continue;
    }

    const { recordCount, hasMore } = await pullPage(target);
    downloadCount += recordCount;
    onProgress?.({ direction: 'download', recordCount: downloadCount });
    if (!hasMore && !(await target.database.read(hasWaitingEntry))) return;
  }
}

/** The last page can clear a rejection. */
async function hasWaitingEntry(reader: Reader): Promise<boolean> {
  return (await listWaitingEntries(reader, 1)).length > 0;
}
