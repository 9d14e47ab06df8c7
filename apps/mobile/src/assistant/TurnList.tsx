import { FlashList, type FlashListRef } from '@shopify/flash-list';
import { useEffect, useEffectEvent, useRef, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { ScrollToNewestButton } from '../components/ScrollToNewestButton';
import { useFollowNewest } from '../components/useFollowNewest';
import type { AssistantTurn, ReplyView } from '../protocol/types.gen';
import { ReportSheet } from './ReportSheet';
import { TurnView } from './TurnView';

interface TurnListProps {
  turns: AssistantTurn[];
  isPhi: boolean;
  onRegenerate?: () => void;
}

export function TurnList({ turns, isPhi, onRegenerate }: TurnListProps) {
  const listRef = useRef<FlashListRef<AssistantTurn>>(null);
  const [reportedReply, setReportedReply] = useState<ReplyView | null>(null);
  const { isFollowing, scrollToNewest, scrollProps } = useFollowNewest(() =>
    listRef.current?.scrollToEnd({ animated: false })
  );
  const scrollToNewReply = useEffectEvent(scrollToNewest);
  const newestReplyId = turns.at(-1)?.replies.at(-1)?.id;
  useEffect(() => scrollToNewReply(), [newestReplyId]);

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
      {!isFollowing && <ScrollToNewestButton onPress={scrollToNewest} />}
      {reportedReply && (
        <ReportSheet reply={reportedReply} isPhi={isPhi} onClose={() => setReportedReply(null)} />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
});
