import { buildLogin, createVerifiedAccount } from '@/dev/backend';

import { addAthlete, fillFields, getAthleteRow, getButton, getDialog } from './support/form-steps';
import type { Device } from './support/device';
import { expect, test } from './support/fixtures';

const NEW_PASSWORD = 'a-brand-new-password';

async function resetPassword({ page }: Device, email: string, readCode: () => Promise<string>) {
  await fillFields(page, { 'E-mail': email });
  await getButton(page, 'Forgot password?').click();
  await getButton(page, 'Send code').click();
  await fillFields(page, { Code: await readCode(), 'New password': NEW_PASSWORD });
  await getButton(page, 'Save and sign in').click();
  await expect(page.getByRole('heading', { name: 'Athletes' })).toBeVisible();
}

async function openSignOutDialog({ page, openTab }: Device) {
  await openTab('Settings');
  await getButton(page, 'Sign out').click();
  return getDialog(page, 'Sign out?');
}

test('a new account is verified with the mailed code, on both of its devices', async ({
  page,
  backend,
  createDevice,
}) => {
  const login = buildLogin();
  await getButton(page, 'Create account').click();
  await fillFields(page, { 'Your name': 'Dana', 'E-mail': login.email, Password: login.password });
  await getButton(page, 'Create account').click();
  await getButton(page, 'Enter code').click();
  const secondDevice = await createDevice();
  await secondDevice.signIn(login);
  await expect(getButton(secondDevice.page, 'Enter code')).toBeVisible();

  await fillFields(page, { Code: await backend.mailbox.waitForCode(login.email) });
  await getButton(page, 'Verify').click();

  await expect(page.getByText('Your e-mail is verified')).toBeVisible();
  await expect(getButton(secondDevice.page, 'Enter code')).toBeHidden();
});

test('a password reset with the mailed code signs in', async ({ device, account, backend }) => {
  await resetPassword(device, account.email, () => backend.mailbox.waitForCode(account.email));

  await expect(device.page.getByText('Add your first athlete')).toBeVisible();
});

test('work recorded before a reset elsewhere uploads after signing in again', async ({
  device,
  page,
  account,
  backend,
  createDevice,
}) => {
  await device.signIn(account);
  await device.setOffline(true);
  await addAthlete(page, 'Nora Vidal');
  const secondDevice = await createDevice();
  await resetPassword(secondDevice, account.email, () =>
    backend.mailbox.waitForCode(account.email),
  );
  await device.setOffline(false);

  await getButton(page, 'Sign in').click();
  await fillFields(page, { Password: NEW_PASSWORD });
  await getButton(page, 'Sign in').click();

  await expect(getAthleteRow(secondDevice.page, 'Nora Vidal')).toBeVisible();
});

test('the app starts offline after one sign-in', async ({ device, page, account }) => {
  await device.signIn(account);
  await addAthlete(page, 'Nora Vidal');
  await device.setOffline(true);

  await page.reload();

  await expect(getAthleteRow(page, 'Nora Vidal')).toBeVisible();
});

test('unsent work survives a sign-out and stays hidden from the next account', async ({
  device,
  page,
  account,
  backend,
}) => {
  await device.signIn(account);
  await device.setOffline(true);
  await addAthlete(page, 'Nora Vidal');
  const warningDialog = await openSignOutDialog(device);
  await expect(warningDialog).toContainText('Only this device has 1 change');
  await getButton(warningDialog, 'Sign out').click();
  await expect(page.getByRole('heading', { name: 'Sign in' })).toBeVisible();
  await device.setOffline(false);

  await device.signIn(await createVerifiedAccount(backend));
  await expect(page.getByText('Add your first athlete')).toBeVisible();
  await getButton(await openSignOutDialog(device), 'Sign out').click();
  await device.signIn(account);

  await expect(getAthleteRow(page, 'Nora Vidal')).toBeVisible();
});

test('a deleted account can no longer sign in', async ({ device, page, account }) => {
  await device.signIn(account);
  await device.openTab('Settings');
  await getButton(page, 'Delete account').click();
  await fillFields(page, { Password: account.password });

  await getButton(page, 'Delete my account').click();
  await getButton(getDialog(page, 'Delete everything?'), 'Delete').click();

  await expect(page.getByText('Your account was deleted')).toBeVisible();
  await fillFields(page, { 'E-mail': account.email, Password: account.password });
  await getButton(page, 'Sign in').click();
  await expect(page.getByText('Wrong e-mail or password.')).toBeVisible();
});
