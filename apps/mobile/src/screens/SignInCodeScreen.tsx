import Mail from 'lucide-react-native/icons/mail';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { EmailCodeForm } from '../auth/EmailCodeForm';
import { createStyles, IconTile, Screen, spacing, Text } from '../design';
import type { ScreenProps } from '../navigation/types';

export function SignInCodeScreen({ navigation, route }: ScreenProps<'SignInCode'>) {
  const { t } = useTranslation();
  const styles = useStyles();
  const { email } = route.params;

  return (
    <Screen onBack={navigation.goBack}>
      <IconTile icon={Mail} size={56} />
      <View style={styles.introduction}>
        <Text role="heading" variant="title">
          {t('auth.code.title')}
        </Text>
        <View>
          <Text color="textSecondary">{t('auth.code.sentTo')}</Text>
          <Text variant="bodyStrong">{email}</Text>
        </View>
      </View>
      <EmailCodeForm email={email} />
    </Screen>
  );
}

const useStyles = createStyles(() => ({
  introduction: { gap: spacing.sm, marginTop: spacing.xs, marginBottom: spacing.md },
}));
