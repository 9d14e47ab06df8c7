import { useNavigation } from '@react-navigation/native';
import { FlashList } from '@shopify/flash-list';
import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, View } from 'react-native';

import { AskAssistantButtons } from '../assistant/AskAssistantButtons';
import { SavedTurn } from '../assistant/SavedTurn';
import { SegmentRow } from '../components/SegmentRow';
import { ValuesWarning } from '../components/ValuesWarning';
import { Button, createStyles, EmptyState, SectionLabel, spacing, Text } from '../design';
import { formatDay, formatOffset, formatTime } from '../i18n/timeFormats';
import type { SegmentView, SessionDetail } from '../protocol/types.gen';
import { InsightsPanel } from './InsightsPanel';
import { modeIcons } from './modeIcons';
import { SegmentCard } from './SegmentCard';
import { sessionLinks } from './sessionLinks';
import { computeSpeakerShares, getSpeakerName } from './speakers';
import { SpeakerShares } from './SpeakerShares';
import { StarButton } from './StarButton';
import { useSessionMetadata } from './useSessionMetadata';

export function SessionTranscript({ session }: { session: SessionDetail }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const shares = useMemo(() => computeSpeakerShares(session.segments), [session.segments]);
  const isTextSession = session.mode === 'text';

  if (session.segments.length === 0) {
    return (
      <ScrollView contentContainerStyle={[styles.list, styles.empty]}>
        <SessionHeader session={session} />
        <EmptyState
          icon={modeIcons[session.mode]}
          title={t('history.detail.noText')}
          message={t('history.detail.noTextMessage')}
        />
      </ScrollView>
    );
  }

  const insights = (
    <InsightsPanel
      sessionId={session.id}
      speakers={shares.length > 0 && <SpeakerShares session={session} shares={shares} />}
    />
  );

  function renderSegment(segment: SegmentView) {
    if (session.mode === 'assistant') {
      return <SavedTurn key={segment.index} session={session} segment={segment} />;
    }
    if (isTextSession) {
      return <SegmentCard sessionId={session.id} segment={segment} />;
    }
    const { speakerLabel, startMs = 0 } = segment;
    const labelParts = [
      speakerLabel && getSpeakerName(t, speakerLabel, session.speakerNames),
      session.durationMs > 0 && formatOffset(startMs),
    ];
    const speakerIndex = shares.findIndex(({ label }) => label === speakerLabel);
    return (
      <>
        <SegmentRow
          speaker={labelParts.filter(Boolean).join(' · ')}
          speakerIndex={Math.max(speakerIndex, 0)}
          sourceText={segment.sourceText}
          translatedText={segment.translatedText || undefined}
          sourceLang={segment.sourceLang}
          targetLang={segment.targetLang}
          actions={
            <StarButton sessionId={session.id} segmentIndex={segment.index} color="textTertiary" />
          }
        />
        {segment.valuesPreserved === false && <ValuesWarning />}
      </>
    );
  }

  return (
    <FlashList
      data={session.segments}
      extraData={session}
      contentContainerStyle={styles.list}
      keyboardShouldPersistTaps="handled"
      maintainVisibleContentPosition={{ disabled: true }}
      keyExtractor={segment => String(segment.index)}
      renderItem={({ item }) => renderSegment(item)}
      ListHeaderComponent={
        <View style={styles.header}>
          <SessionHeader session={session} />
          {session.mode !== 'assistant' && <AskAssistantButtons sourceSessionId={session.id} />}
          {!isTextSession && insights}
          {!isTextSession && <SectionLabel>{t('history.detail.transcript')}</SectionLabel>}
        </View>
      }
      ListFooterComponent={<View>{isTextSession && insights}</View>}
    />
  );
}

function SessionHeader({ session }: { session: SessionDetail }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const link = sessionLinks[session.mode];
  const hasOwnTitle = ['document', 'call', 'room'].includes(session.mode);
  const metadata = [
    `${formatDay(t, session.createdAt)}, ${formatTime(session.createdAt)}`,
    ...useSessionMetadata(session),
    // The no-break space keeps the count on the same line as its unit.
    t('common.tokens', { count: session.tokensUsed }).replace(' ', '\u00a0'),
  ];

  return (
    <>
      {hasOwnTitle && session.title ? (
        <Text variant="bodyStrong" numberOfLines={2}>
          {session.title}
        </Text>
      ) : null}
      <Text variant="meta" color="textTertiary">
        {metadata.join(' · ')}
      </Text>
      {link && session.status !== 'failed' && (
        <Button
          variant="tonal"
          icon={modeIcons[session.mode]}
          label={t(link.labelKey)}
          onPress={() => link.open(navigation, session.id)}
        />
      )}
    </>
  );
}

const useStyles = createStyles(() => ({
  list: { paddingHorizontal: spacing.gutter, paddingBottom: spacing.xl },
  empty: { flexGrow: 1, gap: spacing.md },
  header: { gap: spacing.md, paddingBottom: spacing.sm },
}));
