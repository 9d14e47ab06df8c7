import { useNavigation } from '@react-navigation/native';
import ScrollText from 'lucide-react-native/icons/scroll-text';
import { useTranslation } from 'react-i18next';

import { ListRow } from '../design';

export function AuditLogRow() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <ListRow
      icon={ScrollText}
      title={t('audit.title')}
      subtitle={t('audit.hint')}
      chevron
      onPress={() => navigation.navigate('AuditLog')}
    />
  );
}
