import { useNavigation } from '@react-navigation/native';
import { FlashList } from '@shopify/flash-list';
import UserPlus from 'lucide-react-native/icons/user-plus';
import { useTranslation } from 'react-i18next';

import { QueryState } from '../components/QueryState';
import { useContacts } from '../contacts/useContacts';
import { Avatar, EmptyState, ListRow } from '../design';
import { useLanguages } from '../translation/useLanguages';
import { CallButtons } from './CallButtons';

export function CallContactList() {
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
                numberOfLines={2}
                trailing={<CallButtons peer={contact} />}
              />
            )}
          />
        )
      }
    </QueryState>
  );
}
