import { AxiosError, getAdapter } from 'axios';
import { createStore } from 'zustand';

import type { Services } from '@/lib/services';

/** Simulates airplane mode while the bundler stays reachable. */
export const networkSwitch = createStore(() => ({ isOffline: false }));

export function connectNetworkSwitch(services: Services): Services {
  const { server, network } = services;
  const sendRequest = getAdapter(server.httpAdapter);

  return {
    ...services,
    server: {
      ...server,
      httpAdapter: (config) =>
        networkSwitch.getState().isOffline
          ? Promise.reject(new AxiosError('Network Error', AxiosError.ERR_NETWORK, config))
          : sendRequest(config),
    },
    network: {
      subscribe(listener) {
        const unsubscribeFromDevice = network.subscribe(listener);
        const unsubscribeFromSwitch = networkSwitch.subscribe((state) =>
          listener(!state.isOffline),
        );
        return () => {
          unsubscribeFromDevice();
          unsubscribeFromSwitch();
        };
      },
    },
  };
}
