import Download from 'lucide-react-native/icons/download';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useMe } from '../api/useMe';
import { IconButton, Screen } from '../design';
import type { ScreenProps } from '../navigation/types';
import { AdminGate } from '../organization/AdminGate';
import { AuditEventList } from '../organization/audit/AuditEventList';
import { AuditFilterBar } from '../organization/audit/AuditFilterBar';
import { useAuditExport, type AuditFilter } from '../organization/audit/useAuditLog';
import { canReadAuditLog } from '../organization/permissions';

export function AuditLogScreen({ navigation }: ScreenProps<'AuditLog'>) {
  const { t } = useTranslation();
  const account = useMe().data;
  const csvExport = useAuditExport();
  const [filter, setFilter] = useState<AuditFilter>({});
  const isAllowed = !account || canReadAuditLog(account);

  return (
    <Screen
      title={t('audit.title')}
      onBack={navigation.goBack}
      actions={
        isAllowed && (
          <IconButton
            icon={Download}
            label={t('audit.export')}
            loading={csvExport.isPending}
            onPress={() => csvExport.mutate(filter)}
          />
        )
      }
      scroll={false}
      padded={false}
    >
      <AdminGate isAllowed={isAllowed}>
        <AuditFilterBar filter={filter} onChange={setFilter} />
        <AuditEventList key={account?.orgId} filter={filter} onClearFilter={() => setFilter({})} />
      </AdminGate>
    </Screen>
  );
}
