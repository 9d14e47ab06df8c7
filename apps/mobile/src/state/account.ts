import type { QueryClient } from '@tanstack/react-query';
import { createContext, use } from 'react';

import { createQueryClient, persistQueries } from '../api/queryClient';
import type { SecureStorage } from '../native/secureStorage';
import type { AppServices } from '../native/services';
import { connectRealtime } from '../realtime/realtime';
import type { Realtime } from '../realtime/realtime';
import { openAccountStorage, STATUS_TOKEN_NAME } from './accountStorage';
import { selectIsOnline } from './connectivityStore';
import { loadPreferenceStore } from './preferenceStore';
import type { PreferenceStore } from './preferenceStore';
import type { Runtime } from './runtime';
import { createCache } from './storage';
import type { Cache } from './storage';

/** The objects that live as long as one account is signed in. */
export interface Account {
  userId: string;
  /** Encrypted JSON storage. It survives an expired sign-in, but not a sign-out. */
  cache: Cache;
  /** The account's part of the keychain, with the same lifetime as `cache`. */
  secrets: SecureStorage;
  preferences: PreferenceStore;
  queryClient: QueryClient;
  realtime: Realtime;
  /** Erases the account's keys and cache from the phone and returns to Sign-in. */
  wipe(): Promise<void>;
  close(): void;
}

export async function openAccount(
  services: AppServices,
  runtime: Runtime,
  userId: string
): Promise<Account> {
  const accessToken = runtime.auth.getCredentials()?.accessToken;
  const storage = await openAccountStorage(services, userId);
  if (accessToken) {
    await storage.secrets.setItem(STATUS_TOKEN_NAME, accessToken);
  }
  const cache = createCache(storage.encrypted);
  const preferences = await loadPreferenceStore(cache);
  const queryClient = createQueryClient();
  const stopPersisting = await persistQueries(queryClient, storage.encrypted);

  const realtime = connectRealtime({
    url: services.apiUrl,
    getAccessToken: () => runtime.auth.getCredentials()?.accessToken,
    refreshTokens: runtime.refreshTokens,
  });
  const unsubscribeConnectivity = runtime.connectivity.subscribe((state, previousState) => {
    if (selectIsOnline(state) && !selectIsOnline(previousState)) {
      realtime.reconnect();
    }
  });

  return {
    userId,
    cache,
    secrets: storage.secrets,
    preferences,
    queryClient,
    realtime,
    async wipe() {
      // The dictation bubble keeps its own credential outside the account's storage.
      await services.dictation?.disableService();
      await services.biometrics.removeSecret(userId);
      await storage.wipe();
      await runtime.auth.signOut();
    },
    close() {
      stopPersisting();
      unsubscribeConnectivity();
      realtime.close();
      runtime.packOffer.close(false);
      runtime.serverLock.unlock();
    },
  };
}

export const AccountContext = createContext<Account | null>(null);

export function useAccount(): Account {
  const account = use(AccountContext);
  if (!account) {
    throw new Error('useAccount requires a signed-in account');
  }
  return account;
}
