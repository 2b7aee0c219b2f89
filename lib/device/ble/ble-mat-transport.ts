import { BleManager, State } from 'react-native-ble-plx';

import { createBleConnection, type BleConnection } from '@/lib/device/ble/ble-connection';
import { isValidDeviceId } from '@/lib/device/ble/ble-handshake';
import { hasBlePermissions, requestBlePermissions } from '@/lib/device/ble/ble-permissions';
import { startBleScan } from '@/lib/device/ble/ble-scan';
import type { BluetoothStatus, MatTransport } from '@/lib/mat/transport';
import type { Unsubscribe } from '@/lib/services';

const STATUS_BY_STATE: Record<State, BluetoothStatus> = {
  [State.Unknown]: 'pending',
  [State.Resetting]: 'pending',
  [State.PoweredOn]: 'ready',
  [State.PoweredOff]: 'off',
  [State.Unauthorized]: 'denied',
  [State.Unsupported]: 'unsupported',
};

export function createBleMatTransport(): MatTransport {
  let manager: BleManager | undefined;
  let connection: BleConnection | undefined;
  let stopScan: Unsubscribe | undefined;
  let pendingCleanup: Promise<unknown> = Promise.resolve();

  /** Lazy, because on iOS the constructor raises the permission prompt. Never destroyed. */
  function getManager(): BleManager {
    manager ??= new BleManager();
    return manager;
  }

  function disconnect(): void {
    pendingCleanup = Promise.all([pendingCleanup, connection?.close()]);
    connection = undefined;
  }

  return {
    async getBluetoothStatus() {
      // Android reports PoweredOn even without permission.
      if (!(await hasBlePermissions())) return 'denied';
      return STATUS_BY_STATE[await getManager().state()];
    },
    onBluetoothChange(listener) {
      const subscription = getManager().onStateChange(listener);
      return () => subscription.remove();
    },
    requestPermission: requestBlePermissions,
    startScan(listener) {
      stopScan?.();
      stopScan = startBleScan(getManager(), listener);
      return stopScan;
    },
    async connect(matId, listener) {
      disconnect();
      if (!isValidDeviceId(matId)) throw new Error(`matId "${matId}" is not a MAC address`);

      const newConnection = createBleConnection(getManager(), matId, listener);
      connection = newConnection;
      // A cancellation that is still under way would end the new connection to the same mat.
      await pendingCleanup;
      await newConnection.open();
    },
    disconnect,
    verifyConnection: async () => connection?.verify(),
    readRssiDbm: async () => (await connection?.readRssiDbm()) ?? null,
  };
}
