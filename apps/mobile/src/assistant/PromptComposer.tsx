import Check from 'lucide-react-native/icons/check';
import Mic from 'lucide-react-native/icons/mic';
import MicOff from 'lucide-react-native/icons/mic-off';
import Square from 'lucide-react-native/icons/square';
import { useTranslation } from 'react-i18next';

import { Composer, COMPOSER_HEIGHT } from '../components/Composer';
import { Banner, IconButton, Text, useToast } from '../design';
import { formatOffset } from '../i18n/timeFormats';
import { useServices } from '../native/services';
import { useIsOnline } from '../state/connectivity';
import { useLanguagePair } from '../translation/useLanguagePair';
import { LevelMeter } from '../voice/LevelMeter';
import { useLanguageSupport } from '../voice/useLanguageSupport';
import { useComposerDictation } from './useComposerDictation';

const MAX_PROMPT_LENGTH = 20_000;

interface PromptComposerProps {
  draft: string;
  placeholder: string;
  isSending: boolean;
  onChangeDraft: (update: (draft: string) => string) => void;
  onSend: () => void;
  /** Present while a reply is generating. */
  onStop?: () => void;
}

export function PromptComposer(props: PromptComposerProps) {
  const { draft, placeholder, isSending, onChangeDraft, onSend, onStop } = props;
  const { t } = useTranslation();
  const { permissions } = useServices();
  const showToast = useToast();
  const isOnline = useIsOnline();
  const { spokenLang } = useLanguagePair();
  const { recognitionNotice } = useLanguageSupport(spokenLang, null);
  const dictation = useComposerDictation(spokenLang, text =>
    onChangeDraft(current => (/\S$/.test(current) ? `${current} ${text}` : current + text))
  );
  const isRecording = dictation.status === 'recording';
  const isTranscribing = dictation.status === 'transcribing';

  function startDictation() {
    if (recognitionNotice) {
      showToast(recognitionNotice.title, 'error');
    } else {
      void dictation.start();
    }
  }

  const dictateButton = (
    <IconButton
      icon={Mic}
      label={t('assistant.dictation.start')}
      loading={isTranscribing}
      disabled={!isOnline}
      onPress={startDictation}
    />
  );
  const recordingStatus = (
    <>
      <Text variant="metaStrong" color="primary">
        {t('assistant.dictation.listening')}
      </Text>
      <LevelMeter level={dictation.level} />
      <Text variant="meta" color="textSecondary">
        {formatOffset(dictation.recordedSeconds * 1000)}
      </Text>
    </>
  );
  const finishButton = (
    <IconButton
      icon={Check}
      variant="primary"
      size={COMPOSER_HEIGHT}
      label={t('assistant.dictation.finish')}
      onPress={dictation.stop}
    />
  );
  const stopButton = onStop && (
    <IconButton
      filled
      icon={Square}
      variant="tonal"
      size={COMPOSER_HEIGHT}
      label={t('assistant.stop')}
      onPress={onStop}
    />
  );

  return (
    <>
      {dictation.status === 'denied' && (
        <Banner
          icon={MicOff}
          message={t('assistant.dictation.denied')}
          action={{ label: t('common.openSettings'), onPress: () => permissions.openSettings() }}
        />
      )}
      <Composer
        label={placeholder}
        value={draft}
        maxLength={MAX_PROMPT_LENGTH}
        onChangeText={text => onChangeDraft(() => text)}
        sendLabel={t('assistant.send')}
        onSend={onSend}
        isSending={isSending}
        isSendDisabled={isTranscribing || !isOnline}
        isSendHidden={isRecording || onStop !== undefined}
        accessory={dictateButton}
        status={isRecording && recordingStatus}
        actions={isRecording ? finishButton : stopButton}
      />
    </>
  );
}
