import ShieldCheck from 'lucide-react-native/icons/shield-check';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { FieldSheet } from '../components/FieldSheet';
import { Avatar, Icon, ListRow, useToast } from '../design';
import type { Account } from '../protocol/types.gen';
import { useUpdateProfile } from './useUpdateProfile';

const MAX_NAME_LENGTH = 80;

export function ProfileRow({ account }: { account: Account }) {
  const { t } = useTranslation();
  const showToast = useToast();
  const update = useUpdateProfile();
  const [isEditing, setIsEditing] = useState(false);
  const isHealthcare = account.accountType === 'healthcare';
  const details = [account.displayName, account.email];
  if (isHealthcare) {
    details.push(t('settings.profile.healthcare'));
  }

  return (
    <>
      <ListRow
        leading={<Avatar name={account.displayName} size={56} />}
        title={account.displayName}
        subtitle={account.email}
        numberOfLines={1}
        trailing={isHealthcare && <Icon icon={ShieldCheck} color="success" />}
        chevron
        accessibilityLabel={`${t('settings.profile.edit')}: ${details.join(', ')}`}
        onPress={() => setIsEditing(true)}
      />
      {isEditing && (
        <FieldSheet
          title={t('settings.profile.edit')}
          submitLabel={t('common.save')}
          field={{
            label: t('settings.profile.name'),
            hint: t('settings.profile.nameHint'),
            autoComplete: 'name',
            autoCapitalize: 'words',
            maxLength: MAX_NAME_LENGTH,
          }}
          initialValue={account.displayName}
          invalidMessage={t('settings.profile.nameRequired')}
          saveValue={displayName => update.mutateAsync({ body: { displayName } })}
          onSaved={() => showToast(t('settings.profile.saved'))}
          onClose={() => setIsEditing(false)}
        />
      )}
    </>
  );
}
