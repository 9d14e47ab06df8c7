import { createContext, use, useCallback, type PropsWithChildren } from 'react';
import { useStore } from 'zustand';

import { client } from '../protocol/client.gen';
import { useAccount } from '../state/account';
import { useResource } from '../state/useResource';
import { Messenger } from './messenger';
import { countUnread } from './receipts';
import type { Thread } from './thread';
import type { ThreadsState } from './threadStore';

const MessengerContext = createContext<Messenger | null>(null);

export function MessengerProvider({ children }: PropsWithChildren) {
  const { userId, cache, secrets, realtime } = useAccount();
  const messenger = useResource(
    useCallback(
      async () => new Messenger({ userId, cache, secrets, realtime, client, getTime: Date.now }),
      [userId, cache, secrets, realtime]
    )
  );
  return messenger && <MessengerContext value={messenger}>{children}</MessengerContext>;
}

export function useMessenger(): Messenger {
  const messenger = use(MessengerContext);
  if (!messenger) {
    throw new Error('useMessenger requires a MessengerProvider');
  }
  return messenger;
}

export function useThreadsState<Value>(select: (state: ThreadsState) => Value): Value {
  return useStore(useMessenger().store.state, select);
}

/** Undefined until the cache has loaded. */
export function useThread(conversationId: string): Thread | undefined {
  return useThreadsState(state => state.threads[conversationId]);
}

export function useUnreadCount(): number {
  return useThreadsState(state =>
    Object.values(state.threads).reduce((total, thread) => total + countUnread(thread), 0)
  );
}
