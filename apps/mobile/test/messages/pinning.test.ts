import { applyConversation, createThread } from '../../src/messages/conversation';
import { createKeyBundle } from '../../src/messages/encryption/deviceKeys';
import { getSafetyNumber, isVerified, markVerified } from '../../src/messages/verification';
import {
  createConversation,
  createSealedMessage,
  MY_ID,
  myKeys,
  otherKeys,
  PEER_ID,
  peerKeys,
} from './fixtures';
import { encryptedThread, listRowKinds, receiveMessages } from './threads';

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
