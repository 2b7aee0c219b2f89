import { FAKE_MAT, installFakeBleModule, type FakeBle } from '@/dev/testing/fake-ble-module';

import { PermissionsAndroid, Platform } from 'react-native';

import { createMemoryStorage } from '@/dev/testing/memory-storage';
import { createBleMatTransport } from '@/lib/device/ble/ble-mat-transport';
import { createMatConnection, type MatConnection } from '@/lib/mat/mat-connection';

type BleFixture = { ble: FakeBle; connection: MatConnection; stop(): Promise<void> };

/** Starts a connection over the real BLE transport and a fake native module, with fake timers. */
export function startBleConnection(): BleFixture {
  jest.useFakeTimers();
  const ble = installFakeBleModule();
  const connection = createMatConnection(createBleMatTransport(), createMemoryStorage());
  const stopConnection = connection.start();

  async function stop() {
    stopConnection();
    await flushPromises();
    jest.restoreAllMocks();
    jest.useRealTimers();
  }

  return { ble, connection, stop };
}

export function flushPromises(): Promise<void> {
  return jest.advanceTimersByTimeAsync(0);
}

export async function connectMat(connection: MatConnection): Promise<void> {
  await connection.activateBluetooth();
  await connection.connect(FAKE_MAT);
  await flushPromises();
}

export function mockAndroid(options: { apiLevel: number; isGranted: boolean }) {
  jest.replaceProperty(Platform, 'OS', 'android');
  jest.spyOn(Platform, 'Version', 'get').mockReturnValue(options.apiLevel);
  return {
    check: jest.spyOn(PermissionsAndroid, 'check').mockResolvedValue(options.isGranted),
    request: jest.spyOn(PermissionsAndroid, 'requestMultiple').mockImplementation(jest.fn()),
  };
}
