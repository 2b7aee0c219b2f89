/** Lower case, as react-native-ble-plx reports them. See docs/mat-protocol.md. */
export const MAT_UUIDS = {
  service: (
    process.env.EXPO_PUBLIC_MAT_SERVICE_UUID || '5a170001-6c3e-4b8f-9d52-7e1a0c4f2b96'
  ).toLowerCase(),
  eventCharacteristic: (
    process.env.EXPO_PUBLIC_MAT_EVENT_UUID || '5a170002-6c3e-4b8f-9d52-7e1a0c4f2b96'
  ).toLowerCase(),
  batteryService: '0000180f-0000-1000-8000-00805f9b34fb',
  batteryCharacteristic: '00002a19-0000-1000-8000-00805f9b34fb',
} as const;

export const LOW_BATTERY_PCT = 20;

/** The weakest signal that still counts as each level. Anything below is weak. */
export const MIN_RSSI_DBM = { strong: -60, good: -75 } as const;
