import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { createStyles, LIMITED_FONT_SCALE, Panel, Span, spacing, TalkOrb, Text } from '../design';

const ORB_SIZE = 52;

/** A note with dictated words, and the bubble floating over it. */
export function BubbleIllustration() {
  const { t } = useTranslation();
  const styles = useStyles();
  return (
    <View aria-hidden style={styles.container}>
      <Panel style={styles.note}>
        <Text variant="label" color="textTertiary" maxFontSizeMultiplier={LIMITED_FONT_SCALE}>
          {t('dictation.sample.label')}
        </Text>
        <Text variant="header" maxFontSizeMultiplier={LIMITED_FONT_SCALE}>
          {t('dictation.sample.typed')}{' '}
          <Span color="primary">{t('dictation.sample.dictated')}</Span>
        </Text>
      </Panel>
      <View style={styles.bubble}>
        <TalkOrb active size={ORB_SIZE} />
      </View>
    </View>
  );
}

const useStyles = createStyles(() => ({
  container: { justifyContent: 'center' },
  note: { marginEnd: spacing.xxl, paddingEnd: ORB_SIZE + spacing.lg, paddingVertical: spacing.xl },
  bubble: { position: 'absolute', end: 0 },
}));
