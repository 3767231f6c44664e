import { addNetworkStateListener, getNetworkStateAsync, type NetworkState } from 'expo-network';

import type { Network } from '../types';

/** `isInternetReachable` is ignored: a clinic's server may be on a network without internet. */
function isConnected(state: NetworkState): boolean {
  return state.isConnected !== false;
}

/** Holds one native subscription for the life of the app, and drops Android's repeated events. */
export function createNetwork(): Network {
  const listeners = new Set<(isOnline: boolean) => void>();
  let lastValue: boolean | null = null;

  addNetworkStateListener((state) => {
    const isOnline = isConnected(state);
    if (isOnline === lastValue) return;
    lastValue = isOnline;
    for (const listener of [...listeners]) listener(isOnline);
  });

  return {
    async isOnline() {
      const isOnline = isConnected(await getNetworkStateAsync());
      // After a change that had no event, the next event is not a repeat.
      if (isOnline !== lastValue) lastValue = null;
      return isOnline;
    },
    subscribeToConnectivity(listener) {
      listeners.add(listener);
      return () => void listeners.delete(listener);
    },
  };
}
