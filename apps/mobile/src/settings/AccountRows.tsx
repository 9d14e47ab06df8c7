import { useNavigation } from '@react-navigation/native';
import Download from 'lucide-react-native/icons/download';
import LogOut from 'lucide-react-native/icons/log-out';
import MonitorSmartphone from 'lucide-react-native/icons/monitor-smartphone';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import Trash from 'lucide-react-native/icons/trash';
import { useTranslation } from 'react-i18next';

import { useSignOut } from '../auth/useSignOut';
import { ListGroup, ListRow } from '../design';
import { useIsHealthcare } from '../healthcare/useIsHealthcare';
import { OrganizationRow } from '../organization/OrganizationRow';

export function AccountRows() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const isHealthcare = useIsHealthcare();
  const signOut = useSignOut();
  return (
    <>
      <ListGroup>
        <OrganizationRow />
        {isHealthcare && (
          <ListRow
            icon={ShieldCheck}
            title={t('healthcare.title')}
            chevron
            onPress={() => navigation.navigate('Healthcare')}
          />
        )}
        <ListRow
          icon={MonitorSmartphone}
          title={t('settings.devices.title')}
          chevron
          onPress={() => navigation.navigate('Devices')}
        />
        <ListRow
          icon={Download}
          title={t('settings.export.title')}
          chevron
          onPress={() => navigation.navigate('Export')}
        />
      </ListGroup>
      <ListGroup>
        <ListRow icon={LogOut} tone="neutral" title={t('auth.signOut.action')} onPress={signOut} />
        <ListRow
          icon={Trash}
          tone="error"
          title={t('settings.deletion.title')}
          chevron
          onPress={() => navigation.navigate('DeleteAccount')}
        />
      </ListGroup>
    </>
  );
}
