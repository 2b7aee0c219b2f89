import { PermissionsAndroid, Platform, type Permission } from 'react-native';

const ANDROID_12_API_LEVEL = 31;

/** Empty on iOS, which prompts by itself and reports a refusal as a Bluetooth state. */
function getRequiredPermissions(): Permission[] {
  if (Platform.OS !== 'android') return [];

  const { ACCESS_FINE_LOCATION, BLUETOOTH_CONNECT, BLUETOOTH_SCAN } =
    PermissionsAndroid.PERMISSIONS;
  // Scanning needs BLUETOOTH_CONNECT too, because each result reads the device name.
  return Platform.Version >= ANDROID_12_API_LEVEL
    ? [BLUETOOTH_SCAN, BLUETOOTH_CONNECT]
    : [ACCESS_FINE_LOCATION];
}

export async function hasBlePermissions(): Promise<boolean> {
  const results = await Promise.all(
    getRequiredPermissions().map((permission) => PermissionsAndroid.check(permission)),
  );
  return results.every(Boolean);
}

export async function requestBlePermissions(): Promise<void> {
  if (await hasBlePermissions()) return;
  await PermissionsAndroid.requestMultiple(getRequiredPermissions());
}
