import { focusManager } from '@tanstack/react-query';
import type { AxiosInstance } from 'axios';
import { createContext, use } from 'react';
import { AppState } from 'react-native';

import { createHttpClient } from '../api/httpClient';
import { createTokenRefresher } from '../api/tokenRefresh';
import type { AppServices } from '../native/services';
import { client } from '../protocol/client.gen';
import { createAuthStore } from './authStore';
import type { AuthStore } from './authStore';
import { createConnectivityStore, monitorConnectivity } from './connectivityStore';
import type { ConnectivityStore } from './connectivityStore';
import { createPackOfferStore, getPackOfferReason } from './packOfferStore';
import type { PackOfferStore } from './packOfferStore';
import { loadPreferenceStore } from './preferenceStore';
import type { PreferenceStore } from './preferenceStore';
import { createServerLockStore } from './serverLockStore';
import type { ServerLockStore } from './serverLockStore';
import { createCache } from './storage';

/** The objects that live as long as the app, whoever is signed in. */
export interface Runtime {
  auth: AuthStore;
  connectivity: ConnectivityStore;
  devicePreferences: PreferenceStore;
  /** The instance behind the generated SDK. */
  http: AxiosInstance;
  packOffer: PackOfferStore;
  serverLock: ServerLockStore;
  refreshTokens(): Promise<void>;
  close(): void;
}

export async function openRuntime(services: AppServices): Promise<Runtime> {
  const { apiUrl } = services;
  const auth = createAuthStore(services.secureStorage);
  const [devicePreferences] = await Promise.all([
    loadPreferenceStore(createCache(services.keyValueStorage)),
    auth.restore(),
  ]);

  const connectivity = createConnectivityStore();
  const packOffer = createPackOfferStore();
  const serverLock = createServerLockStore();
  const refreshTokens = createTokenRefresher(apiUrl, auth, serverLock);
  const http = createHttpClient({
    apiUrl,
    auth,
    serverLock,
    refreshTokens,
    offerPack: error => packOffer.open(getPackOfferReason(error.code)),
    setServerReachable: isServerReachable => connectivity.setState({ isServerReachable }),
  });
  client.setConfig({ axios: http, baseURL: apiUrl });

  // The HTTP client records the probe's outcome.
  const probeServer = () => http.get('/health').catch(() => {});
  const stopMonitoring = monitorConnectivity(connectivity, services.network, probeServer);
  const appStateSubscription = AppState.addEventListener('change', state =>
    focusManager.setFocused(state === 'active')
  );

  return {
    auth,
    connectivity,
    devicePreferences,
    http,
    packOffer,
    serverLock,
    refreshTokens,
    close() {
      stopMonitoring();
      appStateSubscription.remove();
    },
  };
}

export const RuntimeContext = createContext<Runtime | null>(null);

export function useRuntime(): Runtime {
  const runtime = use(RuntimeContext);
  if (!runtime) {
    throw new Error('useRuntime requires a RuntimeContext provider');
  }
  return runtime;
}
