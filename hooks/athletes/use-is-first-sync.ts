import { useSyncStatus } from '@/context/sync-context';

/** True on a new device while the account's athletes may still be downloading. */
export function useIsFirstSync(): boolean {
  return useSyncStatus(
    ({ isSyncing, lastSyncedAt, failure }) =>
      isSyncing && lastSyncedAt === null && failure === null,
  );
}
