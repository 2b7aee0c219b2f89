import { createStore } from 'zustand';

import { startAutoReconnect } from '@/lib/mat/auto-reconnect';
import { createMatEvents, type MatEvents } from '@/lib/mat/mat-events';
import { createMatLink, type ConnectResult } from '@/lib/mat/mat-link';
import { createMatScanner } from '@/lib/mat/mat-scanner';
import {
  INITIAL_MAT_STATE,
  type MatIdentity,
  type MatState,
  type MatStore,
} from '@/lib/mat/mat-state';
import { loadMatHistory, saveMatHistory } from '@/lib/mat/remembered-mats';
import type { MatTransport } from '@/lib/mat/transport';
import type { KeyValueStorage, Unsubscribe } from '@/lib/services';

export type { MatSignal } from '@/lib/mat/mat-events';

export type MatConnection = {
  store: MatStore;
  subscribeToEvents: MatEvents['subscribe'];
  /** Reconnects to the last mat. Without one it does not access Bluetooth, which can prompt. */
  start(): Unsubscribe;
  /** For screens that need Bluetooth. Asks for permission on the first call only. */
  activateBluetooth(): Promise<void>;
  requestPermission(): Promise<void>;
  setAppActive(isAppActive: boolean): Promise<void>;
  startScan(): void;
  stopScan(): void;
  connect(mat: MatIdentity): Promise<ConnectResult>;
  /** Tries the lost mat now. The status stays `lost` until it succeeds. */
  reconnect(): Promise<ConnectResult>;
  disconnect(): void;
  readRssiDbm(): Promise<number | null>;
};

export function createMatConnection(
  transport: MatTransport,
  storage: KeyValueStorage,
): MatConnection {
  const store = createStore<MatState>(() => INITIAL_MAT_STATE);
  const events = createMatEvents(store);
  const scanner = createMatScanner(transport, store);
  const link = createMatLink(transport, store, events);
  let stopWatchingBluetooth: Unsubscribe | null = null;
  let hasRequestedPermission = false;

  async function refreshBluetooth(): Promise<void> {
    store.setState({ bluetooth: await transport.getBluetoothStatus() });
  }

  async function watchBluetooth(): Promise<void> {
    stopWatchingBluetooth ??= transport.onBluetoothChange(() => void refreshBluetooth());
    await refreshBluetooth();
  }

  async function requestPermission(): Promise<void> {
    hasRequestedPermission = true;
    await transport.requestPermission();
    await watchBluetooth();
  }

  function saveHistoryChange(state: MatState, previousState: MatState): void {
    const hasChanged =
      state.rememberedMats !== previousState.rememberedMats ||
      state.lastMatId !== previousState.lastMatId;
    if (hasChanged) void saveMatHistory(storage, state);
  }

  function start(): Unsubscribe {
    let isStopped = false;
    const stopSavingHistory = store.subscribe(saveHistoryChange);
    const stopAutoReconnect = startAutoReconnect(store, link);

    void loadMatHistory(storage).then(async (history) => {
      if (isStopped || history.rememberedMats.length === 0) return;
      store.setState(history);
      if (history.lastMatId !== null) await watchBluetooth();
    });

    return () => {
      isStopped = true;
      stopSavingHistory();
      stopAutoReconnect();
      stopWatchingBluetooth?.();
      stopWatchingBluetooth = null;
      hasRequestedPermission = false;
      scanner.stop();
      link.close();
      store.setState(INITIAL_MAT_STATE);
    };
  }

  async function setAppActive(isAppActive: boolean): Promise<void> {
    store.setState({ isAppActive });
    if (!isAppActive) return events.reset();
    if (stopWatchingBluetooth === null) return;

    // Check, never request: the prompt itself moves the app to the background and back.
    await refreshBluetooth();
    await transport.verifyConnection();
  }

  async function connect(mat: MatIdentity): Promise<ConnectResult> {
    scanner.stop();
    store.setState({ status: 'connecting', mat, isReconnecting: false });

    const result = await link.open(mat);
    if (result === 'failed') store.setState({ status: 'disconnected', mat: null });
    return result;
  }

  async function reconnect(): Promise<ConnectResult> {
    const state = store.getState();
    if (state.status !== 'lost') return 'cancelled';
    scanner.stop();
    store.setState({ isReconnecting: true });

    const result = await link.open(state.mat);
    if (result === 'failed') store.setState({ isReconnecting: false });
    return result;
  }

  return {
    store,
    subscribeToEvents: events.subscribe,
    start,
    async activateBluetooth() {
      if (!hasRequestedPermission) await requestPermission();
    },
    requestPermission,
    setAppActive,
    startScan: scanner.start,
    stopScan: scanner.stop,
    connect,
    reconnect,
    disconnect() {
      store.setState({ lastMatId: null });
      link.close();
    },
    readRssiDbm: () => transport.readRssiDbm(),
  };
}
