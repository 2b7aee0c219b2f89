import { screen } from '@testing-library/react-native';
import { Platform } from 'react-native';

import { createTestDevice, renderTab } from '@/dev/testing/render-app';
import { pressButton } from '@/dev/testing/screen-steps';

async function openWithoutPermission() {
  const device = await createTestDevice();
  device.services.matTransport.setBluetooth('denied');
  await renderTab(device, 'Mat');
  await screen.findByText('Allow Bluetooth to measure');
  return device.services.matTransport;
}

it('finds the mat on Android once Ask again is granted', async () => {
  jest.replaceProperty(Platform, 'OS', 'android');
  const mat = await openWithoutPermission();
  jest.spyOn(mat, 'requestPermission').mockImplementation(async () => mat.setBluetooth('ready'));

  await pressButton('Ask again');

  expect(await screen.findByRole('button', { name: /^Connect to Simulated/ })).toBeOnTheScreen();
});

it('does not offer Ask again on iOS, which prompts only once', async () => {
  jest.replaceProperty(Platform, 'OS', 'ios');

  await openWithoutPermission();

  expect(screen.queryByRole('button', { name: 'Ask again' })).toBeNull();
});
