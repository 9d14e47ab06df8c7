import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';

import { Screen, SkeletonList } from '../../design';
import { useThread } from '../MessengerProvider';
import type { Thread } from '../thread';

interface ThreadLoaderProps {
  conversationId: string;
  children: (thread: Thread) => ReactNode;
}

/** Shows a skeleton screen until the thread has loaded. */
export function ThreadLoader({ conversationId, children }: ThreadLoaderProps) {
  const navigation = useNavigation();
  const thread = useThread(conversationId);
  return thread ? (
    children(thread)
  ) : (
    <Screen onBack={navigation.goBack}>
      <SkeletonList />
    </Screen>
  );
}
