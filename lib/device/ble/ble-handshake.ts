import { Platform } from 'react-native';
import { BleError, BleErrorCode, type BleManager } from 'react-native-ble-plx';

import { MAT_UUIDS } from '@/constants/mat';

const CONNECT_TIMEOUT_MS = 10_000;
/** The library's own timeout does not cover service discovery. */
export const HANDSHAKE_TIMEOUT_MS = 15_000;
export const RETRY_DELAY_MS = 750;
const MAX_ATTEMPT_COUNT = 3;
const MAC_ADDRESS_PATTERN = /^([0-9A-F]{2}:){5}[0-9A-F]{2}$/;

/** Android's GATT error 133 arrives as DeviceDisconnected, and a retry often succeeds. */
const TRANSIENT_ERROR_CODES = [
  BleErrorCode.DeviceConnectionFailed,
  BleErrorCode.DeviceDisconnected,
  BleErrorCode.DeviceAlreadyConnected,
];

/** Android passes the id to the platform unchecked, where anything but a MAC address throws. */
export function isValidDeviceId(matId: string): boolean {
  return Platform.OS !== 'android' || MAC_ADDRESS_PATTERN.test(matId);
}

export async function cancelConnection(manager: BleManager, matId: string): Promise<void> {
  try {
    await manager.cancelDeviceConnection(matId);
  } catch {
    // The library rejects when there is no connection, which is the intended outcome.
  }
}

async function connectAndDiscover(manager: BleManager, matId: string): Promise<void> {
  await manager.connectToDevice(matId, { timeout: CONNECT_TIMEOUT_MS });
  await manager.discoverAllServicesAndCharacteristicsForDevice(matId);

  const characteristics = await manager.characteristicsForDevice(matId, MAT_UUIDS.service);
  if (!characteristics.some(({ uuid }) => uuid === MAT_UUIDS.eventCharacteristic)) {
    throw new Error(`Device ${matId} lacks characteristic ${MAT_UUIDS.eventCharacteristic}`);
  }
}

function applyHandshakeTimeout(handshake: Promise<void>): Promise<void> {
  return new Promise((resolve, reject) => {
    const timer = setTimeout(
      () => reject(new Error(`Handshake exceeded ${HANDSHAKE_TIMEOUT_MS} ms`)),
      HANDSHAKE_TIMEOUT_MS,
    );
    handshake.then(resolve, reject).finally(() => clearTimeout(timer));
  });
}

/** Connects and discovers the mat's services. When it rejects, no connection is left open. */
export async function performHandshake(
  manager: BleManager,
  matId: string,
  isCancelled: () => boolean,
): Promise<void> {
  // Android reports its timeout as OperationCancelled, so only `isCancelled` proves a cancellation.
  for (let attemptNumber = 1; !isCancelled(); attemptNumber += 1) {
    try {
      await applyHandshakeTimeout(connectAndDiscover(manager, matId));
      if (!isCancelled()) return;
      await cancelConnection(manager, matId);
    } catch (error) {
      await cancelConnection(manager, matId);
      const isTransient =
        error instanceof BleError && TRANSIENT_ERROR_CODES.includes(error.errorCode);
      if (!isTransient || attemptNumber === MAX_ATTEMPT_COUNT) throw error;
      await new Promise((resolve) => setTimeout(resolve, RETRY_DELAY_MS));
    }
  }
  throw new Error(`Connection to ${matId} was cancelled`);
}
