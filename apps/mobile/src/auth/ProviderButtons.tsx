import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Button, createStyles, Row, Text } from '../design';
import { AppleLogo, GoogleLogo } from './ProviderLogos';
import { useProviderSignIn } from './useProviderSignIn';

const LOGOS = { apple: <AppleLogo />, google: <GoogleLogo /> };

export function ProviderButtons() {
  const { t } = useTranslation();
  const styles = useStyles();
  const { providers, signIn } = useProviderSignIn();
  if (providers.length === 0) {
    return null;
  }
  return (
    <>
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
      <Row>
        <View style={styles.rule} />
        <Text variant="meta" color="textTertiary">
          {t('auth.providers.or')}
        </Text>
        <View style={styles.rule} />
      </Row>
    </>
  );
}

const useStyles = createStyles(({ colors }) => ({
  rule: { flex: 1, height: 1, backgroundColor: colors.outline },
}));
