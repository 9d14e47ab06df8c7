import { FlashList } from '@shopify/flash-list';
import History from 'lucide-react-native/icons/history';
import SearchX from 'lucide-react-native/icons/search-x';
import Star from 'lucide-react-native/icons/star';
import { useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { OfflineBanner } from '../components/OfflineBanner';
import { QueryState } from '../components/QueryState';
import { useNextPage } from '../components/useNextPage';
import {
  createStyles,
  EmptyState,
  IconButton,
  Screen,
  SearchField,
  SectionLabel,
  SkeletonList,
  spacing,
} from '../design';
import { insertDayHeadings } from '../history/dayGroups';
import { ModeFilter } from '../history/ModeFilter';
import { SessionRow } from '../history/SessionRow';
import { MAX_QUERY_LENGTH, useSearchQuery } from '../history/useSearchQuery';
import { useSessions } from '../history/useSessions';
import { formatDay, formatTime } from '../i18n/timeFormats';
import type { ScreenProps } from '../navigation/types';
import type { SessionMode } from '../protocol/types.gen';
import { useIsOnline } from '../state/connectivity';

export function HistoryScreen({ navigation }: ScreenProps<'History'>) {
  const { t } = useTranslation();
  const styles = useStyles();
  const isOnline = useIsOnline();
  const { searchText, setSearchText, query } = useSearchQuery();
  const [mode, setMode] = useState<SessionMode | null>(null);
  const [isRefreshing, setIsRefreshing] = useState(false);
  const filter = useMemo(() => ({ query, mode }), [query, mode]);
  const { sessions, remote } = useSessions(filter);
  const nextPageProps = useNextPage(remote);
  const items = useMemo(() => sessions && insertDayHeadings(sessions), [sessions]);

  async function refreshList() {
    setIsRefreshing(true);
    await remote.refetch();
    setIsRefreshing(false);
  }

  const emptyState =
    query !== '' || mode !== null ? (
      <EmptyState
        icon={SearchX}
        title={t('history.noMatchTitle')}
        message={t('history.noMatchMessage')}
      />
    ) : (
      <EmptyState
        icon={History}
        title={t('history.emptyTitle')}
        message={t('history.emptyMessage')}
        action={{ label: t('history.emptyAction'), onPress: () => navigation.navigate('Text') }}
      />
    );

  return (
    <Screen
      title={t('history.title')}
      onBack={navigation.goBack}
      actions={
        <IconButton
          icon={Star}
          label={t('history.phrasebook.title')}
          onPress={() => navigation.navigate('Phrasebook')}
        />
      }
      banner={isOnline ? null : <OfflineBanner message={t('history.offline')} />}
      scroll={false}
      padded={false}
    >
      <View style={styles.gutter}>
        <SearchField
          label={t('history.search')}
          value={searchText}
          maxLength={MAX_QUERY_LENGTH}
          onChangeText={setSearchText}
        />
      </View>
      <ModeFilter mode={mode} onChange={setMode} />
      <QueryState
        query={{ ...remote, data: items }}
        skeleton={
          <View style={styles.gutter}>
            <SkeletonList rowCount={7} />
          </View>
        }
      >
        {data =>
          data.length === 0 ? (
            emptyState
          ) : (
            <FlashList
              key={`${mode}:${query}`}
              data={data}
              contentContainerStyle={styles.gutter}
              keyboardShouldPersistTaps="handled"
              keyboardDismissMode="on-drag"
              maintainVisibleContentPosition={{ disabled: true }}
              refreshing={isRefreshing}
              onRefresh={refreshList}
              {...nextPageProps}
              getItemType={item => item.type}
              keyExtractor={item => `${item.type}:${item.session.id}`}
              renderItem={({ item: { type, session } }) =>
                type === 'heading' ? (
                  <SectionLabel>{formatDay(t, session.createdAt)}</SectionLabel>
                ) : (
                  <SessionRow session={session} time={formatTime(session.createdAt)} />
                )
              }
            />
          )
        }
      </QueryState>
    </Screen>
  );
}

const useStyles = createStyles(() => ({
  gutter: { paddingHorizontal: spacing.gutter },
}));
