import Ban from 'lucide-react-native/icons/ban';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { ContactActionList } from '../contacts/ContactActionList';
import { useContactActions } from '../contacts/useContactActions';
import { useContacts } from '../contacts/useContacts';
import { Avatar, ListGroup, ListRow, Screen, spacing, Text } from '../design';
import { EncryptionSettings } from '../messages/views/EncryptionSettings';
import { ThreadLoader } from '../messages/views/ThreadLoader';
import { TranslationSettings } from '../messages/views/TranslationSettings';
import type { ScreenProps } from '../navigation/types';

function ContactSettings({ userId }: { userId: string }) {
  const { t } = useTranslation();
  const actions = useContactActions();
  const contactList = useContacts().data;
  const contact = contactList?.contacts.find(person => person.id === userId);
  const blocked = contactList?.blocked.find(person => person.id === userId);

  if (blocked) {
    return (
      <ListGroup>
        <ListRow
          icon={Ban}
          title={t('contacts.unblockName', { name: blocked.displayName })}
          onPress={() => actions.unblockPerson(blocked)}
        />
      </ListGroup>
    );
  }
  return contact && <ContactActionList contact={contact} actions={actions} />;
}

export function ConversationDetailsScreen({
  navigation,
  route,
}: ScreenProps<'ConversationDetails'>) {
  const { t } = useTranslation();
  return (
    <ThreadLoader conversationId={route.params.conversationId}>
      {thread => {
        const { userId, displayName, email } = thread.conversation.peer;
        return (
          <Screen title={t('messages.details.title')} onBack={navigation.goBack}>
            <View style={styles.profile}>
              <Avatar name={displayName} size={88} />
              <Text variant="translation" align="center" style={styles.name}>
                {displayName}
              </Text>
              <Text variant="meta" color="textTertiary" align="center">
                {email}
              </Text>
            </View>
            <EncryptionSettings thread={thread} />
            <TranslationSettings thread={thread} />
            <ContactSettings userId={userId} />
          </Screen>
        );
      }}
    </ThreadLoader>
  );
}

const styles = StyleSheet.create({
  profile: { alignItems: 'center', paddingVertical: spacing.md },
  name: { marginTop: spacing.md },
});
