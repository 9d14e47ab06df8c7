import { useMutation, useQueryClient } from '@tanstack/react-query';
import { useId, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { AccessibilityInfo } from 'react-native';

import { refreshMe } from '../api/useMe';
import { useToast } from '../design';
import { refreshSessions } from '../history/refreshSessions';
import { createSpeechTurnMutation } from '../protocol/@tanstack/react-query.gen';
import { createFinalCaption, joinCaptions, type Caption, type FinalSegment } from './captions';
import { useSpeechPlayback } from './useSpeechPlayback';
import { useSpeechStream } from './useSpeechStream';

export interface Direction {
  sourceLang: string;
  targetLang: string;
}

export interface Turn extends Direction, Pick<Caption, 'source' | 'translation'> {
  id: string;
  status: 'listening' | 'translating' | 'done';
}

/** Both directions of one language pair share a session. */
function getPairKey({ sourceLang, targetLang }: Direction): string {
  return [sourceLang, targetLang].sort().join();
}

/** The turns of a two-way conversation, spoken or typed. Only one turn is open at a time. */
export function useConversation({ readsAloud }: { readsAloud: boolean }) {
  const { t } = useTranslation();
  const queryClient = useQueryClient();
  const showToast = useToast();
  const stream = useSpeechStream();
  const playback = useSpeechPlayback();
  const typedTurn = useMutation(createSpeechTurnMutation());
  const conversationId = useId();
  const sessionIds = useRef(new Map<string, string | null>());
  const [finishedTurns, setFinishedTurns] = useState<Turn[]>([]);
  const [open, setOpen] = useState<(Direction & { typedText?: string }) | null>(null);
  const nextTurnId = `${conversationId}:${finishedTurns.length}`;

  function finishTurn(direction: Direction, segments: FinalSegment[]) {
    const { source, translation } = joinCaptions(segments.map(createFinalCaption));
    const turn: Turn = { id: nextTurnId, status: 'done', ...direction, source, translation };
    setFinishedTurns(turns => [...turns, turn]);
    if (!translation.stable) return;
    if (readsAloud) {
      playback.play({ id: turn.id, text: translation.stable, lang: direction.targetLang });
    } else {
      AccessibilityInfo.announceForAccessibility(translation.stable);
    }
  }

  async function speak(direction: Direction): Promise<void> {
    const pairKey = getPairKey(direction);
    const sessionId = sessionIds.current.get(pairKey);
    setOpen(direction);
    const result = await stream.record({ mode: 'voice', ...direction, sessionId });
    setOpen(null);
    if (!result) return;
    sessionIds.current.set(pairKey, result.sessionId);
    if (result.segments.length > 0) {
      finishTurn(direction, result.segments);
    } else if (!result.error) {
      showToast(t('voice.noSpeech'), 'error');
    }
  }

  /** Rejects with the API's error, so that the caller can keep `text`. */
  async function submitText(direction: Direction, text: string): Promise<void> {
    const pairKey = getPairKey(direction);
    const body = { text, ...direction, sessionId: sessionIds.current.get(pairKey) };
    setOpen({ ...direction, typedText: text });
    try {
      const { sessionId, segment } = await typedTurn.mutateAsync({ body });
      sessionIds.current.set(pairKey, sessionId);
      finishTurn(direction, [segment]);
      void refreshMe(queryClient);
      void refreshSessions(queryClient);
    } finally {
      setOpen(null);
    }
  }

  function getOpenTurn(): Turn | null {
    if (!open) return null;
    const { typedText, ...direction } = open;
    const isListening = stream.status === 'starting' || stream.status === 'recording';
    const texts =
      typedText === undefined
        ? joinCaptions(stream.captions)
        : { ...joinCaptions([]), source: { stable: typedText, provisional: '' } };
    return {
      id: nextTurnId,
      status: isListening ? 'listening' : 'translating',
      ...direction,
      ...texts,
    };
  }

  const openTurn = getOpenTurn();
  const turns = openTurn ? [...finishedTurns, openTurn] : finishedTurns;
  return { turns, openTurn, stream, speak, submitText };
}
