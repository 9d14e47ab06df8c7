import { useNavigation } from '@react-navigation/native';
import UserPlus from 'lucide-react-native/icons/user-plus';
import Users from 'lucide-react-native/icons/users';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { CallContactList } from '../calls/CallContactList';
import { RecentCallList } from '../calls/RecentCallList';
import { useMissedCallCount, useRecentCalls } from '../calls/useRecentCalls';
import { InvitationBanner } from '../contacts/InvitationBanner';
import { useContacts } from '../contacts/useContacts';
import { Chip, IconButton, ListRow, Panel, Row, Screen, spacing } from '../design';
import { OwnLanguageChip } from '../meetings/OwnLanguageChip';

export function CallsScreen() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const missedCallCount = useMissedCallCount();
  const [section, setSection] = useState(missedCallCount > 0 ? 'recent' : 'contacts');
  const contacts = useContacts().data?.contacts;
  const calls = useRecentCalls().data?.items;
  // A list scrolls itself. Its empty and error states need the screen to scroll.
  const rows = section === 'contacts' ? contacts : calls;

  return (
    <Screen
      scroll={!rows?.length}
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
      <InvitationBanner />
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
      {section === 'contacts' ? <CallContactList /> : <RecentCallList />}
    </Screen>
  );
}

const styles = StyleSheet.create({ roomsPanel: { paddingHorizontal: spacing.lg } });
