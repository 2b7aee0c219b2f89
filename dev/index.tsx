import '@expo/metro-runtime';

import { registerRootComponent } from 'expo';
import { Platform } from 'react-native';
import { enableScreens } from 'react-native-screens';

import { Root } from '@/app/root';
import { keepCoveredScreenLayout } from '@/dev/browser/covered-screens';
import { applyBrowserFontScale } from '@/dev/browser/font-scale';
import { createBrowserServices } from '@/dev/browser/services';
import { ControlPanel } from '@/dev/control-panel/control-panel';
import { connectDatabaseSwitch, databaseSwitch } from '@/dev/database-switch';
import { createSimulatedMat } from '@/dev/mat/simulated-mat';
import { connectNetworkSwitch, networkSwitch } from '@/dev/network-switch';
import { createProbe } from '@/dev/probe/probe';
import { createDeviceServices, getServerUrl } from '@/lib/device/services';

const isBrowser = Platform.OS === 'web';
const simulatedMat = createSimulatedMat();
const platformServices = isBrowser
  ? createBrowserServices(simulatedMat)
  : createDeviceServices(getServerUrl(), simulatedMat);
const switchedServices = connectDatabaseSwitch(connectNetworkSwitch(platformServices));
const { probe, services } = createProbe(switchedServices, simulatedMat);

if (isBrowser) {
  // Off by default in a browser, which leaves the controls of an inactive tab focusable.
  enableScreens();
  keepCoveredScreenLayout();
  applyBrowserFontScale();
}

// Playwright drives the stand-ins and takes measurements through these globals.
Object.assign(globalThis, { simulatedMat, databaseSwitch, probe });

const hasControls = !isBrowser || new URLSearchParams(location.search).get('controls') !== 'off';

function DevelopmentApp() {
  const app = <Root services={services} />;
  if (!hasControls) return app;

  return (
    <ControlPanel mat={simulatedMat} network={networkSwitch}>
      {app}
    </ControlPanel>
  );
}

registerRootComponent(DevelopmentApp);
