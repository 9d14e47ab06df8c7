import { z } from 'zod';
import { createStore } from 'zustand';

import type { SecureStorage } from '../native/secureStorage';

export const CREDENTIALS_KEY = 'credentials';

export const credentialsSchema = z.object({
  userId: z.string(),
  accessToken: z.string(),
  refreshToken: z.string(),
});
export type Credentials = z.infer<typeof credentialsSchema>;

export interface AuthState {
  credentials: Credentials | null;
  /** True when the server, not the user, ended the last sign-in. */
  isExpired: boolean;
}

export type AuthStore = ReturnType<typeof createAuthStore>;

export function createAuthStore(secureStorage: SecureStorage) {
  const store = createStore<AuthState>(() => ({ credentials: null, isExpired: false }));

  async function removeCredentials(isExpired: boolean): Promise<void> {
    store.setState({ credentials: null, isExpired });
    await secureStorage.removeItem(CREDENTIALS_KEY);
  }

  return {
    store,
    getCredentials: () => store.getState().credentials,
    async restore(): Promise<void> {
      const json = await secureStorage.getItem(CREDENTIALS_KEY);
      store.setState({ credentials: json ? credentialsSchema.parse(JSON.parse(json)) : null });
    },
    async signIn({ userId, accessToken, refreshToken }: Credentials): Promise<void> {
      const credentials = { userId, accessToken, refreshToken };
      store.setState({ credentials, isExpired: false });
      await secureStorage.setItem(CREDENTIALS_KEY, JSON.stringify(credentials));
    },
    /** Locks the app. The account's keys and cache stay for its next sign-in. */
    expire: () => removeCredentials(true),
    signOut: () => removeCredentials(false),
  };
}
