import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { parseEmail } from '../auth/signInInput';
import { SwitchRow, useToast } from '../design';
import { inviteMember } from '../protocol/sdk.gen';
import { OrganizationFieldSheet } from './OrganizationFieldSheet';

export function InviteSheet({ onClose }: { onClose: () => void }) {
  const { t } = useTranslation();
  const showToast = useToast();
  const [isAdmin, setIsAdmin] = useState(false);
  return (
    <OrganizationFieldSheet
      title={t('organization.invite.action')}
      submitLabel={t('organization.invite.submit')}
      field={{
        label: t('auth.email.label'),
        hint: t('organization.invite.hint'),
        autoCapitalize: 'none',
        autoCorrect: false,
        inputMode: 'email',
      }}
      parseValue={parseEmail}
      invalidMessage={t('auth.email.invalid')}
      saveValue={email => inviteMember({ body: { email, role: isAdmin ? 'admin' : 'member' } })}
      onSaved={() => showToast(t('organization.invite.sent'))}
      onClose={onClose}
    >
      <SwitchRow
        title={t('organization.members.makeAdmin')}
        subtitle={t('organization.members.adminHint')}
        value={isAdmin}
        onValueChange={setIsAdmin}
      />
    </OrganizationFieldSheet>
  );
}
