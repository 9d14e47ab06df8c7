import { useNavigation } from '@react-navigation/native';
import Languages from 'lucide-react-native/icons/languages';
import Lock from 'lucide-react-native/icons/lock';
import { useTranslation } from 'react-i18next';

import { CallButtons } from '../calls/CallButtons';
import { EmptyState, Screen } from '../design';
import { isEncrypted, type Thread } from '../messages/thread';
import { useMarkRead } from '../messages/useMarkRead';
import { MessageList } from '../messages/views/MessageList';
import { SyncState } from '../messages/views/SyncState';
import { ThreadFooter } from '../messages/views/ThreadFooter';
import { ThreadLoader } from '../messages/views/ThreadLoader';
import { ThreadSkeleton } from '../messages/views/ThreadSkeleton';
import { ThreadTitle } from '../messages/views/ThreadTitle';
import type { ScreenProps } from '../navigation/types';

function EmptyThread({ thread }: { thread: Thread }) {
  const { t } = useTranslation();
  const { lastSequence, peer } = thread.conversation;
  const hasEncryption = isEncrypted(thread);

  // The server has messages that this device has not fetched.
  if (lastSequence > thread.cursor) {
    return <SyncState skeleton={<ThreadSkeleton />} />;
  }
  return (
    <EmptyState
      icon={hasEncryption ? Lock : Languages}
      tone={hasEncryption ? 'success' : 'primary'}
      title={t('messages.start.title', { name: peer.displayName })}
      message={hasEncryption ? t('messages.start.encrypted') : t('messages.start.translated')}
    />
  );
}

function ThreadContent({ thread }: { thread: Thread }) {
  const navigation = useNavigation();
  const { id: conversationId, isReachable, peer } = thread.conversation;
  const isEmpty = thread.messages.length === 0 && thread.outbox.length === 0;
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
        isReachable && (
          <CallButtons
            peer={{ id: peer.userId, displayName: peer.displayName, language: peer.language }}
          />
        )
      }
      footer={<ThreadFooter thread={thread} />}
    >
      {isEmpty ? <EmptyThread thread={thread} /> : <MessageList thread={thread} />}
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
