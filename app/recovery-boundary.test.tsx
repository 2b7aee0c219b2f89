import { screen } from '@testing-library/react-native';

import { createTestDevice, renderApp } from '@/dev/testing/render-app';
import { pressButton } from '@/dev/testing/screen-steps';

const mockRenderScreen = jest.fn();

jest.mock('@/app/auth/sign-up-screen', () => ({ SignUpScreen: () => mockRenderScreen() }));
jest.mock('@/app/settings/conflicts-screen', () => ({ ConflictsScreen: () => mockRenderScreen() }));

// React logs each error that a boundary catches.
jest.spyOn(console, 'error').mockImplementation();

function throwRenderError(): never {
  throw new Error('Render failed');
}

async function openFailingScreen() {
  mockRenderScreen.mockImplementation(throwRenderError);
  await renderApp(await createTestDevice(), { route: ['Conflicts', undefined] });
  await screen.findByText('Something went wrong');
}

it('returns from a screen that throws to the previous one', async () => {
  await openFailingScreen();

  await pressButton('Go back');

  expect(await screen.findByText('Add your first athlete')).toBeOnTheScreen();
});

it('renders the screen again on Try again', async () => {
  await openFailingScreen();
  mockRenderScreen.mockImplementation(() => null);

  await pressButton('Try again');

  expect(screen.queryByText('Something went wrong')).toBeNull();
});

it('returns to Sign in from an account screen that throws', async () => {
  mockRenderScreen.mockImplementation(throwRenderError);
  await renderApp(await createTestDevice({ isSignedIn: false }));
  await pressButton('Create account');

  await pressButton('Go back');

  expect(await screen.findByRole('heading', { name: 'Sign in' })).toBeOnTheScreen();
});
