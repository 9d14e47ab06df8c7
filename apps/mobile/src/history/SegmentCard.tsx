import { View } from 'react-native';

import { ValuesWarning } from '../components/ValuesWarning';
import { createStyles, Panel, spacing, Text } from '../design';
import type { SegmentView } from '../protocol/types.gen';
import { getTextVariant } from '../translation/textVariant';
import { TranslationActions } from '../translation/TranslationActions';
import { useLanguages } from '../translation/useLanguages';

/** One saved translation with all its actions: a phrase, or the whole of a Text session. */
export function SegmentCard({ sessionId, segment }: { sessionId: string; segment: SegmentView }) {
  const styles = useStyles();
  const { getPairName } = useLanguages();
  const { sourceText, sourceLang, translatedText } = segment;
  const text = translatedText || sourceText;
  const language = translatedText ? segment.targetLang : sourceLang;

  return (
    <Panel padded={false} style={styles.card}>
      <View style={styles.content}>
        <Text variant="label" color="textTertiary">
          {getPairName(sourceLang, language)}
        </Text>
        {translatedText !== '' && (
          <Text selectable color="textSecondary" language={sourceLang}>
            {sourceText}
          </Text>
        )}
        <Text selectable variant={getTextVariant(text)} color="primary" language={language}>
          {text}
        </Text>
        {segment.valuesPreserved === false && <ValuesWarning />}
      </View>
      <TranslationActions
        sessionId={sessionId}
        segmentIndex={segment.index}
        text={text}
        language={language}
        sourceText={translatedText ? sourceText : undefined}
      />
    </Panel>
  );
}

const useStyles = createStyles(() => ({
  card: { marginBottom: spacing.md },
  content: { gap: spacing.xs, paddingHorizontal: spacing.lg, paddingTop: spacing.lg },
}));
