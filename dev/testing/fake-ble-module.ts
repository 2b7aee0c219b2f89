import { DeviceEventEmitter, NativeModules } from 'react-native';

import { MAT_UUIDS } from '@/constants/mat';
import { encodePacket } from '@/dev/mat/encode-packet';
import type { MatEvent } from '@/lib/mat/packet';

export const FAKE_MAT = { id: 'C4:7F:51:0A:2F:4A', name: 'Mat 2F4A' };

/** The codes of `BleErrorCode`. Importing it here would load the library before its fake. */
const ERROR_CODES = { cancelled: 2, notConnected: 205, notFound: 404 } as const;

type NativeError = { errorCode: number; androidErrorCode?: number };
type Monitor = { uuid: string; reject(error: Error): void };

// react-native-ble-plx reads its native module once, on import, so import this file before it.
const nativeModule = {};
NativeModules.BlePlx = nativeModule;

function createRejection(error: NativeError): Error {
  return new Error(JSON.stringify(error));
}

export type FakeBle = ReturnType<typeof installFakeBleModule>;

/** Fakes the native side of react-native-ble-plx, so that its JavaScript runs unchanged. */
export function installFakeBleModule() {
  const monitors = new Map<string, Monitor>();
  let rejectPendingConnect: ((error: Error) => void) | undefined;

  const device = {
    state: 'PoweredOn',
    isConnected: false,
    /** How the next attempts end. Once it is empty, they succeed. */
    connectOutcomes: [] as (NativeError | 'pending')[],
    characteristicUuids: [MAT_UUIDS.eventCharacteristic],
    /** Null for a mat without the Battery Service. */
    batteryBase64: 'Vw==' as string | null,
  };

  function emitDisconnection(): void {
    DeviceEventEmitter.emit('DisconnectionEvent', [null, { id: FAKE_MAT.id }]);
  }

  function getTransactionIds(uuid: string): string[] {
    return [...monitors].filter(([, monitor]) => monitor.uuid === uuid).map(([id]) => id);
  }

  function endMonitor(transactionId: string, errorCode: number): void {
    monitors.get(transactionId)?.reject(createRejection({ errorCode }));
    monitors.delete(transactionId);
  }

  function notify(uuid: string, value: string | null): void {
    for (const transactionId of getTransactionIds(uuid)) {
      DeviceEventEmitter.emit('ReadEvent', [null, { value }, transactionId]);
    }
  }

  const native = {
    StateChangeEvent: 'StateChangeEvent',
    ScanEvent: 'ScanEvent',
    ReadEvent: 'ReadEvent',
    DisconnectionEvent: 'DisconnectionEvent',
    addListener: jest.fn(),
    removeListeners: jest.fn(),
    createClient: jest.fn(),
    state: async () => device.state,
    startDeviceScan: jest.fn(async () => {}),
    stopDeviceScan: jest.fn(async () => {}),
    isDeviceConnected: async () => device.isConnected,
    connectToDevice: jest.fn(async (id: string) => {
      const outcome = device.connectOutcomes.shift();
      if (outcome === 'pending') await new Promise((_, reject) => (rejectPendingConnect = reject));
      else if (outcome) {
        // A failed attempt also emits a disconnect event.
        emitDisconnection();
        throw createRejection(outcome);
      }
      device.isConnected = true;
      return { id };
    }),
    async cancelDeviceConnection(id: string) {
      rejectPendingConnect?.(createRejection({ errorCode: ERROR_CODES.cancelled }));
      if (!device.isConnected) throw createRejection({ errorCode: ERROR_CODES.notConnected });
      device.isConnected = false;
      emitDisconnection();
      return { id };
    },
    discoverAllServicesAndCharacteristicsForDevice: jest.fn(async (id: string) => ({ id })),
    servicesForDevice: async () => [{ uuid: MAT_UUIDS.service }],
    characteristicsForDevice: async () => device.characteristicUuids.map((uuid) => ({ uuid })),
    async readCharacteristicForDevice() {
      if (device.batteryBase64 === null) throw createRejection({ errorCode: ERROR_CODES.notFound });
      return { value: device.batteryBase64 };
    },
    monitorCharacteristicForDevice(_id: string, _service: string, uuid: string, id: string) {
      return new Promise((_, reject) => {
        monitors.set(id, { uuid, reject });
        const isMissing = uuid === MAT_UUIDS.batteryCharacteristic && device.batteryBase64 === null;
        if (isMissing) endMonitor(id, ERROR_CODES.notFound);
      });
    },
    // Cancellation is asynchronous, so values can still arrive after `remove()`.
    async cancelTransaction(transactionId: string) {
      await Promise.resolve();
      endMonitor(transactionId, ERROR_CODES.cancelled);
    },
    requestConnectionPriorityForDevice: async (id: string) => ({ id }),
    readRSSIForDevice: async (id: string) => ({ id, rssi: -52 }),
  };
  Object.assign(nativeModule, native);

  return {
    native,
    device,
    emitDisconnection,
    notify,
    getEventMonitorCount: () => getTransactionIds(MAT_UUIDS.eventCharacteristic).length,
    sendEvent(type: MatEvent['type'], tick: number): void {
      const value = Buffer.from(encodePacket({ type, tick })).toString('base64');
      notify(MAT_UUIDS.eventCharacteristic, value);
    },
    emitMonitorError(errorCode: number): void {
      for (const transactionId of getTransactionIds(MAT_UUIDS.eventCharacteristic)) {
        DeviceEventEmitter.emit('ReadEvent', [JSON.stringify({ errorCode }), null, transactionId]);
      }
    },
    setState(state: string): void {
      device.state = state;
      DeviceEventEmitter.emit('StateChangeEvent', state);
    },
    advertise(fields: object = {}): void {
      DeviceEventEmitter.emit('ScanEvent', [null, { ...FAKE_MAT, rssi: -52, ...fields }]);
    },
    emitScanError(errorCode: number): void {
      DeviceEventEmitter.emit('ScanEvent', [JSON.stringify({ errorCode }), null]);
    },
  };
}
