import { ne } from 'drizzle-orm';

import type { Transaction } from '@/lib/database/database';
import { RECORD_TABLES } from '@/lib/database/schema/records';
import { conflicts } from '@/lib/database/schema/sync';
import { updateSyncState } from '@/lib/database/sync-state';
import { enqueueAllRecords } from '@/lib/database/upload-queue';
import { eraseRecords } from '@/lib/sync/removals';
import { RECORD_TYPES } from '@/lib/sync/types';

/** Prepares the device for a server that was restored from a backup and may lack any record. */
export async function adoptEpoch(transaction: Transaction, epoch: string): Promise<void> {
  // The restore revoked every share. Uploading one again could return access that was revoked.
  await eraseRecords(transaction, 'share');

  for (const type of RECORD_TYPES) {
    await eraseRecords(transaction, type, ne(RECORD_TABLES[type].ownerId, transaction.assessorId));
    await enqueueAllRecords(transaction, type);
  }
  // The next pull sets `changedAt` again on the conflicts that the backup holds.
  await transaction.db.update(conflicts).set({ changedAt: null });
  await updateSyncState(transaction, { epoch, cursor: null });
}
