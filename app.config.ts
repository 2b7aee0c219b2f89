import type { ExpoConfig } from 'expo/config';

const APPLICATION_ID = 'app.saltus';

// Native configuration is evaluated without the bundler, so it cannot import constants/theme.ts.
const CANVAS_COLOR = { light: '#F4F2F8', dark: '#111016' };

/** Expo's template and modules request these; the app uses none of them. */
const BLOCKED_ANDROID_PERMISSIONS = [
  'android.permission.READ_EXTERNAL_STORAGE',
  'android.permission.WRITE_EXTERNAL_STORAGE',
  'android.permission.SYSTEM_ALERT_WINDOW',
];

/** Release builds refuse cleartext traffic, which would otherwise look like being offline. */
function assertReleaseApiUrl(): void {
  const apiUrl = process.env.EXPO_PUBLIC_API_URL;
  if (apiUrl?.startsWith('https://')) return;
  throw new Error(`A release build requires an https EXPO_PUBLIC_API_URL, but it is ${apiUrl}`);
}

// eas.json sets APP_VARIANT.
if (process.env.APP_VARIANT === 'release') assertReleaseApiUrl();

const config: ExpoConfig = {
  name: 'Saltus',
  slug: 'saltus',
  scheme: 'saltus',
  version: '1.0.0',
  platforms: ['ios', 'android'],
  orientation: 'default',
  userInterfaceStyle: 'automatic',
  icon: './assets/icon.png',
  ios: {
    bundleIdentifier: APPLICATION_ID,
    buildNumber: '1',
    supportsTablet: true,
    config: { usesNonExemptEncryption: false },
  },
  android: {
    package: APPLICATION_ID,
    versionCode: 1,
    adaptiveIcon: {
      foregroundImage: './assets/adaptive-icon.png',
      monochromeImage: './assets/adaptive-icon-monochrome.png',
      backgroundImage: './assets/adaptive-icon-background.png',
    },
    blockedPermissions: BLOCKED_ANDROID_PERMISSIONS,
  },
  plugins: [
    [
      'react-native-ble-plx',
      {
        neverForLocation: true,
        bluetoothAlwaysPermission: 'Saltus uses Bluetooth to connect to your jump mat.',
      },
    ],
    ['expo-secure-store', { faceIDPermission: false }],
    [
      'expo-splash-screen',
      {
        image: './assets/splash-light.png',
        imageWidth: 160,
        backgroundColor: CANVAS_COLOR.light,
        dark: { image: './assets/splash-dark.png', backgroundColor: CANVAS_COLOR.dark },
      },
    ],
    '@react-native-community/datetimepicker',
    'expo-localization',
  ],
};

export default config;
