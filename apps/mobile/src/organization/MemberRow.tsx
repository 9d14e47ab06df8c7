import Ellipsis from 'lucide-react-native/icons/ellipsis';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import ShieldOff from 'lucide-react-native/icons/shield-off';
import UserMinus from 'lucide-react-native/icons/user-minus';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Avatar, Badge, Icon, ListGroup, ListRow, Sheet, Text, useConfirm } from '../design';
import { grantAdminRole, removeMember, revokeAdminRole } from '../protocol/sdk.gen';
import type { Member } from '../protocol/types.gen';
import { useOrganizationAction } from './useOrganization';

interface MemberRowProps {
  member: Member;
  isOwner: boolean;
  isSelf: boolean;
  isViewerAdmin: boolean;
}

export function MemberRow({ member, isOwner, isSelf, isViewerAdmin }: MemberRowProps) {
  const { t } = useTranslation();
  const confirm = useConfirm();
  const [isOpen, setIsOpen] = useState(false);
  const name = member.displayName;
  const path = { user_id: member.id };
  const isAdmin = member.role === 'admin';
  const roleChange = useOrganizationAction(t('organization.members.roleChanged'));
  const removal = useOrganizationAction(t('organization.members.removed', { name }));

  function confirmOwnDemotion(): Promise<boolean> {
    return confirm({
      title: t('organization.members.resignTitle'),
      message: t('organization.members.resignMessage'),
      confirmLabel: t('organization.members.removeConfirm'),
      destructive: true,
    });
  }

  async function toggleRole(): Promise<void> {
    setIsOpen(false);
    if (!isSelf || (await confirmOwnDemotion())) {
      roleChange.mutate(() => (isAdmin ? revokeAdminRole({ path }) : grantAdminRole({ path })));
    }
  }

  async function confirmRemoval(): Promise<void> {
    setIsOpen(false);
    const isConfirmed = await confirm({
      title: t('organization.members.removeTitle', { name }),
      message: t('organization.members.removeMessage'),
      confirmLabel: t('organization.members.removeConfirm'),
      destructive: true,
    });
    if (isConfirmed) {
      removal.mutate(() => removeMember({ path }));
    }
  }

  return (
    <>
      <ListRow
        leading={<Avatar name={name} tone={isAdmin ? 'primary' : 'neutral'} />}
        title={isSelf ? t('organization.members.you', { name }) : name}
        subtitle={member.email}
        numberOfLines={1}
        trailing={
          <>
            {isAdmin && (
              <Badge
                tone={isOwner ? 'primary' : 'secondary'}
                label={t(isOwner ? 'organization.roles.owner' : 'organization.roles.admin')}
              />
            )}
            {isViewerAdmin && !isOwner && <Icon icon={Ellipsis} color="textTertiary" />}
          </>
        }
        disabled={roleChange.isPending || removal.isPending}
        onPress={isViewerAdmin ? () => setIsOpen(true) : undefined}
      />
      <Sheet visible={isOpen} title={name} onClose={() => setIsOpen(false)}>
        <Text color="textSecondary">
          {member.email}
          {'\n'}
          {t('organization.members.usage', {
            tokens: t('common.tokens', { count: member.recentTokenCount ?? 0 }),
          })}
        </Text>
        {isOwner ? (
          <Text variant="meta" color="textTertiary">
            {t('organization.members.ownerHint')}
          </Text>
        ) : (
          <ListGroup>
            <ListRow
              icon={isAdmin ? ShieldOff : ShieldCheck}
              title={t(
                isAdmin ? 'organization.members.makeMember' : 'organization.members.makeAdmin'
              )}
              subtitle={t('organization.members.adminHint')}
              onPress={toggleRole}
            />
            {!isSelf && (
              <ListRow
                icon={UserMinus}
                tone="error"
                title={t('organization.members.remove')}
                onPress={confirmRemoval}
              />
            )}
          </ListGroup>
        )}
      </Sheet>
    </>
  );
}
