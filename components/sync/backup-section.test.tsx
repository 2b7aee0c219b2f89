import { act, screen } from '@testing-library/react-native';
import { AppState } from 'react-native';

import { pressButton } from '@/dev/testing/account-steps';
import { createTestDevice, renderApp, type TestDevice } from '@/dev/testing/render-app';
import { addAthlete, addSession } from '@/dev/testing/sync-steps';

function renderSettings(device: TestDevice) {
  return renderApp(device, { route: ['Tabs', { screen: 'Settings' }] });
}

/** Shows Settings with five changes that could not be uploaded, then lets the server answer. */
async function renderAfterOutage() {
  const device = await createTestDevice();
  await addSession(device, await addAthlete(device));
  // The long Retry-After keeps the engine's own retry out of the test.
  device.server.refuseRequests({ status: 503, code: 'unavailable', retryAfterSeconds: 3600 });
  await renderSettings(device);
  await screen.findByText('The cloud isn’t available');
  device.server.clearFault();
  return device;
}

it('says when everything was backed up', async () => {
  await renderSettings(await createTestDevice());

  expect(await screen.findByText('Everything is backed up')).toBeVisible();
  expect(screen.getByText(/^Last synced today, \d+:\d\d$/)).toBeVisible();
});

it('counts the changes that wait while the device is offline', async () => {
  const device = await createTestDevice();
  await addSession(device, await addAthlete(device));
  device.server.failRequests('offline');

  await renderSettings(device);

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
  const addEventListener = jest.mocked(AppState.addEventListener).mockClear();
  await renderAfterOutage();

  await act(async () => addEventListener.mock.calls.forEach(([, listener]) => listener('active')));

  expect(await screen.findByText('0 waiting')).toBeVisible();
});

it('leads to sign-in after a refused refresh', async () => {
  const device = await createTestDevice();
  device.server.refuseRequests({ status: 401, code: 'invalid_token' });
  const { navigation } = await renderSettings(device);

  await pressButton('Sign in to sync');

  expect(navigation.getCurrentRoute()?.name).toBe('Reauthenticate');
});
