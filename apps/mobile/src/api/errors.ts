import { isAxiosError } from 'axios';
import type { AxiosResponse } from 'axios';
import { useCallback } from 'react';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';

import { en } from '../i18n/en';

export const errorBodySchema = z.object({ code: z.string(), message: z.string() });

/**
 * A failed HTTP call or socket request. `code` is the server's error code, or `network`, `timeout`
 * or `invalid_response`. `message` is for developers; users see `useErrorMessage`.
 */
export class ApiError extends Error {
  override readonly name = 'ApiError';

  constructor(
    readonly code: string,
    message: string = code,
    readonly status?: number,
    /** The whole error body, for errors that carry more fields. */
    readonly body?: unknown
  ) {
    super(message);
  }
}

/** A download asks for bytes, so its JSON error arrives undecoded. */
function decodeErrorBody({ config, headers, data }: AxiosResponse): unknown {
  return config.responseType === 'arraybuffer' && headers['content-type'] === 'application/json'
    ? JSON.parse(new TextDecoder().decode(data as ArrayBuffer))
    : data;
}

export function toApiError(error: unknown): ApiError {
  if (error instanceof ApiError) {
    return error;
  }
  if (error instanceof z.ZodError) {
    return new ApiError('invalid_response', 'The response does not match its schema');
  }
  if (!isAxiosError(error)) {
    return new ApiError('unknown');
  }
  if (!error.response) {
    const isTimeout = error.code === 'ECONNABORTED' || error.code === 'ETIMEDOUT';
    return new ApiError(isTimeout ? 'timeout' : 'network', error.message);
  }
  const { status } = error.response;
  const data = decodeErrorBody(error.response);
  const body = errorBodySchema.safeParse(data).data;
  return new ApiError(body?.code ?? 'unknown', body?.message ?? error.message, status, data);
}

export function getErrorCode(error: unknown): string {
  return toApiError(error).code;
}

/** Returns a function that finds an error's text in the `errors` tables of the locale files. */
export function useErrorMessage(): (error: unknown) => string {
  const { t } = useTranslation();
  return useCallback(
    error => {
      const keys = Object.keys(en).map(feature => `${feature}.errors.${getErrorCode(error)}`);
      return t(keys, { defaultValue: t('common.errors.unknown') });
    },
    [t]
  );
}
