import { FlashList, type FlashListRef } from '@shopify/flash-list';
import ArrowDown from 'lucide-react-native/icons/arrow-down';
import { useEffect, useEffectEvent, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { IconButton, spacing } from '../design';
import type { AssistantTurn, ReplyView } from '../protocol/types.gen';
import { useFollowNewest } from '../voice/useFollowNewest';
import { ReportSheet } from './ReportSheet';
import { TurnView } from './TurnView';

interface TurnListProps {
  turns: AssistantTurn[];
  isPhi: boolean;
  onRegenerate?: () => void;
}

export function TurnList({ turns, isPhi, onRegenerate }: TurnListProps) {
  const { t } = useTranslation();
  const listRef = useRef<FlashListRef<AssistantTurn>>(null);
  const [reportedReply, setReportedReply] = useState<ReplyView | null>(null);
  const { isFollowing, follow, scrollProps } = useFollowNewest(() =>
    listRef.current?.scrollToEnd({ animated: false })
  );
  const followNewReply = useEffectEvent(follow);
  const newestReplyId = turns.at(-1)?.replies.at(-1)?.id;
  useEffect(() => followNewReply(), [newestReplyId]);

  return (
    <View style={styles.fill}>
      <FlashList
        ref={listRef}
        {...scrollProps}
        data={turns}
        keyExtractor={turn => String(turn.index)}
        renderItem={({ item, index }) => (
          <TurnView
            key={item.replies.at(-1)?.id}
            turn={item}
            onRegenerate={index === turns.length - 1 ? onRegenerate : undefined}
            onReport={setReportedReply}
          />
        )}
        maintainVisibleContentPosition={{ disabled: true }}
        keyboardDismissMode="on-drag"
        keyboardShouldPersistTaps="handled"
      />
      {!isFollowing && (
        <IconButton
          icon={ArrowDown}
          variant="tonal"
          label={t('messages.scrollToNewest')}
          onPress={follow}
          style={styles.scrollButton}
        />
      )}
      {reportedReply && (
        <ReportSheet reply={reportedReply} isPhi={isPhi} onClose={() => setReportedReply(null)} />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  scrollButton: { position: 'absolute', alignSelf: 'center', bottom: spacing.sm },
});
