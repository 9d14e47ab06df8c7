import { useRef, type ComponentRef } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, useWindowDimensions } from 'react-native';
import { useStore } from 'zustand';

import { useFollowNewest } from '../components/useFollowNewest';
import { LIMITED_FONT_SCALE, Panel, spacing, Text } from '../design';
import type { CaptionFeed } from '../meetings/captionFeed';
import { getLineKey, MeetingCaptionRow } from '../meetings/MeetingCaptionRow';
import type { CallParty } from '../protocol/types.gen';
import { CaptionFade } from './CaptionFade';

const MAX_CAPTION_COUNT = 20;
const MAX_HEIGHT_RATIO = { voice: 0.28, video: 0.18 };

interface CallCaptionsProps {
  feed: CaptionFeed;
  peer: CallParty;
  language: string;
  isStopped: boolean;
  isOverVideo: boolean;
}

/** What the other person says, in the user's language. */
export function CallCaptions({ feed, peer, language, isStopped, isOverVideo }: CallCaptionsProps) {
  const { t } = useTranslation();
  const { captions, partials } = useStore(feed.store);
  const maxHeight =
    useWindowDimensions().height * MAX_HEIGHT_RATIO[isOverVideo ? 'video' : 'voice'];
  const list = useRef<ComponentRef<typeof ScrollView>>(null);
  const { scrollProps } = useFollowNewest(() => list.current?.scrollToEnd({ animated: false }));
  const lines = [...captions, ...partials]
    .filter(line => line.speaker.id === peer.id)
    .slice(-MAX_CAPTION_COUNT);

  return (
    <Panel padded={false} style={styles.panel}>
      <ScrollView
        ref={list}
        style={{ maxHeight }}
        contentContainerStyle={styles.lines}
        {...scrollProps}
      >
        {lines.length === 0 && !isStopped && (
          <Text color="textSecondary" style={styles.placeholder}>
            {t('calls.captionsPlaceholder', { name: peer.displayName })}
          </Text>
        )}
        {lines.map((line, index) => (
          <MeetingCaptionRow
            key={getLineKey(line)}
            line={line}
            speakerName={index === 0 ? peer.displayName : ''}
            speakerIndex={1}
            language={language}
          />
        ))}
      </ScrollView>
      <CaptionFade />
      {isStopped && (
        <Text variant="metaStrong" color="warning" maxFontSizeMultiplier={LIMITED_FONT_SCALE}>
          {t('calls.peerCaptionsStopped', { name: peer.displayName })}
        </Text>
      )}
      <Text variant="meta" color="textTertiary" maxFontSizeMultiplier={LIMITED_FONT_SCALE}>
        {t('calls.serverHearsCall')}
      </Text>
    </Panel>
  );
}

const styles = StyleSheet.create({
  panel: {
    flexShrink: 1,
    gap: spacing.xs,
    paddingHorizontal: spacing.lg,
    paddingBottom: spacing.md,
  },
  lines: { paddingTop: spacing.sm },
  placeholder: { paddingVertical: spacing.sm },
});
