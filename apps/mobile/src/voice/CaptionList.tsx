import { FlashList, type FlashListRef } from '@shopify/flash-list';
import { memo, useCallback, useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { ScrollToNewestButton } from '../components/ScrollToNewestButton';
import { SegmentRow } from '../components/SegmentRow';
import { useFollowNewest } from '../components/useFollowNewest';
import { ValuesWarning } from '../components/ValuesWarning';
import { createStyles, spacing } from '../design';
import { getSpeakerName } from '../history/speakers';
import type { Caption } from './captions';

interface Languages {
  sourceLang: string;
  /** Null for a transcription. */
  targetLang: string | null;
}

const CaptionRow = memo(function CaptionRow({
  caption: { source, translation, speakerLabel, valuesPreserved, isFinal },
  sourceLang,
  targetLang,
}: Languages & { caption: Caption }) {
  const { t } = useTranslation();
  const hasTranslationFailed = isFinal && translation.stable === '';
  return (
    <>
      <SegmentRow
        speaker={speakerLabel ? getSpeakerName(t, speakerLabel) : undefined}
        speakerIndex={Number(speakerLabel ?? 1) - 1}
        sourceText={source.stable}
        provisionalSourceText={source.provisional}
        sourceLang={sourceLang}
        {...(targetLang && {
          targetLang,
          translatedText: translation.stable,
          provisionalTranslatedText: hasTranslationFailed
            ? t('voice.notTranslated')
            : translation.provisional,
        })}
      />
      {!valuesPreserved && <ValuesWarning />}
    </>
  );
});

const getKey = ({ index }: Caption) => String(index);
const ANCHOR_TO_BOTTOM = { startRenderingFromBottom: true };

export function CaptionList({
  captions,
  sourceLang,
  targetLang,
}: Languages & { captions: Caption[] }) {
  const styles = useStyles();
  const list = useRef<FlashListRef<Caption>>(null);
  const { isFollowing, scrollToNewest, scrollProps } = useFollowNewest(() =>
    list.current?.scrollToEnd({ animated: false })
  );
  const renderItem = useCallback(
    ({ item }: { item: Caption }) => (
      <CaptionRow caption={item} sourceLang={sourceLang} targetLang={targetLang} />
    ),
    [sourceLang, targetLang]
  );

  return (
    <View style={styles.container}>
      <FlashList
        ref={list}
        testID="captions"
        data={captions}
        keyExtractor={getKey}
        renderItem={renderItem}
        maintainVisibleContentPosition={ANCHOR_TO_BOTTOM}
        contentContainerStyle={styles.content}
        {...scrollProps}
      />
      {!isFollowing && <ScrollToNewestButton onPress={scrollToNewest} />}
    </View>
  );
}

const useStyles = createStyles(() => ({
  container: { flex: 1 },
  content: { paddingHorizontal: spacing.gutter },
}));
