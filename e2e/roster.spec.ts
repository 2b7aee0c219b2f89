import type { Page } from '@playwright/test';
import { readFile } from 'node:fs/promises';

import { createVerifiedAccount } from '@/dev/backend';
import { buildRosterCsv, getSampleRosterPath } from '@/dev/testing/rosters';

import type { Device } from './support/device';
import { expect, test } from './support/fixtures';
import { getAthleteRow, getButton } from './support/form-steps';
import { chooseRosterFile, createCsvFile } from './support/roster-steps';

const MAX_TAP_COUNT = 5;
/** Selecting the file in the system's picker, which the page does not see. */
const PICKER_TAP_COUNT = 1;

async function startCountingTaps(page: Page): Promise<() => number> {
  let tapCount = 0;
  await page.exposeFunction('countTap', () => tapCount++);
  await page.evaluate('addEventListener("pointerdown", () => countTap(), true)');
  return () => tapCount;
}

async function exportEverything({ page, openTab }: Device, kind: string): Promise<string> {
  await openTab('Settings');
  await page.getByRole('button', { name: /^Export everything/ }).click();
  const download = page.waitForEvent('download');
  await getButton(page, `Export ${kind}`).click();
  return readFile(await (await download).path(), 'utf8');
}

test('300 athletes import offline in at most 5 taps', async ({ device, account, page }) => {
  await device.signIn(account);
  await device.setOffline(true);
  const getTapCount = await startCountingTaps(page);

  await getButton(page, 'Import roster').click();
  await chooseRosterFile(page, createCsvFile(buildRosterCsv(300)));
  await getButton(page, 'Import 300 athletes').click();

  await expect(page.getByText('0 of 300 tested today')).toBeVisible();
  expect(getTapCount()).toBeGreaterThan(0);
  expect(getTapCount() + PICKER_TAP_COUNT).toBeLessThanOrEqual(MAX_TAP_COUNT);
});

test('a workbook imports offline', async ({ device, account, page }) => {
  await device.signIn(account);
  await device.setOffline(true);

  await getButton(page, 'Import a roster').click();
  await chooseRosterFile(page, getSampleRosterPath('club.xlsx'));
  await getButton(page, 'Import 2 athletes').click();

  await expect(getAthleteRow(page, 'Inés Núñez')).toBeVisible();
});

test('an exported roster imports into an empty account unchanged', async ({
  seededDevice,
  createDevice,
  backend,
}) => {
  await expect(getAthleteRow(seededDevice.page, 'Alba Ferrer')).toBeVisible();
  const exportedRoster = await exportEverything(seededDevice, 'roster');
  const emptyDevice = await createDevice();
  await emptyDevice.signIn(await createVerifiedAccount(backend));

  await getButton(emptyDevice.page, 'Import roster').click();
  await chooseRosterFile(emptyDevice.page, createCsvFile(exportedRoster));
  await emptyDevice.page.getByRole('button', { name: /^Import \d+ athletes$/ }).click();

  expect(await exportEverything(emptyDevice, 'roster')).toBe(exportedRoster);
});

test('trials export offline', async ({ seededDevice }) => {
  await expect(seededDevice.page.getByRole('button', { name: /^Alba Ferrer,.*cm/ })).toBeVisible();
  await seededDevice.setOffline(true);

  const trials = await exportEverything(seededDevice, 'trials');

  expect(trials).toMatch(/^Alba Ferrer,.*,CMJ,/m);
});
