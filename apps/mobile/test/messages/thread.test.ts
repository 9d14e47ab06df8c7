import { createKeyBundle, generateDeviceKeys } from '../../src/messages/encryption/deviceKeys';
import { exportEncryptedMessages } from '../../src/messages/exportMessages';
import { appendMessage, decryptMessages } from '../../src/messages/incoming';
import {
  applyConversation,
  createThread,
  getSafetyNumber,
  isVerified,
  markVerified,
} from '../../src/messages/pinning';
import { buildReceipt, countUnread } from '../../src/messages/receipts';
import type { Thread } from '../../src/messages/thread';
import { PAGE_SIZE, writeThread } from '../../src/messages/threadCache';
import { buildThreadRows } from '../../src/messages/threadRows';
import { ThreadStore } from '../../src/messages/threadStore';
import type { MessageView } from '../../src/protocol/types.gen';
import { createCache } from '../../src/state/storage';
import { createMemoryStorage } from '../support/memoryStorage';
import {
  CONVERSATION_ID,
  createConversation,
  createMessage,
  createSealedMessage,
  MY_ID,
  myKeys,
  PEER_ID,
  peerKeys,
} from './fixtures';

const plainThread = createThread(createConversation());
const encryptedThread = createThread(createConversation({ e2ee: true }));
const otherKeys = generateDeviceKeys(Date.now());

async function receiveMessages(thread: Thread, ...messages: MessageView[]): Promise<Thread> {
  const received = await decryptMessages(messages, myKeys);
  return received.reduce(appendMessage, thread);
}

function listContents(thread: Thread): string[] {
  return thread.messages.map(({ content }) =>
    content.kind === 'unreadable' ? content.reason : content.text
  );
}

function listRowKinds(thread: Thread): string[] {
  return buildThreadRows(thread).map(row => row.kind);
}

describe('receiving', () => {
  test('a message announced twice is stored once', async () => {
    const message = createMessage(1);
    expect((await receiveMessages(plainThread, message, message)).messages).toHaveLength(1);
  });

  test('a tampered message harms no other', async () => {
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
});

describe('pinning', () => {
  const ownKey = myKeys.identity.publicKey;
  const verifiedThread = markVerified(encryptedThread, ownKey);

  test('unchanged devices keep the verification', () => {
    expect(isVerified(applyConversation(verifiedThread, verifiedThread.conversation), ownKey)).toBe(
      true
    );
  });

  test('a new device is announced and ends the verification', () => {
    const devices = [
      ...verifiedThread.conversation.peer.devices,
      createKeyBundle(PEER_ID, otherKeys),
    ];
    const thread = applyConversation(verifiedThread, createConversation({ peer: { devices } }));
    expect(listRowKinds(thread)).toContain('devices');
    expect(isVerified(thread, ownKey)).toBe(false);
  });

  test('a message from an unlisted device is announced and ends the verification', async () => {
    const message = await createSealedMessage(1, 'one', { keys: otherKeys });
    const thread = await receiveMessages(verifiedThread, message);
    expect(listRowKinds(thread)).toEqual(['encryption', 'devices', 'day', 'incoming']);
    expect(isVerified(thread, ownKey)).toBe(false);
  });

  test('a key that was pinned before the verification is announced when it signs', async () => {
    const devices = [createKeyBundle(PEER_ID, otherKeys)];
    const earlier = createThread(createConversation({ e2ee: true, peer: { devices } }));
    const verified = markVerified(applyConversation(earlier, encryptedThread.conversation), ownKey);

    const message = await createSealedMessage(1, 'one', { keys: otherKeys });

    expect(isVerified(await receiveMessages(verified, message), ownKey)).toBe(false);
  });

  test('both members see the same safety number', () => {
    const { conversation } = encryptedThread;
    const peerView = { ...conversation, me: conversation.peer, peer: conversation.me };
    expect(getSafetyNumber(peerView, peerKeys.identity.publicKey)).toBe(
      getSafetyNumber(conversation, ownKey)
    );
  });

  test('the safety numbers differ if the server replaces the keys of both members', () => {
    const conversation = createConversation({
      me: { devices: [createKeyBundle(MY_ID, otherKeys)] },
      peer: { devices: [createKeyBundle(PEER_ID, otherKeys)] },
    });
    const peerView = { ...conversation, me: conversation.peer, peer: conversation.me };
    expect(getSafetyNumber(peerView, peerKeys.identity.publicKey)).not.toBe(
      getSafetyNumber(conversation, ownKey)
    );
  });
});

describe('the cache', () => {
  async function createCacheWith(thread: Thread) {
    const cache = createCache(createMemoryStorage());
    await writeThread(cache, thread, undefined);
    return cache;
  }

  test('loads the newest page first and earlier pages on demand', async () => {
    const messages = Array.from({ length: 3 * PAGE_SIZE }, (_, index) => createMessage(index + 1));
    const thread = await receiveMessages(plainThread, ...messages);
    const store = new ThreadStore(
      await createCacheWith({ ...thread, readSequence: thread.cursor })
    );

    await store.load();
    expect(store.getThread(CONVERSATION_ID).messages).toEqual(thread.messages.slice(-PAGE_SIZE));
    await store.loadPreviousPage(CONVERSATION_ID);
    expect(store.getThread(CONVERSATION_ID).messages).toEqual(thread.messages.slice(PAGE_SIZE));
  });

  test('exports the text of encrypted messages only', async () => {
    const sealed = await createSealedMessage(2, 'Secreto');
    const cache = await createCacheWith(
      await receiveMessages(plainThread, createMessage(1), sealed)
    );
    expect(await exportEncryptedMessages(cache)).toMatchObject([
      { id: sealed.id, senderEmail: 'luis@example.org', text: 'Secreto' },
    ]);
  });
});
