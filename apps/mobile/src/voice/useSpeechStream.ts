import { useQueryClient } from '@tanstack/react-query';
import { useReducer } from 'react';
import { useTranslation } from 'react-i18next';
import { useSharedValue } from 'react-native-reanimated';

import { refreshMe } from '../api/useMe';
import { useOfferPackOrShowError } from '../billing/useOfferPackOrShowError';
import { useToast } from '../design';
import { refreshSessions } from '../history/refreshSessions';
import { useServices } from '../native/services';
import type { StreamStart } from '../protocol/types.gen';
import { useRealtime } from '../realtime/useRealtime';
import { measureLevel, replaceWithSilence } from './pcm';
import { isPlaybackAudible, stopPlayback } from './playbackQueue';
import { SpeechStream, type StreamResult } from './speechStream';
import { initialStreamState, reduceStreamState } from './streamState';
import { useStopController } from './useStopController';

/**
 * Records the microphone into the server's speech pipeline. It asks for permission, keeps the
 * display awake, shows failures to the user, and stops when its screen loses focus.
 */
export function useSpeechStream() {
  const { t } = useTranslation();
  const { keepAwake, microphone, permissions } = useServices();
  const realtime = useRealtime();
  const queryClient = useQueryClient();
  const showToast = useToast();
  const offerPackOrShowError = useOfferPackOrShowError();
  const [state, dispatch] = useReducer(reduceStreamState, initialStreamState);
  // From 0 to 1. A shared value, because it changes with every chunk.
  const level = useSharedValue(0);
  const { stopController, stop } = useStopController();

  async function streamMicrophone(request: StreamStart, stopSignal: AbortSignal) {
    const stopRequested = new Promise(resolve => stopSignal.addEventListener('abort', resolve));
    const stream = new SpeechStream(realtime, dispatch);
    const recording = await microphone.start({
      onAudio(input) {
        // Silence keeps the timeline intact and keeps the app's own voice out of the transcript.
        const audio = isPlaybackAudible() ? replaceWithSilence(input) : input;
        stream.pushAudio(audio);
        level.set(measureLevel(audio));
      },
      onInterrupted() {
        showToast(t('voice.interrupted'), 'error');
        stop();
      },
    });
    dispatch({ type: 'microphoneOpened' });
    void stream.start(request);

    await Promise.race([stopRequested, stream.result]);
    dispatch({ type: 'microphoneClosed' });
    await recording.stop().finally(() => stream.stop());
    return stream.result;
  }

  /** Resolves when the recording has ended, or to null if it never began. */
  async function record(request: StreamStart): Promise<StreamResult | null> {
    if (stopController.current) return null;
    const controller = new AbortController();
    stopController.current = controller;
    dispatch({ type: 'requested' });
    stopPlayback();
    keepAwake.setEnabled(true);
    try {
      if ((await permissions.request('microphone')) !== 'granted') {
        dispatch({ type: 'permissionDenied' });
        return null;
      }
      if (controller.signal.aborted) return null;
      const result = await streamMicrophone(request, controller.signal);
      void refreshMe(queryClient);
      void refreshSessions(queryClient);
      if (result.error) void offerPackOrShowError(result.error);
      return result;
    } catch {
      showToast(t('voice.microphoneUnavailable'), 'error');
      return null;
    } finally {
      stopController.current = null;
      keepAwake.setEnabled(false);
      level.set(0);
      dispatch({ type: 'ended' });
    }
  }

  /** Clears the captions, or the refused permission, of the last recording. */
  const reset = () => dispatch({ type: 'reset' });

  /** The user may grant the permission there, and the next recording asks again. */
  function openPermissionSettings() {
    reset();
    void permissions.openSettings();
  }

  return { ...state, level, record, stop, reset, openPermissionSettings };
}
