import { useEffect, useMemo, type ReactNode } from 'react';
import { AppState } from 'react-native';
import { useStore } from 'zustand';

import { useAccount, useAccountConnection } from '@/context/auth-context';
import { createRequiredContext } from '@/context/create-required-context';
import { useDatabase } from '@/context/database-context';
import { useServices } from '@/context/services-context';
import { createSyncApi } from '@/lib/api/sync';
import { createSyncEngine, type SyncEngine, type SyncStatus } from '@/lib/sync/engine';
import { openLiveUpdates } from '@/lib/sync/live-updates';

const [SyncContext, useSyncEngine] = createRequiredContext<SyncEngine>('SyncContext');

export { useSyncEngine };

/** Syncs the signed-in account for as long as it is mounted. */
export function SyncProvider({ children }: { children: ReactNode }) {
  const { server, network } = useServices();
  const { needsSignIn } = useAccount();
  const connection = useAccountConnection();
  const database = useDatabase();

  const engine = useMemo(
    () =>
      createSyncEngine({
        database,
        api: createSyncApi(connection.client),
        openLiveUpdates: (onChange) => openLiveUpdates(server, connection, onChange),
      }),
    [database, connection, server],
  );

  // Signing in again restarts the engine, which syncs at once.
  useEffect(() => {
    engine.start();
    return () => void engine.stop();
  }, [engine, needsSignIn]);

  useEffect(() => {
    // Timers pause in the background, so a debounced write is sent on the way there.
    const appStateSubscription = AppState.addEventListener('change', (state) => {
      if (state !== 'inactive') void engine.syncNow();
    });
    // Losing the network also syncs: the failure is what updates the status.
    const unsubscribeFromNetwork = network.subscribe(() => void engine.syncNow());
    return () => {
      appStateSubscription.remove();
      unsubscribeFromNetwork();
    };
  }, [engine, network]);

  return <SyncContext value={engine}>{children}</SyncContext>;
}

export function useSyncStatus<Value>(select: (status: SyncStatus) => Value): Value {
  return useStore(useSyncEngine().store, select);
}

export function useSyncNow(): () => Promise<void> {
  return useSyncEngine().syncNow;
}
