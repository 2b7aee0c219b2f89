import { screen, waitFor } from '@testing-library/react-native';

import { createTestDevice, renderApp, type TestDevice } from '@/dev/testing/render-app';
import { pressButton, selectOption } from '@/dev/testing/screen-steps';
import { storeAthlete } from '@/dev/testing/test-database';

let device: TestDevice;

beforeEach(async () => {
  device = await createTestDevice();
  await storeAthlete(device.database, { massKg: 68.5 });
  await renderApp(device, { route: ['Tabs', { screen: 'Settings' }] });
  await pressButton(/^Export everything/);
});

afterEach(() => {
  jest.restoreAllMocks();
});

async function exportRoster(): Promise<string | undefined> {
  const { files, fileContents } = device.services;
  await pressButton('Export roster');
  await waitFor(() => expect(files.shareFile).toHaveBeenCalled());
  return fileContents.get(files.shareFile.mock.calls[0][0].uri);
}

it('shares a file with the decimal mark of the locale', async () => {
  expect(await exportRoster()).toContain('Nora Vidal,,,68.5');
});

it('shares a file with semicolons for a decimal comma', async () => {
  await selectOption(/^Comma/);

  expect(await exportRoster()).toContain('Nora Vidal;;;68,5');
});

it('disables the results while there is no session', async () => {
  await screen.findAllByText('No sessions yet');

  expect(screen.getByRole('button', { name: 'Export trials' })).toBeDisabled();
});

it('reports a file that cannot be written', async () => {
  jest.spyOn(console, 'warn').mockImplementation();
  jest.spyOn(device.services.files, 'writeTextFile').mockRejectedValue(new Error('ENOSPC'));

  await pressButton('Export roster');

  expect(await screen.findByText(/wasn’t exported/)).toBeOnTheScreen();
});
