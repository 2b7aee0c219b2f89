import { render, screen, waitFor } from '@testing-library/react-native';

import { Root } from '@/app/root';
import { submitSignIn } from '@/dev/testing/account-steps';
import { emitAppState } from '@/dev/testing/app-state';
import { createMemoryStorage } from '@/dev/testing/memory-storage';
import { createRecordingDevice, renderSession, sendJumps } from '@/dev/testing/recording';
import { createTestDevice, renderApp, type TestDevice } from '@/dev/testing/render-app';
import { pressButton } from '@/dev/testing/screen-steps';
import { addAthlete } from '@/dev/testing/sync-steps';
import { storeAthlete } from '@/dev/testing/test-database';
import { getSyncState } from '@/lib/database/sync-state';

// Both storage faults below are logged.
const warn = jest.spyOn(console, 'warn').mockImplementation();

it('opens Athletes offline with an expired access token', async () => {
  const device = await createTestDevice();
  await storeAthlete(device.database, { name: 'Nora Vidal' });
  device.server.accounts.expireAccessTokens();
  device.server.failRequests('offline');

  await renderApp(device);

  expect(await screen.findByText('Nora Vidal')).toBeOnTheScreen();
});

it('records a session offline with an expired access token', async () => {
  const device = await createRecordingDevice('manual');
  device.server.accounts.expireAccessTokens();
  device.server.failRequests('offline');
  await renderSession(device);

  await sendJumps(device, { flightMs: 500 });
  await pressButton('End session');

  await screen.findByRole('heading', { name: 'Session result' });
  expect(await device.readSession()).toMatchObject({
    session: { status: 'completed' },
    trials: [{ flightMs: 500 }],
  });
});

it('opens the same data on retry after a storage error', async () => {
  const device = await createTestDevice();
  await storeAthlete(device.database, { name: 'Nora Vidal' });
  jest.spyOn(device.services.databaseFiles, 'open').mockRejectedValueOnce(new Error('Disk full'));
  render(<Root services={device.services} />);
  await screen.findByText('Saltus can’t open its data');

  await pressButton('Try again');

  expect(await screen.findByText('Nora Vidal')).toBeOnTheScreen();
});

it('uploads on return to the foreground after the keychain was locked', async () => {
  const device = await createTestDevice();
  const { server, services } = device;
  await addAthlete(device);
  server.accounts.expireAccessTokens();
  const readKeychain = jest.spyOn(services.secureStorage, 'getItem');
  readKeychain.mockRejectedValue(new Error('Locked'));
  await renderApp(device);
  await waitFor(() => expect(warn).toHaveBeenCalledWith('Sync failed', new Error('Locked')));

  readKeychain.mockRestore();
  await emitAppState('active');

  await waitFor(() => expect(server.records.listRecords('athlete')).toHaveLength(1));
});

describe('the device id', () => {
  async function readDeviceId({ database }: TestDevice): Promise<string> {
    return (await database.read(getSyncState)).deviceId;
  }

  async function launchOnce() {
    const device = await createTestDevice();
    await renderApp(device);
    await screen.findByText('Add your first athlete');
    screen.unmount();
    return { device, firstDeviceId: await readDeviceId(device) };
  }

  it('survives a restart', async () => {
    const { device, firstDeviceId } = await launchOnce();

    await renderApp(device);

    expect(await readDeviceId(device)).toBe(firstDeviceId);
  });

  it('changes when the file arrives in a backup of another device', async () => {
    const { device, firstDeviceId } = await launchOnce();
    const services = { ...device.services, storage: createMemoryStorage() };
    await renderApp({ ...device, services });

    await submitSignIn();
    await screen.findByText('Add your first athlete');

    expect(await readDeviceId(device)).not.toBe(firstDeviceId);
  });
});
