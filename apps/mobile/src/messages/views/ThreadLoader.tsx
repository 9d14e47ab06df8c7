import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';

import { Screen, SkeletonList } from '../../design';
import { useThread } from '../MessengerProvider';
import type { Thread } from '../thread';
import { SyncState } from './SyncState';

interface ThreadLoaderProps {
  conversationId: string;
  children: (thread: Thread) => ReactNode;
}

/** Shows the synchronization state until the thread has loaded. */
export function ThreadLoader({ conversationId, children }: ThreadLoaderProps) {
  const navigation = useNavigation();
  const thread = useThread(conversationId);
  return thread ? (
    children(thread)
  ) : (
    <Screen onBack={navigation.goBack}>
      <SyncState skeleton={<SkeletonList />} />
    </Screen>
  );
}
