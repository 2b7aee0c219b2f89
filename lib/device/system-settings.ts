import { openSettings, sendIntent } from 'expo-linking';
import { Platform } from 'react-native';

import type { SystemSettings } from '@/lib/services';

/** iOS lets an app open only its own settings page. */
function openSettingsPage(androidAction: string): Promise<void> {
  return Platform.OS === 'android' ? sendIntent(androidAction) : openSettings();
}

export const systemSettings: SystemSettings = {
  openAppSettings: () => openSettings(),
  openBluetoothSettings: () => openSettingsPage('android.settings.BLUETOOTH_SETTINGS'),
  openLocationSettings: () => openSettingsPage('android.settings.LOCATION_SOURCE_SETTINGS'),
};
