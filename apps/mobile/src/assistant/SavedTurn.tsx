import { useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { spacing } from '../design';
import type { SegmentView, SessionSummary } from '../protocol/types.gen';
import { Markdown } from './Markdown';
import { PromptBubble } from './PromptBubble';
import { ReplyImage } from './ReplyImage';
import { ReportButton } from './ReportButton';
import { ReportSheet } from './ReportSheet';
import { useConversationQuery } from './useChat';

/** A turn as History stores it, which is readable offline. Its image and Report need the server. */
export function SavedTurn({ session, segment }: { session: SessionSummary; segment: SegmentView }) {
  const [isReporting, setIsReporting] = useState(false);
  const turn = useConversationQuery(session.id).data?.turns[segment.index];
  const reply = turn?.replies
    .filter(({ status, text, imageFileId }) => status !== 'generating' && (text || imageFileId))
    .at(-1);

  return (
    <View style={styles.turn}>
      <PromptBubble text={segment.sourceText} />
      <View>
        {reply?.imageFileId ? (
          <ReplyImage replyId={reply.id} prompt={segment.sourceText} />
        ) : (
          <Markdown text={segment.translatedText} />
        )}
        {reply && <ReportButton onPress={() => setIsReporting(true)} />}
      </View>
      {reply && isReporting && (
        <ReportSheet reply={reply} isPhi={session.phi} onClose={() => setIsReporting(false)} />
      )}
    </View>
  );
}

const styles = StyleSheet.create({ turn: { gap: spacing.md, paddingBottom: spacing.lg } });
