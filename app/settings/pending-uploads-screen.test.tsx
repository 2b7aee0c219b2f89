import { screen } from '@testing-library/react-native';

import { createTestDevice, renderApp, type TestDevice } from '@/dev/testing/render-app';
import { pressButton } from '@/dev/testing/screen-steps';
import { addAthlete, addSession, rejectOldestEntry } from '@/dev/testing/sync-steps';
import { storeAthlete } from '@/dev/testing/test-database';
import { deleteAthlete } from '@/lib/database/athletes';
import { createShare } from '@/lib/database/shares';

let device: TestDevice;

beforeEach(async () => {
  device = await createTestDevice();
  device.server.failRequests('offline');
});

function renderScreen() {
  return renderApp(device, { route: ['PendingUploads', undefined] });
}

it('explains an empty queue', async () => {
  await renderScreen();

  expect(await screen.findByRole('heading', { name: 'Nothing to upload' })).toBeVisible();
});

it('lists a session and its trials as one upload', async () => {
  await addSession(device, await storeAthlete(device.database));

  await renderScreen();

  expect(await screen.findByText(/^Manual session, .*\s3 jumps$/)).toBeVisible();
  expect(screen.getByText('4 changes, safe on this device')).toBeVisible();
});

it('opens a pending session', async () => {
  await addSession(device, await storeAthlete(device.database));
  const { navigation } = await renderScreen();

  await pressButton(/Manual session/);

  expect(navigation.getCurrentRoute()?.name).toBe('SessionResult');
});

it('names a pending delete', async () => {
  const athlete = await storeAthlete(device.database);
  await device.database.write((transaction) => deleteAthlete(transaction, athlete.id));

  await renderScreen();

  expect(await screen.findByText('Deleted athlete')).toBeVisible();
});

it('says why a change was rejected', async () => {
  await addAthlete(device);
  await rejectOldestEntry(device);

  await renderScreen();

  expect(await screen.findByText(/^Rejected. The cloud can’t accept one of its/)).toBeVisible();
});

it('sends a rejected change again on Sync now', async () => {
  await addAthlete(device);
  await rejectOldestEntry(device);
  device.server.clearFault();
  await renderScreen();

  await pressButton('Sync now');

  expect(await screen.findByRole('heading', { name: 'Nothing to upload' })).toBeVisible();
  expect(device.server.records.listRecords('athlete')).toHaveLength(1);
});

it('cancels a rejected share', async () => {
  const athlete = await storeAthlete(device.database);
  await device.database.write((transaction) => createShare(transaction, athlete.id, 'a@b.test'));
  await rejectOldestEntry(device);
  await renderScreen();

  await pressButton('Cancel this share');

  expect(await screen.findByRole('heading', { name: 'Nothing to upload' })).toBeVisible();
});
