import { act, fireEvent, screen, within } from '@testing-library/react-native';

type ScreenElement = ReturnType<typeof screen.getByRole>;

export async function fillField(label: string, text: string): Promise<void> {
  await fillElement(await screen.findByLabelText(label), text);
}

/** The asynchronous `act` also covers the validation that follows the change. */
export async function fillElement(element: ScreenElement, text: string): Promise<void> {
  await act(async () => fireEvent.changeText(element, text));
}

/** Does not await the handler's promise, which a stalled operation never settles. */
export async function pressElement(element: ScreenElement): Promise<void> {
  await act(async () => void fireEvent.press(element));
}

/** Waits until the button is enabled. */
export async function pressButton(name: string | RegExp): Promise<void> {
  await pressElement(await screen.findByRole('button', { name, disabled: false }));
}

export async function pressDialogButton(dialogTitle: string, name: string): Promise<void> {
  const dialog = await screen.findByLabelText(dialogTitle);
  await pressElement(within(dialog).getByRole('button', { name }));
}

export async function selectOption(name: string | RegExp): Promise<void> {
  await pressElement(await screen.findByRole('radio', { name }));
}

export async function toggleCheckbox(name: string): Promise<void> {
  await pressElement(await screen.findByRole('checkbox', { name }));
}
