import { addNetworkStateListener } from 'expo-network';

import type { NetworkMonitor } from '@/lib/services';

export const network: NetworkMonitor = {
  subscribe(listener) {
    let lastStateKey: string | undefined;
    const subscription = addNetworkStateListener(({ type, isConnected, isInternetReachable }) => {
      // Android also reports each change of signal strength, which must not defeat sync's backoff.
      const stateKey = `${type}/${isConnected}/${isInternetReachable}`;
      if (stateKey === lastStateKey) return;
      lastStateKey = stateKey;
      listener(isConnected === true);
    });
    return () => subscription.remove();
  },
};
