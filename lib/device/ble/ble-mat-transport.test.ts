import { FAKE_MAT, installFakeBleModule, type FakeBle } from '@/dev/testing/fake-ble-module';

import { PermissionsAndroid, Platform } from 'react-native';
import { BleErrorCode, ScanMode, State } from 'react-native-ble-plx';

import { MAT_UUIDS } from '@/constants/mat';
import { createMemoryStorage } from '@/dev/testing/memory-storage';
import { HANDSHAKE_TIMEOUT_MS, RETRY_DELAY_MS } from '@/lib/device/ble/ble-handshake';
import { createBleMatTransport } from '@/lib/device/ble/ble-mat-transport';
import { advanceDetector, INITIAL_DETECTOR_STATE, type Jump } from '@/lib/mat/jump-detector';
import { createMatConnection, type MatConnection } from '@/lib/mat/mat-connection';
import type { MatState } from '@/lib/mat/mat-state';

const GATT_133 = { errorCode: BleErrorCode.DeviceDisconnected, androidErrorCode: 133 };

let ble: FakeBle;
let connection: MatConnection;
let stopConnection: () => void;

beforeEach(() => {
  jest.useFakeTimers();
  ble = installFakeBleModule();
  connection = createMatConnection(createBleMatTransport(), createMemoryStorage());
  stopConnection = connection.start();
});

afterEach(async () => {
  stopConnection();
  await flushPromises();
  jest.restoreAllMocks();
  jest.useRealTimers();
});

function flushPromises(): Promise<void> {
  return jest.advanceTimersByTimeAsync(0);
}

function getState(): MatState {
  return connection.store.getState();
}

async function connectMat(): Promise<void> {
  await connection.activateBluetooth();
  await connection.connect(FAKE_MAT);
  await flushPromises();
}

function collectJumps(): Jump[] {
  const jumps: Jump[] = [];
  let detectorState = INITIAL_DETECTOR_STATE;
  connection.subscribeToEvents((signal) => {
    const { state, jump } =
      signal.type === 'reset'
        ? { state: INITIAL_DETECTOR_STATE, jump: null }
        : advanceDetector(detectorState, signal);
    detectorState = state;
    if (jump) jumps.push(jump);
  });
  return jumps;
}

function collectStatusChanges(): MatState['status'][] {
  const statuses: MatState['status'][] = [];
  connection.store.subscribe(({ status }, previousState) => {
    if (status !== previousState.status) statuses.push(status);
  });
  return statuses;
}

function mockAndroid(options: { apiLevel: number; isGranted: boolean }) {
  jest.replaceProperty(Platform, 'OS', 'android');
  jest.spyOn(Platform, 'Version', 'get').mockReturnValue(options.apiLevel);
  return {
    check: jest.spyOn(PermissionsAndroid, 'check').mockResolvedValue(options.isGranted),
    request: jest.spyOn(PermissionsAndroid, 'requestMultiple').mockImplementation(jest.fn()),
  };
}

describe('Bluetooth status', () => {
  it.each([
    [State.Unknown, 'pending'],
    [State.Resetting, 'pending'],
    [State.PoweredOff, 'off'],
    [State.Unauthorized, 'denied'],
    [State.Unsupported, 'unsupported'],
  ])('reports %s as %s', async (state, expected) => {
    await connection.activateBluetooth();

    ble.setState(state);
    await flushPromises();

    expect(getState().bluetooth).toBe(expected);
  });

  it.each([
    [31, ['android.permission.BLUETOOTH_SCAN', 'android.permission.BLUETOOTH_CONNECT']],
    [30, ['android.permission.ACCESS_FINE_LOCATION']],
  ])('requests the permissions of Android API level %i', async (apiLevel, expected) => {
    const permissions = mockAndroid({ apiLevel, isGranted: false });

    await connection.activateBluetooth();

    expect(permissions.request).toHaveBeenCalledWith(expected);
  });

  it('reports a missing Android permission although the radio is on', async () => {
    mockAndroid({ apiLevel: 34, isGranted: false });

    await connection.activateBluetooth();

    expect(getState().bluetooth).toBe('denied');
  });

  it('does not ask again when the app returns to the foreground', async () => {
    const permissions = mockAndroid({ apiLevel: 34, isGranted: false });
    await connection.activateBluetooth();

    await connection.setAppActive(false);
    await connection.setAppActive(true);
    await connection.activateBluetooth();

    expect(permissions.request).toHaveBeenCalledTimes(1);
  });

  it('notices a permission that was granted in the device settings', async () => {
    const permissions = mockAndroid({ apiLevel: 34, isGranted: false });
    await connection.activateBluetooth();

    permissions.check.mockResolvedValue(true);
    await connection.setAppActive(true);

    expect(getState().bluetooth).toBe('ready');
  });
});

describe('scanning', () => {
  it('filters by the mat service and asks for repeated results', () => {
    connection.startScan();

    expect(ble.native.startDeviceScan).toHaveBeenCalledWith([MAT_UUIDS.service], {
      allowDuplicates: true,
      scanMode: ScanMode.LowLatency,
    });
  });

  it.each([
    ['prefers the local name', { localName: 'Gym mat' }, { name: 'Gym mat' }],
    ['treats RSSI 127 as unknown', { rssi: 127 }, { rssiDbm: null }],
    ['leaves an unadvertised battery level unknown', {}, { batteryPct: null }],
    [
      'reads the battery level from the service data',
      { serviceData: { [MAT_UUIDS.batteryService]: 'Vw==' } },
      { batteryPct: 87 },
    ],
  ])('%s', (_name, fields, expected) => {
    connection.startScan();

    ble.advertise(fields);

    expect(getState().nearbyMats).toMatchObject([expected]);
  });

  it('keeps a known name when a later result has none', async () => {
    connection.startScan();
    ble.advertise();

    await jest.advanceTimersByTimeAsync(1000);
    ble.advertise({ name: null, rssi: -70 });

    expect(getState().nearbyMats).toMatchObject([{ name: FAKE_MAT.name, rssiDbm: -70 }]);
  });

  it.each([
    [BleErrorCode.LocationServicesDisabled, 'locationOff'],
    [BleErrorCode.ScanStartFailed, 'failed'],
  ])('reports scan error %i as %s, never as not found', async (errorCode, expected) => {
    connection.startScan();

    ble.emitScanError(errorCode);
    await jest.advanceTimersByTimeAsync(60_000);

    expect(getState().scanStatus).toBe(expected);
  });

  it('reports a rejected scan start as a failure', async () => {
    ble.native.startDeviceScan.mockRejectedValue(new Error('BleManager not created'));

    connection.startScan();
    await flushPromises();

    expect(getState().scanStatus).toBe('failed');
  });

  it('defers the sixth scan within 30 s and shows it as scanning', async () => {
    for (let index = 0; index < 6; index += 1) {
      connection.stopScan();
      connection.startScan();
      await jest.advanceTimersByTimeAsync(3000);
    }
    await jest.advanceTimersByTimeAsync(12_000);

    expect(ble.native.startDeviceScan).toHaveBeenCalledTimes(5);
    expect(getState().scanStatus).toBe('scanning');
  });

  it('starts a deferred scan once Android allows it', async () => {
    for (let index = 0; index < 6; index += 1) {
      connection.stopScan();
      connection.startScan();
    }

    await jest.advanceTimersByTimeAsync(31_000);

    expect(ble.native.startDeviceScan).toHaveBeenCalledTimes(6);
  });

  it('stops before connecting', async () => {
    connection.startScan();

    void connection.connect(FAKE_MAT);

    expect(ble.native.stopDeviceScan).toHaveBeenCalled();
    expect(ble.native.connectToDevice).not.toHaveBeenCalled();
  });
});

describe('connecting', () => {
  it('reads the battery level', async () => {
    await connectMat();

    expect(getState()).toMatchObject({ status: 'connected', batteryPct: 87 });
  });

  it('follows battery notifications', async () => {
    await connectMat();

    ble.notify(MAT_UUIDS.batteryCharacteristic, 'DA==');

    expect(getState().batteryPct).toBe(12);
  });

  it.each([
    ['missing', null],
    ['over 100', '/w=='],
  ])('connects when the battery level is %s', async (_name, batteryBase64) => {
    ble.device.batteryBase64 = batteryBase64;

    await connectMat();

    expect(getState()).toMatchObject({ status: 'connected', batteryPct: null });
  });

  it('reads the signal strength', async () => {
    await connectMat();

    expect(await connection.readRssiDbm()).toBe(-52);
  });

  it('retries after GATT error 133 without reporting a loss', async () => {
    ble.device.connectOutcomes = [GATT_133];
    const statuses = collectStatusChanges();

    void connection.connect(FAKE_MAT);
    await jest.advanceTimersByTimeAsync(RETRY_DELAY_MS);

    expect(statuses).toEqual(['connecting', 'connected']);
  });

  it('fails after the third GATT error 133', async () => {
    ble.device.connectOutcomes = [GATT_133, GATT_133, GATT_133];

    const result = connection.connect(FAKE_MAT);
    await jest.advanceTimersByTimeAsync(3 * RETRY_DELAY_MS);

    expect(await result).toBe('failed');
  });

  it("treats Android's timeout, error 2, as a failure and not as a cancellation", async () => {
    ble.device.connectOutcomes = [{ errorCode: BleErrorCode.OperationCancelled }];

    expect(await connection.connect(FAKE_MAT)).toBe('failed');
  });

  it('releases a mat whose service discovery never ends', async () => {
    ble.native.discoverAllServicesAndCharacteristicsForDevice.mockReturnValue(
      new Promise(() => {}),
    );

    const result = connection.connect(FAKE_MAT);
    await jest.advanceTimersByTimeAsync(HANDSHAKE_TIMEOUT_MS);

    expect(await result).toBe('failed');
    expect(ble.device.isConnected).toBe(false);
  });

  it('releases a device without the event characteristic', async () => {
    ble.device.characteristicUuids = [];

    const result = await connection.connect(FAKE_MAT);

    expect(result).toBe('failed');
    expect(ble.device.isConnected).toBe(false);
  });

  it('never hands Android an id that is not a MAC address', async () => {
    mockAndroid({ apiLevel: 34, isGranted: true });

    await connection.connect({ id: 'simulated-2F4A', name: 'Simulated mat' });

    expect(ble.native.connectToDevice).not.toHaveBeenCalled();
  });

  it('lets a second attempt replace a pending one', async () => {
    ble.device.connectOutcomes = ['pending'];
    const firstResult = connection.connect(FAKE_MAT);
    await flushPromises();

    const secondResult = connection.connect(FAKE_MAT);

    expect(await Promise.all([firstResult, secondResult])).toEqual(['cancelled', 'connected']);
    expect(ble.device.isConnected).toBe(true);
  });

  it('does not report its own disconnection as a loss', async () => {
    await connectMat();
    const statuses = collectStatusChanges();

    connection.disconnect();
    await flushPromises();

    expect(statuses).toEqual(['disconnected']);
    expect(ble.device.isConnected).toBe(false);
  });
});

describe('notifications', () => {
  it('decodes base64 packets and skips an empty value', async () => {
    const jumps = collectJumps();
    await connectMat();

    for (const value of ['AQAAAAA=', null, 'AqAPAAA=']) {
      ble.notify(MAT_UUIDS.eventCharacteristic, value);
    }

    expect(jumps).toMatchObject([{ flightMs: 500 }]);
  });

  it('records one jump from repeated packets after five reconnections', async () => {
    const jumps = collectJumps();
    await connectMat();
    for (let index = 0; index < 5; index += 1) {
      ble.emitDisconnection();
      await connection.reconnect();
    }

    ble.sendEvent('takeoff', 0);
    ble.sendEvent('takeoff', 0);
    ble.sendEvent('landing', 4000);
    ble.sendEvent('landing', 4000);

    expect(jumps).toHaveLength(1);
    expect(ble.getEventMonitorCount()).toBe(1);
  });

  it('ignores values that arrive after the monitor was removed', async () => {
    const jumps = collectJumps();
    await connectMat();

    connection.disconnect();
    ble.sendEvent('takeoff', 0);
    ble.sendEvent('landing', 4000);

    expect(jumps).toEqual([]);
  });

  it('measures no contact across a restart of the mat', async () => {
    const jumps = collectJumps();
    await connectMat();

    ble.sendEvent('landing', 4_000_000);
    ble.sendEvent('takeoff', 100);
    ble.sendEvent('landing', 4100);

    expect(jumps).toMatchObject([{ flightMs: 500, contactMs: null, q: null }]);
  });

  it('measures a flight across a counter overflow', async () => {
    const jumps = collectJumps();
    await connectMat();

    ble.sendEvent('takeoff', 4_294_965_296);
    ble.sendEvent('landing', 2000);

    expect(jumps).toMatchObject([{ flightMs: 500 }]);
  });
});

describe('connection loss', () => {
  const emitters = {
    error201: () => ble.emitMonitorError(BleErrorCode.DeviceDisconnected),
    error2: () => ble.emitMonitorError(BleErrorCode.OperationCancelled),
    disconnection: () => ble.emitDisconnection(),
    poweredOff: () => ble.setState(State.PoweredOff),
  };

  it.each<{ signals: (keyof typeof emitters)[] }>([
    { signals: ['error201', 'error2', 'disconnection'] },
    { signals: ['error201', 'disconnection', 'error2'] },
    { signals: ['error2', 'error201', 'disconnection'] },
    { signals: ['error2', 'disconnection', 'error201'] },
    { signals: ['disconnection', 'error201', 'error2'] },
    { signals: ['disconnection', 'error2', 'error201'] },
    { signals: ['error201'] },
    { signals: ['poweredOff'] },
  ])('is reported once after $signals', async ({ signals }) => {
    await connectMat();
    const listener = jest.fn();
    connection.subscribeToEvents(listener);

    signals.forEach((signal) => emitters[signal]());
    await flushPromises();

    expect(getState().status).toBe('lost');
    expect(listener.mock.calls).toEqual([[{ type: 'reset' }]]);
  });

  it.each(['error201', 'poweredOff'] as const)(
    'is repaired by Reconnect after %s',
    async (signal) => {
      await connectMat();
      emitters[signal]();
      ble.setState(State.PoweredOn);

      expect(await connection.reconnect()).toBe('connected');
    },
  );

  it('drops the jump in flight', async () => {
    const jumps = collectJumps();
    await connectMat();
    ble.sendEvent('takeoff', 0);

    ble.emitDisconnection();
    await connection.reconnect();
    ble.sendEvent('landing', 4000);

    expect(jumps).toEqual([]);
  });

  it('is noticed on return to the foreground when no event reported it', async () => {
    await connectMat();
    await connection.setAppActive(false);
    ble.device.isConnected = false;

    await connection.setAppActive(true);

    expect(getState().status).toBe('lost');
  });
});
