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

const storedSignInSchema = credentialsSchema.extend({ signedInAt: z.number() });

export interface AuthState {
  credentials: Credentials | null;
  /** When the user last authenticated, by the phone's clock. A token refresh leaves it unchanged. */
  signedInAt: number;
  /** True when the server, not the user, ended the last sign-in. */
  isExpired: boolean;
}

export type AuthStore = ReturnType<typeof createAuthStore>;

export function createAuthStore(secureStorage: SecureStorage) {
  const store = createStore<AuthState>(() => ({
    credentials: null,
    signedInAt: 0,
    isExpired: false,
  }));

  async function removeCredentials(isExpired: boolean): Promise<void> {
    store.setState({ credentials: null, isExpired });
    await secureStorage.removeItem(CREDENTIALS_KEY);
  }

  async function saveCredentials(tokens: Credentials, signedInAt: number): Promise<void> {
    const credentials = credentialsSchema.parse(tokens);
    store.setState({ credentials, signedInAt, isExpired: false });
    await secureStorage.setItem(CREDENTIALS_KEY, JSON.stringify({ ...credentials, signedInAt }));
  }

  return {
    store,
    getCredentials: () => store.getState().credentials,
    async restore(): Promise<void> {
      const json = await secureStorage.getItem(CREDENTIALS_KEY);
      if (json) {
        const { signedInAt, ...credentials } = storedSignInSchema.parse(JSON.parse(json));
        store.setState({ credentials, signedInAt });
      }
    },
    signIn: (tokens: Credentials) => saveCredentials(tokens, Date.now()),
    updateTokens: (tokens: Credentials) => saveCredentials(tokens, store.getState().signedInAt),
    /** Locks the app. The account's keys and cache stay for its next sign-in. */
    expire: () => removeCredentials(true),
    signOut: () => removeCredentials(false),
  };
}
