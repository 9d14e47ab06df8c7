import { useFocusEffect } from '@react-navigation/native';
import { useCallback, useEffect, useRef, useState } from 'react';
import { useSharedValue } from 'react-native-reanimated';

import { ApiError } from '../api/errors';
import { useServices } from '../native/services';
import { zSpeechEnded } from '../protocol/zod.gen';
import { useRealtime, useRealtimeEvent } from '../realtime/useRealtime';
import { measureLevel, replaceWithSilence } from '../voice/pcm';
import { isPlaybackAudible, stopPlayback } from '../voice/playbackQueue';
import type { RoomSession } from './roomSession';

interface RoomMicrophoneOptions {
  session: RoomSession;
  roomId: string;
  isAttached: boolean;
  onError(error: unknown): void;
}

/** Streams the microphone into the room until it is stopped, or the connection or focus is lost. */
export function useRoomMicrophone({ session, roomId, isAttached, onError }: RoomMicrophoneOptions) {
  const { microphone, permissions } = useServices();
  const realtime = useRealtime();
  const [isRecording, setIsRecording] = useState(false);
  const [isPermissionDenied, setIsPermissionDenied] = useState(false);
  const level = useSharedValue(0);
  const stopController = useRef<AbortController | null>(null);

  const stop = useCallback(() => stopController.current?.abort(), []);

  useFocusEffect(useCallback(() => stop, [stop]));

  useEffect(() => {
    if (!isAttached) stop();
  }, [isAttached, stop]);

  useRealtimeEvent('room:speech-ended', zSpeechEnded, ({ meetingId, errorCode }) => {
    if (meetingId !== roomId) return;
    stop();
    onError(new ApiError(errorCode));
  });

  async function streamMicrophone(signal: AbortSignal): Promise<void> {
    const stopRequested = new Promise(resolve => signal.addEventListener('abort', resolve));
    // Audio that precedes the server's reply is held, so that the first word is kept.
    let heldChunks: string[] | null = [];
    const sendChunk = (audio: string) => realtime.send('room:audio', { roomId, audio });
    const recording = await microphone
      .start({
        onAudio(input) {
          const audio = isPlaybackAudible() ? replaceWithSilence(input) : input;
          level.set(measureLevel(audio));
          if (heldChunks) heldChunks.push(audio);
          else sendChunk(audio);
        },
        onInterrupted: stop,
      })
      .catch(() => Promise.reject(new ApiError('microphone_unavailable')));
    try {
      await session.request('room:start-speech');
      heldChunks.forEach(sendChunk);
      heldChunks = null;
      await stopRequested;
    } finally {
      await recording.stop();
      realtime.send('room:stop-speech', { roomId });
    }
  }

  async function start(): Promise<void> {
    if (stopController.current) return;
    const controller = new AbortController();
    stopController.current = controller;
    setIsRecording(true);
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
      setIsRecording(false);
    }
  }

  return { isRecording, isPermissionDenied, level, start, stop };
}
