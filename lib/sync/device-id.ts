import type { Database } from '@/lib/database/database';
import { getSyncState, updateSyncState } from '@/lib/database/sync-state';
import type { KeyValueStorage } from '@/lib/services';

/**
 * Gives the file a new `deviceId` unless `storage` confirms the one that it has. An iOS backup
 * copies the file but not `storage`. Under the original's id, the copy's edits would have lower
 * sequences, and the server would ignore them as retries.
 */
export async function ensureUniqueDeviceId(
  database: Database,
  storage: KeyValueStorage,
): Promise<void> {
  const storageKey = `device-id-${database.assessorId}`;
  const { deviceId } = await database.read(getSyncState);
  if ((await storage.getItem(storageKey)) === deviceId) return;

  const newDeviceId = await database.write(async (transaction) => {
    const id = transaction.createId();
    await updateSyncState(transaction, { deviceId: id });
    return id;
  }, 'sync');
  await storage.setItem(storageKey, newDeviceId);
}
