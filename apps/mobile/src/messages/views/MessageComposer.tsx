import ArrowUp from 'lucide-react-native/icons/arrow-up';
import { useEffect, useEffectEvent, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { createStyles, IconButton, Input, sizes, spacing, Text } from '../../design';
import { useMessenger } from '../MessengerProvider';
import { MAX_MESSAGE_LENGTH } from '../outbox';
import type { Thread } from '../thread';
import { useSendText } from '../useSendText';

const DRAFT_SAVE_DELAY_MS = 500;
const MAX_INPUT_HEIGHT = 140;

export function MessageComposer({ thread }: { thread: Thread }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const { store } = useMessenger();
  const { id: conversationId, me } = thread.conversation;
  const sendText = useSendText(conversationId);
  const [input, setInput] = useState(thread.draft);
  const text = input.trim();
  const excessLength = text.length - MAX_MESSAGE_LENGTH;

  function saveDraft(draft: string): void {
    store.update(conversationId, current =>
      current.draft === draft ? current : { ...current, draft }
    );
  }

  const saveInput = useEffectEvent(() => saveDraft(text));
  useEffect(() => {
    const timer = setTimeout(() => saveInput(), DRAFT_SAVE_DELAY_MS);
    return () => clearTimeout(timer);
  }, [text]);
  useEffect(() => () => saveInput(), []);

  function submitMessage(): void {
    sendText(text);
    setInput('');
    saveDraft('');
  }

  return (
    <View style={styles.composer}>
      {excessLength > 0 && (
        <Text role="alert" variant="meta" color="error">
          {t('messages.tooLong', { count: excessLength, limit: MAX_MESSAGE_LENGTH })}
        </Text>
      )}
      <View style={styles.row}>
        <View style={styles.field}>
          <Input
            multiline
            aria-label={t('messages.composer')}
            placeholder={t('messages.composer')}
            language={me.language}
            value={input}
            onChangeText={setInput}
            style={styles.input}
          />
        </View>
        <IconButton
          icon={ArrowUp}
          variant="primary"
          label={t('messages.send')}
          disabled={text === '' || excessLength > 0}
          onPress={submitMessage}
        />
      </View>
    </View>
  );
}

const useStyles = createStyles(({ colors }) => ({
  composer: { gap: spacing.xs },
  row: { flexDirection: 'row', alignItems: 'flex-end', gap: spacing.sm },
  field: {
    flex: 1,
    borderWidth: 1,
    borderRadius: sizes.touchTarget / 2,
    borderColor: colors.outline,
    backgroundColor: colors.surface,
  },
  input: { maxHeight: MAX_INPUT_HEIGHT, paddingHorizontal: spacing.lg, paddingVertical: 10 },
}));
