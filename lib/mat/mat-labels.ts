import { LOW_BATTERY_PCT, MIN_RSSI_DBM } from '@/constants/mat';
import { formatShortDate } from '@/lib/format/dates';
import { formatCount } from '@/lib/format/text';
import type { MatState } from '@/lib/mat/mat-state';
import type { RememberedMat } from '@/lib/mat/remembered-mats';
import type { MatAdvertisement } from '@/lib/mat/transport';

export type SignalStrength = { label: string; barCount: number };

/** `lastSeen` is set when the level is a remembered one. */
export type BatteryReading = { batteryPct: number | null; lastSeen?: string };

/** Without a name, the end of the id tells two mats apart. */
export function getMatName({ id, name }: Pick<MatAdvertisement, 'id' | 'name'>): string {
  return name ?? `Mat ${id.replace(/[:-]/g, '').slice(-4).toUpperCase()}`;
}

export function getSignalStrength(rssiDbm: number | null): SignalStrength {
  if (rssiDbm === null) return { label: 'Unknown', barCount: 0 };
  if (rssiDbm >= MIN_RSSI_DBM.strong) return { label: 'Strong', barCount: 3 };
  if (rssiDbm >= MIN_RSSI_DBM.good) return { label: 'Good', barCount: 2 };
  return { label: 'Weak', barCount: 1 };
}

export function isBatteryLow(batteryPct: number | null): boolean {
  return batteryPct !== null && batteryPct <= LOW_BATTERY_PCT;
}

/** Advertising the battery level is optional, so the last known level stands in for it. */
export function getBatteryReading(
  mat: MatAdvertisement,
  rememberedMats: readonly RememberedMat[],
): BatteryReading {
  if (mat.batteryPct !== null) return { batteryPct: mat.batteryPct };

  const remembered = rememberedMats.find(({ id }) => id === mat.id);
  return { batteryPct: remembered?.batteryPct ?? null, lastSeen: remembered?.lastSeen };
}

/** "64 %", "12 % · Low", "64 % on 8 Jan" or "Unknown" */
export function formatBattery({ batteryPct, lastSeen }: BatteryReading): string {
  if (batteryPct === null) return 'Unknown';

  const level = lastSeen ? `${batteryPct} % on ${formatShortDate(lastSeen)}` : `${batteryPct} %`;
  return isBatteryLow(batteryPct) ? `${level} · Low` : level;
}

/** The subtitle of the mat screens. */
export function formatMatSummary({ bluetooth, status, mat, nearbyMats }: MatState): string {
  if (bluetooth !== 'ready') return 'Not connected';

  const matIds = new Set(nearbyMats.map(({ id }) => id));
  if (status === 'connected') matIds.add(mat.id);
  if (status === 'lost') matIds.delete(mat.id);
  const found = matIds.size === 0 ? 'Not connected' : `${formatCount(matIds.size, 'mat')} found`;
  return `Bluetooth on · ${found}`;
}
