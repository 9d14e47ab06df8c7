import { useMutation, useQueryClient } from '@tanstack/react-query';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useErrorMessage } from '../api/errors';
import { parseEmail } from '../auth/signInInput';
import { Button, TextField, useToast } from '../design';
import { inviteContactMutation } from '../protocol/@tanstack/react-query.gen';
import { refreshContacts } from './useContacts';

export function InviteForm() {
  const { t } = useTranslation();
  const queryClient = useQueryClient();
  const showToast = useToast();
  const getErrorMessage = useErrorMessage();
  const [input, setInput] = useState('');
  const [error, setError] = useState<string | null>(null);

  const invitation = useMutation({
    ...inviteContactMutation(),
    onSuccess() {
      setInput('');
      showToast(t('contacts.invite.sent'));
      return refreshContacts(queryClient);
    },
    onError: cause => setError(getErrorMessage(cause)),
  });

  function changeInput(text: string): void {
    setInput(text);
    setError(null);
  }

  function submitInvitation(): void {
    const email = parseEmail(input);
    setError(email ? null : t('auth.email.invalid'));
    if (email) {
      invitation.mutate({ body: { email } });
    }
  }

  return (
    <TextField
      label={t('contacts.invite.label')}
      placeholder={t('contacts.invite.placeholder')}
      autoCapitalize="none"
      autoCorrect={false}
      inputMode="email"
      enterKeyHint="send"
      value={input}
      error={error}
      onChangeText={changeInput}
      onSubmitEditing={submitInvitation}
      trailing={
        <Button
          compact
          variant="text"
          label={t('contacts.invite.submit')}
          loading={invitation.isPending}
          onPress={submitInvitation}
        />
      }
    />
  );
}
