import { fireEvent, screen } from '@testing-library/react-native';

import { createTestDevice, renderApp, TEST_LOGIN } from '@/dev/testing/render-app';
import { fillField, pressButton } from '@/dev/testing/screen-steps';

async function fillSignUp({ email = 'omar@example.com', password = 'battery-staple' } = {}) {
  const device = await createTestDevice({ isSignedIn: false });
  await renderApp(device);
  await pressButton('Create account');
  await fillField('Your name', 'Omar Haddad');
  await fillField('E-mail', email);
  await fillField('Password', password);
  return device;
}

it('opens the app with a request to verify the address', async () => {
  await fillSignUp();

  await pressButton('Create account');

  expect(await screen.findByText('Verify your e-mail')).toBeOnTheScreen();
});

it('sends one request for a double tap', async () => {
  const { server } = await fillSignUp();
  server.setDelay(200);
  const button = screen.getByRole('button', { name: 'Create account' });

  fireEvent.press(button);
  fireEvent.press(button);

  await screen.findByText('Verify your e-mail');
  expect(server.requestLog.filter((request) => request === 'POST /auth/signup')).toHaveLength(1);
});

it('rejects a short password', async () => {
  await fillSignUp({ password: 'short' });

  await pressButton('Create account');

  expect(await screen.findByText('Use at least 8 characters')).toBeOnTheScreen();
});

it('says that an address already has an account', async () => {
  await fillSignUp({ email: TEST_LOGIN.email });

  await pressButton('Create account');

  expect(await screen.findByText(/already has an account/)).toBeOnTheScreen();
});

it('asks before discarding what was typed', async () => {
  await fillSignUp();

  await pressButton('Back');

  expect(await screen.findByText('Discard changes?')).toBeOnTheScreen();
});
