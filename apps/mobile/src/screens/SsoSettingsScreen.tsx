import { useQuery } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';

import { useMe } from '../api/useMe';
import { QueryState } from '../components/QueryState';
import { Screen } from '../design';
import type { ScreenProps } from '../navigation/types';
import { AdminGate } from '../organization/AdminGate';
import { SsoSteps } from '../organization/sso/SsoSteps';
import { getSsoSetupOptions } from '../protocol/@tanstack/react-query.gen';

export function SsoSettingsScreen({ navigation }: ScreenProps<'SsoSettings'>) {
  const { t } = useTranslation();
  const isAdmin = useMe().data?.role === 'admin';
  const query = useQuery({ ...getSsoSetupOptions(), enabled: isAdmin, gcTime: 0 });
  return (
    <Screen title={t('sso.title')} onBack={navigation.goBack}>
      <AdminGate isAllowed={isAdmin}>
        <QueryState query={query}>{setup => <SsoSteps setup={setup} />}</QueryState>
      </AdminGate>
    </Screen>
  );
}
