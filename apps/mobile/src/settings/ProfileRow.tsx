import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useErrorMessage } from '../api/errors';
import { Avatar, Badge, Button, ListRow, Sheet, TextField, useToast } from '../design';
import type { Account } from '../protocol/types.gen';
import { useUpdateProfile } from './useUpdateProfile';

const MAX_NAME_LENGTH = 80;

export function ProfileRow({ account }: { account: Account }) {
  const { t } = useTranslation();
  const showToast = useToast();
  const getErrorMessage = useErrorMessage();
  const update = useUpdateProfile();
  const [isEditing, setIsEditing] = useState(false);
  const [draft, setDraft] = useState(account.displayName);
  const [error, setError] = useState<string | null>(null);

  function changeDraft(text: string): void {
    setDraft(text);
    setError(null);
  }

  function saveName(): void {
    const displayName = draft.trim();
    if (!displayName) {
      setError(t('settings.profile.nameRequired'));
      return;
    }
    update.mutate(
      { body: { displayName } },
      {
        onSuccess() {
          setIsEditing(false);
          showToast(t('settings.profile.saved'));
        },
        onError: cause => setError(getErrorMessage(cause)),
      }
    );
  }

  return (
    <>
      <ListRow
        leading={<Avatar name={account.displayName} size={56} />}
        title={account.displayName}
        subtitle={account.email}
        numberOfLines={1}
        trailing={
          account.accountType === 'healthcare' && (
            <Badge tone="success" label={t('settings.profile.healthcare')} />
          )
        }
        chevron
        accessibilityLabel={`${t('settings.profile.edit')}: ${account.displayName}, ${account.email}`}
        onPress={() => setIsEditing(true)}
      />
      <Sheet
        visible={isEditing}
        title={t('settings.profile.edit')}
        footer={<Button label={t('common.save')} loading={update.isPending} onPress={saveName} />}
        onClose={() => setIsEditing(false)}
      >
        <TextField
          autoFocus
          label={t('settings.profile.name')}
          hint={t('settings.profile.nameHint')}
          autoComplete="name"
          autoCapitalize="words"
          enterKeyHint="done"
          maxLength={MAX_NAME_LENGTH}
          value={draft}
          error={error}
          onChangeText={changeDraft}
          onSubmitEditing={saveName}
        />
      </Sheet>
    </>
  );
}
