import axios, { isCancel } from 'axios';
import type { AxiosInstance, InternalAxiosRequestConfig } from 'axios';

import type { AuthStore } from '../state/authStore';
import type { ServerLockStore } from '../state/serverLockStore';
import { toApiError } from './errors';
import type { ApiError } from './errors';

export const REQUEST_TIMEOUT_MS = 15_000;

declare module 'axios' {
  interface AxiosRequestConfig {
    /** The generated SDK passes its `meta` option through. */
    meta?: {
      /** Rejects a 402 without the pack offer, for calls that the user did not start. */
      skipPackOffer?: boolean;
    };
    /** The account that first sent the request. A retry never runs as another account. */
    userId?: string;
    isRetryAfterRefresh?: boolean;
  }
}

export interface HttpClientOptions {
  apiUrl: string;
  auth: AuthStore;
  serverLock: ServerLockStore;
  refreshTokens(): Promise<void>;
  /** Resolves to true when the user has bought something, so that the request can be repeated. */
  offerPack(error: ApiError): Promise<boolean>;
  setServerReachable(isReachable: boolean): void;
  timeoutMs?: number;
}

export function createHttpClient(options: HttpClientOptions): AxiosInstance {
  const { apiUrl, auth, serverLock, timeoutMs = REQUEST_TIMEOUT_MS } = options;
  const http = axios.create({ baseURL: apiUrl, timeout: timeoutMs });

  function authorizeRequest(config: InternalAxiosRequestConfig): InternalAxiosRequestConfig {
    const credentials = auth.getCredentials();
    if (credentials && http.getUri(config).startsWith(`${apiUrl}/`)) {
      config.userId = credentials.userId;
      config.headers.Authorization = `Bearer ${credentials.accessToken}`;
    }
    return config;
  }

  function isFromCurrentAccount(config: InternalAxiosRequestConfig): boolean {
    return config.userId !== undefined && config.userId === auth.getCredentials()?.userId;
  }

  function hasCurrentToken(config: InternalAxiosRequestConfig): boolean {
    return config.headers.Authorization === `Bearer ${auth.getCredentials()?.accessToken}`;
  }

  async function waitForUnlock(config: InternalAxiosRequestConfig): Promise<true> {
    await serverLock.waitForUnlock();
    // The token may expire during the lock, which takes another refresh.
    config.isRetryAfterRefresh = false;
    return true;
  }

  async function shouldRetry(
    error: ApiError,
    config: InternalAxiosRequestConfig
  ): Promise<boolean> {
    if (error.status === 402) {
      return !config.meta?.skipPackOffer && options.offerPack(error);
    }
    if (error.status === 423) {
      if (hasCurrentToken(config)) {
        serverLock.lock();
      }
      return waitForUnlock(config);
    }
    if (error.status !== 401) {
      return false;
    }
    if (config.isRetryAfterRefresh) {
      await auth.expire();
      return false;
    }
    config.isRetryAfterRefresh = true;
    // Another request may have refreshed the token while this one was in flight.
    try {
      if (hasCurrentToken(config)) {
        await options.refreshTokens();
      }
      return true;
    } catch (cause) {
      const refreshError = toApiError(cause);
      if (refreshError.status !== 423) {
        throw refreshError;
      }
      return waitForUnlock(config);
    }
  }

  http.interceptors.request.use(authorizeRequest);
  http.interceptors.response.use(
    response => {
      options.setServerReachable(true);
      return response;
    },
    async (cause: { config?: InternalAxiosRequestConfig }) => {
      const { config } = cause;
      if (!config || isCancel(cause)) {
        throw cause;
      }
      const error = toApiError(cause);
      if (error.code !== 'timeout') {
        options.setServerReachable(error.code !== 'network');
      }
      const isRetried = isFromCurrentAccount(config) && (await shouldRetry(error, config));
      if (isRetried && isFromCurrentAccount(config)) {
        return http.request(config);
      }
      throw error;
    }
  );
  return http;
}
