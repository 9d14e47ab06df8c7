import ArrowUp from 'lucide-react-native/icons/arrow-up';
import Check from 'lucide-react-native/icons/check';
import Mic from 'lucide-react-native/icons/mic';
import MicOff from 'lucide-react-native/icons/mic-off';
import Square from 'lucide-react-native/icons/square';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Banner, createStyles, IconButton, Input, sizes, spacing, Text, useToast } from '../design';
import { formatOffset } from '../i18n/timeFormats';
import { useServices } from '../native/services';
import { useIsOnline } from '../state/connectivity';
import { useLanguagePair } from '../translation/useLanguagePair';
import { LevelMeter } from '../voice/LevelMeter';
import { useLanguageSupport } from '../voice/useLanguageSupport';
import { useComposerDictation } from './useComposerDictation';

const MAX_PROMPT_LENGTH = 20_000;
const MAX_INPUT_HEIGHT = 140;

interface ComposerProps {
  draft: string;
  placeholder: string;
  isSending: boolean;
  onChangeDraft: (update: (draft: string) => string) => void;
  onSend: () => void;
  /** Present while a reply is generating. */
  onStop?: () => void;
}

export function Composer(props: ComposerProps) {
  const { draft, placeholder, isSending, onChangeDraft, onSend, onStop } = props;
  const { t } = useTranslation();
  const styles = useStyles();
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
  const promptLength = draft.trim().length;
  const excessLength = promptLength - MAX_PROMPT_LENGTH;

  function startDictation() {
    if (recognitionNotice) {
      showToast(recognitionNotice.title, 'error');
    } else {
      void dictation.start();
    }
  }

  function renderMainButton() {
    if (isRecording) {
      const label = t('assistant.dictation.finish');
      return <IconButton icon={Check} variant="primary" label={label} onPress={dictation.stop} />;
    }
    if (onStop) {
      const label = t('assistant.stop');
      return <IconButton filled icon={Square} variant="tonal" label={label} onPress={onStop} />;
    }
    return (
      <IconButton
        icon={ArrowUp}
        variant="primary"
        label={t('assistant.send')}
        loading={isSending}
        disabled={promptLength === 0 || excessLength > 0 || isTranscribing || !isOnline}
        onPress={onSend}
      />
    );
  }

  return (
    <>
      {dictation.status === 'denied' && (
        <Banner
          icon={MicOff}
          message={t('assistant.dictation.denied')}
          action={{ label: t('common.openSettings'), onPress: () => permissions.openSettings() }}
        />
      )}
      {excessLength > 0 && (
        <Text role="alert" variant="meta" color="error">
          {t('messages.tooLong', { count: excessLength, limit: MAX_PROMPT_LENGTH })}
        </Text>
      )}
      <View style={styles.row}>
        {isRecording ? (
          <View style={[styles.field, styles.recording]}>
            <Text variant="metaStrong" color="primary">
              {t('assistant.dictation.listening')}
            </Text>
            <LevelMeter level={dictation.level} />
            <Text variant="meta" color="textSecondary">
              {formatOffset(dictation.recordedSeconds * 1000)}
            </Text>
          </View>
        ) : (
          <View style={styles.field}>
            <Input
              multiline
              aria-label={placeholder}
              placeholder={placeholder}
              value={draft}
              onChangeText={text => onChangeDraft(() => text)}
              style={styles.input}
            />
            <IconButton
              icon={Mic}
              label={t('assistant.dictation.start')}
              loading={isTranscribing}
              disabled={!isOnline}
              onPress={startDictation}
            />
          </View>
        )}
        {renderMainButton()}
      </View>
    </>
  );
}

const useStyles = createStyles(({ colors }) => ({
  row: { flexDirection: 'row', alignItems: 'flex-end', gap: spacing.sm },
  field: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'flex-end',
    borderWidth: 1,
    borderRadius: sizes.touchTarget / 2,
    borderColor: colors.outline,
    backgroundColor: colors.surface,
  },
  recording: {
    minHeight: sizes.touchTarget + 2,
    alignItems: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.lg,
    borderColor: colors.primary,
  },
  input: { flex: 1, maxHeight: MAX_INPUT_HEIGHT, paddingStart: spacing.lg, paddingVertical: 10 },
}));
