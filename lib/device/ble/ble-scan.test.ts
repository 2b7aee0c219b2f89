import { flushPromises, startBleConnection } from '@/dev/testing/ble-connection';
import { FAKE_MAT, type FakeBle } from '@/dev/testing/fake-ble-module';

import { BleErrorCode, ScanMode } from 'react-native-ble-plx';

import { MAT_UUIDS } from '@/constants/mat';
import type { MatConnection } from '@/lib/mat/mat-connection';

let ble: FakeBle;
let connection: MatConnection;
let stop: () => Promise<void>;

beforeEach(() => {
  ({ ble, connection, stop } = startBleConnection());
});

afterEach(() => stop());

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

  expect(connection.store.getState().nearbyMats).toMatchObject([expected]);
});

it('keeps a known name when a later result has none', async () => {
  connection.startScan();
  ble.advertise();

  await jest.advanceTimersByTimeAsync(1000);
  ble.advertise({ name: null, rssi: -70 });

  expect(connection.store.getState().nearbyMats).toMatchObject([
    { name: FAKE_MAT.name, rssiDbm: -70 },
  ]);
});

it.each([
  [BleErrorCode.LocationServicesDisabled, 'locationOff'],
  [BleErrorCode.ScanStartFailed, 'failed'],
])('reports scan error %i as %s, never as not found', async (errorCode, expected) => {
  connection.startScan();

  ble.emitScanError(errorCode);
  await jest.advanceTimersByTimeAsync(60_000);

  expect(connection.store.getState().scanStatus).toBe(expected);
});

it('reports a rejected scan start as a failure', async () => {
  ble.native.startDeviceScan.mockRejectedValue(new Error('BleManager not created'));

  connection.startScan();
  await flushPromises();

  expect(connection.store.getState().scanStatus).toBe('failed');
});

it('defers the sixth scan within 30 s and shows it as scanning', async () => {
  for (let index = 0; index < 6; index += 1) {
    connection.stopScan();
    connection.startScan();
    await jest.advanceTimersByTimeAsync(3000);
  }
  await jest.advanceTimersByTimeAsync(12_000);

  expect(ble.native.startDeviceScan).toHaveBeenCalledTimes(5);
  expect(connection.store.getState().scanStatus).toBe('scanning');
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
