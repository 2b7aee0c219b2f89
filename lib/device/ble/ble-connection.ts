import {
  ConnectionPriority,
  State,
  type BleManager,
  type Characteristic,
  type Subscription,
} from 'react-native-ble-plx';

import { MAT_UUIDS } from '@/constants/mat';
import { cancelConnection, performHandshake } from '@/lib/device/ble/ble-handshake';
import { decodeBase64, decodeBatteryPct, normalizeRssiDbm } from '@/lib/device/ble/ble-values';
import type { ConnectionListener } from '@/lib/mat/transport';

export type BleConnection = {
  open(): Promise<void>;
  /** Resolves once the native connection or attempt is gone. Never rejects. */
  close(): Promise<void>;
  verify(): Promise<void>;
  readRssiDbm(): Promise<number | null>;
};

/**
 * One connection, used once. The library keeps calling removed listeners, so every callback
 * checks `phase`, and a closed connection cannot affect the next one.
 */
export function createBleConnection(
  manager: BleManager,
  matId: string,
  listener: ConnectionListener,
): BleConnection {
  let phase: 'opening' | 'open' | 'closed' = 'opening';
  let subscriptions: Subscription[] = [];
  let handshake: Promise<void> | undefined;
  let closing: Promise<void> | undefined;

  async function release(): Promise<void> {
    subscriptions.forEach((subscription) => subscription.remove());
    await Promise.allSettled([cancelConnection(manager, matId), handshake]);
  }

  function close(): Promise<void> {
    phase = 'closed';
    closing ??= release();
    return closing;
  }

  /** A disconnect event, a monitor error and a state change can each come alone or together. */
  function handleLoss(): void {
    if (phase !== 'open') return;
    void close();
    listener.onLost();
  }

  function handleBattery(characteristic: Characteristic | null): void {
    const batteryPct = decodeBatteryPct(characteristic?.value);
    if (phase === 'open' && batteryPct !== null) listener.onBattery(batteryPct);
  }

  function subscribe(): Subscription[] {
    return [
      manager.onDeviceDisconnected(matId, handleLoss),
      manager.onStateChange((state) => {
        if (state !== State.PoweredOn) handleLoss();
      }),
      // Never read this characteristic: iOS discards notifications while a read is pending.
      manager.monitorCharacteristicForDevice(
        matId,
        MAT_UUIDS.service,
        MAT_UUIDS.eventCharacteristic,
        (error, characteristic) => {
          if (error) return handleLoss();
          if (phase === 'open' && characteristic?.value) {
            listener.onPacket(decodeBase64(characteristic.value));
          }
        },
      ),
      // An error here only means that the mat does not notify its battery level.
      manager.monitorCharacteristicForDevice(
        matId,
        MAT_UUIDS.batteryService,
        MAT_UUIDS.batteryCharacteristic,
        (_error, characteristic) => handleBattery(characteristic),
      ),
    ];
  }

  async function open(): Promise<void> {
    handshake = performHandshake(manager, matId, () => phase === 'closed');
    await handshake;
    if (phase === 'closed') throw new Error(`Connection to ${matId} was cancelled`);

    phase = 'open';
    subscriptions = subscribe();

    // Measuring works without the battery level and at any priority, so both may fail.
    void Promise.allSettled([
      manager
        .readCharacteristicForDevice(
          matId,
          MAT_UUIDS.batteryService,
          MAT_UUIDS.batteryCharacteristic,
        )
        .then(handleBattery),
      manager.requestConnectionPriorityForDevice(matId, ConnectionPriority.High),
    ]);
  }

  async function verify(): Promise<void> {
    if (phase !== 'open') return;
    // The check rejects when the platform no longer knows the device.
    const isConnected = await manager.isDeviceConnected(matId).catch(() => false);
    if (!isConnected) handleLoss();
  }

  async function readRssiDbm(): Promise<number | null> {
    if (phase !== 'open') return null;
    // A failed read leaves the signal unknown. The subscriptions report a lost connection.
    const device = await manager.readRSSIForDevice(matId).catch(() => null);
    return normalizeRssiDbm(device?.rssi ?? null);
  }

  return { open, close, verify, readRssiDbm };
}
