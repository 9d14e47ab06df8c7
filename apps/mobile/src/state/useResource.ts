import { useEffect, useState } from 'react';

/**
 * Opens a resource on mount and closes it on unmount. Returns null until it is open, and throws a
 * failure to the nearest error boundary. `open` must be memoized.
 */
export function useResource<Resource extends { close(): void }>(
  open: () => Promise<Resource>
): Resource | null {
  const [resource, setResource] = useState<Resource | null>(null);
  const [failure, setFailure] = useState<{ error: unknown } | null>(null);

  useEffect(() => {
    const opening = open();
    opening.then(setResource, error => setFailure({ error }));
    return () => {
      opening.then(
        openResource => openResource.close(),
        () => {}
      );
    };
  }, [open]);

  if (failure) {
    throw failure.error;
  }
  return resource;
}
