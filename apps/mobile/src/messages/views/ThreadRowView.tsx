import { useNavigation } from '@react-navigation/native';
import KeyRound from 'lucide-react-native/icons/key-round';
import Lock from 'lucide-react-native/icons/lock';
import RotateCw from 'lucide-react-native/icons/rotate-cw';
import ShieldAlert from 'lucide-react-native/icons/shield-alert';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import Trash from 'lucide-react-native/icons/trash';
import { useTranslation } from 'react-i18next';

import { useConfirm } from '../../design';
import { formatDay } from '../../i18n/timeFormats';
import { useMessenger } from '../MessengerProvider';
import { removeEntry } from '../outbox';
import type { DeliveryStatus } from '../receipts';
import { updateMessage, type OutboxEntry, type Thread, type ThreadMessage } from '../thread';
import type { ThreadRow } from '../threadRows';
import { useSendText } from '../useSendText';
import { IncomingMessage } from './IncomingMessage';
import { InlineAction } from './InlineAction';
import { OutgoingMessage } from './OutgoingMessage';
import { DaySeparator, ThreadNotice } from './ThreadNotice';

interface RowProps {
  thread: Thread;
  isLast: boolean;
}

function PendingMessage({ thread, isLast, entry }: RowProps & { entry: OutboxEntry }) {
  const { t } = useTranslation();
  const messenger = useMessenger();
  const confirm = useConfirm();
  const { id: conversationId, isReachable, me } = thread.conversation;

  async function discardEntry(): Promise<void> {
    const title = t('messages.discardTitle');
    if (await confirm({ title, confirmLabel: t('common.delete'), destructive: true })) {
      messenger.store.update(conversationId, current => removeEntry(current, entry.id));
    }
  }

  const retryEntry = () => messenger.retryEntry(conversationId, entry.id);
  const actions = (
    <>
      <InlineAction icon={Trash} label={t('common.delete')} onPress={discardEntry} />
      {isReachable && (
        <InlineAction icon={RotateCw} label={t('common.retry')} onPress={retryEntry} />
      )}
    </>
  );
  return (
    <OutgoingMessage
      text={entry.payload.text}
      language={me.language}
      timestamp={entry.createdAt}
      status={entry.status}
      showsStatusLabel={isLast}
      problem={entry.status === 'failed' ? { message: t('messages.notSent'), actions } : undefined}
    />
  );
}

interface SentMessageProps extends RowProps {
  message: ThreadMessage;
  text: string;
  status: DeliveryStatus;
}

function SentMessage({ thread, isLast, message, text, status }: SentMessageProps) {
  const { t } = useTranslation();
  const { store } = useMessenger();
  const { id: conversationId, me, peer } = thread.conversation;
  const sendText = useSendText(conversationId);

  function resendMessage(): void {
    sendText(text);
    store.update(conversationId, current =>
      updateMessage(current, message.sequence, { isResent: true })
    );
  }

  const problem = {
    message: t('messages.peerCouldNotOpen', { name: peer.displayName }),
    actions: !message.isResent && (
      <InlineAction icon={RotateCw} label={t('messages.resend')} onPress={resendMessage} />
    ),
  };
  return (
    <OutgoingMessage
      text={text}
      language={me.language}
      timestamp={message.sentAt}
      status={status}
      showsStatusLabel={isLast}
      problem={status === 'unreadable' ? problem : undefined}
    />
  );
}

export function ThreadRowView({ row, ...props }: RowProps & { row: ThreadRow }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { id: conversationId, peer } = props.thread.conversation;
  const name = peer.displayName;

  switch (row.kind) {
    case 'day':
      return <DaySeparator label={formatDay(t, row.date)} />;
    case 'encryption':
      return <ThreadNotice icon={Lock} color="success" message={t('messages.notice.encrypted')} />;
    case 'devices':
      return (
        <ThreadNotice
          icon={ShieldAlert}
          color="warning"
          message={
            row.isOwn ? t('messages.notice.ownDevices') : t('messages.notice.peerDevices', { name })
          }
          action={
            <InlineAction
              icon={ShieldCheck}
              label={t('messages.notice.verify')}
              onPress={() => navigation.navigate('SafetyNumber', { conversationId })}
            />
          }
        />
      );
    case 'missingKey':
      return (
        <ThreadNotice
          icon={KeyRound}
          color="warning"
          message={t('messages.notice.missingKey', { count: row.messageCount })}
        />
      );
    case 'pending':
      return <PendingMessage {...props} entry={row.entry} />;
    case 'incoming':
    case 'outgoing': {
      const { message } = row;
      if (message.content.kind === 'unreadable') {
        const reason = t(`messages.unreadable.${message.content.reason}`);
        return <ThreadNotice icon={ShieldAlert} color="error" message={reason} />;
      }
      return row.kind === 'incoming' ? (
        <IncomingMessage thread={props.thread} message={message} text={message.content.text} />
      ) : (
        <SentMessage {...props} message={message} text={message.content.text} status={row.status} />
      );
    }
  }
}
