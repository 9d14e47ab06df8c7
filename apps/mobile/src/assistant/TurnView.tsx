import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import Copy from 'lucide-react-native/icons/copy';
import RotateCcw from 'lucide-react-native/icons/rotate-ccw';
import Sparkles from 'lucide-react-native/icons/sparkles';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { useTextActions } from '../components/useTextActions';
import { Icon, Row, sizes, spacing, Text } from '../design';
import type { AssistantTurn, ReplyView } from '../protocol/types.gen';
import { PromptBubble } from './PromptBubble';
import { ReplyAction } from './ReplyAction';
import { ReplyBody } from './ReplyBody';
import { ReportButton } from './ReportButton';

interface TurnViewProps {
  turn: AssistantTurn;
  /** Absent unless this is the last turn and another reply can start. */
  onRegenerate?: () => void;
  onReport: (reply: ReplyView) => void;
}

function getCostKey({ status, isCostExact, tokensUsed }: ReplyView) {
  if (status === 'generating') return 'assistant.cost.estimate';
  if (tokensUsed === 0) return 'assistant.cost.none';
  return isCostExact ? 'common.tokens' : 'assistant.cost.approximate';
}

/** A prompt and one of its replies. Its `key` must change when a reply is added. */
export function TurnView({ turn, onRegenerate, onReport }: TurnViewProps) {
  const { t } = useTranslation();
  const { copyText } = useTextActions();
  const replyCount = turn.replies.length;
  const [replyIndex, setReplyIndex] = useState(replyCount - 1);
  const reply = turn.replies[replyIndex];
  if (!reply) {
    return null;
  }
  const isEnded = reply.status !== 'generating';
  const hasOutput = reply.text !== '' || reply.imageFileId !== null;

  return (
    <View style={styles.turn}>
      <PromptBubble text={turn.prompt} />
      <Row gap="xs" style={styles.heading}>
        <Icon icon={Sparkles} color="primary" size={sizes.smallIcon} />
        <Text variant="label" color="primary" numberOfLines={1} style={styles.fill}>
          {reply.modelName}
        </Text>
        {replyCount > 1 && (
          <>
            <ReplyAction
              icon={ChevronLeft}
              label={t('assistant.previousReply')}
              disabled={replyIndex === 0}
              onPress={() => setReplyIndex(replyIndex - 1)}
            />
            <Text variant="meta" color="textTertiary">{`${replyIndex + 1} / ${replyCount}`}</Text>
            <ReplyAction
              icon={ChevronRight}
              label={t('assistant.nextReply')}
              disabled={replyIndex === replyCount - 1}
              onPress={() => setReplyIndex(replyIndex + 1)}
            />
          </>
        )}
      </Row>
      <ReplyBody reply={reply} prompt={turn.prompt} onRetry={onRegenerate} />
      <View style={styles.footer}>
        <Text variant="meta" color="textTertiary" style={styles.fill}>
          {t(getCostKey(reply), { count: reply.tokensUsed })}
        </Text>
        {isEnded && reply.text !== '' && (
          <ReplyAction icon={Copy} label={t('common.copy')} onPress={() => copyText(reply.text)} />
        )}
        {onRegenerate && reply.status !== 'failed' && (
          <ReplyAction icon={RotateCcw} label={t('assistant.regenerate')} onPress={onRegenerate} />
        )}
        {isEnded && hasOutput && <ReportButton onPress={() => onReport(reply)} />}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  turn: { gap: spacing.sm, paddingHorizontal: spacing.gutter, paddingBottom: spacing.sm },
  heading: { marginTop: spacing.xs },
  footer: {
    minHeight: sizes.touchTarget,
    marginTop: -spacing.sm,
    flexDirection: 'row',
    alignItems: 'center',
  },
});
