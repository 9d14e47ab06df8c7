import Languages from 'lucide-react-native/icons/languages';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { getErrorCode, useErrorMessage } from '../../api/errors';
import { ValuesWarning } from '../../components/ValuesWarning';
import { createStyles, spacing, Text } from '../../design';
import { useMachineTranslationLabel } from '../../healthcare/useMachineTranslationLabel';
import { formatTime } from '../../i18n/timeFormats';
import { useLanguages } from '../../translation/useLanguages';
import type { Thread, ThreadMessage } from '../thread';
import { useMessageTranslation } from '../useMessageTranslation';
import { Bubble } from './Bubble';
import { InlineAction } from './InlineAction';

interface IncomingMessageProps {
  thread: Thread;
  message: ThreadMessage;
  text: string;
}

export function IncomingMessage({ thread, message, text }: IncomingMessageProps) {
  const { t } = useTranslation();
  const styles = useStyles();
  const getErrorMessage = useErrorMessage();
  const { getLanguageName } = useLanguages();
  const { labelText } = useMachineTranslationLabel();
  const { translation, isOffered, isTranslating, error, requestTranslation } =
    useMessageTranslation(thread, message);
  const isUnsupported = getErrorCode(error) === 'unsupported_pair';

  function renderTranslationStatus() {
    if (translation || (isOffered && isTranslating)) {
      return (
        <Text variant="meta" color="textTertiary" style={styles.status}>
          {translation
            ? t('messages.translatedFrom', { language: getLanguageName(translation.sourceLang) })
            : t('messages.translating')}
        </Text>
      );
    }
    return (
      isOffered &&
      !isUnsupported && (
        <InlineAction
          icon={Languages}
          label={t('messages.translate')}
          onPress={requestTranslation}
        />
      )
    );
  }

  return (
    <Bubble
      isOutgoing={false}
      text={translation?.text ?? text}
      language={translation?.targetLang ?? thread.conversation.peer.language}
      clipboardText={translation ? labelText(translation.text) : text}
    >
      {translation && (
        <>
          <View style={styles.original}>
            <Text variant="meta" color="textSecondary" language={translation.sourceLang}>
              {text}
            </Text>
          </View>
          {!translation.valuesPreserved && <ValuesWarning />}
        </>
      )}
      {isOffered && error && !isTranslating && (
        <Text variant="meta" color="warning">
          {isUnsupported ? t('messages.unsupportedLanguage') : getErrorMessage(error)}
        </Text>
      )}
      <View style={styles.footer}>
        {renderTranslationStatus()}
        <Text variant="meta" color="textTertiary" style={styles.time}>
          {formatTime(message.sentAt)}
        </Text>
      </View>
    </Bubble>
  );
}

const useStyles = createStyles(({ colors }) => ({
  original: {
    marginTop: spacing.xs,
    paddingTop: 6,
    borderTopWidth: 1,
    borderTopColor: colors.outline,
  },
  footer: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', columnGap: spacing.md },
  status: { flexShrink: 1 },
  time: { marginStart: 'auto' },
}));
