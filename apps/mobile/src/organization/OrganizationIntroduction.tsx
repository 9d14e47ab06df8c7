import { useNavigation } from '@react-navigation/native';
import Building from 'lucide-react-native/icons/building';
import Coins from 'lucide-react-native/icons/coins';
import KeyRound from 'lucide-react-native/icons/key-round';
import ScrollText from 'lucide-react-native/icons/scroll-text';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Button, Introduction, ListGroup, ListRow } from '../design';
import type { Account } from '../protocol/types.gen';
import { AuditLogRow } from './AuditLogRow';
import { NameSheet } from './NameSheet';
import { ReceivedInvitations } from './ReceivedInvitations';

const BENEFITS = [
  { name: 'pool', icon: Coins },
  { name: 'sso', icon: KeyRound },
  { name: 'audit', icon: ScrollText },
] as const;

/** What an account without an organization sees. */
export function OrganizationIntroduction({ account }: { account: Account }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const [isNaming, setIsNaming] = useState(false);
  const { subscription } = account;
  const hasEnterprisePlan = subscription?.plan === 'enterprise';
  const canCreate = hasEnterprisePlan && subscription.status !== 'expired';

  return (
    <>
      <ReceivedInvitations />
      <Introduction
        icon={Building}
        title={t('organization.create.title')}
        message={t(
          canCreate ? 'organization.create.message' : 'organization.create.upgradeMessage'
        )}
      />
      <ListGroup>
        {BENEFITS.map(({ name, icon }) => (
          <ListRow
            key={name}
            icon={icon}
            tone="neutral"
            title={t(`organization.create.benefits.${name}.title`)}
            subtitle={t(`organization.create.benefits.${name}.message`)}
          />
        ))}
      </ListGroup>
      {canCreate ? (
        <Button label={t('organization.create.action')} onPress={() => setIsNaming(true)} />
      ) : (
        <Button
          label={t('billing.packs.seePlans')}
          onPress={() => navigation.navigate('PlanPicker')}
        />
      )}
      {(hasEnterprisePlan || account.accountType === 'healthcare') && (
        <ListGroup>
          <AuditLogRow />
        </ListGroup>
      )}
      {isNaming && <NameSheet onClose={() => setIsNaming(false)} />}
    </>
  );
}
