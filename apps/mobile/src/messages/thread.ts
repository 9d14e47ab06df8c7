import { z } from 'zod';

import { zConversationView, zMessageTranslation } from '../protocol/zod.gen';
import { payloadSchema } from './encryption/envelope';

const unreadableReasonSchema = z.enum(['missingKey', 'tampered', 'replayed', 'unencrypted']);

export const threadMessageSchema = z.object({
  id: z.string(),
  sequence: z.number(),
  senderId: z.string(),
  sentAt: z.string(),
  content: z.discriminatedUnion('kind', [
    z.object({ kind: z.literal('plain'), text: z.string() }),
    payloadSchema.extend({ kind: z.literal('decrypted') }),
    z.object({ kind: z.literal('unreadable'), reason: unreadableReasonSchema }),
  ]),
  translation: zMessageTranslation.nullable(),
  /** Set on an outgoing message that the peer could not open and the user has sent again. */
  isResent: z.boolean().optional(),
});

const outboxEntrySchema = z.object({
  id: z.string(),
  payload: payloadSchema,
  createdAt: z.string(),
  /** A failed entry was refused and waits for the user; a queued one is retried automatically. */
  status: z.enum(['queued', 'failed']),
});

/** What this device stores about one conversation, apart from its messages. */
export const threadRecordSchema = z.object({
  conversation: zConversationView,
  /** Every message up to this sequence is stored on the device. */
  cursor: z.number(),
  readSequence: z.number(),
  outbox: z.array(outboxEntrySchema),
  draft: z.string(),
  /** The last sequence that may be plaintext; null until the conversation is seen encrypted. */
  plaintextLimit: z.number().nullable(),
  /** Every identity key seen since the last verification, by user ID. */
  pinnedKeys: z.record(z.string(), z.array(z.string())),
  /** The highest envelope counter so far, by identity key. */
  counters: z.record(z.string(), z.number()),
  deviceNotices: z.array(z.object({ userId: z.string(), afterSequence: z.number() })),
  verifiedSafetyNumber: z.string().nullable(),
  autoTranslate: z.boolean(),
  /** Kept on the device, so that the server cannot ask for the text of encrypted messages. */
  hasTranslationConsent: z.boolean(),
});

export type UnreadableReason = z.infer<typeof unreadableReasonSchema>;
export type ThreadMessage = z.infer<typeof threadMessageSchema>;
export type MessageContent = ThreadMessage['content'];
export type OutboxEntry = z.infer<typeof outboxEntrySchema>;
export type ThreadRecord = z.infer<typeof threadRecordSchema>;

export interface Thread extends ThreadRecord {
  /** The messages from `firstLoadedPage` on, by ascending sequence. */
  messages: ThreadMessage[];
  firstLoadedPage: number;
}

export function isEncrypted(thread: Thread): boolean {
  return thread.plaintextLimit !== null;
}

export function isIncoming(thread: Thread, message: ThreadMessage): boolean {
  return message.senderId !== thread.conversation.me.userId;
}

export function getText(message: ThreadMessage): string | null {
  return message.content.kind === 'unreadable' ? null : message.content.text;
}

export function updateMessage(
  thread: Thread,
  sequence: number,
  changes: Partial<ThreadMessage>
): Thread {
  const messages = thread.messages.map(message =>
    message.sequence === sequence ? { ...message, ...changes } : message
  );
  return { ...thread, messages };
}
