import { useIsFocused } from '@react-navigation/native';
import { FlashList } from '@shopify/flash-list';
import { useMutation, useQueryClient } from '@tanstack/react-query';
import Phone from 'lucide-react-native/icons/phone';
import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';

import { QueryState } from '../components/QueryState';
import { EmptyState } from '../design';
import { markCallsSeenMutation } from '../protocol/@tanstack/react-query.gen';
import { RecentCallRow } from './RecentCallRow';
import { refreshCalls, useMissedCallCount, useRecentCalls } from './useRecentCalls';

export function RecentCallList() {
  const { t } = useTranslation();
  const queryClient = useQueryClient();
  const isFocused = useIsFocused();
  const missedCallCount = useMissedCallCount();
  const { mutate: markSeen } = useMutation({
    ...markCallsSeenMutation(),
    onSuccess: () => refreshCalls(queryClient),
  });

  useEffect(() => {
    if (isFocused && missedCallCount > 0) markSeen({});
  }, [isFocused, markSeen, missedCallCount]);

  return (
    <QueryState query={useRecentCalls()}>
      {({ items }) =>
        items.length === 0 ? (
          <EmptyState
            icon={Phone}
            title={t('calls.noCalls.title')}
            message={t('calls.noCalls.message')}
          />
        ) : (
          <FlashList
            data={items}
            keyExtractor={call => call.id}
            maintainVisibleContentPosition={{ disabled: true }}
            renderItem={({ item }) => <RecentCallRow call={item} />}
          />
        )
      }
    </QueryState>
  );
}
