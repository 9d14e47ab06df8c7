import { useNavigation } from '@react-navigation/native';
import { FlashList } from '@shopify/flash-list';
import MessageCircle from 'lucide-react-native/icons/message-circle';
import SearchX from 'lucide-react-native/icons/search-x';
import SquarePen from 'lucide-react-native/icons/square-pen';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { InvitationBanner } from '../contacts/InvitationBanner';
import { EmptyState, IconButton, Screen, SearchField, SkeletonList, spacing } from '../design';
import { listActiveThreads, matchesSearch } from '../messages/conversationList';
import { useThreadsState } from '../messages/MessengerProvider';
import { ConversationRow } from '../messages/views/ConversationRow';
import { SyncState } from '../messages/views/SyncState';

function NoConversations() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <SyncState
      skeleton={
        <View style={styles.gutter}>
          <SkeletonList />
        </View>
      }
    >
      <EmptyState
        icon={MessageCircle}
        title={t('messages.empty.title')}
        message={t('messages.empty.message')}
        action={{
          label: t('messages.empty.action'),
          onPress: () => navigation.navigate('Contacts'),
        }}
      />
    </SyncState>
  );
}

export function MessagesScreen() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const threads = listActiveThreads(useThreadsState(state => state.threads));
  const [search, setSearch] = useState('');
  const openContacts = () => navigation.navigate('Contacts');

  return (
    <Screen
      scroll={false}
      padded={false}
      title={t('messages.title')}
      actions={<IconButton icon={SquarePen} label={t('messages.new')} onPress={openContacts} />}
    >
      <View style={styles.gutter}>
        {threads.length > 0 && (
          <SearchField label={t('messages.search')} value={search} onChangeText={setSearch} />
        )}
        <InvitationBanner />
      </View>
      {threads.length === 0 ? (
        <NoConversations />
      ) : (
        <FlashList
          data={threads.filter(thread => matchesSearch(thread, search))}
          keyExtractor={thread => thread.conversation.id}
          renderItem={({ item }) => (
            <ConversationRow
              thread={item}
              onPress={() =>
                navigation.navigate('Thread', { conversationId: item.conversation.id })
              }
            />
          )}
          ListEmptyComponent={
            <EmptyState
              icon={SearchX}
              title={t('messages.noMatchTitle')}
              message={t('messages.noMatchMessage')}
            />
          }
          maintainVisibleContentPosition={{ disabled: true }}
          keyboardShouldPersistTaps="handled"
        />
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  gutter: { gap: spacing.md, paddingHorizontal: spacing.gutter, paddingVertical: spacing.xs },
});
