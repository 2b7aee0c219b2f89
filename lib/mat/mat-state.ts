import type { StoreApi } from 'zustand';

import type { ContactEdge } from '@/lib/mat/contact-signal';
import type { RememberedMat } from '@/lib/mat/remembered-mats';
import type { BluetoothStatus, MatAdvertisement, ScanFailure } from '@/lib/mat/transport';

export type MatIdentity = { id: string; name: string };

type ConnectionState =
  | { status: 'disconnected'; mat: null }
  | { status: 'connecting' | 'connected' | 'lost'; mat: MatIdentity };

export type ScanStatus = 'idle' | 'scanning' | 'finished' | ScanFailure;

export type MatState = ConnectionState & {
  bluetooth: BluetoothStatus;
  isAppActive: boolean;
  /** True while the assessor's own Reconnect runs. Automatic attempts are not shown. */
  isReconnecting: boolean;
  batteryPct: number | null;
  /** Null until the first event of a connection, because the mat reports only changes. */
  isOnMat: boolean | null;
  contactEdges: readonly ContactEdge[];
  scanStatus: ScanStatus;
  /** In order of discovery, so that rows keep their position during a scan. */
  nearbyMats: readonly MatAdvertisement[];
  rememberedMats: readonly RememberedMat[];
  /** The mat to reconnect to automatically. Disconnecting on purpose clears it. */
  lastMatId: string | null;
};

export type MatStore = StoreApi<MatState>;

export const INITIAL_MAT_STATE: MatState = {
  status: 'disconnected',
  mat: null,
  bluetooth: 'pending',
  isAppActive: true,
  isReconnecting: false,
  batteryPct: null,
  isOnMat: null,
  contactEdges: [],
  scanStatus: 'idle',
  nearbyMats: [],
  rememberedMats: [],
  lastMatId: null,
};

export type BluetoothBlocker = Exclude<BluetoothStatus, 'pending' | 'ready'>;

/** Returns what makes measuring impossible on this device, if anything. */
export function getBluetoothBlocker({ bluetooth }: MatState): BluetoothBlocker | null {
  return bluetooth === 'pending' || bluetooth === 'ready' ? null : bluetooth;
}
