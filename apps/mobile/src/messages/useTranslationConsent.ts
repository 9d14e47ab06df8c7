import { useTranslation } from 'react-i18next';

import { useConfirm } from '../design';
import { useMessenger } from './MessengerProvider';
import type { Thread } from './thread';

/** Returns a function that resolves to whether the server may see this thread's encrypted text. */
export function useTranslationConsent(thread: Thread): () => Promise<boolean> {
  const { t } = useTranslation();
  const { store } = useMessenger();
  const confirm = useConfirm();

  return async function requestConsent() {
    if (thread.hasTranslationConsent) {
      return true;
    }
    const hasTranslationConsent = await confirm({
      title: t('messages.consent.title'),
      message: t('messages.consent.message', { name: thread.conversation.peer.displayName }),
      confirmLabel: t('messages.consent.confirm'),
    });
    store.update(thread.conversation.id, current => ({ ...current, hasTranslationConsent }));
    return hasTranslationConsent;
  };
}
