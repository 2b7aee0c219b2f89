import { screen, waitFor } from '@testing-library/react-native';

import { submitSignIn } from '@/dev/testing/account-steps';
import { createTestDevice, OTHER_LOGIN, renderTab } from '@/dev/testing/render-app';
import { pressButton, pressDialogButton, selectOption } from '@/dev/testing/screen-steps';
import { addAthlete } from '@/dev/testing/sync-steps';
import { loadSettingsStore } from '@/lib/settings';

async function createOfflineDeviceWithUnsentAthlete() {
  const device = await createTestDevice();
  device.server.failRequests('offline');
  await addAthlete(device, { name: 'Nora Vidal' });
  return device;
}

async function signOut() {
  await pressButton('Sign out');
  await pressDialogButton('Sign out?', 'Sign out');
  await screen.findByRole('heading', { name: 'Sign in' });
}

it.each([
  ['mm', { heightUnit: 'mm' }],
  ['Always ask', { bodyMassSource: 'ask' }],
  ['Light', { theme: 'light' }],
  ['Read aloud', { isVoiceEnabled: true }],
])('stores the preference "%s"', async (name, expected) => {
  const device = await createTestDevice();
  await renderTab(device, 'Settings');

  await selectOption(name);

  await screen.findByRole('radio', { name, checked: true });
  expect((await loadSettingsStore(device.services.storage)).getState()).toMatchObject(expected);
});

it('leads an unverified assessor to the code entry', async () => {
  await renderTab(await createTestDevice({ isVerified: false }), 'Settings');

  await pressButton(/Verify your e-mail/);

  expect(await screen.findByLabelText('Code')).toBeOnTheScreen();
});

describe('sign-out', () => {
  it('removes the file when everything is backed up', async () => {
    const device = await createTestDevice();
    await renderTab(device, 'Settings');

    await signOut();

    await waitFor(() => expect(device.services.databaseFiles.listFileNames()).toEqual([]));
  });

  it('removes exported files even when the account’s file is kept', async () => {
    const device = await createOfflineDeviceWithUnsentAthlete();
    await device.services.pdfRenderer.renderPdf('<p>Nora Vidal</p>', 'report.pdf');
    await renderTab(device, 'Settings');

    await signOut();

    await waitFor(() => expect(device.services.fileContents.size).toBe(0));
  });

  it('warns about unsent changes', async () => {
    await renderTab(await createOfflineDeviceWithUnsentAthlete(), 'Settings');

    await pressButton('Sign out');

    expect(await screen.findByText(/Only this device has 1 change/)).toBeOnTheScreen();
  });

  it('uploads unsent changes when the same assessor returns', async () => {
    const device = await createOfflineDeviceWithUnsentAthlete();
    await renderTab(device, 'Settings');
    await signOut();
    device.server.clearFault();

    await submitSignIn();

    await waitFor(() => expect(device.server.records.listRecords('athlete')).toHaveLength(1));
  });

  it('neither shows nor uploads unsent changes under the next account', async () => {
    const device = await createOfflineDeviceWithUnsentAthlete();
    const { server } = device;
    server.accounts.signUp(OTHER_LOGIN);
    await renderTab(device, 'Settings');
    await signOut();
    server.clearFault();
    server.requestLog.length = 0;

    await submitSignIn(OTHER_LOGIN);

    expect(await screen.findByText('Add your first athlete')).toBeOnTheScreen();
    await waitFor(() => expect(server.requestLog).toContain('GET /sync'));
    expect(server.records.listRecords('athlete')).toEqual([]);
  });
});
