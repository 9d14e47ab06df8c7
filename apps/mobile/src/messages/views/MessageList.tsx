import { FlashList, type FlashListRef } from '@shopify/flash-list';
import { useEffect, useMemo, useRef, useState } from 'react';
import { StyleSheet, View, type NativeScrollEvent } from 'react-native';

import { ScrollToNewestButton } from '../../components/ScrollToNewestButton';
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
  function scrollIfFollowing(): void {
    if (isFollowing) {
      listRef.current?.scrollToEnd({ animated: false });
    }
  }

  return (
    <View style={styles.container} onLayout={scrollIfFollowing}>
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
      {!isFollowing && <ScrollToNewestButton onPress={() => listRef.current?.scrollToEnd()} />}
    </View>
  );
}

const styles = StyleSheet.create({
  container: { flex: 1 },
});
