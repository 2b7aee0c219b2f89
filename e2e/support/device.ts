import { expect, type BrowserContext, type Page, type Route } from '@playwright/test';

import type { Login } from '@/dev/backend';
import { rememberSimulatedMat } from '@/dev/mat/remember-simulated-mat';

import type { AppServer } from './app-server';
import { createMatDriver, type MatDriver } from './mat-driver';

export type SafeAreaInsets = { top: number; bottom: number };

type TabName = 'Athletes' | 'Team' | 'Mat' | 'Settings';

/** One phone: a browser context with its own storage, database and simulated mat. */
export type Device = {
  page: Page;
  mat: MatDriver;
  /** Fills in the sign-in screen and waits for the Athletes tab. */
  signIn(login: Pick<Login, 'email' | 'password'>): Promise<void>;
  openTab(name: TabName): Promise<void>;
  /** Restarts the app with the simulated mat remembered, so that it connects by itself. */
  connectMat(): Promise<void>;
  /** Cuts or restores the network. `page.reload()` and printing work either way. */
  setOffline(isOffline: boolean): Promise<void>;
};

export async function openDevice(
  context: BrowserContext,
  appServer: AppServer,
  safeAreaInsets: SafeAreaInsets,
): Promise<Device> {
  const page = await context.newPage();
  const session = await context.newCDPSession(page);
  await session.send('Emulation.setSafeAreaInsetsOverride', { insets: safeAreaInsets });
  await page.goto(`${appServer.url}/?controls=off`);

  const getTab = (name: TabName) => page.getByRole('tab', { name });

  return {
    page,
    mat: createMatDriver(page),

    async signIn({ email, password }) {
      await page.getByRole('textbox', { name: 'E-mail' }).fill(email);
      await page.getByRole('textbox', { name: 'Password' }).fill(password);
      await page.getByRole('button', { name: 'Sign in', exact: true }).click();
      await expect(getTab('Athletes')).toBeVisible();
    },

    openTab: (name) => getTab(name).click(),

    async connectMat() {
      await rememberSimulatedMat({
        getItem: (key) => page.evaluate((name) => localStorage.getItem(name), key),
        setItem: (key, value) =>
          page.evaluate((item) => localStorage.setItem(item.key, item.value), { key, value }),
        removeItem: (key) => page.evaluate((name) => localStorage.removeItem(name), key),
      });
      await page.reload();
    },

    async setOffline(isOffline) {
      appServer.setWebSocketsAllowed(!isOffline);
      if (isOffline) await context.route(isOnDeviceUrl, fulfillOutsideBrowser);
      await context.setOffline(isOffline);
      if (!isOffline) await context.unroute(isOnDeviceUrl, fulfillOutsideBrowser);
    },
  };
}

/** On a phone, the bundle and the PDF renderer need no network. */
function isOnDeviceUrl(url: URL): boolean {
  return !url.pathname.startsWith('/api/');
}

async function fulfillOutsideBrowser(route: Route): Promise<void> {
  await route.fulfill({ response: await route.fetch() });
}
