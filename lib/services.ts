import type { AxiosRequestConfig } from 'axios';
import type { ComponentType, ReactNode } from 'react';

import type { Theme } from '@/constants/theme';
import type { SqlDriver } from '@/lib/database/driver';
import type { MatTransport } from '@/lib/mat/transport';

export type Unsubscribe = () => void;

export type KeyValueStorage = {
  getItem(key: string): Promise<string | null>;
  setItem(key: string, value: string): Promise<void>;
  removeItem(key: string): Promise<void>;
};

export type DatabaseFiles = {
  open(fileName: string): Promise<SqlDriver>;
  /** The file must be closed. */
  remove(fileName: string): Promise<void>;
};

export type ServerConnection = {
  url: string;
  httpAdapter: AxiosRequestConfig['adapter'];
  openWebSocket(url: string): WebSocket;
};

export type NetworkMonitor = {
  subscribe(listener: (isConnected: boolean) => void): Unsubscribe;
};

export type HapticEvent = 'selection' | 'landing' | 'warning' | 'success' | 'error';

export type Haptics = {
  play(event: HapticEvent): void;
};

export type Speech = {
  /** Interrupts the current utterance, so that speech never lags behind the jumps. */
  speak(text: string): void;
  stop(): void;
};

export type KeepAwake = {
  /** Keeps the screen on until the returned function is called. */
  activate(): Unsubscribe;
};

export type SplashScreen = {
  hide(): void;
};

export type SystemSettings = {
  openAppSettings(): Promise<void>;
  openBluetoothSettings(): Promise<void>;
  openLocationSettings(): Promise<void>;
};

export type DatePickerProps = {
  label: string;
  /** Calendar date, YYYY-MM-DD. */
  value: string | null;
  theme: Theme;
  onChange(value: string): void;
  onError(error: Error): void;
  /** Renders the control that opens the picker. */
  children(openPicker: () => void): ReactNode;
};

export type LocalFile = {
  uri: string;
  name: string;
  mimeType: string;
};

export type PickedFile = {
  name: string;
  byteCount: number;
  readBytes(): Promise<Uint8Array>;
};

export type Files = {
  /** Resolves to null when the assessor cancels. */
  pickFile(mimeTypes: string[]): Promise<PickedFile | null>;
  /** Writes UTF-8 text to the cache directory, one chunk at a time. */
  writeTextFile(name: string, mimeType: string, chunks: AsyncIterable<string>): Promise<LocalFile>;
  /** Opens the share sheet. Cancelling resolves like success. */
  shareFile(file: LocalFile): Promise<void>;
  appendToForm(form: FormData, fieldName: string, file: LocalFile): Promise<void>;
  /** Reads a bundled asset, given the value of its import. */
  readAssetBase64(assetModule: number): Promise<string>;
  /** Removes every picked file, written text file and rendered PDF. */
  removeCachedFiles(): Promise<void>;
};

export type PdfRenderer = {
  /** Renders a complete HTML document to an A4 file. */
  renderPdf(html: string, fileName: string): Promise<LocalFile>;
};

/** Everything that the app needs from the device. An entry point supplies it. */
export type Services = {
  server: ServerConnection;
  databaseFiles: DatabaseFiles;
  storage: KeyValueStorage;
  secureStorage: KeyValueStorage;
  network: NetworkMonitor;
  matTransport: MatTransport;
  haptics: Haptics;
  speech: Speech;
  keepAwake: KeepAwake;
  splashScreen: SplashScreen;
  systemSettings: SystemSettings;
  files: Files;
  pdfRenderer: PdfRenderer;
  DatePicker: ComponentType<DatePickerProps>;
  /** BCP 47 tag for number formats. */
  locale: string;
  appVersion: string;
  createId(): string;
};
