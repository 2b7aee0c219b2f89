import { useNavigation } from '@react-navigation/native';

import { ActionButton, showToast } from '@/components/ui';
import { useSyncEngine, useSyncStatus } from '@/context/sync-context';
import { useDatabase } from '@/context/database-context';
import { useAction } from '@/hooks/use-action';
import { clearRejections } from '@/lib/database/upload-queue';
import type { SyncFailure } from '@/lib/sync/engine';

const FAILURE_MESSAGES: Record<SyncFailure, string> = {
  offline: 'No connection to the cloud. Your work is safe on this device.',
  needs_sign_in: 'Sign in again to back up. Your work is safe on this device.',
  server: 'The cloud isn’t available right now. Saltus will keep trying.',
  device: 'Sync stopped. Check that this device has free storage, then try again.',
};

export function SyncNowButton({ isCompact }: { isCompact?: boolean }) {
  const navigation = useNavigation();
  const database = useDatabase();
  const engine = useSyncEngine();
  const needsSignIn = useSyncStatus((status) => status.failure === 'needs_sign_in');

  async function retryEverything() {
    await database.write((transaction) => clearRejections(transaction), 'sync');
    await engine.syncNow();
    const { failure } = engine.store.getState();
    if (failure) showToast({ tone: 'neutral', message: FAILURE_MESSAGES[failure] });
  }
  const sync = useAction(retryEverything, { errorMessage: FAILURE_MESSAGES.device });

  return needsSignIn ? (
    <ActionButton
      label="Sign in to sync"
      icon="log-in-outline"
      isCompact={isCompact}
      onPress={() => navigation.navigate('Reauthenticate')}
    />
  ) : (
    <ActionButton
      label="Sync now"
      icon="sync-outline"
      isCompact={isCompact}
      isBusy={sync.isRunning}
      onPress={sync.run}
    />
  );
}
