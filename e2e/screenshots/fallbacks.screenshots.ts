import type { Page } from '@playwright/test';

import type { DatabaseMode } from '@/dev/database-switch';
import { getAthleteRow, getButton } from '@/e2e/support/form-steps';
import { startSession } from '@/e2e/support/recording-steps';

import { expect, getLoadingRows, test as base } from './fixtures';

type FallbackFixtures = {
  /** Captures NAME-loading and NAME-error of the screen that `openScreen` opens, then retries. */
  captureFallbacks(name: string, openScreen: () => Promise<void>): Promise<void>;
};

const test = base.extend<FallbackFixtures>({
  captureFallbacks: async ({ page, captureScreen }, provide) => {
    await provide(async (name, openScreen) => {
      await setDatabaseMode(page, 'stalled');
      await openScreen();
      await expect(getLoadingRows(page).first()).toBeVisible();
      await captureScreen(`${name}-loading`);

      await setDatabaseMode(page, 'failing');
      await expect(getButton(page, 'Try again').first()).toBeVisible();
      await captureScreen(`${name}-error`);

      await setDatabaseMode(page, 'normal');
      await getButton(page, 'Try again').first().click();
      await expect(getButton(page, 'Try again')).toHaveCount(0);
    });
  },
});

async function setDatabaseMode(page: Page, mode: DatabaseMode): Promise<void> {
  await page.evaluate(`databaseSwitch.setState({ mode: '${mode}' })`);
}

test.beforeEach(async ({ seededDevice: { page } }) => {
  await expect(page.getByRole('button', { name: /^Alba Ferrer,.*latest CMJ/ })).toBeVisible();
});

test('from the list to a report', async ({ page, captureFallbacks }) => {
  await captureFallbacks('athlete-detail', () => getAthleteRow(page, 'Idris Bello').click());

  const sessionRow = page.getByRole('button', { name: /^Smart session, / }).first();
  await sessionRow.waitFor();
  await captureFallbacks('result', () => sessionRow.click());

  await getButton(page, 'Open report').waitFor();
  await captureFallbacks('report', () => getButton(page, 'Open report').click());
});

test('tabs and backup lists', async ({ device, page, captureScreen, captureFallbacks }) => {
  await setDatabaseMode(page, 'failing');
  await page.getByRole('radio', { name: /^Owned/ }).click();
  await expect(page.getByText('The athletes didn’t load')).toBeVisible();
  await captureScreen('athletes-error');

  await captureFallbacks('team', () => device.openTab('Team'));
  await captureFallbacks('backup', () => device.openTab('Settings'));

  const conflictsRow = page.getByRole('button', { name: 'Conflicts' });
  await conflictsRow.waitFor();
  await captureFallbacks('conflicts', () => conflictsRow.click());
});

test('a session on failing storage', async ({
  device,
  page,
  mat,
  captureScreen,
  captureFallbacks,
}) => {
  await device.connectMat();
  await getAthleteRow(page, 'Alba Ferrer').click();
  await startSession(page, 'Manual');
  await mat.jump({ heightCm: 34.2 });
  await getButton(page, 'Back').click();
  await page.getByRole('button', { name: 'Continue later' }).click();
  await getButton(page, 'Resume').waitFor();
  await captureFallbacks('session', () => getButton(page, 'Resume').click());

  await getButton(page, 'Pause').waitFor();
  await setDatabaseMode(page, 'failing');
  await mat.jump({ heightCm: 35.1 });
  await expect(page.getByText('1 jump not saved')).toBeVisible();
  await captureScreen('manual-session-not-saved');
});

test('a screen that throws', async ({ device, page, captureScreen }) => {
  await page.evaluate(() => {
    Object.defineProperty(Intl.NumberFormat.prototype, 'format', { value: undefined });
  });
  await device.openTab('Team');
  await expect(page.getByText('Something went wrong').last()).toBeVisible();
  await captureScreen('recovery');
});
