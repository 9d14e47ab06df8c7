import { useTranslation } from 'react-i18next';

import { useToast } from '../design';
import { useMessenger } from './MessengerProvider';

/** Returns a function that queues a message, and warns if the outbox could not be stored. */
export function useSendText(conversationId: string): (text: string) => void {
  const { t } = useTranslation();
  const messenger = useMessenger();
  const showToast = useToast();
  return text => {
    messenger
      .sendText(conversationId, text)
      .catch(() => showToast(t('messages.saveFailed'), 'error'));
  };
}
