import { StackActions, useNavigation } from '@react-navigation/native';
import type { LucideIcon } from 'lucide-react-native';
import Check from 'lucide-react-native/icons/check';
import Ear from 'lucide-react-native/icons/ear';
import Mic from 'lucide-react-native/icons/mic';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { PermissionNotice } from '../components/PermissionNotice';
import { QueryState } from '../components/QueryState';
import { Button, createStyles, EmptyState, Icon, Row, Screen, Text, useToast } from '../design';
import { useIsOnline } from '../state/connectivity';
import { useLanguages } from '../translation/useLanguages';
import { CaptionList } from './CaptionList';
import { ElapsedTimePill } from './ElapsedTimePill';
import { IntroductionSkeleton } from './IntroductionSkeleton';
import { RecordingBar } from './RecordingBar';
import { StreamBanner } from './StreamBanner';
import { useLanguageSupport } from './useLanguageSupport';
import { useSpeechStream } from './useSpeechStream';

interface LiveTranscriptProps {
  title: string;
  introduction: { icon: LucideIcon; title: string; message: string };
  startLabel: string;
  sourceLang: string;
  /** Null transcribes without translating. */
  targetLang: string | null;
  languageSelector: ReactNode;
}

/** The whole screen of both Live captions and Transcribe. */
export function LiveTranscript({
  title,
  introduction,
  startLabel,
  sourceLang,
  targetLang,
  languageSelector,
}: LiveTranscriptProps) {
  const { t } = useTranslation();
  const styles = useStyles();
  const navigation = useNavigation();
  const showToast = useToast();
  const isOnline = useIsOnline();
  const { query: languagesQuery } = useLanguages();
  const { translationNotice, recognitionNotice } = useLanguageSupport(sourceLang, targetLang);
  const notice = translationNotice ?? recognitionNotice;
  const stream = useSpeechStream();
  const [savedSessionId, setSavedSessionId] = useState<string | null>(null);

  const isActive = stream.status !== 'idle';
  const hasCaptions = stream.captions.length > 0;

  async function record() {
    setSavedSessionId(null);
    const mode = targetLang ? 'stream' : 'transcription';
    const result = await stream.record({ mode, sourceLang, targetLang });
    setSavedSessionId(result?.sessionId ?? null);
    if (result && !result.error && result.segments.length === 0) {
      showToast(t('voice.noSpeech'), 'error');
    }
  }

  /** Replaces this screen, whose transcript would outlive a deletion of the session. */
  function openSession(sessionId: string) {
    navigation.dispatch(StackActions.replace('SessionDetail', { sessionId }));
  }

  function renderPlaceholder() {
    if (stream.isPermissionDenied) {
      return (
        <PermissionNotice permission="microphone" onOpenSettings={stream.openPermissionSettings} />
      );
    }
    if (isActive) {
      const message = t('voice.live.listeningMessage');
      return <EmptyState icon={Ear} title={t('voice.live.listeningTitle')} message={message} />;
    }
    return (
      <QueryState query={languagesQuery} skeleton={<IntroductionSkeleton />}>
        {() =>
          notice ? <EmptyState tone="warning" {...notice} /> : <EmptyState {...introduction} />
        }
      </QueryState>
    );
  }

  function renderFooter() {
    if (isActive) {
      return (
        <RecordingBar
          languageCodes={targetLang ? [sourceLang, targetLang] : [sourceLang]}
          tokensUsed={stream.tokensUsed}
          level={stream.level}
          isFinishing={stream.status === 'finishing'}
          onStop={stream.stop}
        />
      );
    }
    if (!hasCaptions) {
      const canRecord = isOnline && languagesQuery.data !== undefined && notice === null;
      return (
        <>
          {languageSelector}
          <Button label={startLabel} icon={Mic} disabled={!canRecord} onPress={record} />
        </>
      );
    }
    return (
      <>
        {savedSessionId && (
          <>
            <Row justify="center">
              <Icon icon={Check} color="success" size={16} />
              <Text variant="meta" color="textSecondary" style={styles.summary}>
                {t('voice.live.saved')} · {t('common.tokens', { count: stream.tokensUsed })}
              </Text>
            </Row>
            <Button
              label={t('voice.live.openSession')}
              onPress={() => openSession(savedSessionId)}
            />
          </>
        )}
        <Button variant="outline" label={t('voice.live.startAgain')} onPress={stream.reset} />
      </>
    );
  }

  return (
    <Screen
      title={title}
      onBack={navigation.goBack}
      actions={
        stream.status === 'recording' && (
          <ElapsedTimePill tone={stream.isReconnecting ? 'warning' : 'error'} />
        )
      }
      banner={<StreamBanner {...stream} />}
      scroll={!hasCaptions}
      padded={!hasCaptions}
      footer={renderFooter()}
    >
      {hasCaptions ? (
        <CaptionList captions={stream.captions} sourceLang={sourceLang} targetLang={targetLang} />
      ) : (
        renderPlaceholder()
      )}
    </Screen>
  );
}

const useStyles = createStyles(() => ({ summary: { flexShrink: 1 } }));
