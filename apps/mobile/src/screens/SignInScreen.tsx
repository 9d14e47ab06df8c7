import { useMutation } from '@tanstack/react-query';
import Languages from 'lucide-react-native/icons/languages';
import Lock from 'lucide-react-native/icons/lock';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useWindowDimensions, View } from 'react-native';
import { useStore } from 'zustand';

import { useErrorMessage } from '../api/errors';
import { ProviderButtons } from '../auth/ProviderButtons';
import { parseEmail } from '../auth/signInInput';
import { Banner, Button, createStyles, Screen, spacing, TalkOrb, Text, TextField } from '../design';
import { useServices } from '../native/services';
import type { ScreenProps } from '../navigation/types';
import { detectSso } from '../organization/sso/authorization';
import { useSsoLaunch } from '../organization/sso/useSsoSignIn';
import { requestCode } from '../protocol/sdk.gen';
import { useRuntime } from '../state/runtime';

// At a font scale of 1. Below it, the header and the orb push the provider buttons out of view.
const COMPACT_WINDOW_HEIGHT = 700;

export function SignInScreen({ navigation }: ScreenProps<'SignIn'>) {
  const { t, i18n } = useTranslation();
  const styles = useStyles();
  const { height, fontScale } = useWindowDimensions();
  const isCompact = height / fontScale < COMPACT_WINDOW_HEIGHT;
  const { links, SignInAccessory } = useServices();
  const getErrorMessage = useErrorMessage();
  const isExpired = useStore(useRuntime().auth.store, state => state.isExpired);
  const [input, setInput] = useState('');
  const [error, setError] = useState<string | null>(null);
  useSsoLaunch();

  const submission = useMutation({
    async mutationFn(email: string) {
      const ssoOffer = await detectSso(links, email);
      if (ssoOffer) {
        navigation.navigate('SignInSso', { email, ...ssoOffer });
      } else {
        await requestCode({ body: { email, language: i18n.language } });
        navigation.navigate('SignInCode', { email });
      }
    },
    onError: cause => setError(getErrorMessage(cause)),
  });

  function changeInput(text: string): void {
    setInput(text);
    setError(null);
  }

  function submitEmail(): void {
    const email = parseEmail(input);
    setError(email ? null : t('auth.email.invalid'));
    if (email && !submission.isPending) {
      submission.mutate(email);
    }
  }

  return (
    <Screen
      title={isCompact ? undefined : t('common.appName')}
      contentStyle={styles.content}
      footer={
        <>
          <TextField
            hideLabel
            label={t('auth.email.label')}
            autoCapitalize="none"
            autoComplete="email"
            autoCorrect={false}
            inputMode="email"
            enterKeyHint="go"
            value={input}
            error={error}
            onChangeText={changeInput}
            onSubmitEditing={submitEmail}
          />
          <Button
            label={t('auth.email.submit')}
            loading={submission.isPending}
            onPress={submitEmail}
          />
          <Text variant="meta" color="textTertiary" align="center">
            {t('auth.email.hint')}
          </Text>
        </>
      }
    >
      <View style={styles.hero}>
        {isCompact ? (
          <Text variant="header" color="primary">
            {t('common.appName')}
          </Text>
        ) : (
          <TalkOrb active icon={Languages} size={76} />
        )}
        <Text role="heading" variant={isCompact ? 'title' : 'display'}>
          {t('auth.headline')}
        </Text>
        <Text color="textSecondary">{t('auth.tagline')}</Text>
      </View>
      {isExpired && <Banner icon={Lock} tone="primary" message={t('auth.expired')} />}
      {SignInAccessory && <SignInAccessory email={null} onFill={changeInput} />}
      <ProviderButtons />
    </Screen>
  );
}

const useStyles = createStyles(() => ({
  content: { paddingBottom: spacing.xs },
  hero: { flexGrow: 1, justifyContent: 'center', gap: spacing.md, paddingVertical: spacing.md },
}));
