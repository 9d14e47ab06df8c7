import Ellipsis from 'lucide-react-native/icons/ellipsis';
import Mail from 'lucide-react-native/icons/mail';
import MailX from 'lucide-react-native/icons/mail-x';
import Send from 'lucide-react-native/icons/send';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Icon, ListGroup, ListRow, Sheet, Text } from '../design';
import { formatShortDate } from '../i18n/timeFormats';
import { cancelMemberInvitation, inviteMember } from '../protocol/sdk.gen';
import type { MemberInvitation } from '../protocol/types.gen';
import { useOrganizationAction } from './useOrganization';

export function SentInvitationRow({ id, email, role, expiresAt }: MemberInvitation) {
  const { t } = useTranslation();
  const [isOpen, setIsOpen] = useState(false);
  const renewal = useOrganizationAction(t('organization.invite.sent'));
  const cancellation = useOrganizationAction(t('organization.invite.cancelled'));
  const summary = t('organization.invite.expires', {
    role: t(`organization.roles.${role}`),
    date: formatShortDate(expiresAt),
  });

  function resendInvitation(): void {
    setIsOpen(false);
    renewal.mutate(() => inviteMember({ body: { email, role } }));
  }

  function cancelInvitation(): void {
    setIsOpen(false);
    cancellation.mutate(() => cancelMemberInvitation({ path: { invitation_id: id } }));
  }

  return (
    <>
      <ListRow
        icon={Mail}
        tone="neutral"
        title={email}
        subtitle={summary}
        numberOfLines={1}
        trailing={<Icon icon={Ellipsis} color="textTertiary" />}
        disabled={renewal.isPending || cancellation.isPending}
        onPress={() => setIsOpen(true)}
      />
      <Sheet
        visible={isOpen}
        title={t('organization.invite.title')}
        onClose={() => setIsOpen(false)}
      >
        <Text color="textSecondary">{`${email}\n${summary}`}</Text>
        <ListGroup>
          <ListRow
            icon={Send}
            title={t('organization.invite.resend')}
            subtitle={t('organization.invite.hint')}
            onPress={resendInvitation}
          />
          <ListRow
            icon={MailX}
            tone="error"
            title={t('organization.invite.cancel')}
            onPress={cancelInvitation}
          />
        </ListGroup>
      </Sheet>
    </>
  );
}
