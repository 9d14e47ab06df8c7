import { onlineManager } from '@tanstack/react-query';
import { createStore } from 'zustand';
import type { StoreApi } from 'zustand';

import type { Network } from '../native/network';

const PROBE_INTERVAL_MS = 3_000;

interface Connectivity {
  hasNetwork: boolean;
  isServerReachable: boolean;
}

export type ConnectivityStore = StoreApi<Connectivity>;

export function createConnectivityStore(): ConnectivityStore {
  return createStore<Connectivity>(() => ({ hasNetwork: true, isServerReachable: true }));
}

export function selectIsOnline({ hasNetwork, isServerReachable }: Connectivity): boolean {
  return hasNetwork && isServerReachable;
}

/** Follows the network and probes an unreachable server until the returned function is called. */
export function monitorConnectivity(
  store: ConnectivityStore,
  network: Network,
  probeServer: () => void
): () => void {
  onlineManager.setOnline(true);
  const unsubscribeStore = store.subscribe(state => onlineManager.setOnline(selectIsOnline(state)));
  // A new network is presumed to reach the server until a request fails.
  const unsubscribeNetwork = network.subscribe(hasNetwork =>
    store.setState({ hasNetwork, isServerReachable: true })
  );
  const probeTimer = setInterval(() => {
    const { hasNetwork, isServerReachable } = store.getState();
    if (hasNetwork && !isServerReachable) {
      probeServer();
    }
  }, PROBE_INTERVAL_MS);

  return () => {
    unsubscribeStore();
    unsubscribeNetwork();
    clearInterval(probeTimer);
  };
}
