import type { ReactNode } from 'react';

import { QueryState } from '../../components/QueryState';
import { useMessenger, useThreadsState } from '../MessengerProvider';

interface SyncStateProps {
  skeleton: ReactNode;
  /** Shown once the threads are synchronized. Without it, `skeleton` stays. */
  children?: ReactNode;
}

/** Stands in for data that the device lacks, with the loading, error or offline state. */
export function SyncState({ skeleton, children }: SyncStateProps) {
  const messenger = useMessenger();
  const syncStatus = useThreadsState(state => state.syncStatus);
  const query = {
    data: syncStatus === 'done' ? children : undefined,
    isError: syncStatus === 'failed',
    isFetching: syncStatus === 'pending',
    refetch: () => messenger.retrySync(),
  };
  return (
    <QueryState query={query} skeleton={skeleton}>
      {content => content}
    </QueryState>
  );
}
