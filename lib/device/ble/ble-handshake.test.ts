import {
  connectMat,
  flushPromises,
  mockAndroid,
  startBleConnection,
} from '@/dev/testing/ble-connection';
import { FAKE_MAT, type FakeBle } from '@/dev/testing/fake-ble-module';

import { BleErrorCode } from 'react-native-ble-plx';

import { MAT_UUIDS } from '@/constants/mat';
import { HANDSHAKE_TIMEOUT_MS, RETRY_DELAY_MS } from '@/lib/device/ble/ble-handshake';
import type { MatConnection } from '@/lib/mat/mat-connection';
import type { MatState } from '@/lib/mat/mat-state';

const GATT_133 = { errorCode: BleErrorCode.DeviceDisconnected, androidErrorCode: 133 };

let ble: FakeBle;
let connection: MatConnection;
let stop: () => Promise<void>;

beforeEach(() => {
  ({ ble, connection, stop } = startBleConnection());
});

afterEach(() => stop());

function collectStatusChanges(): MatState['status'][] {
  const statuses: MatState['status'][] = [];
  connection.store.subscribe(({ status }, previousState) => {
    if (status !== previousState.status) statuses.push(status);
  });
  return statuses;
}

it('reads the battery level', async () => {
  await connectMat(connection);

  expect(connection.store.getState()).toMatchObject({ status: 'connected', batteryPct: 87 });
});

it('follows battery notifications', async () => {
  await connectMat(connection);

  ble.notify(MAT_UUIDS.batteryCharacteristic, 'DA==');

  expect(connection.store.getState().batteryPct).toBe(12);
});

it.each([
  ['missing', null],
  ['over 100', '/w=='],
])('connects when the battery level is %s', async (_name, batteryBase64) => {
  ble.device.batteryBase64 = batteryBase64;

  await connectMat(connection);

  expect(connection.store.getState()).toMatchObject({ status: 'connected', batteryPct: null });
});

it('reads the signal strength', async () => {
  await connectMat(connection);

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
  ble.native.discoverAllServicesAndCharacteristicsForDevice.mockReturnValue(new Promise(() => {}));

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

it('does not pass Android an id that is not a MAC address', async () => {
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
  await connectMat(connection);
  const statuses = collectStatusChanges();

  connection.disconnect();
  await flushPromises();

  expect(statuses).toEqual(['disconnected']);
  expect(ble.device.isConnected).toBe(false);
});
