import { openSettings, sendIntent } from 'expo-linking';
import { Platform } from 'react-native';

import { systemSettings } from '@/lib/device/system-settings';

jest.mock('expo-linking', () => ({ openSettings: jest.fn(), sendIntent: jest.fn() }));

afterEach(() => {
  jest.clearAllMocks();
});

it.each([
  ['openBluetoothSettings', 'android.settings.BLUETOOTH_SETTINGS'],
  ['openLocationSettings', 'android.settings.LOCATION_SOURCE_SETTINGS'],
] as const)('%s sends the intent %s on Android', async (method, expectedAction) => {
  jest.replaceProperty(Platform, 'OS', 'android');

  await systemSettings[method]();

  expect(sendIntent).toHaveBeenCalledWith(expectedAction);
});

it('opens the settings of the app on iOS, which has no intents', async () => {
  jest.replaceProperty(Platform, 'OS', 'ios');

  await systemSettings.openBluetoothSettings();

  expect(openSettings).toHaveBeenCalledTimes(1);
  expect(sendIntent).not.toHaveBeenCalled();
});
