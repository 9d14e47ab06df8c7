import { FlashList } from '@shopify/flash-list';
import Users from 'lucide-react-native/icons/users';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { QueryState } from '../components/QueryState';
import { ContactActionList } from '../contacts/ContactActionList';
import { buildContactRows } from '../contacts/contactRows';
import { ContactRowView } from '../contacts/ContactRowView';
import { InviteForm } from '../contacts/InviteForm';
import { useContactActions } from '../contacts/useContactActions';
import { useContacts } from '../contacts/useContacts';
import { EmptyState, Screen, Sheet, spacing } from '../design';
import { useOpenConversation } from '../messages/useOpenConversation';
import type { ScreenProps } from '../navigation/types';
import type { Contact } from '../protocol/types.gen';

export function ContactsScreen({ navigation }: ScreenProps<'Contacts'>) {
  const { t } = useTranslation();
  const query = useContacts();
  const actions = useContactActions();
  const conversation = useOpenConversation();
  const [selectedContact, setSelectedContact] = useState<Contact | null>(null);
  const closeOptions = () => setSelectedContact(null);

  const emptyList = (
    <View style={styles.emptyList}>
      <QueryState query={query}>
        {() => (
          <EmptyState
            icon={Users}
            title={t('contacts.empty.title')}
            message={t('contacts.empty.message')}
          />
        )}
      </QueryState>
    </View>
  );

  return (
    <Screen scroll={false} padded={false} title={t('contacts.title')} onBack={navigation.goBack}>
      <FlashList
        data={query.data && buildContactRows(query.data)}
        keyExtractor={row => `${row.kind}:${row.id}`}
        getItemType={row => row.kind}
        renderItem={({ item }) => (
          <ContactRowView
            row={item}
            actions={actions}
            onOpenThread={contact => conversation.mutate(contact.id)}
            onOpenOptions={setSelectedContact}
          />
        )}
        ListHeaderComponent={InviteForm}
        ListEmptyComponent={emptyList}
        contentContainerStyle={styles.list}
        maintainVisibleContentPosition={{ disabled: true }}
        keyboardShouldPersistTaps="handled"
      />
      {selectedContact && (
        <Sheet visible title={selectedContact.displayName} onClose={closeOptions}>
          <ContactActionList contact={selectedContact} actions={actions} onSelect={closeOptions} />
        </Sheet>
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  list: { paddingHorizontal: spacing.gutter, paddingTop: spacing.xs, paddingBottom: spacing.lg },
  emptyList: { paddingTop: spacing.lg },
});
