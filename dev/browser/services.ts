import { showToast } from '@/components/ui';
import { BrowserDatePicker } from '@/dev/browser/date-picker';
import { waitForFileLocks } from '@/dev/browser/file-locks';
import { browserFiles, createObjectFile } from '@/dev/browser/files';
import { createDeviceServices } from '@/lib/device/services';
import { databaseFiles } from '@/lib/device/sqlite';
import type { MatTransport } from '@/lib/mat/transport';
import type { DatabaseFiles, KeyValueStorage, PdfRenderer, Services } from '@/lib/services';

const API_URL = resolvePageUrl(process.env.EXPO_PUBLIC_API_URL, 8000);
const PRINT_URL = resolvePageUrl(process.env.EXPO_PUBLIC_PRINT_URL, 8001);

function resolvePageUrl(configuredUrl: string | undefined, defaultPort: number): string {
  return configuredUrl
    ? new URL(configuredUrl, location.href).href
    : `http://${location.hostname}:${defaultPort}`;
}

const keychain: KeyValueStorage = {
  getItem: async (key) => localStorage.getItem(`keychain.${key}`),
  setItem: async (key, value) => localStorage.setItem(`keychain.${key}`, value),
  removeItem: async (key) => localStorage.removeItem(`keychain.${key}`),
};

/** Awaited once: after the first open, this page holds the locks itself. */
let fileLocksReleased: Promise<void> | undefined;

/** The browser's file system has no shared memory, so WAL, as on a phone, needs an exclusive lock. */
const browserDatabaseFiles: DatabaseFiles = {
  ...databaseFiles,
  async open(fileName) {
    await (fileLocksReleased ??= waitForFileLocks());
    const driver = await databaseFiles.open(fileName);
    await driver.execute('PRAGMA locking_mode = EXCLUSIVE');
    return driver;
  },
};

const pdfRenderer: PdfRenderer = {
  async renderPdf(html, fileName) {
    const response = await fetch(PRINT_URL, {
      method: 'POST',
      headers: { 'Content-Type': 'text/html' },
      body: html,
    });
    if (!response.ok) throw new Error(`Print service returned status=${response.status}`);
    return createObjectFile(await response.blob(), fileName);
  },
};

async function describeSettingsLink(): Promise<void> {
  showToast({ tone: 'caution', message: 'On a phone, this opens the device settings.' });
}

/** Replaces the device services that a browser lacks. */
export function createBrowserServices(matTransport: MatTransport): Services {
  return {
    ...createDeviceServices(API_URL, matTransport),
    databaseFiles: browserDatabaseFiles,
    secureStorage: keychain,
    files: browserFiles,
    pdfRenderer,
    DatePicker: BrowserDatePicker,
    systemSettings: {
      openAppSettings: describeSettingsLink,
      openBluetoothSettings: describeSettingsLink,
      openLocationSettings: describeSettingsLink,
    },
  };
}
