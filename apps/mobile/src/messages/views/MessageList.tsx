import { FlashList, type FlashListRef } from '@shopify/flash-list';
import ArrowDown from 'lucide-react-native/icons/arrow-down';
import { useEffect, useMemo, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View, type NativeScrollEvent } from 'react-native';

import { IconButton, spacing } from '../../design';
import { useMessenger } from '../MessengerProvider';
import type { Thread } from '../thread';
import { buildThreadRows, type ThreadRow } from '../threadRows';
import { ThreadRowView } from './ThreadRowView';

/** In viewport heights from the end: nearer than this, the list follows new messages. */
const FOLLOW_THRESHOLD = 0.5;
const POSITION_OPTIONS = {
  startRenderingFromBottom: true,
  autoscrollToBottomThreshold: FOLLOW_THRESHOLD,
};

export function MessageList({ thread }: { thread: Thread }) {
  const { t } = useTranslation();
  const { store } = useMessenger();
  const listRef = useRef<FlashListRef<ThreadRow>>(null);
  const [isFollowing, setIsFollowing] = useState(true);
  const rows = useMemo(() => buildThreadRows(thread), [thread]);
  const newestEntryId = thread.outbox.at(-1)?.id;

  useEffect(() => {
    if (newestEntryId) {
      listRef.current?.scrollToEnd();
    }
  }, [newestEntryId]);

  function trackScroll({ contentOffset, contentSize, layoutMeasurement }: NativeScrollEvent): void {
    const distanceToEnd = contentSize.height - contentOffset.y - layoutMeasurement.height;
    setIsFollowing(distanceToEnd < layoutMeasurement.height * FOLLOW_THRESHOLD);
  }

  /** Keeps the newest message in view when the keyboard or the composer shrinks the list. */
  function followResize(): void {
    if (isFollowing) {
      listRef.current?.scrollToEnd({ animated: false });
    }
  }

  return (
    <View style={styles.container} onLayout={followResize}>
      <FlashList
        ref={listRef}
        data={rows}
        keyExtractor={row => row.key}
        getItemType={row => row.kind}
        renderItem={({ item, index }) => (
          <ThreadRowView thread={thread} row={item} isLast={index === rows.length - 1} />
        )}
        maintainVisibleContentPosition={POSITION_OPTIONS}
        onStartReached={() => store.loadPreviousPage(thread.conversation.id)}
        onStartReachedThreshold={1}
        onScroll={event => trackScroll(event.nativeEvent)}
        keyboardDismissMode="interactive"
        keyboardShouldPersistTaps="handled"
      />
      {!isFollowing && (
        <IconButton
          icon={ArrowDown}
          variant="tonal"
          label={t('messages.scrollToNewest')}
          onPress={() => listRef.current?.scrollToEnd()}
          style={styles.scrollButton}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  container: { flex: 1 },
  scrollButton: { position: 'absolute', end: spacing.gutter, bottom: spacing.sm },
});
