import type { ConversationView } from '../protocol/types.gen';
import { computeSafetyNumber } from './encryption/safetyNumber';
import { listIdentityKeys } from './pinning';
import type { Thread } from './thread';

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
