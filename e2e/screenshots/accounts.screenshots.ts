import { createAccount, createVerifiedAccount } from '@/dev/backend';
import {
  addAthlete,
  fillFields,
  getAthleteRow,
  getButton,
  getDialog,
} from '@/e2e/support/form-steps';
import { confirmPasswordReset, requestPasswordReset } from '@/lib/api/auth';
import { createApiClient } from '@/lib/api/client';

import { expect, test } from './fixtures';

test('sign in, sign up and password reset', async ({ page, captureScreen }) => {
  await fillFields(page, { 'E-mail': 'dana.reyes@example.com', Password: 'not-my-password' });
  await captureScreen('sign-in');

  await getButton(page, 'Sign in').click();
  await expect(page.getByText('Wrong e-mail or password.')).toBeVisible();
  await captureScreen('sign-in-failed');

  await getButton(page, 'Create account').click();
  await captureScreen('sign-up');

  await getButton(page, 'Create account').click();
  await captureScreen('sign-up-invalid');

  await getButton(page, 'Back').click();
  await getButton(page, 'Forgot password?').click();
  await captureScreen('forgot-password');

  await getButton(page, 'Send code').click();
  await expect(getButton(page, 'Save and sign in')).toBeVisible();
  await captureScreen('reset-password');
});

test('verification and a paused backup', async ({ device, page, backend, captureScreen }) => {
  const { email, password } = await createAccount(backend);
  await device.signIn({ email, password });
  await addAthlete(page, 'Nora Vidal');
  await captureScreen('account-banner-unverified');

  await getButton(page, 'Enter code').click();
  await captureScreen('verify-email');

  await getButton(page, 'Back').click();
  await getAthleteRow(page, 'Nora Vidal').click();
  await getButton(page, 'Share with colleague').click();
  await captureScreen('share-unverified');

  const client = createApiClient({ url: backend.apiUrl, httpAdapter: 'http' });
  // The first code is the sign-up's.
  await backend.mailbox.waitForCode(email);
  await requestPasswordReset(client, { email });
  const code = await backend.mailbox.waitForCode(email);
  await confirmPasswordReset(client, { email, code, password });
  await page.reload();
  await expect(page.getByText('Backup is paused')).toBeVisible();
  await captureScreen('account-banner-paused');

  await getButton(page, 'Sign in').click();
  await captureScreen('reauthenticate');
});

test('settings', async ({ device, page, account, captureScreen }) => {
  await device.signIn(account);
  await device.openTab('Settings');
  await captureScreen('settings');

  await getButton(page, 'Delete account').click();
  await captureScreen('delete-account');

  await getButton(page, 'Back').click();
  await page.getByText(/^Saltus \S+$/).scrollIntoViewIfNeeded();
  await captureScreen('settings-account');

  await getButton(page, 'Sign out').click();
  await captureScreen('sign-out');

  await getButton(page, 'Cancel').click();
  await device.setOffline(true);
  await device.openTab('Athletes');
  await addAthlete(page, 'Nora Vidal');
  await device.openTab('Settings');
  await getButton(page, 'Sign out').click();
  await expect(getDialog(page, 'Sign out?')).toContainText('Not backed up yet');
  await captureScreen('sign-out-unsent');
});

test('sharing', async ({ device, page, account, backend, captureScreen }) => {
  const colleague = await createVerifiedAccount(backend);
  await device.signIn(account);
  await addAthlete(page, 'Nora Vidal');
  await getAthleteRow(page, 'Nora Vidal').click();
  await getButton(page, 'Share with colleague').click();
  await captureScreen('share-empty');

  await fillFields(page, { 'Colleague’s e-mail': colleague.email });
  await getButton(page, 'Close').click();
  await captureScreen('share-discard');
  await getButton(page, 'Keep editing').click();

  for (const email of [colleague.email, 'maria.fernandez-ortega@physiotherapy.example.com']) {
    await fillFields(page, { 'Colleague’s e-mail': email });
    await getButton(page, 'Share athlete').click();
    await expect(getButton(page, `Revoke ${email}`)).toBeVisible();
  }
  await expect(page.getByText('Waiting for their verified account')).toBeVisible();
  await captureScreen('share-list');

  await getButton(page, `Revoke ${colleague.email}`).click();
  await captureScreen('share-revoke');
});

test('unreadable storage', async ({ page, captureScreen }) => {
  await page.addInitScript(() => {
    Storage.prototype.getItem = () => {
      throw new Error('Storage is unreadable');
    };
  });
  await page.reload();
  await expect(page.getByText('Saltus can’t open its data')).toBeVisible();
  await captureScreen('storage-error');
});
