import { createThread } from '../../src/messages/conversation';
import { appendMessage, decryptMessages } from '../../src/messages/incoming';
import type { Thread } from '../../src/messages/thread';
import { buildThreadRows } from '../../src/messages/threadRows';
import type { MessageView } from '../../src/protocol/types.gen';
import { createConversation, myKeys } from './fixtures';

export const plainThread = createThread(createConversation());
export const encryptedThread = createThread(createConversation({ e2ee: true }));

export async function receiveMessages(thread: Thread, ...messages: MessageView[]): Promise<Thread> {
  const received = await decryptMessages(messages, myKeys);
  return received.reduce(appendMessage, thread);
}

export function listRowKinds(thread: Thread): string[] {
  return buildThreadRows(thread).map(row => row.kind);
}
