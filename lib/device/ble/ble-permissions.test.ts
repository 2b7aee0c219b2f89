import { flushPromises, mockAndroid, startBleConnection } from '@/dev/testing/ble-connection';
import type { FakeBle } from '@/dev/testing/fake-ble-module';

import { State } from 'react-native-ble-plx';

import type { MatConnection } from '@/lib/mat/mat-connection';

let ble: FakeBle;
let connection: MatConnection;
let stop: () => Promise<void>;

beforeEach(() => {
  ({ ble, connection, stop } = startBleConnection());
});

afterEach(() => stop());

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

  expect(connection.store.getState().bluetooth).toBe(expected);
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

  expect(connection.store.getState().bluetooth).toBe('denied');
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

  expect(connection.store.getState().bluetooth).toBe('ready');
});
