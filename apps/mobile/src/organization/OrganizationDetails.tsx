import { useNavigation } from '@react-navigation/native';
import KeyRound from 'lucide-react-native/icons/key-round';
import LogOut from 'lucide-react-native/icons/log-out';
import Trash from 'lucide-react-native/icons/trash';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { ListGroup, ListRow, SearchField, SectionLabel, Text, useConfirm } from '../design';
import { deleteOrganization, leaveOrganization } from '../protocol/sdk.gen';
import { AuditLogRow } from './AuditLogRow';
import { MemberRow } from './MemberRow';
import { OrganizationSummary, type OrganizationProps } from './OrganizationSummary';
import { ReceivedInvitations } from './ReceivedInvitations';
import { SentInvitationRow } from './SentInvitationRow';
import { useOrganizationAction } from './useOrganization';

const MAX_VISIBLE_MEMBERS = 30;

function MemberList({ organization: { members, ownerId }, account }: OrganizationProps) {
  const { t } = useTranslation();
  const [searchText, setSearchText] = useState('');
  const query = searchText.trim().toLowerCase();
  const matches = members.filter(({ displayName, email }) =>
    `${displayName} ${email}`.toLowerCase().includes(query)
  );
  return (
    <>
      <SectionLabel>{t('organization.members.title')}</SectionLabel>
      {(members.length > MAX_VISIBLE_MEMBERS || query !== '') && (
        <SearchField
          label={t('organization.members.search')}
          value={searchText}
          onChangeText={setSearchText}
        />
      )}
      {matches.length > 0 && (
        <ListGroup>
          {matches.slice(0, MAX_VISIBLE_MEMBERS).map(member => (
            <MemberRow
              key={member.id}
              member={member}
              isOwner={member.id === ownerId}
              isSelf={member.id === account.id}
              isViewerAdmin={account.role === 'admin'}
            />
          ))}
        </ListGroup>
      )}
      {(matches.length === 0 || matches.length > MAX_VISIBLE_MEMBERS) && (
        <Text variant="meta" color="textTertiary" align="center">
          {t(matches.length === 0 ? 'organization.members.noMatch' : 'organization.members.more')}
        </Text>
      )}
    </>
  );
}

/** The owner deletes the organization; everyone else leaves it. */
function ExitRow({ organization: { name, ownerId }, account }: OrganizationProps) {
  const { t } = useTranslation();
  const confirm = useConfirm();
  const isOwner = account.id === ownerId;
  const kind = isOwner ? 'deletion' : 'departure';
  const exit = useOrganizationAction(t(`organization.${kind}.done`, { name }));

  async function confirmExit(): Promise<void> {
    const isConfirmed = await confirm({
      title: t(`organization.${kind}.title`, { name }),
      message: t(`organization.${kind}.message`),
      confirmLabel: t(`organization.${kind}.confirm`),
      destructive: true,
    });
    if (isConfirmed) {
      exit.mutate(isOwner ? deleteOrganization : leaveOrganization);
    }
  }

  return (
    <ListGroup>
      <ListRow
        icon={isOwner ? Trash : LogOut}
        tone="error"
        title={t(`organization.${kind}.action`)}
        disabled={exit.isPending}
        onPress={confirmExit}
      />
    </ListGroup>
  );
}

export function OrganizationDetails(props: OrganizationProps) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { invitations } = props.organization;
  return (
    <>
      <ReceivedInvitations />
      <OrganizationSummary {...props} />
      {props.account.role === 'admin' && (
        <ListGroup>
          <ListRow
            icon={KeyRound}
            title={t('sso.title')}
            subtitle={t('sso.hint')}
            chevron
            onPress={() => navigation.navigate('SsoSettings')}
          />
          <AuditLogRow />
        </ListGroup>
      )}
      <MemberList {...props} />
      {invitations.length > 0 && (
        <>
          <SectionLabel>{t('organization.invite.pending')}</SectionLabel>
          <ListGroup>
            {invitations.map(invitation => (
              <SentInvitationRow key={invitation.id} {...invitation} />
            ))}
          </ListGroup>
        </>
      )}
      <Text variant="meta" color="textTertiary">
        {t('organization.privacy')}
      </Text>
      <ExitRow {...props} />
    </>
  );
}
