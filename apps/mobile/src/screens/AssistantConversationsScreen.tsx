import { FlashList } from '@shopify/flash-list';
import Ellipsis from 'lucide-react-native/icons/ellipsis';
import MessagesSquare from 'lucide-react-native/icons/messages-square';
import SearchX from 'lucide-react-native/icons/search-x';
import Sparkles from 'lucide-react-native/icons/sparkles';
import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { QueryState } from '../components/QueryState';
import { useNextPage } from '../components/useNextPage';
import { EmptyState, IconButton, ListRow, Row, Screen, SearchField } from '../design';
import { MAX_QUERY_LENGTH, useSearchQuery } from '../history/useSearchQuery';
import { useSessions } from '../history/useSessions';
import { formatShortDate } from '../i18n/timeFormats';
import type { ScreenProps } from '../navigation/types';
import type { SessionSummary } from '../protocol/types.gen';
import { useIsOnline } from '../state/connectivity';

export function AssistantConversationsScreen({
  navigation,
}: ScreenProps<'AssistantConversations'>) {
  const { t } = useTranslation();
  const isOnline = useIsOnline();
  const { searchText, setSearchText, query } = useSearchQuery();
  const filter = useMemo(() => ({ query, mode: 'assistant' as const }), [query]);
  const { sessions, remote } = useSessions(filter);
  const nextPageProps = useNextPage(remote);

  function renderConversation({ id: sessionId, title, tokensUsed, createdAt }: SessionSummary) {
    const name = title || t('assistant.title');
    // Session detail reads from the phone's cache, so it also works offline.
    const openDetail = () => navigation.navigate('SessionDetail', { sessionId });
    const openChat = () => navigation.navigate('AssistantChat', { sessionId });
    return (
      <Row gap="xs">
        <ListRow
          icon={Sparkles}
          title={name}
          subtitle={`${formatShortDate(createdAt)} · ${t('common.tokens', { count: tokensUsed })}`}
          numberOfLines={1}
          chevron={false}
          onPress={isOnline ? openChat : openDetail}
          style={styles.fill}
        />
        <IconButton
          icon={Ellipsis}
          label={t('assistant.conversations.details', { name })}
          onPress={openDetail}
        />
      </Row>
    );
  }

  const emptyState =
    query === '' ? (
      <EmptyState
        icon={MessagesSquare}
        title={t('assistant.conversations.emptyTitle')}
        message={t('assistant.conversations.emptyMessage')}
        action={{ label: t('assistant.newConversation'), onPress: navigation.goBack }}
      />
    ) : (
      <EmptyState icon={SearchX} title={t('history.noMatchTitle')} />
    );

  return (
    <Screen title={t('assistant.conversations.title')} onBack={navigation.goBack} scroll={false}>
      <SearchField
        label={t('assistant.conversations.search')}
        value={searchText}
        maxLength={MAX_QUERY_LENGTH}
        onChangeText={setSearchText}
      />
      <QueryState query={{ ...remote, data: sessions }}>
        {items =>
          items.length === 0 ? (
            emptyState
          ) : (
            <FlashList
              key={query}
              data={items}
              extraData={isOnline}
              keyExtractor={session => session.id}
              renderItem={({ item }) => renderConversation(item)}
              {...nextPageProps}
              maintainVisibleContentPosition={{ disabled: true }}
              keyboardShouldPersistTaps="handled"
              keyboardDismissMode="on-drag"
            />
          )
        }
      </QueryState>
    </Screen>
  );
}

const styles = StyleSheet.create({ fill: { flex: 1 } });
