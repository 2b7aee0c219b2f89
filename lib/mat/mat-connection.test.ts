import { rememberSimulatedMat } from '@/dev/mat/remember-simulated-mat';
import { createSimulatedMat, type SimulatedMat } from '@/dev/mat/simulated-mat';
import { SIMULATED_MAT } from '@/dev/mat/simulated-radio';
import { createMemoryStorage } from '@/dev/testing/memory-storage';
import { MAX_RECONNECT_ATTEMPT_COUNT, RECONNECT_DELAY_MS } from '@/lib/mat/auto-reconnect';
import { createMatConnection, type MatConnection } from '@/lib/mat/mat-connection';
import { SCAN_DURATION_MS } from '@/lib/mat/mat-scanner';
import { loadMatHistory } from '@/lib/mat/remembered-mats';
import type { KeyValueStorage } from '@/lib/services';

const ONE_HOUR_MS = 3_600_000;

let mat: SimulatedMat;
let storage: KeyValueStorage;

beforeEach(() => {
  jest.useFakeTimers();
  mat = createSimulatedMat();
  storage = createMemoryStorage();
});

afterEach(() => {
  jest.clearAllTimers();
  jest.useRealTimers();
  jest.restoreAllMocks();
});

async function startConnection(): Promise<MatConnection> {
  const connection = createMatConnection(mat, storage);
  connection.start();
  await jest.advanceTimersByTimeAsync(0);
  return connection;
}

async function startWithRememberedMat(): Promise<MatConnection> {
  await rememberSimulatedMat(storage);
  return startConnection();
}

describe('start-up', () => {
  it('does not access Bluetooth without a remembered mat', async () => {
    const getStatus = jest.spyOn(mat, 'getBluetoothStatus');
    const watchStatus = jest.spyOn(mat, 'onBluetoothChange');

    const connection = await startConnection();
    await connection.setAppActive(true);

    expect(getStatus).not.toHaveBeenCalled();
    expect(watchStatus).not.toHaveBeenCalled();
  });

  it('connects to the last mat without asking for permission', async () => {
    const requestPermission = jest.spyOn(mat, 'requestPermission');

    const { store } = await startWithRememberedMat();

    expect(store.getState()).toMatchObject({ status: 'connected', mat: SIMULATED_MAT });
    expect(requestPermission).not.toHaveBeenCalled();
  });

  it('reports an unreachable last mat as disconnected, not lost', async () => {
    mat.setInRange(false);

    const { store } = await startWithRememberedMat();

    expect(store.getState().status).toBe('disconnected');
  });

  it('starts without a history when the stored one is corrupt', async () => {
    jest.spyOn(console, 'warn').mockImplementation();
    await storage.setItem('mats', '{"rememberedMats":1}');

    const { store } = await startConnection();

    expect(store.getState().rememberedMats).toEqual([]);
  });
});

describe('remembered mats', () => {
  it('stores the mat with its battery level', async () => {
    const connection = await startConnection();

    await connection.connect(SIMULATED_MAT);

    expect(await loadMatHistory(storage)).toMatchObject({
      rememberedMats: [{ ...SIMULATED_MAT, batteryPct: 82 }],
      lastMatId: SIMULATED_MAT.id,
    });
  });

  it('survives stopping the connection', async () => {
    const connection = createMatConnection(mat, storage);
    const stop = connection.start();
    await connection.connect(SIMULATED_MAT);

    stop();

    expect((await loadMatHistory(storage)).lastMatId).toBe(SIMULATED_MAT.id);
  });
});

describe('automatic reconnection', () => {
  it('restores a lost connection', async () => {
    const { store } = await startWithRememberedMat();

    mat.dropConnection();
    await jest.advanceTimersByTimeAsync(RECONNECT_DELAY_MS);

    expect(store.getState().status).toBe('connected');
  });

  it('keeps the status lost while attempts fail', async () => {
    const { store } = await startWithRememberedMat();

    mat.setInRange(false);
    await jest.advanceTimersByTimeAsync(3 * RECONNECT_DELAY_MS);

    expect(store.getState()).toMatchObject({ status: 'lost', isReconnecting: false });
  });

  it('ends after the maximum number of attempts', async () => {
    await startWithRememberedMat();
    const connect = jest.spyOn(mat, 'connect');

    mat.setInRange(false);
    await jest.advanceTimersByTimeAsync(ONE_HOUR_MS);

    expect(connect).toHaveBeenCalledTimes(MAX_RECONNECT_ATTEMPT_COUNT);
  });

  it('starts again when the app returns to the foreground', async () => {
    const connection = await startWithRememberedMat();
    mat.setInRange(false);
    await jest.advanceTimersByTimeAsync(ONE_HOUR_MS);
    await connection.setAppActive(false);
    mat.setInRange(true);

    await connection.setAppActive(true);
    await jest.advanceTimersByTimeAsync(0);

    expect(connection.store.getState().status).toBe('connected');
  });

  it('runs when Bluetooth is turned on again', async () => {
    const { store } = await startWithRememberedMat();
    mat.setBluetooth('off');
    await jest.advanceTimersByTimeAsync(ONE_HOUR_MS);

    mat.setBluetooth('ready');
    await jest.advanceTimersByTimeAsync(0);

    expect(store.getState().status).toBe('connected');
  });

  it('does not undo a deliberate disconnection', async () => {
    const connection = await startWithRememberedMat();

    connection.disconnect();
    await jest.advanceTimersByTimeAsync(ONE_HOUR_MS);

    expect(connection.store.getState().status).toBe('disconnected');
  });

  it('does not interrupt an attempt that the assessor started', async () => {
    const connection = await startWithRememberedMat();
    mat.dropConnection();
    mat.setConnectStalled(true);

    const result = connection.reconnect();
    await jest.advanceTimersByTimeAsync(3 * RECONNECT_DELAY_MS);
    mat.setConnectStalled(false);

    expect(await result).toBe('connected');
  });
});

describe('events', () => {
  it('reach a listener synchronously', async () => {
    const connection = await startWithRememberedMat();
    const listener = jest.fn();
    connection.subscribeToEvents(listener);

    mat.takeoff(0);

    expect(listener.mock.calls).toEqual([[{ type: 'takeoff', tick: 0 }]]);
  });

  it('are reset by a new connection', async () => {
    const connection = await startConnection();
    const listener = jest.fn();
    connection.subscribeToEvents(listener);

    await connection.connect(SIMULATED_MAT);

    expect(listener.mock.calls).toEqual([[{ type: 'reset' }]]);
  });

  it('are reset in the background, where the mat stays connected', async () => {
    const connection = await startWithRememberedMat();
    const listener = jest.fn();
    connection.subscribeToEvents(listener);

    await connection.setAppActive(false);

    expect(listener.mock.calls).toEqual([[{ type: 'reset' }]]);
    expect(connection.store.getState().status).toBe('connected');
  });

  it('do not show the athlete as off the mat after a late duplicate takeoff', async () => {
    const { store } = await startWithRememberedMat();

    mat.takeoff(0);
    mat.landing(4000);
    mat.takeoff(0);

    expect(store.getState().isOnMat).toBe(true);
  });
});

describe('scanning', () => {
  it('removes a mat that a whole scan did not see', async () => {
    const connection = await startConnection();
    connection.startScan();
    await jest.advanceTimersByTimeAsync(SCAN_DURATION_MS);
    mat.setInRange(false);

    connection.startScan();
    await jest.advanceTimersByTimeAsync(SCAN_DURATION_MS);

    expect(connection.store.getState()).toMatchObject({ scanStatus: 'finished', nearbyMats: [] });
  });
});
