import ArrowUp from 'lucide-react-native/icons/arrow-up';
import MicOff from 'lucide-react-native/icons/mic-off';
import { useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { v4 as createUuid } from 'uuid';

import { getErrorCode } from '../api/errors';
import { usePackOffer } from '../billing/packOffer';
import { useErrorToast } from '../components/useErrorToast';
import {
  Banner,
  createStyles,
  IconButton,
  Input,
  radius,
  Row,
  sizes,
  spacing,
  TalkOrb,
  Text,
  Touchable,
} from '../design';
import { isPaymentError } from '../billing/paymentErrors';
import { useServices } from '../native/services';
import { getPackOfferReason } from '../state/packOfferStore';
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
  const showErrorToast = useErrorToast();
  const offerPack = usePackOffer();
  const { getLanguage, getLanguageName } = useLanguages();
  const [draft, setDraft] = useState('');
  const [isSending, setIsSending] = useState(false);
  // Sending the same text again after a failure repeats the ID, so it is delivered once.
  const unconfirmedMessage = useRef<{ messageId: string; text: string } | null>(null);
  const microphone = useRoomMicrophone({ session, roomId, onError: showError });
  const canSpeak = getLanguage(language)?.speechIn ?? false;
  const languageName = getLanguageName(language);
  const text = draft.trim();

  function showError(error: unknown) {
    showErrorToast(error);
    const code = getErrorCode(error);
    if (isPaymentError(code)) void offerPack(getPackOfferReason(code));
  }

  async function sendDraft() {
    if (unconfirmedMessage.current?.text !== text) {
      unconfirmedMessage.current = { messageId: createUuid(), text };
    }
    setIsSending(true);
    try {
      await session.request('room:message', unconfirmedMessage.current);
      unconfirmedMessage.current = null;
      setDraft(current => (current.startsWith(draft) ? current.slice(draft.length) : current));
    } catch (error) {
      showError(error);
    } finally {
      setIsSending(false);
    }
  }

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
      <Row>
        <Input
          multiline
          aria-label={t('rooms.message')}
          placeholder={t(microphone.isRecording ? 'rooms.listening' : 'rooms.typeIn', {
            language: languageName,
          })}
          language={language}
          maxLength={MAX_MESSAGE_LENGTH}
          value={draft}
          onChangeText={setDraft}
          style={styles.input}
        />
        {(text !== '' || !canSpeak) && (
          <IconButton
            icon={ArrowUp}
            variant="primary"
            size={sizes.control}
            label={t('rooms.send')}
            loading={isSending}
            disabled={text === '' || !isAttached}
            onPress={sendDraft}
          />
        )}
        {canSpeak && (text === '' || microphone.isRecording) && (
          <Touchable
            aria-label={t(microphone.isRecording ? 'rooms.stopSpeaking' : 'rooms.speak')}
            disabled={microphone.isFinishing || (!isAttached && !microphone.isRecording)}
            onPress={microphone.isRecording ? microphone.stop : microphone.start}
            style={styles.orb}
          >
            <TalkOrb
              active={microphone.isRecording}
              level={microphone.level}
              size={sizes.control}
            />
          </Touchable>
        )}
      </Row>
    </>
  );
}

const useStyles = createStyles(({ colors }) => ({
  input: {
    flex: 1,
    minHeight: sizes.control,
    maxHeight: 140,
    paddingHorizontal: spacing.lg,
    paddingVertical: 14,
    borderWidth: 1,
    borderColor: colors.outline,
    borderRadius: radius.sheet,
    backgroundColor: colors.surface,
  },
  // The rings draw outside the button, so that the row keeps its height.
  orb: {
    width: sizes.control,
    height: sizes.control,
    alignItems: 'center',
    justifyContent: 'center',
  },
}));
