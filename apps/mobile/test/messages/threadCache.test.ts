import { exportEncryptedMessages } from '../../src/messages/exportMessages';
import type { Thread } from '../../src/messages/thread';
import { PAGE_SIZE, writeThread } from '../../src/messages/threadCache';
import { ThreadStore } from '../../src/messages/threadStore';
import { createCache } from '../../src/state/storage';
import { createMemoryStorage } from '../support/memoryStorage';
import { CONVERSATION_ID, createMessage, createSealedMessage } from './fixtures';
import { plainThread, receiveMessages } from './threads';

async function createCacheWith(thread: Thread) {
  const cache = createCache(createMemoryStorage());
  await writeThread(cache, thread, undefined);
  return cache;
}

test('the store loads the newest page first and earlier pages on demand', async () => {
  const messages = Array.from({ length: 3 * PAGE_SIZE }, (_, index) => createMessage(index + 1));
  const thread = await receiveMessages(plainThread, ...messages);
  const store = new ThreadStore(await createCacheWith({ ...thread, readSequence: thread.cursor }));

  await store.load();
  expect(store.getThread(CONVERSATION_ID).messages).toEqual(thread.messages.slice(-PAGE_SIZE));
  await store.loadPreviousPage(CONVERSATION_ID);
  expect(store.getThread(CONVERSATION_ID).messages).toEqual(thread.messages.slice(PAGE_SIZE));
});

test('the export holds the text of encrypted messages only', async () => {
  const sealed = await createSealedMessage(2, 'Secreto');
  const cache = await createCacheWith(await receiveMessages(plainThread, createMessage(1), sealed));
  expect(await exportEncryptedMessages(cache)).toMatchObject([
    { id: sealed.id, senderEmail: 'luis@example.org', text: 'Secreto' },
  ]);
});
