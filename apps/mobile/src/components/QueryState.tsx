import type { UseQueryResult } from '@tanstack/react-query';
import WifiOff from 'lucide-react-native/icons/wifi-off';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { useErrorMessage } from '../api/errors';
import { EmptyState, ErrorState, SkeletonList } from '../design';
import { useIsOnline } from '../state/connectivity';

interface QueryStateProps<Data> {
  query: Pick<UseQueryResult<Data, unknown>, 'isError' | 'isFetching'> & {
    data: Data | undefined;
    error?: unknown;
    refetch: () => unknown;
  };
  skeleton?: ReactNode;
  children: (data: Data) => ReactNode;
}

/** Renders the query's data when it has any, even stale; otherwise its offline, error or loading state. */
export function QueryState<Data>({ query, skeleton, children }: QueryStateProps<Data>) {
  const { t } = useTranslation();
  const getErrorMessage = useErrorMessage();
  const isOnline = useIsOnline();
  if (query.data !== undefined) {
    return children(query.data);
  }
  if (!isOnline) {
    return (
      <EmptyState
        icon={WifiOff}
        tone="warning"
        title={t('components.offlineTitle')}
        message={t('components.offlineMessage')}
      />
    );
  }
  if (query.isError && !query.isFetching) {
    return <ErrorState message={getErrorMessage(query.error)} onRetry={() => query.refetch()} />;
  }
  return skeleton ?? <SkeletonList />;
}
