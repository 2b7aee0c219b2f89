import type { Page } from '@playwright/test';

import { createVerifiedAccount } from '@/dev/backend';
import type { Device } from '@/e2e/support/device';
import { expect, test } from '@/e2e/support/fixtures';
import {
  addAndOpenAthlete,
  fillFields,
  getAthleteRow,
  getButton,
  getDialog,
} from '@/e2e/support/form-steps';
import { pairMat, runManualSession } from '@/e2e/support/recording-steps';

const ATHLETE_NAME = 'Nora Vidal';

function getSessionRows(page: Page) {
  return getButton(page, /^Manual session,/);
}

/** Starts and ends on the athlete's detail screen. */
async function recordSession(device: Device, heightsCm: number[]) {
  await runManualSession(device, heightsCm);
  await getButton(device.page, 'Back').click();
}

/** Starts on the athlete's detail screen and leaves the share sheet open. */
async function shareAthlete(page: Page, email: string) {
  await getButton(page, 'Share with colleague').click();
  await fillFields(page, { 'Colleague’s e-mail': email });
  await getButton(page, 'Share athlete').click();
  await expect(page.getByText('Has read-only access')).toBeVisible();
}

test.beforeEach(async ({ device, account }) => {
  await device.signIn(account);
  await pairMat(device);
});

test('check 8: offline sync', async ({ device, page, account, createDevice }) => {
  await device.setOffline(true);
  await addAndOpenAthlete(page, ATHLETE_NAME);
  await recordSession(device, [30, 34.4, 31]);
  await getButton(page, 'Back').click();
  await device.openTab('Settings');
  await expect(page.getByText('Can’t reach the cloud')).toBeVisible();
  await expect(page.getByText('5 waiting')).toBeVisible();

  await device.setOffline(false);

  await expect(page.getByText('0 waiting')).toBeVisible();
  const secondDevice = await createDevice();
  await secondDevice.signIn(account);
  await getAthleteRow(secondDevice.page, ATHLETE_NAME).click();
  await expect(getSessionRows(secondDevice.page)).toContainText('34.4');
});

test('check 9: sharing', async ({ device, page, backend, createDevice }) => {
  const colleagueAccount = await createVerifiedAccount(backend);
  await addAndOpenAthlete(page, ATHLETE_NAME);
  await recordSession(device, [30]);
  await shareAthlete(page, colleagueAccount.email);

  const { page: colleaguePage, signIn } = await createDevice();
  await signIn(colleagueAccount);

  await expect(getAthleteRow(colleaguePage, ATHLETE_NAME)).toContainText('Shared');
  await getAthleteRow(colleaguePage, ATHLETE_NAME).click();
  await expect(colleaguePage.getByText('Shared · read-only')).toBeVisible();
  const editingButtons = colleaguePage.getByRole('button', {
    name: /^(Edit|Delete|New session|Share with)/,
  });
  await expect(editingButtons).toHaveCount(0);
  await getSessionRows(colleaguePage).click();
  await expect(colleaguePage.getByText('Valid trials')).toBeVisible();
  await expect(editingButtons).toHaveCount(0);
});

test('check 11: delete athlete', async ({ device, page, account, backend, createDevice }) => {
  async function listServerRecordTypes() {
    const rows = await backend.query<{ type: string }>(
      'SELECT type FROM records WHERE owner_id = $1 AND content IS NOT NULL ORDER BY type',
      [account.assessor.id],
    );
    return rows.map((row) => row.type);
  }
  await addAndOpenAthlete(page, ATHLETE_NAME);
  await recordSession(device, [30]);
  await recordSession(device, [31]);
  await expect
    .poll(listServerRecordTypes)
    .toEqual(['athlete', 'session', 'session', 'trial', 'trial']);
  const secondDevice = await createDevice();
  await secondDevice.signIn(account);
  await expect(getAthleteRow(secondDevice.page, ATHLETE_NAME)).toBeVisible();

  await getButton(page, 'Edit athlete').click();
  await getButton(page, 'Delete athlete').click();
  await getButton(page.getByRole('dialog'), 'Delete').click();

  await expect(page.getByText('Add your first athlete')).toBeVisible();
  await expect(secondDevice.page.getByText('Add your first athlete')).toBeVisible();
  expect(await listServerRecordTypes()).toEqual([]);
});

test('a revoked athlete closes with a notice', async ({ page, backend, createDevice }) => {
  const colleagueAccount = await createVerifiedAccount(backend);
  await addAndOpenAthlete(page, ATHLETE_NAME);
  await shareAthlete(page, colleagueAccount.email);
  const { page: colleaguePage, signIn } = await createDevice();
  await signIn(colleagueAccount);
  await getAthleteRow(colleaguePage, ATHLETE_NAME).click();
  await expect(colleaguePage.getByText('Shared · read-only')).toBeVisible();

  await getButton(page, `Revoke ${colleagueAccount.email}`).click();
  await getButton(getDialog(page, 'Revoke access?'), 'Revoke').click();

  await expect(colleaguePage.getByText(/no longer shared/)).toBeVisible();
  await expect(colleaguePage.getByText('Add your first athlete')).toBeVisible();
});
