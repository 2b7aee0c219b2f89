const MAX_BATTERY_PCT = 100;
const RSSI_UNAVAILABLE = 127;

export function decodeBase64(value: string): Uint8Array {
  return Uint8Array.from(atob(value), (character) => character.charCodeAt(0));
}

/** Returns null for a missing value and for a level over 100. */
export function decodeBatteryPct(value: string | null | undefined): number | null {
  const batteryPct = value ? decodeBase64(value)[0] : undefined;
  return batteryPct === undefined || batteryPct > MAX_BATTERY_PCT ? null : batteryPct;
}

export function normalizeRssiDbm(rssi: number | null): number | null {
  return rssi === RSSI_UNAVAILABLE ? null : rssi;
}
