import { createAsyncStoragePersister } from '@tanstack/query-async-storage-persister';
import { QueryClient } from '@tanstack/react-query';
import type { Query } from '@tanstack/react-query';
import {
  persistQueryClientRestore,
  persistQueryClientSubscribe,
} from '@tanstack/react-query-persist-client';
import { Duration } from 'luxon';

import { version } from '../../package.json';
import type { KeyValueStorage } from '../native/keyValueStorage';

declare module '@tanstack/react-query' {
  interface Register {
    /** `persist` keeps the query in the account's encrypted cache, for offline use. */
    queryMeta: { persist?: boolean };
  }
}

const MAX_PERSISTED_AGE_MS = Duration.fromObject({ days: 30 }).toMillis();

export function createQueryClient(): QueryClient {
  return new QueryClient({
    defaultOptions: {
      // Offline calls fail at once, so a screen shows its error state instead of loading forever.
      // Garbage collection would also drop a query from the persisted cache.
      queries: { networkMode: 'always', refetchOnReconnect: true, retry: false, gcTime: Infinity },
      mutations: { networkMode: 'always', gcTime: 0 },
    },
  });
}

function shouldPersistQuery({ meta, state }: Query): boolean {
  return meta?.persist === true && Date.now() - state.dataUpdatedAt < MAX_PERSISTED_AGE_MS;
}

/** Restores the persisted queries, then saves changes until the returned function is called. */
export async function persistQueries(
  queryClient: QueryClient,
  storage: KeyValueStorage
): Promise<() => void> {
  let isStopped = false;
  // The persister throttles its writes, so the last one could follow a wipe of the storage.
  const setItem = (key: string, value: string) =>
    isStopped ? undefined : storage.setItem(key, value);
  const options = {
    queryClient,
    persister: createAsyncStoragePersister({ storage: { ...storage, setItem }, key: 'queries' }),
    buster: version,
    maxAge: MAX_PERSISTED_AGE_MS,
    dehydrateOptions: { shouldDehydrateQuery: shouldPersistQuery },
  };
  await persistQueryClientRestore(options);
  await queryClient.invalidateQueries();
  const unsubscribe = persistQueryClientSubscribe(options);
  return () => {
    isStopped = true;
    unsubscribe();
  };
}
