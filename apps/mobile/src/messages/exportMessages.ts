import type { Cache } from '../state/storage';
import { readMessages, readThreadRecords } from './threadCache';

interface ExportedMessage {
  id: string;
  conversationId: string;
  senderEmail: string;
  recipientEmail: string;
  sentAt: string;
  text: string;
  translatedText: string | null;
}

/** Returns the text of every cached end-to-end encrypted message, which the server cannot export. */
export async function exportEncryptedMessages(cache: Cache): Promise<ExportedMessage[]> {
  const exported: ExportedMessage[] = [];
  for (const record of await readThreadRecords(cache)) {
    const { id: conversationId, me, peer } = record.conversation;
    for (const message of await readMessages(cache, record, 0)) {
      if (message.content.kind === 'decrypted') {
        const [sender, recipient] = message.senderId === me.userId ? [me, peer] : [peer, me];
        exported.push({
          id: message.id,
          conversationId,
          senderEmail: sender.email,
          recipientEmail: recipient.email,
          sentAt: message.sentAt,
          text: message.content.text,
          translatedText: message.translation?.text ?? null,
        });
      }
    }
  }
  return exported;
}
