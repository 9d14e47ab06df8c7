import type { Receipt, ReceiptRequest } from '../protocol/types.gen';
import { isIncoming, type Thread, type ThreadMessage } from './thread';

type MemberProgress = Omit<Receipt, 'conversationId'>;

export type DeliveryStatus = 'queued' | 'failed' | 'sent' | 'delivered' | 'read' | 'unreadable';

export function getDeliveryStatus(thread: Thread, { sequence }: ThreadMessage): DeliveryStatus {
  const { peer } = thread.conversation;
  if (peer.unreadableSequences.includes(sequence)) {
    return 'unreadable';
  }
  if (sequence <= peer.readSequence) {
    return 'read';
  }
  return sequence <= peer.deliveredSequence ? 'delivered' : 'sent';
}

export function countUnread(thread: Thread): number {
  const readSequence = Math.max(thread.readSequence, thread.conversation.me.readSequence);
  return thread.messages.filter(
    message => message.sequence > readSequence && isIncoming(thread, message)
  ).length;
}

export function markRead(thread: Thread): Thread {
  return countUnread(thread) === 0 ? thread : { ...thread, readSequence: thread.cursor };
}

/** Ignores `progress` if it is behind `member`: a response can arrive after a newer event. */
export function mergeProgress(member: MemberProgress, progress: MemberProgress): MemberProgress {
  const isBehind =
    progress.deliveredSequence < member.deliveredSequence ||
    progress.readSequence < member.readSequence;
  const { userId, deliveredSequence, readSequence, unreadableSequences } = isBehind
    ? member
    : progress;
  return { userId, deliveredSequence, readSequence, unreadableSequences };
}

export function applyProgress(thread: Thread, progress: MemberProgress): Thread {
  const side = progress.userId === thread.conversation.me.userId ? 'me' : 'peer';
  const member = thread.conversation[side];
  const updated = { ...member, ...mergeProgress(member, progress) };
  return { ...thread, conversation: { ...thread.conversation, [side]: updated } };
}

/**
 * Returns what this device knows and the server does not, or null. Deriving receipts from state
 * means that one lost to a disconnect or a restart is sent again.
 */
export function buildReceipt(thread: Thread): ReceiptRequest | null {
  const { id: conversationId, me } = thread.conversation;
  const incoming = thread.messages.filter(message => isIncoming(thread, message));
  const undelivered = incoming.filter(message => message.sequence > me.deliveredSequence);
  const openedSequences = incoming
    .filter(message => message.content.kind !== 'unreadable')
    .map(message => message.sequence)
    .filter(sequence => me.unreadableSequences.includes(sequence));
  const hasRead = thread.readSequence > me.readSequence;
  if (undelivered.length === 0 && openedSequences.length === 0 && !hasRead) {
    return null;
  }
  return {
    conversationId,
    deliveredSequence: thread.cursor,
    readSequence: thread.readSequence,
    openedSequences,
    unreadableSequences: undelivered
      .filter(message => message.content.kind === 'unreadable')
      .map(message => message.sequence),
  };
}
