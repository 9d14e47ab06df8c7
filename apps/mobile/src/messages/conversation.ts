import type { ConversationView } from '../protocol/types.gen';
import { applyDevices } from './pinning';
import { mergeProgress } from './receipts';
import type { Thread } from './thread';

/** Applies the server's view of a conversation. Encryption, once seen, stays on regardless. */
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
