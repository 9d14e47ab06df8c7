import { useState } from 'react';
import { useSharedValue } from 'react-native-reanimated';

import { ApiError } from '../api/errors';
import { useServices } from '../native/services';
import { useRealtime } from '../realtime/useRealtime';
import { measureLevel, replaceWithSilence } from '../voice/pcm';
import { isPlaybackAudible, stopPlayback } from '../voice/playbackQueue';
import { useStopController } from '../voice/useStopController';
import type { RoomSession } from './roomSession';
import { RoomSpeech } from './roomSpeech';

interface RoomMicrophoneOptions {
  session: RoomSession;
  roomId: string;
  onError(error: unknown): void;
}

/** Streams the microphone into the room until it is stopped, or the screen loses focus. */
export function useRoomMicrophone({ session, roomId, onError }: RoomMicrophoneOptions) {
  const { microphone, permissions } = useServices();
  const realtime = useRealtime();
  // While finishing, the microphone is closed and the last chunks are on their way.
  const [status, setStatus] = useState<'idle' | 'recording' | 'finishing'>('idle');
  const [isPermissionDenied, setIsPermissionDenied] = useState(false);
  const level = useSharedValue(0);
  const { stopController, stop } = useStopController();

  async function streamMicrophone(signal: AbortSignal): Promise<void> {
    const stopRequested = new Promise(resolve => signal.addEventListener('abort', resolve));
    const speech = new RoomSpeech(realtime, session);
    const recording = await microphone
      .start({
        onAudio(input) {
          const audio = isPlaybackAudible() ? replaceWithSilence(input) : input;
          level.set(measureLevel(audio));
          speech.upload.pushAudio(audio);
        },
        onInterrupted: stop,
      })
      .catch(() => Promise.reject(new ApiError('microphone_unavailable')));
    void speech.start(roomId);

    await Promise.race([stopRequested, speech.result]);
    await recording.stop().finally(() => speech.upload.closeInput());
    setStatus('finishing');
    const error = await speech.result;
    if (error) onError(error);
  }

  async function start(): Promise<void> {
    if (stopController.current) return;
    const controller = new AbortController();
    stopController.current = controller;
    setStatus('recording');
    stopPlayback();
    try {
      const isGranted = (await permissions.request('microphone')) === 'granted';
      setIsPermissionDenied(!isGranted);
      if (isGranted && !controller.signal.aborted) await streamMicrophone(controller.signal);
    } catch (error) {
      onError(error);
    } finally {
      stopController.current = null;
      level.set(0);
      setStatus('idle');
    }
  }

  return {
    isRecording: status === 'recording',
    isFinishing: status === 'finishing',
    isPermissionDenied,
    level,
    start,
    stop,
  };
}
