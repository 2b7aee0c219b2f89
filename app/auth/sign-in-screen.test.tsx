import { fireEvent, screen } from '@testing-library/react-native';

import { submitSignIn } from '@/dev/testing/account-steps';
import { createTestDevice, renderApp, TEST_LOGIN } from '@/dev/testing/render-app';
import { fillField, pressButton } from '@/dev/testing/screen-steps';

async function renderSignIn() {
  const device = await createTestDevice({ isSignedIn: false });
  await renderApp(device);
  return device;
}

it('opens Athletes after a sign-in', async () => {
  await renderSignIn();

  await submitSignIn();

  expect(await screen.findByRole('heading', { name: 'Athletes' })).toBeOnTheScreen();
});

it('signs in with the return key of the password field', async () => {
  await renderSignIn();
  await fillField('E-mail', TEST_LOGIN.email);
  await fillField('Password', TEST_LOGIN.password);

  fireEvent(screen.getByLabelText('Password'), 'submitEditing');

  expect(await screen.findByRole('heading', { name: 'Athletes' })).toBeOnTheScreen();
});

it('names each missing field', async () => {
  await renderSignIn();

  await pressButton('Sign in');

  expect(await screen.findByText('Enter an e-mail address')).toBeOnTheScreen();
  expect(screen.getByText('Enter your password')).toBeOnTheScreen();
});

it('reports a wrong password and keeps the address', async () => {
  await renderSignIn();

  await submitSignIn({ ...TEST_LOGIN, password: 'wrong-password' });

  expect(await screen.findByText('Wrong e-mail or password.')).toBeOnTheScreen();
  expect(screen.getByLabelText('E-mail')).toHaveDisplayValue(TEST_LOGIN.email);
});

it.each(['offline', 'captivePortal'] as const)('reports %s as no connection', async (failure) => {
  const { server } = await renderSignIn();
  server.failRequests(failure);

  await submitSignIn();

  expect(await screen.findByText(/Can’t reach Saltus/)).toBeOnTheScreen();
});

it('says how long a rate limit lasts', async () => {
  const { server } = await renderSignIn();
  server.refuseRequests({ status: 429, code: 'rate_limited', retryAfterSeconds: 90 });

  await submitSignIn();

  expect(await screen.findByText('Too many attempts. Try again in 2 minutes.')).toBeOnTheScreen();
});
