import { screen, waitFor } from '@testing-library/react-native';

import { createTestDevice, renderApp, TEST_LOGIN } from '@/dev/testing/render-app';
import { fillField, pressButton } from '@/dev/testing/screen-steps';
import { addAthlete } from '@/dev/testing/sync-steps';

async function renderAfterRefusedRefresh() {
  const device = await createTestDevice();
  await addAthlete(device, { name: 'Nora Vidal' });
  device.server.accounts.revokeTokens(TEST_LOGIN.email);
  await renderApp(device);
  await screen.findByText('Backup is paused');
  return device;
}

async function submitPassword(password: string) {
  await pressButton('Sign in');
  await fillField('Password', password);
  await pressButton('Sign in');
}

it('leaves the athletes usable after a refused refresh', async () => {
  await renderAfterRefusedRefresh();

  expect(await screen.findByText('Nora Vidal')).toBeOnTheScreen();
});

it('uploads the queue after signing in again', async () => {
  const { server } = await renderAfterRefusedRefresh();

  await submitPassword(TEST_LOGIN.password);

  await waitFor(() => expect(server.records.listRecords('athlete')).toHaveLength(1));
});

it('uploads the queue after a password reset', async () => {
  const { server } = await renderAfterRefusedRefresh();
  await pressButton('Sign in');
  await pressButton('Forgot password?');
  await fillField('New password', 'a-new-password');
  await fillField('Code', server.getCode(TEST_LOGIN.email));

  await pressButton('Save and sign in');

  await waitFor(() => expect(server.records.listRecords('athlete')).toHaveLength(1));
});

it('does not upload the queue to a new account with the same address', async () => {
  const { server } = await renderAfterRefusedRefresh();
  server.accounts.deleteAccount(TEST_LOGIN.email, TEST_LOGIN.password);
  server.accounts.signUp(TEST_LOGIN);

  await submitPassword(TEST_LOGIN.password);

  expect(await screen.findByText(/belongs to a different account/)).toBeOnTheScreen();
  expect(server.records.listRecords('athlete')).toEqual([]);
});
