import Ban from 'lucide-react-native/icons/ban';
import KeyRound from 'lucide-react-native/icons/key-round';
import { useTranslation } from 'react-i18next';

import { useTextActions } from '../../components/useTextActions';
import { useContactActions } from '../../contacts/useContactActions';
import { useContacts } from '../../contacts/useContacts';
import { Banner } from '../../design';
import type { MemberView } from '../../protocol/types.gen';
import { findSendBlocker } from '../outgoing';
import type { Thread } from '../thread';
import { MessageComposer } from './MessageComposer';

function UnreachableBanner({ peer }: { peer: MemberView }) {
  const { t } = useTranslation();
  const { unblockPerson } = useContactActions();
  const blocked = useContacts().data?.blocked.find(person => person.id === peer.userId);
  return (
    <Banner
      icon={Ban}
      tone="neutral"
      message={t(blocked ? 'messages.blocked' : 'messages.unreachable', { name: peer.displayName })}
      action={blocked && { label: t('contacts.unblock'), onPress: () => unblockPerson(blocked) }}
    />
  );
}

/** Shows the composer, or the reason why no message can be sent. */
export function ThreadFooter({ thread }: { thread: Thread }) {
  const { t } = useTranslation();
  const { shareText } = useTextActions();
  const { peer } = thread.conversation;

  switch (findSendBlocker(thread)) {
    case 'unreachable':
      return <UnreachableBanner peer={peer} />;
    case 'peerHasNoKey':
      return (
        <Banner
          icon={KeyRound}
          message={t('messages.noKey.message', { name: peer.displayName })}
          action={{
            label: t('messages.noKey.action'),
            onPress: () => shareText(t('messages.noKey.request')),
          }}
        />
      );
    case null:
      return <MessageComposer thread={thread} />;
  }
}
