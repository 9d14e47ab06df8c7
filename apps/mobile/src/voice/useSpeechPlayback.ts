import { useCallback, useEffect, useId } from 'react';

import { useMe } from '../api/useMe';
import { useErrorToast } from '../components/useErrorToast';
import { useServices } from '../native/services';
import { enqueuePlayback, stopPlayback, usePlayingId } from './playbackQueue';
import { speakText } from './speakText';

export interface Utterance {
  /** Reported as `playingId` while the utterance plays. */
  id: string;
  text: string;
  lang: string;
}

/** Reads text aloud. Failures show a toast, and unmounting stops the caller's own playback. */
export function useSpeechPlayback({ phi = false } = {}) {
  const { speechOutput } = useServices();
  const showErrorToast = useErrorToast();
  const offlineOnly = useMe().data?.accountType !== 'standard' || phi;
  const ownerId = useId();
  const playingId = usePlayingId();

  const enqueue = useCallback(
    ({ id, text, lang }: Utterance) =>
      enqueuePlayback({
        id,
        ownerId,
        play: signal =>
          speakText(speechOutput, { text, lang, offlineOnly, signal }).catch((error: unknown) => {
            if (!signal.aborted) showErrorToast(error);
          }),
      }),
    [offlineOnly, ownerId, showErrorToast, speechOutput]
  );

  /** Replaces whatever is playing. */
  const play = useCallback(
    (utterance: Utterance) => {
      stopPlayback();
      enqueue(utterance);
    },
    [enqueue]
  );

  const stop = useCallback(() => stopPlayback(), []);

  useEffect(() => () => stopPlayback(ownerId), [ownerId]);

  return { play, enqueue, stop, playingId };
}
