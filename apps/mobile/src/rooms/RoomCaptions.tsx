import { FlashList, type FlashListRef } from '@shopify/flash-list';
import { useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';

import { ScrollToNewestButton } from '../components/ScrollToNewestButton';
import { useFollowNewest } from '../components/useFollowNewest';
import { spacing, Text } from '../design';
import type { CaptionFeed } from '../meetings/captionFeed';
import { getLineKey, MeetingCaptionRow, type MeetingLine } from '../meetings/MeetingCaptionRow';
import { useAccount } from '../state/account';
import { useLanguages } from '../translation/useLanguages';
import { RoomInvitation } from './RoomInvitation';

interface RoomCaptionsProps {
  feed: CaptionFeed;
  code: string;
  language: string;
}

export function RoomCaptions({ feed, code, language }: RoomCaptionsProps) {
  const { t } = useTranslation();
  const { userId } = useAccount();
  const { getLanguageName } = useLanguages();
  const { captions, partials } = useStore(feed.store);
  const list = useRef<FlashListRef<MeetingLine>>(null);
  const { isFollowing, scrollToNewest, scrollProps } = useFollowNewest(() =>
    list.current?.scrollToEnd({ animated: false })
  );
  const lines = [...captions, ...partials];
  const speakerIds = [...new Set([userId, ...lines.map(line => line.speaker.id)])];

  if (lines.length === 0) {
    return (
      <ScrollView contentContainerStyle={styles.empty}>
        <RoomInvitation code={code} />
        <Text variant="meta" color="textTertiary" align="center">
          {t('rooms.noCaptions', { language: getLanguageName(language) })}
        </Text>
      </ScrollView>
    );
  }

  function renderLine({ item: line }: { item: MeetingLine }) {
    const name = line.speaker.id === userId ? t('rooms.you') : line.speaker.name;
    return (
      <MeetingCaptionRow
        line={line}
        speakerName={`${name} · ${getLanguageName(line.sourceLang)}`}
        speakerIndex={speakerIds.indexOf(line.speaker.id)}
        language={language}
      />
    );
  }

  return (
    <View style={styles.fill}>
      <FlashList
        ref={list}
        data={lines}
        keyExtractor={getLineKey}
        renderItem={renderLine}
        keyboardShouldPersistTaps="handled"
        {...scrollProps}
      />
      {!isFollowing && (
        <ScrollToNewestButton onPress={scrollToNewest} style={styles.scrollButton} />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  empty: { flexGrow: 1, justifyContent: 'center', gap: spacing.lg },
  // The screen already pads the list.
  scrollButton: { end: 0 },
});
