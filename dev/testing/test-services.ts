import { randomUUID } from 'node:crypto';

import { createInMemoryServer } from '@/dev/in-memory-server';
import { createSimulatedMat } from '@/dev/mat/simulated-mat';
import { createMemoryDriver } from '@/dev/testing/memory-driver';
import { createMemoryStorage } from '@/dev/testing/memory-storage';
import type { SqlDriver } from '@/lib/database/driver';
import type { DatabaseFiles, DatePickerProps, LocalFile, Services } from '@/lib/services';

export type TestServices = ReturnType<typeof createTestServices>;

/** Stand-ins whose functions are Jest mocks. Render them twice to simulate a restart. */
export function createTestServices(server = createInMemoryServer()) {
  /** The content of each written file by URI: text, or the HTML of a PDF. */
  const fileContents = new Map<string, string>();

  function storeFile(name: string, mimeType: string, content: string): LocalFile {
    const uri = `file:///cache/${name}`;
    fileContents.set(uri, content);
    return { uri, name, mimeType };
  }

  const services = {
    server: server.connection,
    databaseFiles: createMemoryDatabaseFiles(),
    storage: createMemoryStorage(),
    secureStorage: createMemoryStorage(),
    network: { subscribe: jest.fn(() => jest.fn()) },
    matTransport: createSimulatedMat(),
    haptics: { play: jest.fn() },
    speech: { speak: jest.fn(), stop: jest.fn() },
    keepAwake: { activate: jest.fn(() => jest.fn()) },
    splashScreen: { hide: jest.fn() },
    systemSettings: {
      openAppSettings: jest.fn(async () => {}),
      openBluetoothSettings: jest.fn(async () => {}),
      openLocationSettings: jest.fn(async () => {}),
    },
    files: {
      pickFile: jest.fn().mockResolvedValue(null),
      async writeTextFile(name, mimeType, chunks) {
        let text = '';
        for await (const chunk of chunks) text += chunk;
        return storeFile(name, mimeType, text);
      },
      shareFile: jest.fn().mockResolvedValue(undefined),
      appendToForm: async (form, fieldName, file) => form.append(fieldName, file.uri),
      readAssetBase64: async () => '',
      removeCachedFiles: async () => fileContents.clear(),
    },
    pdfRenderer: {
      renderPdf: async (html, fileName) => storeFile(fileName, 'application/pdf', html),
    },
    DatePicker: ({ children, onChange }: DatePickerProps) => children(() => onChange('2003-03-14')),
    locale: 'en-GB',
    appVersion: '1.0.0',
    createId: randomUUID,
  } satisfies Services;

  return { ...services, fileContents };
}

function createMemoryDatabaseFiles(): DatabaseFiles & { listFileNames(): string[] } {
  const drivers = new Map<string, SqlDriver>();
  return {
    async open(fileName) {
      const driver = drivers.get(fileName) ?? (await createMemoryDriver());
      drivers.set(fileName, driver);
      return driver;
    },
    remove: async (fileName) => void drivers.delete(fileName),
    listFileNames: () => [...drivers.keys()],
  };
}
