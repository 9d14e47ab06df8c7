import { useNavigation } from '@react-navigation/native';
import UserPlus from 'lucide-react-native/icons/user-plus';
import { useTranslation } from 'react-i18next';

import { Banner } from '../design';
import { useContacts } from './useContacts';

export function InvitationBanner() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const invitationCount = useContacts().data?.receivedInvitations.length ?? 0;
  if (invitationCount === 0) {
    return null;
  }
  return (
    <Banner
      icon={UserPlus}
      tone="primary"
      message={t('contacts.invitationCount', { count: invitationCount })}
      action={{ label: t('contacts.review'), onPress: () => navigation.navigate('Contacts') }}
    />
  );
}
