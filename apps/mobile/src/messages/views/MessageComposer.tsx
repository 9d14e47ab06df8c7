import { useEffect, useEffectEvent, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Composer } from '../../components/Composer';
import { useMessenger } from '../MessengerProvider';
import { MAX_MESSAGE_LENGTH } from '../outbox';
import type { Thread } from '../thread';
import { useSendText } from '../useSendText';

const DRAFT_SAVE_DELAY_MS = 500;

export function MessageComposer({ thread }: { thread: Thread }) {
  const { t } = useTranslation();
  const { store } = useMessenger();
  const { id: conversationId, me } = thread.conversation;
  const sendText = useSendText(conversationId);
  const [input, setInput] = useState(thread.draft);
  const text = input.trim();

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
    <Composer
      label={t('messages.composer')}
      language={me.language}
      value={input}
      maxLength={MAX_MESSAGE_LENGTH}
      onChangeText={setInput}
      sendLabel={t('messages.send')}
      onSend={submitMessage}
    />
  );
}
