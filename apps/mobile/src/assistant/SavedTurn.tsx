import { StyleSheet, View } from 'react-native';

import { spacing } from '../design';
import type { SegmentView } from '../protocol/types.gen';
import { Markdown } from './Markdown';
import { PromptBubble } from './PromptBubble';

/** A turn as History stores it: the prompt, and the text of its newest reply. */
export function SavedTurn({ segment }: { segment: SegmentView }) {
  return (
    <View style={styles.turn}>
      <PromptBubble text={segment.sourceText} />
      <Markdown text={segment.translatedText} />
    </View>
  );
}

const styles = StyleSheet.create({ turn: { gap: spacing.md, paddingBottom: spacing.lg } });
