import AsyncStorage from '@react-native-async-storage/async-storage';
import Constants from 'expo-constants';
import { randomUUID } from 'expo-crypto';
import { getLocales } from 'expo-localization';

import { DatePicker } from '@/lib/device/date-picker';
import { files } from '@/lib/device/files';
import { haptics } from '@/lib/device/haptics';
import { keepAwake } from '@/lib/device/keep-awake';
import { network } from '@/lib/device/network';
import { pdfRenderer } from '@/lib/device/pdf-renderer';
import { secureStorage } from '@/lib/device/secure-storage';
import { speech } from '@/lib/device/speech';
import { holdSplashScreen } from '@/lib/device/splash-screen';
import { databaseFiles } from '@/lib/device/sqlite';
import { systemSettings } from '@/lib/device/system-settings';
import type { MatTransport } from '@/lib/mat/transport';
import { resolveServerUrl } from '@/lib/server-url';
import type { Services } from '@/lib/services';

export function getServerUrl(): string {
  return resolveServerUrl(process.env.EXPO_PUBLIC_API_URL, Constants.expoConfig?.hostUri);
}

export function createDeviceServices(serverUrl: string, matTransport: MatTransport): Services {
  return {
    server: {
      url: serverUrl,
      // Expo's fetch cannot send a file by its URI; XMLHttpRequest can.
      httpAdapter: 'xhr',
      openWebSocket: (url) => new WebSocket(url),
    },
    databaseFiles,
    storage: AsyncStorage,
    secureStorage,
    network,
    matTransport,
    haptics,
    speech,
    keepAwake,
    splashScreen: holdSplashScreen(),
    systemSettings,
    files,
    pdfRenderer,
    DatePicker,
    locale: getLocales()[0].languageTag,
    appVersion: Constants.expoConfig?.version ?? 'unknown',
    createId: randomUUID,
  };
}
