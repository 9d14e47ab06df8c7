import { FlashList } from '@shopify/flash-list';
import { useInfiniteQuery, useQuery } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { QueryState } from '../components/QueryState';
import { useNextPage } from '../components/useNextPage';
import { createStyles, Screen, SectionLabel, spacing, Text } from '../design';
import type { ScreenProps } from '../navigation/types';
import { getUsageOptions } from '../protocol/@tanstack/react-query.gen';
import { listLedgerEntries } from '../protocol/sdk.gen';
import type { Usage } from '../protocol/types.gen';
import { LedgerRow } from '../settings/LedgerRow';
import { UsageChart } from '../settings/UsageChart';

function UsageList({ usage }: { usage: Usage }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const ledger = useInfiniteQuery({
    queryKey: ['ledger'],
    queryFn: async ({ pageParam: cursor }) => (await listLedgerEntries({ query: { cursor } })).data,
    initialPageParam: undefined as string | undefined,
    getNextPageParam: page => page.nextCursor,
    gcTime: 0,
  });
  const nextPageProps = useNextPage(ledger);

  return (
    <FlashList
      data={ledger.data?.pages.flatMap(page => page.items)}
      contentContainerStyle={styles.list}
      maintainVisibleContentPosition={{ disabled: true }}
      keyExtractor={entry => entry.id}
      renderItem={({ item }) => <LedgerRow entry={item} />}
      {...nextPageProps}
      ListHeaderComponent={
        <View style={styles.header}>
          <UsageChart usage={usage} />
          <SectionLabel>{t('settings.usage.activity')}</SectionLabel>
        </View>
      }
      ListEmptyComponent={
        <QueryState query={ledger}>
          {() => <Text color="textTertiary">{t('settings.usage.noActivity')}</Text>}
        </QueryState>
      }
    />
  );
}

export function UsageScreen({ navigation }: ScreenProps<'Usage'>) {
  const { t } = useTranslation();
  const usage = useQuery({ ...getUsageOptions(), staleTime: 0 });
  return (
    <Screen
      title={t('settings.usage.title')}
      scroll={false}
      padded={!usage.data}
      onBack={navigation.goBack}
    >
      <QueryState query={usage}>{data => <UsageList usage={data} />}</QueryState>
    </Screen>
  );
}

const useStyles = createStyles(() => ({
  list: { paddingHorizontal: spacing.gutter },
  header: { gap: spacing.md, paddingVertical: spacing.xs },
}));
