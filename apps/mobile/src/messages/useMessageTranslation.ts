import { useQuery, useQueryClient } from '@tanstack/react-query';

import { getErrorCode } from '../api/errors';
import { refreshMe, useMe } from '../api/useMe';
import { usePackOffer } from '../billing/packOffer';
import { isPaymentError } from '../billing/paymentErrors';
import { translateMessage } from '../protocol/sdk.gen';
import { getPackOfferReason } from '../state/packOfferStore';
import { useMessenger } from './MessengerProvider';
import { isIncoming, updateMessage, type Thread, type ThreadMessage } from './thread';
import { useTranslationConsent } from './useTranslationConsent';

/** Translates an incoming message into the reader's language, automatically if the thread allows. */
export function useMessageTranslation(thread: Thread, message: ThreadMessage) {
  const { store } = useMessenger();
  const queryClient = useQueryClient();
  const offerPack = usePackOffer();
  const requestConsent = useTranslationConsent(thread);
  const targetLang = useMe().data?.language ?? thread.conversation.me.language;
  const { content } = message;
  const translation = message.translation?.targetLang === targetLang ? message.translation : null;
  const isPermitted =
    content.kind === 'plain' || (content.kind === 'decrypted' && thread.hasTranslationConsent);

  async function fetchTranslation(): Promise<null> {
    const decrypted =
      content.kind === 'decrypted' ? { text: content.text, digestKey: content.digestKey } : null;
    const { data } = await translateMessage({
      path: { message_id: message.id },
      body: { targetLang, decrypted },
      meta: { skipPackOffer: true },
    });
    store.update(thread.conversation.id, current =>
      updateMessage(current, message.sequence, { translation: data })
    );
    void refreshMe(queryClient);
    return null;
  }

  // A query, because list cells are recycled: its key, not the component, owns the request.
  const query = useQuery({
    queryKey: ['messageTranslation', message.id, targetLang],
    queryFn: fetchTranslation,
    enabled: thread.autoTranslate && isPermitted && isIncoming(thread, message) && !translation,
    gcTime: 0,
  });

  async function requestTranslation(): Promise<void> {
    if (!isPermitted && !(await requestConsent())) {
      return;
    }
    const { error } = await query.refetch({ cancelRefetch: false });
    const code = getErrorCode(error);
    if (isPaymentError(code) && (await offerPack(getPackOfferReason(code)))) {
      await query.refetch();
    }
  }

  // A peer with the reader's language may still write in another, which only the server detects.
  const wasRefused = query.isError && getErrorCode(query.error) !== 'network';
  const mayNeedTranslation = thread.conversation.peer.language !== targetLang || wasRefused;

  return {
    /** Null while there is none, and for a message that is already in the reader's language. */
    translation: translation?.sourceLang === targetLang ? null : translation,
    isOffered: !translation && mayNeedTranslation,
    isTranslating: query.isFetching,
    error: query.error,
    requestTranslation,
  };
}
