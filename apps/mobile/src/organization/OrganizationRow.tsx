import { useNavigation } from '@react-navigation/native';
import { useQuery } from '@tanstack/react-query';
import Building from 'lucide-react-native/icons/building';
import { useTranslation } from 'react-i18next';

import { Badge, ListRow } from '../design';
import { listOrganizationInvitationsOptions } from '../protocol/@tanstack/react-query.gen';

export function OrganizationRow() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const invitationCount = useQuery(listOrganizationInvitationsOptions()).data?.items.length ?? 0;
  return (
    <ListRow
      icon={Building}
      title={t('organization.title')}
      subtitle={invitationCount > 0 ? t('organization.received.waiting') : undefined}
      trailing={invitationCount > 0 && <Badge solid label={invitationCount} />}
      chevron
      onPress={() => navigation.navigate('Organization')}
    />
  );
}
