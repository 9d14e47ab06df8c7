import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { createStyles, Skeleton, spacing, Text } from '../design';
import type { TranslationView } from '../protocol/types.gen';
import { getTextVariant } from './textVariant';
import { TranslationActions } from './TranslationActions';
import { TranslationNotes } from './TranslationNotes';
import { useLanguages } from './useLanguages';

interface TranslationResultProps {
  sourceText: string;
  translation: TranslationView;
}

export function TranslationResult({ sourceText, translation }: TranslationResultProps) {
  const styles = useStyles();
  const { getLanguageName } = useLanguages();
  const { translatedText, targetLang, sessionId } = translation;

  return (
    <View>
      <View style={styles.content}>
        <Text variant="label" color="primary">
          {getLanguageName(targetLang)}
        </Text>
        <Text
          selectable
          aria-live="polite"
          variant={getTextVariant(sourceText)}
          color="primary"
          language={targetLang}
        >
          {translatedText}
        </Text>
        <TranslationNotes translation={translation} />
      </View>
      <TranslationActions
        sessionId={sessionId}
        segmentIndex={0}
        text={translatedText}
        language={targetLang}
        sourceText={sourceText}
      />
    </View>
  );
}

export function TranslationSkeleton() {
  const { t } = useTranslation();
  const styles = useStyles();
  return (
    <View
      accessible
      role="progressbar"
      aria-label={t('translation.translating')}
      style={[styles.content, styles.skeleton]}
    >
      <Skeleton width={64} height={10} />
      <Skeleton width="80%" height={24} />
      <Skeleton width="45%" height={24} />
    </View>
  );
}

const useStyles = createStyles(({ colors }) => ({
  content: {
    gap: spacing.sm,
    paddingHorizontal: spacing.lg,
    paddingTop: spacing.lg,
    borderTopWidth: 1,
    borderColor: colors.outline,
  },
  skeleton: { gap: spacing.md, paddingBottom: spacing.lg },
}));
