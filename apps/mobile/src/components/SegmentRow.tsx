import type { ReactNode } from 'react';
import { View } from 'react-native';

import { createStyles, radius, Row, spacing, Span, Text, useTheme } from '../design';

const SPEAKER_COLORS = ['primary', 'secondary', 'success', 'warning'] as const;

export function getSpeakerColor(speakerIndex: number): (typeof SPEAKER_COLORS)[number] {
  return SPEAKER_COLORS[speakerIndex % SPEAKER_COLORS.length] ?? 'primary';
}

interface CaptionTextProps {
  text: string;
  provisionalText: string;
  language?: string;
  isPrimary: boolean;
}

function CaptionText({ text, provisionalText, language, isPrimary }: CaptionTextProps) {
  if (text === '' && provisionalText === '') {
    return null;
  }
  return (
    <Text
      selectable
      variant={isPrimary ? 'translation' : 'body'}
      color={isPrimary ? 'text' : 'textSecondary'}
      language={language}
    >
      {text}
      {provisionalText !== '' && <Span color="textTertiary">{provisionalText}</Span>}
    </Text>
  );
}

interface SegmentRowProps {
  /** The label above the text, such as "Speaker 1 · 0:06". */
  speaker?: string;
  /** Zero-based; selects the label's colour. */
  speakerIndex?: number;
  sourceText: string;
  /** Muted text that may still change. It follows `sourceText` with no added space. */
  provisionalSourceText?: string;
  /** Omit it for a transcription: the source then takes the large style. */
  translatedText?: string;
  provisionalTranslatedText?: string;
  sourceLang?: string;
  targetLang?: string;
  /** Controls at the end of the row. */
  actions?: ReactNode;
}

export function SegmentRow({
  speaker,
  speakerIndex = 0,
  sourceText,
  provisionalSourceText = '',
  translatedText,
  provisionalTranslatedText = '',
  sourceLang,
  targetLang,
  actions,
}: SegmentRowProps) {
  const styles = useStyles();
  const { colors } = useTheme();
  const speakerColor = getSpeakerColor(speakerIndex);

  return (
    <View style={styles.row}>
      <View style={styles.content}>
        {speaker ? (
          <Row>
            <View style={[styles.dot, { backgroundColor: colors[speakerColor] }]} />
            <Text variant="label" color={speakerColor} style={styles.speaker}>
              {speaker}
            </Text>
          </Row>
        ) : null}
        <CaptionText
          text={sourceText}
          provisionalText={provisionalSourceText}
          language={sourceLang}
          isPrimary={translatedText === undefined}
        />
        <CaptionText
          text={translatedText ?? ''}
          provisionalText={provisionalTranslatedText}
          language={targetLang}
          isPrimary
        />
      </View>
      {actions}
    </View>
  );
}

const useStyles = createStyles(() => ({
  row: { flexDirection: 'row', alignItems: 'flex-end', paddingVertical: spacing.sm },
  content: { flex: 1, gap: spacing.xs },
  dot: { width: 8, height: 8, borderRadius: radius.pill },
  speaker: { flexShrink: 1 },
}));
