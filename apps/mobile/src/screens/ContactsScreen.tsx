import Mail from 'lucide-react-native/icons/mail';
import Users from 'lucide-react-native/icons/users';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { QueryState } from '../components/QueryState';
import { ContactRow } from '../contacts/ContactRow';
import { InvitationCard } from '../contacts/InvitationCard';
import { InviteForm } from '../contacts/InviteForm';
import { useContactActions } from '../contacts/useContactActions';
import { useContacts } from '../contacts/useContacts';
import { Avatar, Button, EmptyState, ListRow, Screen, SectionLabel } from '../design';
import { useOpenConversation } from '../messages/useOpenConversation';
import type { ScreenProps } from '../navigation/types';
import type { ContactList } from '../protocol/types.gen';

function ContactSections({ contacts, receivedInvitations, sentInvitations, blocked }: ContactList) {
  const { t } = useTranslation();
  const actions = useContactActions();
  const conversation = useOpenConversation();

  if ([contacts, receivedInvitations, sentInvitations, blocked].flat().length === 0) {
    return (
      <EmptyState
        icon={Users}
        title={t('contacts.empty.title')}
        message={t('contacts.empty.message')}
      />
    );
  }
  return (
    <>
      {receivedInvitations.length > 0 && <SectionLabel>{t('contacts.received')}</SectionLabel>}
      {receivedInvitations.map(invitation => (
        <InvitationCard key={invitation.id} invitation={invitation} />
      ))}
      {contacts.length > 0 && (
        <View>
          <SectionLabel>{t('contacts.yours')}</SectionLabel>
          {contacts.map(contact => (
            <ContactRow
              key={contact.id}
              contact={contact}
              onPress={() => conversation.mutate(contact.id)}
            />
          ))}
        </View>
      )}
      {sentInvitations.length > 0 && (
        <View>
          <SectionLabel>{t('contacts.sent')}</SectionLabel>
          {sentInvitations.map(({ id, email }) => (
            <ListRow
              key={id}
              icon={Mail}
              tone="neutral"
              title={email}
              subtitle={t('contacts.waiting')}
              numberOfLines={1}
              trailing={
                <Button
                  compact
                  variant="text"
                  label={t('common.cancel')}
                  accessibilityLabel={t('contacts.cancelInvitation', { email })}
                  onPress={() => actions.cancelInvitation(id)}
                />
              }
            />
          ))}
        </View>
      )}
      {blocked.length > 0 && (
        <View>
          <SectionLabel>{t('contacts.blocked')}</SectionLabel>
          {blocked.map(person => (
            <ListRow
              key={person.id}
              leading={<Avatar name={person.displayName} tone="neutral" />}
              title={person.displayName}
              numberOfLines={1}
              trailing={
                <Button
                  compact
                  variant="text"
                  label={t('contacts.unblock')}
                  accessibilityLabel={t('contacts.unblockName', { name: person.displayName })}
                  onPress={() => actions.unblockPerson(person)}
                />
              }
            />
          ))}
        </View>
      )}
    </>
  );
}

export function ContactsScreen({ navigation }: ScreenProps<'Contacts'>) {
  const { t } = useTranslation();
  const query = useContacts();
  return (
    <Screen title={t('contacts.title')} onBack={navigation.goBack}>
      <InviteForm />
      <QueryState query={query}>{contactList => <ContactSections {...contactList} />}</QueryState>
    </Screen>
  );
}
