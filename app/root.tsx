import { NavigationContainer, type NavigationContainerRef } from '@react-navigation/native';
import { useFonts } from 'expo-font';
import { StatusBar } from 'expo-status-bar';
import { useEffect, useMemo, useState, type Ref } from 'react';
import { ErrorBoundary } from 'react-error-boundary';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { KeyboardProvider } from 'react-native-keyboard-controller';
import { SafeAreaProvider } from 'react-native-safe-area-context';

import { AccountGate } from '@/app/account-gate';
import { createNavigationTheme } from '@/app/navigation-theme';
import { RecoveryView } from '@/app/recovery-boundary';
import type { StackParams } from '@/app/routes';
import { StackNavigator } from '@/app/stack-navigator';
import { ReportEmailSender } from '@/components/report-export/report-email-sender';
import { ToastHost } from '@/components/ui';
import { FONT_ASSETS } from '@/constants/fonts';
import { MatProvider } from '@/context/mat-context';
import { ServicesContext, useServices } from '@/context/services-context';
import { SettingsContext } from '@/context/settings-context';
import { SyncProvider } from '@/context/sync-context';
import { ThemeProvider, useTheme } from '@/context/theme-context';
import type { Services } from '@/lib/services';
import { loadSettingsStore, type SettingsStore } from '@/lib/settings';

type RootProps = {
  services: Services;
  navigationRef?: Ref<NavigationContainerRef<StackParams>>;
};

export function Root({ services, navigationRef }: RootProps) {
  const [areFontsLoaded, fontError] = useFonts(FONT_ASSETS);
  const [settingsStore, setSettingsStore] = useState<SettingsStore>();

  useEffect(() => {
    void loadSettingsStore(services.storage).then(setSettingsStore);
  }, [services]);

  // After a font error the app starts with the system font.
  if (!settingsStore || (!areFontsLoaded && !fontError)) return null;

  return (
    <ServicesContext value={services}>
      <SettingsContext value={settingsStore}>
        <ThemeProvider>
          <GestureHandlerRootView>
            <SafeAreaProvider>
              <KeyboardProvider>
                <ThemedApp navigationRef={navigationRef} />
              </KeyboardProvider>
            </SafeAreaProvider>
          </GestureHandlerRootView>
        </ThemeProvider>
      </SettingsContext>
    </ServicesContext>
  );
}

function ThemedApp({ navigationRef }: Pick<RootProps, 'navigationRef'>) {
  const { splashScreen } = useServices();
  const theme = useTheme();
  const navigationTheme = useMemo(() => createNavigationTheme(theme), [theme]);

  useEffect(() => splashScreen.hide(), [splashScreen]);

  return (
    <>
      <StatusBar style={theme.isDark ? 'light' : 'dark'} />
      <ErrorBoundary FallbackComponent={RecoveryView}>
        <NavigationContainer ref={navigationRef} theme={navigationTheme}>
          <AccountGate>
            <SyncProvider>
              <ReportEmailSender />
              <MatProvider>
                <StackNavigator />
              </MatProvider>
            </SyncProvider>
          </AccountGate>
        </NavigationContainer>
      </ErrorBoundary>
      <ToastHost />
    </>
  );
}
