import { useNavigation } from '@react-navigation/native';
import { useMutation } from '@tanstack/react-query';

import { useErrorToast } from '../components/useErrorToast';
import { openConversation } from '../protocol/sdk.gen';
import { useMessenger } from './MessengerProvider';

/** A mutation that takes a contact's user ID and shows the thread with them. */
export function useOpenConversation() {
  const navigation = useNavigation();
  const { store } = useMessenger();
  const showErrorToast = useErrorToast();

  async function getConversationId(peerId: string): Promise<string> {
    const thread = store.listThreads().find(item => item.conversation.peer.userId === peerId);
    if (thread) {
      return thread.conversation.id;
    }
    const { data: conversation } = await openConversation({ body: { peerId } });
    store.setConversation(conversation);
    return conversation.id;
  }

  return useMutation({
    mutationFn: getConversationId,
    onSuccess: conversationId => navigation.navigate('Thread', { conversationId }),
    onError: showErrorToast,
  });
}
