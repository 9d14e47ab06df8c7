import { applyConversation, createThread } from '../../src/messages/conversation';
import { createKeyBundle } from '../../src/messages/encryption/deviceKeys';
import { decryptMessages } from '../../src/messages/incoming';
import { buildReceipt, countUnread } from '../../src/messages/receipts';
import type { Thread } from '../../src/messages/thread';
import {
  createConversation,
  createMessage,
  createSealedMessage,
  MY_ID,
  myKeys,
  otherKeys,
} from './fixtures';
import { encryptedThread, listRowKinds, plainThread, receiveMessages } from './threads';

function listContents(thread: Thread): string[] {
  return thread.messages.map(({ content }) =>
    content.kind === 'unreadable' ? content.reason : content.text
  );
}

test('a message announced twice is stored once', async () => {
  const message = createMessage(1);
  expect((await receiveMessages(plainThread, message, message)).messages).toHaveLength(1);
});

test('a tampered message does not affect other messages', async () => {
  const thread = await receiveMessages(
    encryptedThread,
    await createSealedMessage(1, 'one'),
    { ...(await createSealedMessage(2, 'two')), ciphertext: '{}' },
    await createSealedMessage(3, 'three')
  );
  expect(listContents(thread)).toEqual(['one', 'tampered', 'three']);
});

test('other tasks run while a batch is decrypted', async () => {
  const messages = [await createSealedMessage(1, 'one'), await createSealedMessage(2, 'two')];
  const otherTask = jest.fn();
  setTimeout(otherTask, 0);

  await decryptMessages(messages, myKeys);

  expect(otherTask).toHaveBeenCalled();
});

test('a replay is detected although the original is not loaded', async () => {
  const message = await createSealedMessage(1, 'Take one more');
  const unloaded = { ...(await receiveMessages(encryptedThread, message)), messages: [] };
  const thread = await receiveMessages(unloaded, { ...message, sequence: 2 });
  expect(listContents(thread)).toEqual(['replayed']);
});

test('plaintext is refused even if the server reports encryption as off again', async () => {
  const downgraded = applyConversation(encryptedThread, createConversation({ e2ee: false }));
  const thread = await receiveMessages(downgraded, createMessage(1));
  expect(listContents(thread)).toEqual(['unencrypted']);
});

test('plaintext from before encryption stays readable', async () => {
  const thread = await receiveMessages(
    createThread(createConversation({ e2ee: true, lastSequence: 2 })),
    createMessage(1),
    await createSealedMessage(2, 'two')
  );
  expect(listRowKinds(thread)).toEqual(['day', 'incoming', 'encryption', 'incoming']);
  expect(listContents(thread)).toEqual(['Message 1', 'two']);
});

test('a message for another device is reported as unreadable', async () => {
  const recipient = createKeyBundle(MY_ID, otherKeys);
  const message = await createSealedMessage(1, 'one', { recipient });
  expect(buildReceipt(await receiveMessages(encryptedThread, message))).toMatchObject({
    deliveredSequence: 1,
    unreadableSequences: [1],
  });
});

test('messages read on another device are not unread', async () => {
  const thread = await receiveMessages(plainThread, createMessage(1), createMessage(2));
  const me = { deliveredSequence: 1, readSequence: 1 };
  expect(countUnread(applyConversation(thread, createConversation({ me })))).toBe(1);
});

test('each day gets one separator', async () => {
  const thread = await receiveMessages(
    plainThread,
    createMessage(1),
    createMessage(2),
    createMessage(3, { sentAt: '2027-01-06T12:00:00Z' })
  );
  expect(listRowKinds(thread)).toEqual(['day', 'incoming', 'incoming', 'day', 'incoming']);
});
