import { useMutation, useQuery, useQueryClient } from '@tanstack/react-query';
import { useEffect, useReducer, useRef } from 'react';
import { v4 as generateUuid } from 'uuid';

import { getErrorCode } from '../api/errors';
import { refreshMe } from '../api/useMe';
import { HISTORY_QUERY_KEY, refreshSessions } from '../history/refreshSessions';
import {
  createAssistantReply,
  getAssistantConversation,
  stopAssistantReply,
} from '../protocol/sdk.gen';
import type { AssistantConversation, ReplyRequest } from '../protocol/types.gen';
import { zReplyDelta, zReplyView } from '../protocol/zod.gen';
import { useRealtimeEvent } from '../realtime/useRealtime';
import { applyLiveReplies, reduceLiveReplies } from './liveReplies';

// Polling finds the end of a reply that finished while the socket was down.
const POLL_INTERVAL_MS = 3_000;

type ChatRequest = Omit<ReplyRequest, 'replyId' | 'sessionId'>;

function getQueryKey(sessionId: string | null) {
  return [...HISTORY_QUERY_KEY, 'assistant', sessionId];
}

/** Resolves to null for a conversation that is new or has been deleted. */
async function fetchConversation(sessionId: string | null): Promise<AssistantConversation | null> {
  if (sessionId === null) return null;
  try {
    return (await getAssistantConversation({ path: { session_id: sessionId } })).data;
  } catch (error) {
    if (getErrorCode(error) === 'not_found') return null;
    throw error;
  }
}

export function useConversationQuery(sessionId: string | null) {
  return useQuery({
    queryKey: getQueryKey(sessionId),
    queryFn: () => fetchConversation(sessionId),
    initialData: sessionId === null ? null : undefined,
    refetchInterval: ({ state }) => state.data?.session.status === 'processing' && POLL_INTERVAL_MS,
    staleTime: POLL_INTERVAL_MS,
    gcTime: POLL_INTERVAL_MS,
  });
}

/** One conversation with its live replies. `onStarted` receives the ID of a new conversation. */
export function useChat(sessionId: string | null, onStarted: (sessionId: string) => void) {
  const queryClient = useQueryClient();
  const [liveReplies, dispatch] = useReducer(reduceLiveReplies, {});
  const unconfirmedRequest = useRef<{ fingerprint: string; replyId: string } | null>(null);
  const query = useConversationQuery(sessionId);
  const conversation = query.data;
  const turns = conversation?.turns.map(turn => applyLiveReplies(turn, liveReplies)) ?? [];
  const newestReply = turns.at(-1)?.replies.at(-1);
  const generatingReplyId = newestReply?.status === 'generating' ? newestReply.id : null;

  useRealtimeEvent('assistant:delta', zReplyDelta, delta => dispatch({ type: 'delta', delta }));
  useRealtimeEvent('assistant:reply', zReplyView, reply => dispatch({ type: 'snapshot', reply }));

  // The balance and History change when a reply starts and when it ends.
  useEffect(() => {
    if (newestReply?.id !== undefined) {
      void refreshMe(queryClient);
      void refreshSessions(queryClient);
    }
  }, [newestReply?.id, generatingReplyId, queryClient]);

  const send = useMutation({
    async mutationFn(request: ChatRequest) {
      const body = { ...request, sessionId: conversation?.session.id };
      const fingerprint = JSON.stringify(body);
      // A request without a response may have been accepted, so its repeat has the same ID.
      if (unconfirmedRequest.current?.fingerprint !== fingerprint) {
        unconfirmedRequest.current = { fingerprint, replyId: generateUuid() };
      }
      const { replyId } = unconfirmedRequest.current;
      return (await createAssistantReply({ body: { ...body, replyId } })).data;
    },
    async onSuccess(updated) {
      unconfirmedRequest.current = null;
      const queryKey = getQueryKey(updated.session.id);
      await queryClient.cancelQueries({ queryKey });
      queryClient.setQueryData(queryKey, updated);
      onStarted(updated.session.id);
    },
    onError: () => void query.refetch(),
  });

  const stop = useMutation({
    mutationFn: (replyId: string) => stopAssistantReply({ path: { reply_id: replyId } }),
    onSuccess: () => query.refetch(),
  });

  return { query, conversation, turns, generatingReplyId, send, stop };
}
