import { fireEvent, screen, within } from '@testing-library/react-native';

import { TEST_LOGIN } from '@/dev/testing/render-app';

export async function fillField(label: string, text: string): Promise<void> {
  fireEvent.changeText(await screen.findByLabelText(label), text);
}

/** Waits until the button is enabled. */
export async function pressButton(name: string | RegExp): Promise<void> {
  fireEvent.press(await screen.findByRole('button', { name, disabled: false }));
}

export async function pressDialogButton(dialogTitle: string, name: string): Promise<void> {
  const dialog = await screen.findByLabelText(dialogTitle);
  fireEvent.press(within(dialog).getByRole('button', { name }));
}

export async function submitSignIn({ email, password } = TEST_LOGIN): Promise<void> {
  await fillField('E-mail', email);
  await fillField('Password', password);
  await pressButton('Sign in');
}
