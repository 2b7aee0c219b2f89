import { act, screen } from '@testing-library/react-native';

import { emitAppState } from '@/dev/testing/app-state';
import { startTestsAtNoon } from '@/dev/testing/clock';
import { createTestDevice, renderTab } from '@/dev/testing/render-app';
import { pressButton } from '@/dev/testing/screen-steps';
import { addAthlete, addSession } from '@/dev/testing/sync-steps';

startTestsAtNoon();

/** Shows Settings with five changes that could not be uploaded, then clears the fault. */
async function renderAfterOutage() {
  const device = await createTestDevice();
  await addSession(device, await addAthlete(device));
  // The long Retry-After keeps the engine's own retry out of the test.
  device.server.refuseRequests({ status: 503, code: 'unavailable', retryAfterSeconds: 3600 });
  await renderTab(device, 'Settings');
  await screen.findByText('The cloud isn’t available');
  device.server.clearFault();
  return device;
}

it('says when everything was backed up', async () => {
  await renderTab(await createTestDevice(), 'Settings');

  expect(await screen.findByText('Everything is backed up')).toBeVisible();
  expect(screen.getByText(/^Last synced today, \d+:\d\d$/)).toBeVisible();
});

it('counts the changes that wait while the device is offline', async () => {
  const device = await createTestDevice();
  await addSession(device, await addAthlete(device));
  device.server.failRequests('offline');

  await renderTab(device, 'Settings');

  expect(await screen.findByText('Can’t reach the cloud')).toBeVisible();
  expect(screen.getByText('5 waiting')).toBeVisible();
});

it('uploads on Sync now', async () => {
  await renderAfterOutage();

  await pressButton('Sync now');

  expect(await screen.findByText('0 waiting')).toBeVisible();
});

it('says that the work is safe when Sync now fails', async () => {
  const device = await renderAfterOutage();
  device.server.failRequests('offline');

  await pressButton('Sync now');

  expect(await screen.findByText(/^No connection to the cloud/)).toBeOnTheScreen();
});

it('uploads when the network returns', async () => {
  const { services } = await renderAfterOutage();
  const { calls } = (services.network.subscribe as jest.Mock).mock;

  await act(async () => calls.forEach(([listener]) => listener(true)));

  expect(await screen.findByText('0 waiting')).toBeVisible();
});

it('uploads when the app returns to the foreground', async () => {
  await renderAfterOutage();

  await emitAppState('active');

  expect(await screen.findByText('0 waiting')).toBeVisible();
});

it('leads to sign-in after a refused refresh', async () => {
  const device = await createTestDevice();
  device.server.refuseRequests({ status: 401, code: 'invalid_token' });
  const { navigation } = await renderTab(device, 'Settings');

  await pressButton('Sign in to sync');

  expect(navigation.getCurrentRoute()?.name).toBe('Reauthenticate');
});
