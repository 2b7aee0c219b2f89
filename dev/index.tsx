import '@expo/metro-runtime';

import { registerRootComponent } from 'expo';
import { Platform } from 'react-native';

import { Root } from '@/app/root';
import { createBrowserServices } from '@/dev/browser/services';
import { ControlPanel } from '@/dev/control-panel/control-panel';
import { createSimulatedMat } from '@/dev/mat/simulated-mat';
import { connectNetworkSwitch, networkSwitch } from '@/dev/network-switch';
import { createDeviceServices, getServerUrl } from '@/lib/device/services';

const isBrowser = Platform.OS === 'web';
const simulatedMat = createSimulatedMat();
const services = connectNetworkSwitch(
  isBrowser
    ? createBrowserServices(simulatedMat)
    : createDeviceServices(getServerUrl(), simulatedMat),
);

// Playwright drives the mat through this global.
Object.assign(globalThis, { simulatedMat });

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
