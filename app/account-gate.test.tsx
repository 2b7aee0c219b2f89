import { render, screen, waitFor } from '@testing-library/react-native';

import { Root } from '@/app/root';
import { pressButton } from '@/dev/testing/account-steps';
import { emitAppState } from '@/dev/testing/app-state';
import { buildAthleteProfile } from '@/dev/testing/builders';
import { createTestDevice, renderApp } from '@/dev/testing/render-app';
import { storeAthlete } from '@/dev/testing/test-database';
import { createAthlete } from '@/lib/database/athletes';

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
  const { database, server, services } = device;
  await database.write((transaction) => createAthlete(transaction, buildAthleteProfile()));
  server.accounts.expireAccessTokens();
  const readKeychain = jest.spyOn(services.secureStorage, 'getItem');
  readKeychain.mockRejectedValue(new Error('Locked'));
  await renderApp(device);
  await waitFor(() => expect(warn).toHaveBeenCalledWith('Sync failed', new Error('Locked')));

  readKeychain.mockRestore();
  await emitAppState('active');

  await waitFor(() => expect(server.records.listRecords('athlete')).toHaveLength(1));
});
