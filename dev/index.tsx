import '@expo/metro-runtime';

import { registerRootComponent } from 'expo';
import { Platform } from 'react-native';

import { Root } from '@/app/root';
import { createBrowserServices } from '@/dev/browser/services';
import { createSimulatedMat } from '@/dev/mat/simulated-mat';
import { connectNetworkSwitch } from '@/dev/network-switch';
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

function DevelopmentApp() {
  return <Root services={services} />;
}

registerRootComponent(DevelopmentApp);
