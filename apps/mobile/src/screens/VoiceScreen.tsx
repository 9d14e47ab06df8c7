import FlipVertical2 from 'lucide-react-native/icons/flip-vertical-2';
import Volume2 from 'lucide-react-native/icons/volume-2';
import VolumeOff from 'lucide-react-native/icons/volume-off';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, useWindowDimensions, View } from 'react-native';
import { z } from 'zod';

import { PermissionNotice } from '../components/PermissionNotice';
import { QueryState } from '../components/QueryState';
import { createStyles, EmptyState, IconButton, Screen, spacing } from '../design';
import type { ScreenProps } from '../navigation/types';
import { usePreference } from '../state/preferences';
import { LanguagePairBar } from '../translation/LanguagePairBar';
import { useLanguagePair } from '../translation/useLanguagePair';
import { useLanguages } from '../translation/useLanguages';
import { ConversationIntroduction } from '../voice/ConversationIntroduction';
import { FaceToFaceHalf } from '../voice/FaceToFaceHalf';
import { IntroductionSkeleton } from '../voice/IntroductionSkeleton';
import { stopPlayback } from '../voice/playbackQueue';
import { SideButton } from '../voice/SideButton';
import { StreamBanner } from '../voice/StreamBanner';
import { TurnList } from '../voice/TurnList';
import { useConversation } from '../voice/useConversation';
import { useLanguageSupport } from '../voice/useLanguageSupport';

const booleanSchema = z.boolean();
/** Below this window height, in points at a font scale of 1, the buttons shrink to fit the text. */
const COMPACT_WINDOW_HEIGHT = 700;
const ORB_SIZES = {
  regular: { list: 88, faceToFace: 68 },
  compact: { list: 60, faceToFace: 48 },
};

export function VoiceScreen({ navigation }: ScreenProps<'Voice'>) {
  const { t } = useTranslation();
  const styles = useStyles();
  const { height, fontScale } = useWindowDimensions();
  const { query: languagesQuery } = useLanguages();
  const { spokenLang: firstLang, targetLang: secondLang } = useLanguagePair();
  const { translationNotice } = useLanguageSupport(firstLang, secondLang);
  const [readsAloud, setReadsAloud] = usePreference('voiceReadsAloud', booleanSchema, true);
  const [prefersFaceToFace, setPrefersFaceToFace] = useState(false);
  const conversation = useConversation({ readsAloud });
  const { turns, openTurn, stream } = conversation;

  const isReady =
    languagesQuery.data !== undefined && !translationNotice && !stream.isPermissionDenied;
  const isFaceToFace = prefersFaceToFace && isReady;
  const isCompact = height / fontScale < COMPACT_WINDOW_HEIGHT;
  const orbSizes = ORB_SIZES[isCompact ? 'compact' : 'regular'];
  const buttonProps = {
    conversation,
    orbSize: orbSizes[isFaceToFace ? 'faceToFace' : 'list'],
    isInline: isFaceToFace && isCompact,
  };
  const firstButton = (
    <SideButton tone="primary" sourceLang={firstLang} targetLang={secondLang} {...buttonProps} />
  );
  const secondButton = (
    <SideButton tone="secondary" sourceLang={secondLang} targetLang={firstLang} {...buttonProps} />
  );

  function toggleReadsAloud() {
    stopPlayback();
    setReadsAloud(!readsAloud);
  }

  function renderPlaceholder() {
    if (stream.isPermissionDenied) {
      return (
        <PermissionNotice permission="microphone" onOpenSettings={stream.openPermissionSettings} />
      );
    }
    if (translationNotice) return <EmptyState tone="warning" {...translationNotice} />;
    return <ConversationIntroduction firstLang={firstLang} secondLang={secondLang} />;
  }

  return (
    <Screen
      scroll={false}
      padded={false}
      title={t('voice.conversation.title')}
      onBack={navigation.goBack}
      banner={<StreamBanner {...stream} />}
      actions={
        <>
          <IconButton
            icon={readsAloud ? Volume2 : VolumeOff}
            label={t(readsAloud ? 'voice.conversation.mute' : 'voice.conversation.unmute')}
            onPress={toggleReadsAloud}
          />
          <IconButton
            icon={FlipVertical2}
            color={isFaceToFace ? 'primary' : undefined}
            label={t(
              isFaceToFace ? 'voice.conversation.listLayout' : 'voice.conversation.faceToFace'
            )}
            disabled={!isReady || openTurn !== null}
            onPress={() => setPrefersFaceToFace(!isFaceToFace)}
          />
        </>
      }
    >
      {isFaceToFace ? (
        <View style={styles.halves}>
          <FaceToFaceHalf
            isRotated
            lang={secondLang}
            incomingTone="primary"
            latestTurn={turns.at(-1)}
            isCompact={isCompact}
            button={secondButton}
          />
          <FaceToFaceHalf
            lang={firstLang}
            incomingTone="secondary"
            latestTurn={turns.at(-1)}
            isCompact={isCompact}
            button={firstButton}
          />
        </View>
      ) : (
        <>
          <View style={styles.pairBar}>
            <LanguagePairBar allowDetect={false} disabled={openTurn !== null} />
          </View>
          {isReady && turns.length > 0 ? (
            <TurnList turns={turns} secondLang={secondLang} canReplay={openTurn === null} />
          ) : (
            <ScrollView contentContainerStyle={styles.placeholder}>
              <QueryState query={languagesQuery} skeleton={<IntroductionSkeleton />}>
                {renderPlaceholder}
              </QueryState>
            </ScrollView>
          )}
          {languagesQuery.data && (
            <View style={styles.buttons}>
              <View style={styles.button}>{firstButton}</View>
              <View style={styles.button}>{secondButton}</View>
            </View>
          )}
        </>
      )}
    </Screen>
  );
}

const useStyles = createStyles(() => ({
  halves: { flex: 1, gap: spacing.sm, paddingHorizontal: spacing.md, paddingBottom: spacing.md },
  pairBar: { paddingHorizontal: spacing.gutter, paddingBottom: spacing.sm },
  placeholder: { flexGrow: 1, paddingHorizontal: spacing.gutter },
  buttons: { flexDirection: 'row', paddingHorizontal: spacing.md, paddingBottom: spacing.lg },
  button: { flex: 1 },
}));
