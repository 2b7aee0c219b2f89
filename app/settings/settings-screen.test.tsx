import { fireEvent, screen, waitFor } from '@testing-library/react-native';

import { pressButton, pressDialogButton, submitSignIn } from '@/dev/testing/account-steps';
import { buildAthleteProfile } from '@/dev/testing/builders';
import { createTestDevice, renderApp, type TestDevice } from '@/dev/testing/render-app';
import { createAthlete } from '@/lib/database/athletes';
import { loadSettingsStore } from '@/lib/settings';

const OMAR = { email: 'omar@example.com', password: 'battery-staple', displayName: 'Omar' };

function renderSettings(device: TestDevice) {
  return renderApp(device, { route: ['Tabs', { screen: 'Settings' }] });
}

async function createOfflineDeviceWithUnsentAthlete() {
  const device = await createTestDevice();
  device.server.failRequests('offline');
  await device.database.write((transaction) =>
    createAthlete(transaction, buildAthleteProfile({ name: 'Nora Vidal' })),
  );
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
  await renderSettings(device);

  fireEvent.press(await screen.findByRole('radio', { name }));

  await screen.findByRole('radio', { name, checked: true });
  expect((await loadSettingsStore(device.services.storage)).getState()).toMatchObject(expected);
});

it('leads an unverified assessor to the code entry', async () => {
  await renderSettings(await createTestDevice({ isVerified: false }));

  await pressButton(/Verify your e-mail/);

  expect(await screen.findByLabelText('Code')).toBeOnTheScreen();
});

describe('sign-out', () => {
  it('removes the file when everything is backed up', async () => {
    const device = await createTestDevice();
    await renderSettings(device);

    await signOut();

    await waitFor(() => expect(device.services.databaseFiles.listFileNames()).toEqual([]));
  });

  it('removes exported files even when the account’s file is kept', async () => {
    const device = await createOfflineDeviceWithUnsentAthlete();
    await device.services.pdfRenderer.renderPdf('<p>Nora Vidal</p>', 'report.pdf');
    await renderSettings(device);

    await signOut();

    await waitFor(() => expect(device.services.fileContents.size).toBe(0));
  });

  it('warns about unsent changes', async () => {
    await renderSettings(await createOfflineDeviceWithUnsentAthlete());

    await pressButton('Sign out');

    expect(await screen.findByText(/Only this device has 1 change/)).toBeOnTheScreen();
  });

  it('uploads unsent changes when the same assessor returns', async () => {
    const device = await createOfflineDeviceWithUnsentAthlete();
    await renderSettings(device);
    await signOut();
    device.server.clearFault();

    await submitSignIn();

    await waitFor(() => expect(device.server.records.listRecords('athlete')).toHaveLength(1));
  });

  it('neither shows nor uploads unsent changes under the next account', async () => {
    const device = await createOfflineDeviceWithUnsentAthlete();
    const { server } = device;
    server.accounts.signUp(OMAR);
    await renderSettings(device);
    await signOut();
    server.clearFault();
    server.requestLog.length = 0;

    await submitSignIn(OMAR);

    expect(await screen.findByText('Add your first athlete')).toBeOnTheScreen();
    await waitFor(() => expect(server.requestLog).toContain('GET /sync'));
    expect(server.records.listRecords('athlete')).toEqual([]);
  });
});
