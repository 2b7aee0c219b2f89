import { screen, waitFor } from '@testing-library/react-native';

import { createTestDevice, renderApp, TEST_LOGIN } from '@/dev/testing/render-app';
import { fillField, pressButton } from '@/dev/testing/screen-steps';

async function openCodeEntry() {
  const device = await createTestDevice({ isVerified: false });
  await renderApp(device);
  await pressButton('Enter code');
  return device;
}

it('returns to Athletes without the banner after the right code', async () => {
  const { server } = await openCodeEntry();
  await fillField('Code', server.getCode(TEST_LOGIN.email));

  await pressButton('Verify');

  expect(await screen.findByRole('heading', { name: 'Athletes' })).toBeOnTheScreen();
  expect(screen.queryByText('Verify your e-mail')).not.toBeOnTheScreen();
});

it('reports a wrong code', async () => {
  await openCodeEntry();
  await fillField('Code', '000000');

  await pressButton('Verify');

  expect(await screen.findByText(/code is wrong or has expired/)).toBeOnTheScreen();
});

it('sends a new code', async () => {
  const { server } = await openCodeEntry();

  await pressButton('Send a new code');

  expect(await screen.findByText(/New code sent/)).toBeOnTheScreen();
  expect(server.requestLog).toContain('POST /auth/verify-request');
});

it('says when a new code cannot be sent', async () => {
  const { server } = await openCodeEntry();
  server.failRequests('offline');

  await pressButton('Send a new code');

  expect(await screen.findByText(/Can’t reach Saltus/)).toBeOnTheScreen();
});

it('learns that another device verified the address', async () => {
  const device = await createTestDevice({ isVerified: false });
  const { server } = device;
  server.accounts.redeemCode(TEST_LOGIN.email, server.getCode(TEST_LOGIN.email));

  await renderApp(device);

  await screen.findByText('Add your first athlete');
  await waitFor(() => expect(screen.queryByText('Verify your e-mail')).not.toBeOnTheScreen());
});
