import { useIsFocused } from '@react-navigation/native';
import { focusManager } from '@tanstack/react-query';
import { useEffect, useSyncExternalStore } from 'react';

import { useIsScreenLocked } from '../design';
import { useMessenger } from './MessengerProvider';
import type { Thread } from './thread';

/** Marks the thread read while its screen is on top, in the foreground and not locked. */
export function useMarkRead({ conversation, cursor }: Thread): void {
  const messenger = useMessenger();
  const isScreenFocused = useIsFocused();
  const isAppActive = useSyncExternalStore(focusManager.subscribe, () => focusManager.isFocused());
  const isLocked = useIsScreenLocked();
  const isVisible = isScreenFocused && isAppActive && !isLocked;

  useEffect(() => {
    if (isVisible) {
      messenger.markRead(conversation.id);
    }
  }, [messenger, conversation.id, cursor, isVisible]);
}
