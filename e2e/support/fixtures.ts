import { test as base, expect } from '@playwright/test';

import { createVerifiedAccount, startTestBackend, type Account, type Backend } from '@/dev/backend';
import { findFreePort } from '@/dev/backend/ports';
import { startPrintService } from '@/dev/print-service';
import { seedAccounts } from '@/dev/seed/seed-accounts';
import { TEST_LOGINS } from '@/dev/seed/test-logins';
import type { Settings } from '@/lib/settings';

import { startAppServer } from './app-server';
import { openDevice, type Device, type SafeAreaInsets } from './device';
import type { MatDriver } from './mat-driver';

export type DeviceOptions = { safeAreaInsets: SafeAreaInsets; theme: Settings['theme'] };

type TestFixtures = DeviceOptions & {
  /** Opens the app on another device, signed out. */
  createDevice(): Promise<Device>;
  /** The default device. `page` and `mat` belong to it. */
  device: Device;
  mat: MatDriver;
  /** A new verified account without data. No device is signed in to it. */
  account: Account;
  /** `device`, signed in as the first test login, with fresh seed data. */
  seededDevice: Device;
};

type WorkerFixtures = {
  /** Shared by a worker's tests, which run one at a time. */
  backend: Backend;
  printUrl: string;
};

export const test = base.extend<TestFixtures, WorkerFixtures>({
  safeAreaInsets: [{ top: 0, bottom: 0 }, { option: true }],
  theme: ['dark', { option: true }],

  backend: [
    async ({}, use) => {
      const backend = await startTestBackend();
      await use(backend);
      await backend.stop();
    },
    { scope: 'worker' },
  ],

  printUrl: [
    async ({}, use) => {
      const printService = await startPrintService(await findFreePort());
      await use(printService.url);
      await printService.stop();
    },
    { scope: 'worker' },
  ],

  createDevice: async ({ browser, backend, printUrl, safeAreaInsets, theme }, use) => {
    const uncaughtErrors: string[] = [];
    const cleanups: (() => Promise<void>)[] = [];

    await use(async () => {
      const appServer = await startAppServer(backend.apiUrl, printUrl);
      const context = await browser.newContext();
      await context.addInitScript(storeInitialTheme, theme);
      context.on('weberror', (event) => {
        uncaughtErrors.push(event.error().stack || event.error().message);
      });
      cleanups.push(async () => {
        await context.close();
        await appServer.stop();
      });
      return openDevice(context, appServer, safeAreaInsets);
    });

    for (const cleanup of cleanups) await cleanup();
    // The test may have stopped the API or SMTP.
    await Promise.all([backend.startApi(), backend.startSmtp()]);
    expect(uncaughtErrors, 'uncaught errors in the app').toEqual([]);
  },

  device: async ({ createDevice }, use) => use(await createDevice()),
  page: async ({ device }, use) => use(device.page),
  mat: async ({ device }, use) => use(device.mat),
  account: async ({ backend }, use) => use(await createVerifiedAccount(backend)),

  seededDevice: async ({ backend, device }, use) => {
    // An earlier test of this worker may have seeded and changed these accounts.
    await backend.query(
      `WITH deleted AS (DELETE FROM accounts WHERE email = ANY($1) RETURNING id)
       DELETE FROM records WHERE owner_id IN (SELECT id FROM deleted)`,
      [TEST_LOGINS.map(({ email }) => email)],
    );
    await seedAccounts(backend);
    await device.signIn(TEST_LOGINS[0]);
    await use(device);
  },
});

/** Runs in the page. */
function storeInitialTheme(theme: Settings['theme']): void {
  // A new page starts at about:blank, which has no storage.
  if (location.protocol === 'about:') return;
  localStorage.settings ??= JSON.stringify({ state: { theme }, version: 0 });
}

export { expect };
