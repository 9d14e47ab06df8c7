import { useCallback } from 'react';

import { useErrorMessage } from '../api/errors';
import { useToast } from '../design';

/** Returns a function that shows an error's localized message as a toast. */
export function useErrorToast(): (error: unknown) => void {
  const showToast = useToast();
  const getErrorMessage = useErrorMessage();
  return useCallback(
    error => showToast(getErrorMessage(error), 'error'),
    [showToast, getErrorMessage]
  );
}
