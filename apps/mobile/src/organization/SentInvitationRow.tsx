import Mail from 'lucide-react-native/icons/mail';
import X from 'lucide-react-native/icons/x';
import { useTranslation } from 'react-i18next';

import { IconButton, ListRow } from '../design';
import { formatShortDate } from '../i18n/timeFormats';
import { cancelMemberInvitation } from '../protocol/sdk.gen';
import type { MemberInvitation } from '../protocol/types.gen';
import { useOrganizationAction } from './useOrganization';

export function SentInvitationRow({ id, email, role, expiresAt }: MemberInvitation) {
  const { t } = useTranslation();
  const cancellation = useOrganizationAction(t('organization.invite.cancelled'));
  return (
    <ListRow
      icon={Mail}
      tone="neutral"
      title={email}
      subtitle={t('organization.invite.expires', {
        role: t(`organization.roles.${role}`),
        date: formatShortDate(expiresAt),
      })}
      numberOfLines={1}
      trailing={
        <IconButton
          icon={X}
          label={t('organization.invite.cancel', { email })}
          loading={cancellation.isPending}
          onPress={() =>
            cancellation.mutate(() => cancelMemberInvitation({ path: { invitation_id: id } }))
          }
        />
      }
    />
  );
}
