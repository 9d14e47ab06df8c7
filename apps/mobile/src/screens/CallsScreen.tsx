import { useIsFocused, useNavigation } from '@react-navigation/native';
import { FlashList } from '@shopify/flash-list';
import { useMutation, useQueryClient } from '@tanstack/react-query';
import Phone from 'lucide-react-native/icons/phone';
import UserPlus from 'lucide-react-native/icons/user-plus';
import Users from 'lucide-react-native/icons/users';
import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { CallButtons } from '../calls/CallButtons';
import { RecentCallRow } from '../calls/RecentCallRow';
import { refreshCalls, useMissedCallCount, useRecentCalls } from '../calls/useRecentCalls';
import { QueryState } from '../components/QueryState';
import { useContacts } from '../contacts/useContacts';
import {
  Avatar,
  Chip,
  EmptyState,
  IconButton,
  ListRow,
  Panel,
  Row,
  Screen,
  spacing,
} from '../design';
import { OwnLanguageChip } from '../meetings/OwnLanguageChip';
import { markCallsSeenMutation } from '../protocol/@tanstack/react-query.gen';
import { useLanguages } from '../translation/useLanguages';

function ContactList() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { getLanguageName } = useLanguages();
  return (
    <QueryState query={useContacts()}>
      {({ contacts }) =>
        contacts.length === 0 ? (
          <EmptyState
            icon={UserPlus}
            title={t('calls.noContacts.title')}
            message={t('calls.noContacts.message')}
            action={{
              label: t('calls.noContacts.action'),
              onPress: () => navigation.navigate('Contacts'),
            }}
          />
        ) : (
          <FlashList
            data={contacts}
            keyExtractor={contact => contact.id}
            renderItem={({ item: contact }) => (
              <ListRow
                leading={<Avatar name={contact.displayName} />}
                title={contact.displayName}
                subtitle={getLanguageName(contact.language)}
                numberOfLines={1}
                trailing={<CallButtons peer={contact} />}
              />
            )}
          />
        )
      }
    </QueryState>
  );
}

function RecentCallList() {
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

export function CallsScreen() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const missedCallCount = useMissedCallCount();
  const [section, setSection] = useState(missedCallCount > 0 ? 'recent' : 'contacts');

  return (
    <Screen
      scroll={false}
      title={t('calls.title')}
      actions={
        <>
          <OwnLanguageChip />
          <IconButton
            icon={UserPlus}
            label={t('calls.manageContacts')}
            onPress={() => navigation.navigate('Contacts')}
          />
        </>
      }
    >
      <Panel padded={false} style={styles.roomsPanel}>
        <ListRow
          chevron
          icon={Users}
          title={t('rooms.title')}
          subtitle={t('rooms.summary')}
          onPress={() => navigation.navigate('Rooms')}
        />
      </Panel>
      <Row wrap>
        <Chip
          label={t('calls.contacts')}
          selected={section === 'contacts'}
          onPress={() => setSection('contacts')}
        />
        <Chip
          label={
            missedCallCount > 0
              ? t('calls.recentWithMissed', { count: missedCallCount })
              : t('calls.recent')
          }
          selected={section === 'recent'}
          onPress={() => setSection('recent')}
        />
      </Row>
      {section === 'contacts' ? <ContactList /> : <RecentCallList />}
    </Screen>
  );
}

const styles = StyleSheet.create({ roomsPanel: { paddingHorizontal: spacing.lg } });
