import type { Page } from '@playwright/test';

import { buildRosterCsv } from '@/dev/testing/rosters';
import { openSyncDevice } from '@/dev/testing/sync-device';
import { addAthlete, addSession, editAthlete } from '@/dev/testing/sync-steps';
import { fillFields, getAthleteRow, getButton } from '@/e2e/support/form-steps';
import { pairMat, runManualSession } from '@/e2e/support/recording-steps';
import { chooseRosterFile, createCsvFile } from '@/e2e/support/roster-steps';
import { deleteAthlete } from '@/lib/database/athletes';

import { expect, test } from './fixtures';
import { LONG_NAME } from './session-steps';

async function openBackupRow(page: Page, title: string): Promise<void> {
  await page.getByRole('button', { name: title }).click();
}

async function showBackupSection(page: Page, expectedText: string): Promise<void> {
  await expect(page.getByText(expectedText).first()).toBeVisible();
  await getButton(page, 'Sync now').scrollIntoViewIfNeeded();
}

test('nothing pending', async ({ device, page, account, captureScreen }) => {
  await device.signIn(account);
  await device.openTab('Settings');
  await showBackupSection(page, 'Everything is backed up');
  await captureScreen('backup-synced');

  await openBackupRow(page, 'Pending uploads');
  await captureScreen('pending-empty');
  await getButton(page, 'Back').click();
  await openBackupRow(page, 'Conflicts');
  await captureScreen('conflicts-empty');
});

test('offline work and its conflicts', async ({
  device,
  page,
  account,
  backend,
  captureScreen,
}) => {
  const tablet = await openSyncDevice(backend, account);
  const phone = await openSyncDevice(backend, account);
  const nora = await addAthlete(tablet, { massKg: 68, team: 'Volleyball' });
  const idris = await addAthlete(tablet, { name: 'Idris Bello' });
  const maria = await addAthlete(tablet, { name: LONG_NAME });
  await tablet.sync();
  await phone.sync();
  await addSession(tablet, maria);
  await editAthlete(tablet, nora, {
    massKg: 66.5,
    notes: 'Right ankle felt stiff after the match.',
  });
  await tablet.sync();
  await editAthlete(phone, nora, { team: 'Beach volleyball' });
  await phone.database.write((transaction) => deleteAthlete(transaction, maria.id));
  await phone.sync();

  await device.signIn(account);
  await pairMat(device);
  await getAthleteRow(page, 'Idris Bello').click();
  await device.setOffline(true);
  await runManualSession(device, [44.1, 45.6, 45]);
  await getButton(page, 'Back').click();
  if (await getButton(page, 'Back').isVisible()) await getButton(page, 'Back').click();
  await device.openTab('Settings');
  await showBackupSection(page, 'Can’t reach the cloud');
  await captureScreen('backup-offline');
  await openBackupRow(page, 'Pending uploads');
  await captureScreen('pending');
  await getButton(page, 'Back').click();

  await phone.database.write((transaction) => deleteAthlete(transaction, idris.id));
  await phone.sync();
  await device.setOffline(false);
  await showBackupSection(page, '3 to review');
  await openBackupRow(page, 'Conflicts');
  await captureScreen('conflicts');
  await getButton(page, 'Dismiss').first().click();
  await captureScreen('conflicts-discard');
  await getButton(page, 'Cancel').click();
  await page.getByText(/^This athlete wasn’t deleted/).scrollIntoViewIfNeeded();
  await getButton(page, 'Restore').last().scrollIntoViewIfNeeded();
  await captureScreen('conflicts-end');
});

test('a long upload', async ({ device, page, account, captureScreen }) => {
  // The first batch receives its response. The second stays pending, so the progress is constant.
  await page.route('**/sync/push', () => undefined);
  await page.route('**/sync/push', (route) => route.continue(), { times: 1 });
  await device.signIn(account);
  await getButton(page, 'Import roster').click();
  await chooseRosterFile(page, createCsvFile(buildRosterCsv(1200)));
  await getButton(page, 'Import 1200 athletes').click();

  await device.openTab('Settings');
  await page.getByRole('progressbar', { name: 'Upload progress' }).scrollIntoViewIfNeeded();
  await captureScreen('backup-uploading');
});

test('a rejected change', async ({ seededDevice: device, page, captureScreen }) => {
  await getAthleteRow(page, 'Alba Ferrer').click();
  await getButton(page, 'Share with colleague').click();
  // The form accepts this address, and the server refuses its reserved domain.
  await fillFields(page, { 'Colleague’s e-mail': 'physio@club.test' });
  await getButton(page, 'Share athlete').click();
  await expect(page.getByText('Not accepted')).toBeVisible();
  await page.reload();

  await device.openTab('Settings');
  await showBackupSection(page, '1 rejected');
  await captureScreen('backup-rejected');
  await openBackupRow(page, 'Pending uploads');
  await captureScreen('pending-rejected');
});
