import { BleErrorCode, ScanMode, type BleManager, type Device } from 'react-native-ble-plx';

import { MAT_UUIDS } from '@/constants/mat';
import { decodeBatteryPct, normalizeRssiDbm } from '@/lib/device/ble/ble-values';
import type { MatAdvertisement, ScanFailure, ScanListener } from '@/lib/mat/transport';
import type { Unsubscribe } from '@/lib/services';

// Without these, Android scans in low-power mode and iOS reports each mat only once.
const SCAN_OPTIONS = { allowDuplicates: true, scanMode: ScanMode.LowLatency };

function toAdvertisement(device: Device): MatAdvertisement {
  return {
    id: device.id,
    name: device.localName || device.name || null,
    rssiDbm: normalizeRssiDbm(device.rssi),
    batteryPct: decodeBatteryPct(device.serviceData?.[MAT_UUIDS.batteryService]),
  };
}

/** Stop one scan before starting the next: the library keeps only the last scan's listener. */
export function startBleScan(manager: BleManager, listener: ScanListener): Unsubscribe {
  let isStopped = false;

  function stop(): void {
    if (isStopped) return;
    isStopped = true;
    manager.stopDeviceScan().catch((error) => console.warn('stopDeviceScan failed', error));
  }

  function reportFailure(failure: ScanFailure): void {
    if (isStopped) return;
    stop();
    listener.onFailure(failure);
  }

  manager
    .startDeviceScan([MAT_UUIDS.service], SCAN_OPTIONS, (error, device) => {
      if (error) {
        reportFailure(
          error.errorCode === BleErrorCode.LocationServicesDisabled ? 'locationOff' : 'failed',
        );
      } else if (device) {
        listener.onAdvertisement(toAdvertisement(device));
      }
    })
    .catch(() => reportFailure('failed'));

  return stop;
}
