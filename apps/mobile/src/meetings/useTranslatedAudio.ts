import { useEffect } from 'react';
import { z } from 'zod';

import { useAccount } from '../state/account';
import { usePreference } from '../state/preferences';
import { useSpeechPlayback } from '../voice/useSpeechPlayback';
import type { CaptionFeed, MeetingMode } from './captionFeed';

const booleanSchema = z.boolean();

interface TranslatedAudioOptions {
  mode: MeetingMode;
  feed: CaptionFeed | null;
  language: string;
  phi: boolean;
}

/** While enabled, reads the other participants' final captions aloud. */
export function useTranslatedAudio({ mode, feed, language, phi }: TranslatedAudioOptions) {
  const { userId } = useAccount();
  const { enqueue, stop, playingId } = useSpeechPlayback({ phi });
  const [isEnabled, setIsEnabled] = usePreference(`${mode}TranslatedAudio`, booleanSchema, false);

  useEffect(() => {
    if (!isEnabled || !feed) return;
    const unsubscribe = feed.subscribeToLiveCaptions(caption => {
      // In a call, speech in the listener's own language is already audible.
      const isAudible = mode === 'call' && caption.sourceLang === language;
      if (caption.speaker.id !== userId && caption.lang === language && !isAudible) {
        enqueue({
          id: `${caption.meetingId}:${caption.index}`,
          text: caption.text,
          lang: language,
        });
      }
    });
    return () => {
      unsubscribe();
      stop();
    };
  }, [enqueue, feed, isEnabled, language, mode, stop, userId]);

  return { isEnabled, isPlaying: playingId !== null, toggle: () => setIsEnabled(!isEnabled) };
}
