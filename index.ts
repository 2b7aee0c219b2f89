import { registerRootComponent } from 'expo';
import { createElement } from 'react';

import { Root } from '@/app/root';
import { createBleMatTransport } from '@/lib/device/ble/ble-mat-transport';
import { createDeviceServices, getServerUrl } from '@/lib/device/services';

const services = createDeviceServices(getServerUrl(), createBleMatTransport());

registerRootComponent(() => createElement(Root, { services }));
