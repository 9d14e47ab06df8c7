import MicOff from 'lucide-react-native/icons/mic-off';
import { useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { v4 as createUuid } from 'uuid';

import { useOfferPackOrShowError } from '../billing/useOfferPackOrShowError';
import { Composer, COMPOSER_HEIGHT } from '../components/Composer';
import { Banner, createStyles, spacing, TalkOrb, Text, Touchable } from '../design';
import { useServices } from '../native/services';
import { useLanguages } from '../translation/useLanguages';
import type { RoomSession } from './roomSession';
import { useRoomMicrophone } from './useRoomMicrophone';

const MAX_MESSAGE_LENGTH = 1000;

interface RoomComposerProps {
  session: RoomSession;
  roomId: string;
  language: string;
  isAttached: boolean;
}

export function RoomComposer({ session, roomId, language, isAttached }: RoomComposerProps) {
  const { t } = useTranslation();
  const styles = useStyles();
  const { permissions } = useServices();
  const offerPackOrShowError = useOfferPackOrShowError();
  const { getLanguage, getLanguageName } = useLanguages();
  const [draft, setDraft] = useState('');
  const [isSending, setIsSending] = useState(false);
  // Sending the same text again after a failure repeats the ID, so it is delivered once.
  const unconfirmedMessage = useRef<{ messageId: string; text: string } | null>(null);
  const microphone = useRoomMicrophone({ session, roomId, onError: offerPackOrShowError });
  const canSpeak = getLanguage(language)?.speechIn ?? false;
  const languageName = getLanguageName(language);
  const text = draft.trim();

  async function sendDraft(): Promise<void> {
    if (unconfirmedMessage.current?.text !== text) {
      unconfirmedMessage.current = { messageId: createUuid(), text };
    }
    setIsSending(true);
    try {
      await session.request('room:message', unconfirmedMessage.current);
      unconfirmedMessage.current = null;
      setDraft(current => (current.startsWith(draft) ? current.slice(draft.length) : current));
    } catch (error) {
      if (await offerPackOrShowError(error)) await sendDraft();
    } finally {
      setIsSending(false);
    }
  }

  const talkButton = (
    <Touchable
      aria-label={t(microphone.isRecording ? 'rooms.stopSpeaking' : 'rooms.speak')}
      disabled={microphone.isFinishing || (!isAttached && !microphone.isRecording)}
      onPress={microphone.isRecording ? microphone.stop : microphone.start}
      style={styles.orb}
    >
      <TalkOrb active={microphone.isRecording} level={microphone.level} size={COMPOSER_HEIGHT} />
    </Touchable>
  );

  return (
    <>
      {microphone.isPermissionDenied && (
        <Banner
          tone="warning"
          icon={MicOff}
          message={t('rooms.microphoneDenied')}
          action={{ label: t('common.openSettings'), onPress: permissions.openSettings }}
        />
      )}
      {!canSpeak && (
        <Text variant="meta" color="textTertiary">
          {t('rooms.typeOnly', { language: languageName })}
        </Text>
      )}
      <Composer
        label={t('rooms.message')}
        placeholder={t(microphone.isRecording ? 'rooms.listening' : 'rooms.typeIn', {
          language: languageName,
        })}
        language={language}
        value={draft}
        maxLength={MAX_MESSAGE_LENGTH}
        onChangeText={setDraft}
        sendLabel={t('rooms.send')}
        onSend={sendDraft}
        isSending={isSending}
        isSendDisabled={!isAttached}
        isSendHidden={canSpeak && text === ''}
        actions={canSpeak && (text === '' || microphone.isRecording) && talkButton}
      />
    </>
  );
}

const useStyles = createStyles(() => ({
  // The rings draw outside the button, so that the row keeps its height; the margin clears the field.
  orb: {
    width: COMPOSER_HEIGHT,
    height: COMPOSER_HEIGHT,
    marginStart: spacing.sm,
    alignItems: 'center',
    justifyContent: 'center',
  },
}));
