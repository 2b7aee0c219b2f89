import { hide, preventAutoHideAsync } from 'expo-splash-screen';

import type { SplashScreen } from '@/lib/services';

/** Keeps the splash screen up until `hide` is called. Call it before the first render. */
export function holdSplashScreen(): SplashScreen {
  void preventAutoHideAsync();
  return { hide };
}
