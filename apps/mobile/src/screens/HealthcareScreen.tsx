import Archive from 'lucide-react-native/icons/archive';
import BadgeCheck from 'lucide-react-native/icons/badge-check';
import Clock from 'lucide-react-native/icons/clock';
import KeyRound from 'lucide-react-native/icons/key-round';
import Lock from 'lucide-react-native/icons/lock';
import ScrollText from 'lucide-react-native/icons/scroll-text';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import { DateTime } from 'luxon';
import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';

import { useMe } from '../api/useMe';
import { ListGroup, ListRow, Screen, SectionLabel, SwitchRow } from '../design';
import { MAX_SIGN_IN_DURATION_MS } from '../healthcare/signInTimer';
import { useBiometricUnlock } from '../healthcare/useBiometricUnlock';
import type { ScreenProps } from '../navigation/types';
import { AuditLogRow } from '../organization/AuditLogRow';
import { canReadAuditLog } from '../organization/permissions';
import { useRuntime } from '../state/runtime';

const SAFEGUARDS = [
  { name: 'encryption', icon: KeyRound },
  { name: 'audit', icon: ScrollText },
  { name: 'retention', icon: Archive },
  { name: 'engines', icon: BadgeCheck },
] as const;

export function HealthcareScreen({ navigation }: ScreenProps<'Healthcare'>) {
  const { t } = useTranslation();
  const account = useMe().data;
  const biometrics = useBiometricUnlock();
  const signedInAt = useStore(useRuntime().auth.store, state => state.signedInAt);
  const endTime = DateTime.fromMillis(signedInAt + MAX_SIGN_IN_DURATION_MS);

  return (
    <Screen title={t('healthcare.title')} onBack={navigation.goBack}>
      <ListGroup>
        <ListRow
          icon={ShieldCheck}
          tone="success"
          title={t('healthcare.status.title')}
          subtitle={t('healthcare.status.detail')}
        />
      </ListGroup>

      <SectionLabel>{t('healthcare.signIn.heading')}</SectionLabel>
      <ListGroup>
        <ListRow
          icon={Lock}
          title={t('healthcare.signIn.idle')}
          subtitle={t('healthcare.signIn.idleDetail')}
        />
        <ListRow
          icon={Clock}
          title={t('healthcare.signIn.end', { time: endTime.toLocaleString(DateTime.TIME_SIMPLE) })}
          subtitle={t('healthcare.signIn.endDetail')}
        />
        {biometrics && (
          <SwitchRow
            icon={biometrics.icon}
            title={t('healthcare.biometrics.unlockWith', { name: biometrics.name })}
            subtitle={t('healthcare.biometrics.detail')}
            value={biometrics.isEnabled}
            disabled={biometrics.isChanging}
            onValueChange={biometrics.setEnabled}
          />
        )}
      </ListGroup>

      <SectionLabel>{t('healthcare.safeguards.heading')}</SectionLabel>
      <ListGroup>
        {SAFEGUARDS.map(({ name, icon }) => (
          <ListRow
            key={name}
            icon={icon}
            title={t(`healthcare.safeguards.${name}`)}
            subtitle={t(`healthcare.safeguards.${name}Detail`)}
          />
        ))}
      </ListGroup>
      {account && canReadAuditLog(account) && (
        <ListGroup>
          <AuditLogRow />
        </ListGroup>
      )}
    </Screen>
  );
}
