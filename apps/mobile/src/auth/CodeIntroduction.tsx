import Mail from 'lucide-react-native/icons/mail';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { createStyles, IconTile, spacing, Text } from '../design';

export function CodeIntroduction({ email }: { email: string }) {
  const { t } = useTranslation();
  const styles = useStyles();
  return (
    <>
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
    </>
  );
}

const useStyles = createStyles(() => ({
  introduction: { gap: spacing.sm, marginTop: spacing.xs, marginBottom: spacing.md },
}));
