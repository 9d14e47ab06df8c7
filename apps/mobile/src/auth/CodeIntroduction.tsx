import Mail from 'lucide-react-native/icons/mail';
import { useTranslation } from 'react-i18next';

import { Introduction, LIMITED_FONT_SCALE, Text } from '../design';

export function CodeIntroduction({ email }: { email: string }) {
  const { t } = useTranslation();
  return (
    <Introduction icon={Mail} title={t('auth.code.title')} message={t('auth.code.sentTo')}>
      <Text variant="bodyStrong" maxFontSizeMultiplier={LIMITED_FONT_SCALE}>
        {email}
      </Text>
    </Introduction>
  );
}
