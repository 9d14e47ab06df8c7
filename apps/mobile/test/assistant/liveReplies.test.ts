import { applyLiveReplies, reduceLiveReplies } from '../../src/assistant/liveReplies';
import type { LiveReplyEvent } from '../../src/assistant/liveReplies';
import type { ReplyView } from '../../src/protocol/types.gen';

const storedReply: ReplyView = {
  id: 'reply',
  sessionId: 'session',
  kind: 'chat',
  modelName: 'Model',
  status: 'generating',
  errorCode: null,
  text: '',
  imageFileId: null,
  omittedContext: null,
  reachedOutputLimit: false,
  tokensUsed: 11,
  isCostExact: false,
};

function createDelta(offset: number, text: string): LiveReplyEvent {
  return { type: 'delta', delta: { replyId: 'reply', offset, text } };
}

function createSnapshot(fields: Partial<ReplyView>): LiveReplyEvent {
  return { type: 'snapshot', reply: { ...storedReply, ...fields } };
}

function applyEvents(...events: LiveReplyEvent[]) {
  const turn = { index: 0, prompt: 'Hello', replies: [storedReply] };
  return applyLiveReplies(turn, events.reduce(reduceLiveReplies, {})).replies[0];
}

test('deltas are appended at offsets in UTF-16 code units', () => {
  expect(applyEvents(createDelta(0, '👋'), createDelta(2, ' Hola'))?.text).toBe('👋 Hola');
});

test('a delta after a gap is ignored', () => {
  expect(applyEvents(createDelta(0, 'One'), createDelta(7, ' three'))?.text).toBe('One');
});

test('deltas continue from a snapshot', () => {
  const reply = applyEvents(createSnapshot({ text: 'One two' }), createDelta(7, ' three'));

  expect(reply?.text).toBe('One two three');
});

test('a late checkpoint does not reopen an ended reply', () => {
  const reply = applyEvents(createSnapshot({ status: 'done' }), createSnapshot({}));

  expect(reply?.status).toBe('done');
});
