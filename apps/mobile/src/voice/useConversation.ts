import { useMutation, useQueryClient } from '@tanstack/react-query';
import { useId, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { AccessibilityInfo } from 'react-native';

import { getErrorCode } from '../api/errors';
import { refreshMe } from '../api/useMe';
import { useToast } from '../design';
import { refreshSessions } from '../history/refreshSessions';
import { createSpeechTurnMutation } from '../protocol/@tanstack/react-query.gen';
import { joinCaptions, type Caption, type CaptionText, type FinalSegment } from './captions';
import { useSpeechPlayback } from './useSpeechPlayback';
import { useSpeechStream } from './useSpeechStream';

export interface Direction {
  sourceLang: string;
  targetLang: string;
}

export interface Turn
  extends Direction, Pick<Caption, 'source' | 'translation' | 'valuesPreserved'> {
  id: string;
  status: 'listening' | 'translating' | 'done';
}

type TurnPart = Pick<FinalSegment, 'sourceText' | 'translatedText' | 'valuesPreserved'>;

function joinFinalTexts(texts: string[]): CaptionText {
  return { stable: texts.filter(Boolean).join(' '), provisional: '' };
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
  const [activeInput, setActiveInput] = useState<(Direction & { typedText?: string }) | null>(null);
  const nextTurnId = `${conversationId}:${finishedTurns.length}`;

  function addTurn(direction: Direction, parts: TurnPart[]): Turn {
    const turn: Turn = {
      id: nextTurnId,
      status: 'done',
      ...direction,
      source: joinFinalTexts(parts.map(({ sourceText }) => sourceText)),
      translation: joinFinalTexts(parts.map(({ translatedText }) => translatedText)),
      valuesPreserved: parts.every(({ valuesPreserved }) => valuesPreserved !== false),
    };
    setFinishedTurns(turns => [...turns, turn]);
    return turn;
  }

  function announceTurn({ id, translation, targetLang }: Turn) {
    if (!translation.stable) return;
    if (readsAloud) {
      playback.play({ id, text: translation.stable, lang: targetLang });
    } else {
      AccessibilityInfo.announceForAccessibility(translation.stable);
    }
  }

  /** A session that was deleted on another device cannot be continued; the next turn starts one. */
  function clearDeletedSessionId(pairKey: string, error: unknown) {
    if (getErrorCode(error) === 'not_found') sessionIds.current.delete(pairKey);
  }

  async function recordTurn(direction: Direction): Promise<void> {
    const pairKey = getPairKey(direction);
    const sessionId = sessionIds.current.get(pairKey);
    setActiveInput(direction);
    const result = await stream.record({ mode: 'voice', ...direction, sessionId });
    setActiveInput(null);
    if (!result) return;
    sessionIds.current.set(pairKey, result.sessionId);
    const { segments, openPartial, error } = result;
    if (error) {
      clearDeletedSessionId(pairKey, error);
      // The user keeps what was on screen, but an unfinished sentence is not read aloud.
      const parts = openPartial
        ? [...segments, { ...openPartial, sourceText: openPartial.text }]
        : segments;
      if (parts.length > 0) addTurn(direction, parts);
    } else if (segments.length > 0) {
      announceTurn(addTurn(direction, segments));
    } else {
      showToast(t('voice.noSpeech'), 'error');
    }
  }

  /** Rejects with the API's error, so that the caller can keep `text`. */
  async function submitText(direction: Direction, text: string): Promise<void> {
    const pairKey = getPairKey(direction);
    const body = { text, ...direction, sessionId: sessionIds.current.get(pairKey) };
    stream.reset();
    setActiveInput({ ...direction, typedText: text });
    try {
      const { sessionId, segment } = await typedTurn.mutateAsync({ body });
      sessionIds.current.set(pairKey, sessionId);
      announceTurn(addTurn(direction, [segment]));
      void refreshMe(queryClient);
      void refreshSessions(queryClient);
    } catch (error) {
      clearDeletedSessionId(pairKey, error);
      throw error;
    } finally {
      setActiveInput(null);
    }
  }

  function getOpenTurn(): Turn | null {
    if (!activeInput) return null;
    const { typedText, ...direction } = activeInput;
    const isListening = stream.status === 'starting' || stream.status === 'recording';
    const texts =
      typedText === undefined
        ? joinCaptions(stream.captions)
        : { source: joinFinalTexts([typedText]), translation: joinFinalTexts([]) };
    return {
      id: nextTurnId,
      status: isListening ? 'listening' : 'translating',
      ...direction,
      ...texts,
      valuesPreserved: true,
    };
  }

  const openTurn = getOpenTurn();
  const turns = openTurn ? [...finishedTurns, openTurn] : finishedTurns;
  return { turns, openTurn, stream, recordTurn, submitText };
}
