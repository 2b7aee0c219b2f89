import { expect, type BrowserContext, type Page } from '@playwright/test';

import type { Login } from '@/dev/backend';
import { rememberSimulatedMat } from '@/dev/mat/remember-simulated-mat';
import type { KeyValueStorage } from '@/lib/services';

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
  await page.addInitScript(overrideNavigatorOnLine);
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
      await rememberSimulatedMat(createPageStorage(page));
      await page.reload();
    },

    async setOffline(isOffline) {
      appServer.setOffline(isOffline);
      await page.evaluate(setNavigatorOffline, isOffline);
    },
  };
}

/** The storage that the app in `page` uses for AsyncStorage. */
export function createPageStorage(page: Page): KeyValueStorage {
  return {
    getItem: (key) => page.evaluate((name) => localStorage.getItem(name), key),
    setItem: (key, value) =>
      page.evaluate((item) => localStorage.setItem(item.key, item.value), { key, value }),
    removeItem: (key) => page.evaluate((name) => localStorage.removeItem(name), key),
  };
}

/** Runs in the page. Playwright's own offline mode would also block a reload of the app. */
function overrideNavigatorOnLine(): void {
  Object.defineProperty(navigator, 'onLine', {
    get: () => sessionStorage.getItem('isOffline') !== 'true',
  });
}

/** Runs in the page. */
function setNavigatorOffline(isOffline: boolean): void {
  sessionStorage.setItem('isOffline', String(isOffline));
  dispatchEvent(new Event(isOffline ? 'offline' : 'online'));
}
