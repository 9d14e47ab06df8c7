import type { ConversationView, MemberView } from '../protocol/types.gen';
import { computeSafetyNumber } from './encryption/safetyNumber';
import { mergeProgress } from './receipts';
import { isEncrypted, type Thread } from './thread';

function listIdentityKeys(member: MemberView): string[] {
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

function applyDevices(thread: Thread, previous: MemberView, next: MemberView): Thread {
  const keys = listIdentityKeys(next);
  const pinned = pinIdentityKeys(thread, next.userId, keys);
  const hasRemovedKey = listIdentityKeys(previous).some(key => !keys.includes(key));
  return hasRemovedKey ? addDeviceNotice(pinned, next.userId) : pinned;
}

/** Takes the server's view of a conversation. Encryption, once seen, stays on regardless. */
export function applyConversation(thread: Thread, conversation: ConversationView): Thread {
  const previous = thread.conversation;
  if (
    conversation.me.userId !== previous.me.userId ||
    conversation.peer.userId !== previous.peer.userId
  ) {
    throw new Error(`The members of conversation ${previous.id} changed`);
  }
  const plaintextLimit =
    thread.plaintextLimit ?? (conversation.e2ee ? conversation.lastSequence : null);
  const me = { ...conversation.me, ...mergeProgress(previous.me, conversation.me) };
  const peer = { ...conversation.peer, ...mergeProgress(previous.peer, conversation.peer) };
  const updated = { ...thread, plaintextLimit, conversation: { ...conversation, me, peer } };
  const withOwnDevices = applyDevices(updated, previous.me, me);
  return applyDevices(withOwnDevices, previous.peer, peer);
}

export function createThread(conversation: ConversationView): Thread {
  const thread: Thread = {
    conversation,
    messages: [],
    firstLoadedPage: 0,
    cursor: 0,
    readSequence: 0,
    outbox: [],
    draft: '',
    plaintextLimit: null,
    pinnedKeys: {},
    counters: {},
    deviceNotices: [],
    verifiedSafetyNumber: null,
    autoTranslate: true,
    hasTranslationConsent: false,
  };
  return applyConversation(thread, conversation);
}

/**
 * Covers `ownIdentityKey` whether or not the server lists it. Otherwise a server that replaced
 * the keys of both members in both lists would make the two numbers equal.
 */
export function getSafetyNumber({ me, peer }: ConversationView, ownIdentityKey: string): string {
  return computeSafetyNumber([
    { userId: me.userId, identityKeys: [...new Set([ownIdentityKey, ...listIdentityKeys(me)])] },
    { userId: peer.userId, identityKeys: listIdentityKeys(peer) },
  ]).join(' ');
}

/** Unpins the keys that the number does not cover, so that their next use is announced. */
export function markVerified(thread: Thread, ownIdentityKey: string): Thread {
  const { me, peer } = thread.conversation;
  return {
    ...thread,
    verifiedSafetyNumber: getSafetyNumber(thread.conversation, ownIdentityKey),
    pinnedKeys: { [me.userId]: listIdentityKeys(me), [peer.userId]: listIdentityKeys(peer) },
  };
}

export function isVerified(thread: Thread, ownIdentityKey: string): boolean {
  return (
    thread.verifiedSafetyNumber !== null &&
    thread.verifiedSafetyNumber === getSafetyNumber(thread.conversation, ownIdentityKey)
  );
}
