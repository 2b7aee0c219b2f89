import { createStore, type StoreApi } from 'zustand/vanilla';

import { ApiError, hasErrorCode } from '@/lib/api/api-error';
import type { SyncApi } from '@/lib/api/sync';
import type { Database, WriteOrigin } from '@/lib/database/database';
import { getSyncState } from '@/lib/database/sync-state';
import { calculateRetryDelayMs } from '@/lib/sync/backoff';
import type { LiveUpdates } from '@/lib/sync/live-updates';
import { createPausableDownload } from '@/lib/sync/pausable-download';
import { synchronize, type SyncProgress } from '@/lib/sync/synchronize';

// Longer than the interval between hops, so that a series is sent after its last landing.
const WRITE_DEBOUNCE_MS = 2_000;
const MAX_WRITE_DELAY_MS = 30_000;
// Delivers other devices' changes where a network blocks WebSockets.
const POLL_INTERVAL_MS = 300_000;

export type SyncFailure = 'offline' | 'needs_sign_in' | 'server' | 'device';

export type SyncStatus = {
  isSyncing: boolean;
  progress: SyncProgress | null;
  /** Why the last attempt failed. It stays set during the retry. */
  failure: SyncFailure | null;
  lastSyncedAt: string | null;
};

export type SyncEngine = {
  store: StoreApi<SyncStatus>;
  start(): void;
  /** Aborts the request, and resolves when the engine no longer uses the database. */
  stop(): Promise<void>;
  /** Ignores the backoff. Never rejects: the outcome is in `store`. */
  syncNow(): Promise<void>;
};

type SyncEngineOptions = {
  database: Database;
  api: SyncApi;
  openLiveUpdates(onChange: () => void): LiveUpdates;
};

/** Decides when to sync, and runs one sync at a time. */
export function createSyncEngine(options: SyncEngineOptions): SyncEngine {
  const { database, openLiveUpdates } = options;
  const download = createPausableDownload(options.api);
  const store = createStore<SyncStatus>(() => ({
    isSyncing: false,
    progress: null,
    failure: null,
    lastSyncedAt: null,
  }));
  let started: { controller: AbortController; live: LiveUpdates; unsubscribe(): void } | undefined;
  let currentRun: Promise<void> | undefined;
  let isSyncRequested = false;
  let failureCount = 0;
  let firstUnsentWriteMs: number | undefined;
  let timer: ReturnType<typeof setTimeout> | undefined;

  function scheduleSync(delayMs: number) {
    clearTimeout(timer);
    timer = setTimeout(requestSync, delayMs);
  }

  function endDebounce() {
    firstUnsentWriteMs = undefined;
    clearTimeout(timer);
    download.resume();
  }

  function requestSync(): Promise<void> {
    if (!started) return Promise.resolve();
    isSyncRequested = true;
    endDebounce();
    currentRun ??= runRequestedSyncs();
    return currentRun;
  }

  async function runRequestedSyncs() {
    store.setState({ isSyncing: true });
    while (started && isSyncRequested) {
      isSyncRequested = false;
      endDebounce();
      await attemptSync(started.controller.signal);
    }
    currentRun = undefined;
    store.setState({ isSyncing: false, progress: null });
  }

  async function attemptSync(signal: AbortSignal) {
    try {
      if (store.getState().lastSyncedAt === null) await loadLastSyncedAt();
      await synchronize({ database, api: download.api, signal }, (progress) =>
        store.setState({ progress, failure: null }),
      );
      await loadLastSyncedAt();
      failureCount = 0;
      if (!signal.aborted && firstUnsentWriteMs === undefined) scheduleSync(POLL_INTERVAL_MS);
    } catch (error) {
      if (!signal.aborted) handleFailure(error);
    }
  }

  async function loadLastSyncedAt() {
    const { lastSyncedAt } = await database.read(getSyncState);
    store.setState({ lastSyncedAt });
  }

  function handleFailure(error: unknown) {
    const failure = classifyFailure(error);
    if (failure === 'device') console.warn('Sync failed', error);
    store.setState({ failure, progress: null });
    failureCount += 1;
    firstUnsentWriteMs = undefined;
    scheduleSync(calculateRetryDelayMs(failureCount, error));
  }

  function handleWrite(origin: WriteOrigin) {
    // After a failure, the scheduled retry sends the write.
    if (origin === 'sync' || store.getState().failure) return;
    firstUnsentWriteMs ??= performance.now();
    const remainingMs = firstUnsentWriteMs + MAX_WRITE_DELAY_MS - performance.now();
    scheduleSync(Math.min(WRITE_DEBOUNCE_MS, remainingMs));
    download.pause();
  }

  function handleRemoteChange() {
    // The server also announces this device's own pushes, which must not defeat the debounce.
    if (firstUnsentWriteMs === undefined) void requestSync();
  }

  return {
    store,
    start() {
      if (started) return;
      started = {
        controller: new AbortController(),
        live: openLiveUpdates(handleRemoteChange),
        unsubscribe: database.subscribe(handleWrite),
      };
      void requestSync();
    },
    async stop() {
      started?.controller.abort();
      started?.live.close();
      started?.unsubscribe();
      started = undefined;
      endDebounce();
      await currentRun;
    },
    syncNow() {
      started?.live.reconnect();
      return requestSync();
    },
  };
}

function classifyFailure(error: unknown): SyncFailure {
  if (!(error instanceof ApiError)) return 'device';
  if (hasErrorCode(error, 'invalid_token')) return 'needs_sign_in';
  return error.kind === 'network' ? 'offline' : 'server';
}
