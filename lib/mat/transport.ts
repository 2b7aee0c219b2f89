import type { Unsubscribe } from '@/lib/services';

/** `pending` lasts while the radio starts or the permission prompt is unanswered. */
export type BluetoothStatus = 'pending' | 'ready' | 'off' | 'denied' | 'unsupported';

export type MatAdvertisement = {
  /** Valid on this device only: a MAC address on Android, a per-phone UUID on iOS. */
  id: string;
  name: string | null;
  rssiDbm: number | null;
  batteryPct: number | null;
};

export type ScanFailure = 'locationOff' | 'failed';

export type ScanListener = {
  onAdvertisement(advertisement: MatAdvertisement): void;
  /** The scan has ended when this is called. */
  onFailure(failure: ScanFailure): void;
};

export type ConnectionListener = {
  onPacket(packet: Uint8Array): void;
  onBattery(batteryPct: number): void;
  /** Called at most once, only after `connect` resolved, and never because of `disconnect`. */
  onLost(): void;
};

/** The radio link to one mat at a time. */
export type MatTransport = {
  /** On iOS, the first call of any method raises the permission prompt. */
  getBluetoothStatus(): Promise<BluetoothStatus>;
  /** Calls `listener` whenever `getBluetoothStatus` may have a new result. */
  onBluetoothChange(listener: () => void): Unsubscribe;
  /** Raises the permission prompt if the platform still allows it. */
  requestPermission(): Promise<void>;
  /** Scans until the returned function is called. */
  startScan(listener: ScanListener): Unsubscribe;
  /** Replaces any connection or attempt, and resolves once packets are being delivered. */
  connect(matId: string, listener: ConnectionListener): Promise<void>;
  /** Ends the connection, or makes a pending `connect` reject. */
  disconnect(): void;
  /** Reports through `onLost` a connection that ended while the app was suspended. */
  verifyConnection(): Promise<void>;
  /** Resolves to null when the signal strength is unknown. */
  readRssiDbm(): Promise<number | null>;
};
