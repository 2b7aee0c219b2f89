import { createStore, type StoreApi } from 'zustand';

import type {
  BluetoothStatus,
  ConnectionListener,
  MatAdvertisement,
  MatTransport,
} from '@/lib/mat/transport';

export const SIMULATED_MAT = { id: 'simulated-2F4A', name: 'Simulated mat' } as const;

export const DEFAULT_BATTERY_PCT = 82;

const SIMULATED_RSSI_DBM = -52;
const OTHER_MATS: MatAdvertisement[] = [
  { id: 'simulated-91C7', name: 'Simulated 91C7', rssiDbm: -68, batteryPct: 64 },
  { id: 'simulated-0B3E', name: 'Simulated 0B3E', rssiDbm: -86, batteryPct: 12 },
];

export type RadioState = {
  bluetooth: BluetoothStatus;
  isLocationOn: boolean;
  isInRange: boolean;
  hasOtherMats: boolean;
  /** While true, a connection attempt stays pending. */
  isConnectStalled: boolean;
  batteryPct: number;
  connectedMatId: string | null;
};

export type SimulatedRadio = {
  transport: MatTransport;
  store: StoreApi<RadioState>;
  /** Does nothing without a connection, like a real mat. */
  sendPacket(packet: Uint8Array): void;
  dropConnection(): void;
};

function listReachableMats(state: RadioState): MatAdvertisement[] {
  if (state.bluetooth !== 'ready' || !state.isInRange) return [];

  const mat = { ...SIMULATED_MAT, rssiDbm: SIMULATED_RSSI_DBM, batteryPct: state.batteryPct };
  return state.hasOtherMats ? [mat, ...OTHER_MATS] : [mat];
}

/** The phone's Bluetooth and the mats around it. Changing `store` changes what the app sees. */
export function createSimulatedRadio(): SimulatedRadio {
  const store = createStore<RadioState>(() => ({
    bluetooth: 'ready',
    isLocationOn: true,
    isInRange: true,
    hasOtherMats: false,
    isConnectStalled: false,
    batteryPct: DEFAULT_BATTERY_PCT,
    connectedMatId: null,
  }));
  let connectionListener: ConnectionListener | null = null;
  let attemptCount = 0;

  function findReachableMat(matId: string | null): MatAdvertisement | undefined {
    return listReachableMats(store.getState()).find(({ id }) => id === matId);
  }

  function disconnect(): void {
    attemptCount += 1;
    connectionListener = null;
    store.setState({ connectedMatId: null });
  }

  function dropConnection(): void {
    const listener = connectionListener;
    if (listener === null) return;
    disconnect();
    listener.onLost();
  }

  function waitUntil(isDone: () => boolean): Promise<void> {
    if (isDone()) return Promise.resolve();
    return new Promise((resolve) => {
      const unsubscribe = store.subscribe(() => {
        if (!isDone()) return;
        unsubscribe();
        resolve();
      });
    });
  }

  async function connect(matId: string, listener: ConnectionListener): Promise<void> {
    disconnect();
    const attemptNumber = attemptCount;
    await waitUntil(() => !store.getState().isConnectStalled || attemptNumber !== attemptCount);

    if (attemptNumber !== attemptCount) throw new Error(`Connection to ${matId} was cancelled`);
    if (!findReachableMat(matId)) throw new Error(`Mat ${matId} is not reachable`);
    connectionListener = listener;
    store.setState({ connectedMatId: matId });
  }

  store.subscribe(({ connectedMatId }) => {
    if (connectedMatId === null) return;
    const mat = findReachableMat(connectedMatId);
    if (!mat) dropConnection();
    else if (mat.batteryPct !== null) connectionListener?.onBattery(mat.batteryPct);
  });

  const transport: MatTransport = {
    getBluetoothStatus: async () => store.getState().bluetooth,
    onBluetoothChange: (listener) =>
      store.subscribe((state, previousState) => {
        if (state.bluetooth !== previousState.bluetooth) listener();
      }),
    // The simulated assessor's answer to the prompt is the `bluetooth` state.
    requestPermission: async () => {},
    startScan(listener) {
      let isScanning = true;
      function advertise(): void {
        const state = store.getState();
        if (!isScanning) return;
        if (!state.isLocationOn) {
          isScanning = false;
          listener.onFailure('locationOff');
          return;
        }
        listReachableMats(state)
          .filter(({ id }) => id !== state.connectedMatId)
          .forEach((mat) => listener.onAdvertisement(mat));
      }

      const unsubscribe = store.subscribe(advertise);
      void Promise.resolve().then(advertise);
      return () => {
        isScanning = false;
        unsubscribe();
      };
    },
    connect,
    disconnect,
    // A simulated loss is reported at once, so there is never a stale connection to find.
    verifyConnection: async () => {},
    readRssiDbm: async () => findReachableMat(store.getState().connectedMatId)?.rssiDbm ?? null,
  };

  return {
    transport,
    store,
    sendPacket: (packet) => connectionListener?.onPacket(packet),
    dropConnection,
  };
}
