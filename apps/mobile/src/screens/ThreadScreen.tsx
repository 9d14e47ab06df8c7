import { useNavigation } from '@react-navigation/native';
import Ban from 'lucide-react-native/icons/ban';
import KeyRound from 'lucide-react-native/icons/key-round';
import Languages from 'lucide-react-native/icons/languages';
import Lock from 'lucide-react-native/icons/lock';
import { useTranslation } from 'react-i18next';

import { CallButtons } from '../calls/CallButtons';
import { Banner, EmptyState, Screen } from '../design';
import { findSendBlocker } from '../messages/outgoing';
import { isEncrypted, type Thread } from '../messages/thread';
import { useMarkRead } from '../messages/useMarkRead';
import { MessageComposer } from '../messages/views/MessageComposer';
import { MessageList } from '../messages/views/MessageList';
import { ThreadLoader } from '../messages/views/ThreadLoader';
import { ThreadTitle } from '../messages/views/ThreadTitle';
import { useServices } from '../native/services';
import type { ScreenProps } from '../navigation/types';

function ThreadFooter({ thread }: { thread: Thread }) {
  const { t } = useTranslation();
  const { sharing } = useServices();
  const name = thread.conversation.peer.displayName;

  switch (findSendBlocker(thread)) {
    case 'unreachable':
      return <Banner icon={Ban} tone="neutral" message={t('messages.unreachable', { name })} />;
    case 'peerHasNoKey':
      return (
        <Banner
          icon={KeyRound}
          message={t('messages.noKey.message', { name })}
          action={{
            label: t('messages.noKey.action'),
            onPress: () => sharing.shareText(t('messages.noKey.request')),
          }}
        />
      );
    case null:
      return <MessageComposer thread={thread} />;
  }
}

function ThreadContent({ thread }: { thread: Thread }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { id: conversationId, peer } = thread.conversation;
  const isEmpty = thread.messages.length === 0 && thread.outbox.length === 0;
  const hasEncryption = isEncrypted(thread);
  useMarkRead(thread);

  return (
    <Screen
      scroll={isEmpty}
      padded={false}
      onBack={navigation.goBack}
      title={
        <ThreadTitle
          thread={thread}
          onPress={() => navigation.navigate('ConversationDetails', { conversationId })}
        />
      }
      actions={
        findSendBlocker(thread) !== 'unreachable' && (
          <CallButtons
            peer={{ id: peer.userId, displayName: peer.displayName, language: peer.language }}
          />
        )
      }
      footer={<ThreadFooter thread={thread} />}
    >
      {isEmpty ? (
        <EmptyState
          icon={hasEncryption ? Lock : Languages}
          tone={hasEncryption ? 'success' : 'primary'}
          title={t('messages.start.title', { name: peer.displayName })}
          message={hasEncryption ? t('messages.start.encrypted') : t('messages.start.translated')}
        />
      ) : (
        <MessageList thread={thread} />
      )}
    </Screen>
  );
}

export function ThreadScreen({ route }: ScreenProps<'Thread'>) {
  return (
    <ThreadLoader conversationId={route.params.conversationId}>
      {thread => <ThreadContent key={thread.conversation.id} thread={thread} />}
    </ThreadLoader>
  );
}
