import type { MemberView } from '../protocol/types.gen';
import { isEncrypted, type Thread } from './thread';

export function listIdentityKeys(member: MemberView): string[] {
  return member.devices.map(device => device.identityKey);
}

function addDeviceNotice(thread: Thread, userId: string): Thread {
  const isRepeated = thread.deviceNotices.some(
    notice => notice.userId === userId && notice.afterSequence === thread.cursor
  );
  const deviceNotices =
    isRepeated || !isEncrypted(thread)
      ? thread.deviceNotices
      : [...thread.deviceNotices, { userId, afterSequence: thread.cursor }];
  return { ...thread, deviceNotices, verifiedSafetyNumber: null };
}

/** Trusts a user's first keys silently, and announces every later one. */
export function pinIdentityKeys(thread: Thread, userId: string, keys: readonly string[]): Thread {
  const pinnedKeys = thread.pinnedKeys[userId] ?? [];
  const newKeys = keys.filter(key => !pinnedKeys.includes(key));
  if (newKeys.length === 0) {
    return thread;
  }
  const pinned = {
    ...thread,
    pinnedKeys: { ...thread.pinnedKeys, [userId]: [...pinnedKeys, ...newKeys] },
  };
  return thread.pinnedKeys[userId] === undefined ? pinned : addDeviceNotice(pinned, userId);
}

/** Pins the keys that `next` adds, and announces any that it removes. */
export function applyDevices(thread: Thread, previous: MemberView, next: MemberView): Thread {
  const keys = listIdentityKeys(next);
  const pinned = pinIdentityKeys(thread, next.userId, keys);
  const hasRemovedKey = listIdentityKeys(previous).some(key => !keys.includes(key));
  return hasRemovedKey ? addDeviceNotice(pinned, next.userId) : pinned;
}
