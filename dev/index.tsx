import '@expo/metro-runtime';

import { registerRootComponent } from 'expo';
import { Platform } from 'react-native';

import { Root } from '@/app/root';
import { createBrowserServices } from '@/dev/browser/services';
import { ControlPanel } from '@/dev/control-panel/control-panel';
import { createSimulatedMat } from '@/dev/mat/simulated-mat';
import { connectNetworkSwitch, networkSwitch } from '@/dev/network-switch';
import { createProbe } from '@/dev/probe/probe';
import { createDeviceServices, getServerUrl } from '@/lib/device/services';

const isBrowser = Platform.OS === 'web';
const simulatedMat = createSimulatedMat();
const platformServices = isBrowser
  ? createBrowserServices(simulatedMat)
  : createDeviceServices(getServerUrl(), simulatedMat);
const { probe, services } = createProbe(connectNetworkSwitch(platformServices), simulatedMat);

// Playwright drives the mat and takes measurements through these globals.
Object.assign(globalThis, { simulatedMat, probe });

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
