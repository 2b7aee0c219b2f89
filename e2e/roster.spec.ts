import { readFile } from 'node:fs/promises';

import { createVerifiedAccount } from '@/dev/backend';
import { buildRosterCsv, getSampleRosterPath } from '@/dev/testing/rosters';

import type { Device } from './support/device';
import { expect, test } from './support/fixtures';
import { getAthleteRow, getButton } from './support/form-steps';
import { chooseRosterFile, createCsvFile } from './support/roster-steps';
import { startTapCounter } from './support/tap-counter';

const MAX_TAP_COUNT = 5;
/** Selecting the file in the system's picker, which the page does not see. */
const PICKER_TAP_COUNT = 1;

async function exportEverything({ page, openTab }: Device, kind: string): Promise<string> {
  await openTab('Settings');
  await getButton(page, /^Export everything/).click();
  const download = page.waitForEvent('download');
  await getButton(page, `Export ${kind}`).click();
  return readFile(await (await download).path(), 'utf8');
}

test('300 athletes import offline in at most 5 taps', async ({ device, account, page }) => {
  await device.signIn(account);
  await device.setOffline(true);
  const countTaps = await startTapCounter(page);

  await getButton(page, 'Import roster').click();
  await chooseRosterFile(page, createCsvFile(buildRosterCsv(300)));
  await getButton(page, 'Import 300 athletes').click();

  await expect(page.getByText('0 of 300 tested today')).toBeVisible();
  expect(await countTaps()).toBeGreaterThan(0);
  expect((await countTaps()) + PICKER_TAP_COUNT).toBeLessThanOrEqual(MAX_TAP_COUNT);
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
  await getButton(emptyDevice.page, /^Import \d+ athletes$/).click();

  expect(await exportEverything(emptyDevice, 'roster')).toBe(exportedRoster);
});

test('trials export offline', async ({ seededDevice }) => {
  await expect(getButton(seededDevice.page, /^Alba Ferrer,.*cm/)).toBeVisible();
  await seededDevice.setOffline(true);

  const trials = await exportEverything(seededDevice, 'trials');

  expect(trials).toMatch(/^Alba Ferrer,.*,CMJ,/m);
});
