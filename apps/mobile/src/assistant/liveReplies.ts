import type { AssistantTurn, ReplyDelta, ReplyView } from '../protocol/types.gen';

interface LiveReply {
  text: string;
  ended?: ReplyView;
}

/** What the socket has delivered, by reply ID. It can be ahead of the stored conversation. */
type LiveReplies = Partial<Record<string, LiveReply>>;

export type LiveReplyEvent =
  { type: 'delta'; delta: ReplyDelta } | { type: 'snapshot'; reply: ReplyView };

function selectLonger(first: string, second: string): string {
  return first.length >= second.length ? first : second;
}

export function reduceLiveReplies(state: LiveReplies, event: LiveReplyEvent): LiveReplies {
  if (event.type === 'delta') {
    const { replyId, offset, text } = event.delta;
    const live = state[replyId] ?? { text: '' };
    // After a missed delta the text waits for the next snapshot, so it never has a gap.
    return offset === live.text.length
      ? { ...state, [replyId]: { ...live, text: live.text + text } }
      : state;
  }
  const { reply } = event;
  const live = state[reply.id];
  const text = selectLonger(reply.text, live?.text ?? '');
  const ended = reply.status === 'generating' ? live?.ended : reply;
  return { ...state, [reply.id]: { text, ended } };
}

/** Returns `turn` itself unless one of its replies is stored as generating. */
export function applyLiveReplies(turn: AssistantTurn, liveReplies: LiveReplies): AssistantTurn {
  if (turn.replies.every(reply => reply.status !== 'generating')) {
    return turn;
  }
  const replies = turn.replies.map(reply => {
    const live = reply.status === 'generating' && liveReplies[reply.id];
    return live ? (live.ended ?? { ...reply, text: selectLonger(live.text, reply.text) }) : reply;
  });
  return { ...turn, replies };
}
