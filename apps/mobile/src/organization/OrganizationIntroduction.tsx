import Building from 'lucide-react-native/icons/building';
import Coins from 'lucide-react-native/icons/coins';
import KeyRound from 'lucide-react-native/icons/key-round';
import ScrollText from 'lucide-react-native/icons/scroll-text';
import { useTranslation } from 'react-i18next';

import { Introduction, ListGroup, ListRow } from '../design';
import type { Account } from '../protocol/types.gen';
import { AuditLogRow } from './AuditLogRow';
import { canCreateOrganization, canReadAuditLog } from './permissions';
import { ReceivedInvitations } from './ReceivedInvitations';

const BENEFITS = [
  { name: 'pool', icon: Coins },
  { name: 'sso', icon: KeyRound },
  { name: 'audit', icon: ScrollText },
] as const;

/** What an account without an organization sees. */
export function OrganizationIntroduction({ account }: { account: Account }) {
  const { t } = useTranslation();

  return (
    <>
      <ReceivedInvitations />
      <Introduction
        icon={Building}
        title={t('organization.create.title')}
        message={t(
          canCreateOrganization(account)
            ? 'organization.create.message'
            : 'organization.create.upgradeMessage'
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
      {canReadAuditLog(account) && (
        <ListGroup>
          <AuditLogRow />
        </ListGroup>
      )}
    </>
  );
}
