import { useMutation } from '@tanstack/react-query';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useErrorMessage } from '../api/errors';
import { useErrorToast } from '../components/useErrorToast';
import { Button, createStyles, spacing, Text, useToast } from '../design';
import { useServices } from '../native/services';
import { requestCodeMutation, verifyCodeMutation } from '../protocol/@tanstack/react-query.gen';
import { useRuntime } from '../state/runtime';
import { CodeField } from './CodeField';
import { getSignInDetails } from './signInDetails';
import { CODE_LENGTH } from './signInInput';
import { useCountdown } from './useCountdown';

const RESEND_DELAY_SECONDS = 30;

interface EmailCodeFormProps {
  /** The address that a code has been sent to. */
  email: string;
  submitLabel?: string;
  onSignedIn?: () => void;
}

export function EmailCodeForm({ email, submitLabel, onSignedIn }: EmailCodeFormProps) {
  const { t, i18n } = useTranslation();
  const styles = useStyles();
  const { haptics, locale, SignInAccessory } = useServices();
  const { auth } = useRuntime();
  const getErrorMessage = useErrorMessage();
  const showErrorToast = useErrorToast();
  const showToast = useToast();
  const [code, setCode] = useState('');
  const [resendDelaySeconds, restartCountdown] = useCountdown(RESEND_DELAY_SECONDS);

  const verification = useMutation({
    ...verifyCodeMutation(),
    async onSuccess(credentials) {
      await auth.signIn(credentials);
      onSignedIn?.();
    },
    onError: () => haptics.trigger('error'),
  });
  const resend = useMutation({
    ...requestCodeMutation(),
    onSuccess() {
      changeCode('');
      restartCountdown();
      showToast(t('auth.code.resent'));
    },
    onError: showErrorToast,
  });

  function verifyCode(enteredCode: string): void {
    verification.mutate({
      body: { email, code: enteredCode, ...getSignInDetails(locale) },
    });
  }

  function changeCode(nextCode: string): void {
    if (verification.isPending || nextCode === code) {
      return;
    }
    setCode(nextCode);
    verification.reset();
    if (nextCode.length === CODE_LENGTH) {
      verifyCode(nextCode);
    }
  }

  return (
    <>
      <CodeField
        code={code}
        error={verification.error && getErrorMessage(verification.error)}
        onChange={changeCode}
      />
      <Button
        label={submitLabel ?? t('auth.code.submit')}
        disabled={code.length < CODE_LENGTH}
        loading={verification.isPending}
        onPress={() => verifyCode(code)}
      />
      {resendDelaySeconds > 0 ? (
        <Text color="textTertiary" align="center" style={styles.countdown}>
          {t('auth.code.resendIn', { seconds: resendDelaySeconds })}
        </Text>
      ) : (
        <Button
          variant="text"
          label={t('auth.code.resend')}
          loading={resend.isPending}
          onPress={() => resend.mutate({ body: { email, language: i18n.language } })}
        />
      )}
      {SignInAccessory && <SignInAccessory email={email} onFill={changeCode} />}
    </>
  );
}

const useStyles = createStyles(() => ({
  countdown: { paddingVertical: spacing.md },
}));
