import type { UseInfiniteQueryResult } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Banner, SkeletonList, spacing } from '../design';
import { useIsOnline } from '../state/connectivity';

/** Returns the list props that fetch the next page of `query` and show its loading or error state. */
export function useNextPage(query: UseInfiniteQueryResult) {
  const { t } = useTranslation();
  const isOnline = useIsOnline();
  const canFetch = isOnline && !query.isFetching;

  function loadNextPage(): void {
    if (canFetch && query.hasNextPage) {
      void query.fetchNextPage();
    }
  }

  const footer = (
    <View style={styles.footer}>
      {query.isFetchingNextPage && <SkeletonList rowCount={2} />}
      {canFetch && query.isFetchNextPageError && (
        <Banner
          message={t('components.nextPageFailed')}
          action={{ label: t('common.retry'), onPress: loadNextPage }}
        />
      )}
    </View>
  );

  return { onEndReached: loadNextPage, ListFooterComponent: footer };
}

const styles = StyleSheet.create({ footer: { paddingBottom: spacing.lg } });
