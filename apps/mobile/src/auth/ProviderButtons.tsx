import { useSyncExternalStore } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard, View } from 'react-native';

import { Button, createStyles, Row, Text } from '../design';
import { AppleLogo, GoogleLogo } from './ProviderLogos';
import { useProviderSignIn } from './useProviderSignIn';

const LOGOS = { apple: <AppleLogo />, google: <GoogleLogo /> };

function subscribeToKeyboard(listener: () => void): () => void {
  const subscriptions = [
    Keyboard.addListener('keyboardDidShow', listener),
    Keyboard.addListener('keyboardDidHide', listener),
  ];
  return () => subscriptions.forEach(subscription => subscription.remove());
}

/** Hidden while the keyboard is open, to leave room for the email field on a small phone. */
export function ProviderButtons() {
  const { t } = useTranslation();
  const styles = useStyles();
  const { providers, signIn } = useProviderSignIn();
  const isKeyboardVisible = useSyncExternalStore(subscribeToKeyboard, () => Keyboard.isVisible());
  if (providers.length === 0 || isKeyboardVisible) {
    return null;
  }
  return (
    <>
      <Row>
        <View style={styles.rule} />
        <Text variant="meta" color="textTertiary">
          {t('auth.providers.or')}
        </Text>
        <View style={styles.rule} />
      </Row>
      {providers.map(provider => (
        <Button
          key={provider}
          variant="outline"
          leading={LOGOS[provider]}
          label={t(`auth.providers.${provider}`)}
          loading={signIn.isPending && signIn.variables === provider}
          disabled={signIn.isPending}
          onPress={() => signIn.mutate(provider)}
        />
      ))}
    </>
  );
}

const useStyles = createStyles(({ colors }) => ({
  rule: { flex: 1, height: 1, backgroundColor: colors.outline },
}));
