import { screen, waitFor } from '@testing-library/react-native';

import { createTestDevice, OTHER_LOGIN, renderApp, TEST_LOGIN } from '@/dev/testing/render-app';
import { fillField, pressButton, pressDialogButton } from '@/dev/testing/screen-steps';
import { rejectOldestEntry } from '@/dev/testing/sync-steps';
import { storeAthlete } from '@/dev/testing/test-database';
import { createShare } from '@/lib/database/shares';

async function openShareSheet({ isVerified = true } = {}) {
  const device = await createTestDevice({ isVerified });
  device.server.accounts.signUp(OTHER_LOGIN, { emailVerified: true });
  const athlete = await storeAthlete(device.database);
  await renderApp(device, { route: ['AthleteDetail', { athleteId: athlete.id }] });
  await pressButton('Share with colleague');
  return device;
}

async function shareAthlete(colleagueEmail: string) {
  await fillField('Colleague’s e-mail', colleagueEmail);
  await pressButton('Share athlete');
}

it.each([
  [OTHER_LOGIN.email, 'Has read-only access'],
  ['new@example.com', 'Waiting for their verified account'],
])('lists a share with %s as "%s"', async (email, expectedState) => {
  await openShareSheet();

  await shareAthlete(email);

  expect(await screen.findByText(expectedState)).toBeOnTheScreen();
});

it('queues a share while offline', async () => {
  const { server } = await openShareSheet();
  server.failRequests('offline');

  await shareAthlete(OTHER_LOGIN.email);

  expect(await screen.findByText('Starts at the next sync')).toBeOnTheScreen();
});

it('refuses the owner’s address', async () => {
  await openShareSheet();

  await shareAthlete(TEST_LOGIN.email.toUpperCase());

  expect(await screen.findByText('That’s your own address')).toBeOnTheScreen();
});

it('refuses a second share with one address', async () => {
  await openShareSheet();
  await shareAthlete(OTHER_LOGIN.email);
  await screen.findByText('Has read-only access');

  await shareAthlete(OTHER_LOGIN.email);

  expect(await screen.findByText('Already shared with this address')).toBeOnTheScreen();
});

it('revokes a share after confirmation', async () => {
  const { server } = await openShareSheet();
  await shareAthlete(OTHER_LOGIN.email);

  await pressButton(`Revoke ${OTHER_LOGIN.email}`);
  await pressDialogButton('Revoke access?', 'Revoke');

  await waitFor(() =>
    expect(server.records.listRecords('share')).toMatchObject([{ status: 'revoked' }]),
  );
});

it('says that access lasts until an offline revocation is sent', async () => {
  const { server } = await openShareSheet();
  await shareAthlete(OTHER_LOGIN.email);
  await screen.findByText('Has read-only access');
  server.failRequests('offline');

  await pressButton(`Revoke ${OTHER_LOGIN.email}`);
  await pressDialogButton('Revoke access?', 'Revoke');

  expect(await screen.findByText('Access ends at the next sync')).toBeOnTheScreen();
});

it('removes a rejected share, whose revocation the server would reject too', async () => {
  const device = await createTestDevice();
  const athlete = await storeAthlete(device.database);
  await device.database.write((transaction) =>
    createShare(transaction, athlete.id, 'omar@club.local'),
  );
  await rejectOldestEntry(device);
  device.server.failRequests('offline');
  await renderApp(device, { route: ['AthleteDetail', { athleteId: athlete.id }] });
  await pressButton('Share with colleague');

  await pressButton('Revoke omar@club.local');
  await pressDialogButton('Revoke access?', 'Revoke');

  expect(await screen.findByText(/^No one yet/)).toBeOnTheScreen();
});

it('tells an unverified owner why invitations wait', async () => {
  await openShareSheet({ isVerified: false });

  expect(await screen.findByText(/wait until you verify your own address/)).toBeOnTheScreen();
});

it('asks before discarding a typed address', async () => {
  await openShareSheet();
  await fillField('Colleague’s e-mail', OTHER_LOGIN.email);

  await pressButton('Close');

  expect(await screen.findByText('Discard changes?')).toBeOnTheScreen();
});
