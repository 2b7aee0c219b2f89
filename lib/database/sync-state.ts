import type { Reader, Transaction } from '@/lib/database/database';
import { syncState } from '@/lib/database/schema/sync';

type SyncState = typeof syncState.$inferSelect;

export async function getSyncState({ db }: Reader): Promise<SyncState> {
  const [state] = await db.select().from(syncState);
  if (!state) throw new Error('sync_state has no row');
  return state;
}

export async function updateSyncState(
  { db }: Transaction,
  changes: Partial<Pick<SyncState, 'deviceId' | 'cursor' | 'epoch' | 'lastSyncedAt'>>,
): Promise<void> {
  await db.update(syncState).set(changes);
}
