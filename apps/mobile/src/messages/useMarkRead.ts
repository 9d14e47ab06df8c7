import { useIsFocused } from '@react-navigation/native';
import { focusManager } from '@tanstack/react-query';
import { useEffect, useSyncExternalStore } from 'react';

import { useMessenger } from './MessengerProvider';
import type { Thread } from './thread';

/** Marks the thread read while its screen is on top and the app is in the foreground. */
export function useMarkRead({ conversation, cursor }: Thread): void {
  const messenger = useMessenger();
  const isScreenFocused = useIsFocused();
  const isAppActive = useSyncExternalStore(focusManager.subscribe, () => focusManager.isFocused());

  useEffect(() => {
    if (isScreenFocused && isAppActive) {
      messenger.markRead(conversation.id);
    }
  }, [messenger, conversation.id, cursor, isScreenFocused, isAppActive]);
}
