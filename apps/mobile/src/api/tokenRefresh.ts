import axios from 'axios';

import { credentialsSchema } from '../state/authStore';
import type { AuthStore } from '../state/authStore';
import type { ServerLockStore } from '../state/serverLockStore';
import { toApiError } from './errors';
import { REQUEST_TIMEOUT_MS } from './httpClient';

/**
 * Returns a function whose concurrent callers share one refresh: the server treats a second use of
 * a refresh token as theft. Only a 401 ends the sign-in; an outage leaves the tokens in place.
 */
export function createTokenRefresher(
  apiUrl: string,
  auth: AuthStore,
  serverLock: ServerLockStore
): () => Promise<void> {
  let pendingRefresh: Promise<void> | null = null;

  async function refreshTokens(): Promise<void> {
    const refreshToken = auth.getCredentials()?.refreshToken;
    if (!refreshToken) {
      return;
    }
    const isCurrent = () => auth.getCredentials()?.refreshToken === refreshToken;
    try {
      const { data } = await axios.post(
        `${apiUrl}/auth/refresh`,
        { refreshToken },
        { timeout: REQUEST_TIMEOUT_MS }
      );
      if (isCurrent()) {
        await auth.updateTokens(credentialsSchema.parse(data));
      }
    } catch (cause) {
      const error = toApiError(cause);
      if (error.status === 401 && isCurrent()) {
        await auth.expire();
      }
      if (error.status === 423 && isCurrent()) {
        serverLock.lock();
      }
      throw error;
    }
  }

  return () => {
    pendingRefresh ??= refreshTokens().finally(() => {
      pendingRefresh = null;
    });
    return pendingRefresh;
  };
}
