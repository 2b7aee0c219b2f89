import { screen } from '@testing-library/react-native';

import { createTestDevice, renderApp, TEST_LOGIN } from '@/dev/testing/render-app';
import { fillField, pressButton } from '@/dev/testing/screen-steps';

async function openCodeEntry() {
  const device = await createTestDevice({ isSignedIn: false });
  await renderApp(device);
  await fillField('E-mail', TEST_LOGIN.email);
  await pressButton('Forgot password?');
  await pressButton('Send code');
  await fillField('New password', 'a-new-password');
  return device;
}

it('signs in after a reset with the mailed code', async () => {
  const { server } = await openCodeEntry();
  await fillField('Code', server.getCode(TEST_LOGIN.email));

  await pressButton('Save and sign in');

  expect(await screen.findByRole('heading', { name: 'Athletes' })).toBeOnTheScreen();
});

it('reports a wrong code', async () => {
  await openCodeEntry();
  await fillField('Code', '000000');

  await pressButton('Save and sign in');

  expect(await screen.findByText(/code is wrong or has expired/)).toBeOnTheScreen();
});

it('needs no new code when only the sign-in failed', async () => {
  const { server } = await openCodeEntry();
  await fillField('Code', server.getCode(TEST_LOGIN.email));
  server.failRequests('offline', '/auth/signin');
  await pressButton('Save and sign in');
  await screen.findByText(/Can’t reach Saltus/);
  server.clearFault();

  await pressButton('Save and sign in');

  expect(await screen.findByRole('heading', { name: 'Athletes' })).toBeOnTheScreen();
});
