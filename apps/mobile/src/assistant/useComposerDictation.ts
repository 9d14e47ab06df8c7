import { concatBytes } from '@noble/hashes/utils.js';
import { base64 } from '@scure/base';
import { useQueryClient } from '@tanstack/react-query';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useSharedValue } from 'react-native-reanimated';

import { ApiError, useErrorMessage } from '../api/errors';
import { refreshMe } from '../api/useMe';
import { useToast } from '../design';
import { BYTES_PER_SECOND } from '../native/microphone';
import { useServices } from '../native/services';
import { transcribeAssistantDictation } from '../protocol/sdk.gen';
import { measureLevel } from '../voice/pcm';
import { useStopController } from '../voice/useStopController';

// The server's limit for one dictation.
const MAX_RECORDING_BYTES = 60 * BYTES_PER_SECOND;
const TRANSCRIPTION_TIMEOUT_MS = 90_000;

type DictationStatus = 'idle' | 'denied' | 'recording' | 'transcribing';

/** Records until `stop` or the length limit, then passes the recognised words to `onText`. */
export function useComposerDictation(language: string, onText: (text: string) => void) {
  const { t } = useTranslation();
  const { microphone, permissions } = useServices();
  const queryClient = useQueryClient();
  const showToast = useToast();
  const getErrorMessage = useErrorMessage();
  const [status, setStatus] = useState<DictationStatus>('idle');
  const [recordedSeconds, setRecordedSeconds] = useState(0);
  const level = useSharedValue(0);
  const { stopController, stop } = useStopController();

  async function recordAudio(stopRequested: Promise<unknown>): Promise<Uint8Array> {
    const chunks: Uint8Array[] = [];
    let byteCount = 0;
    const recording = await microphone.start({
      onAudio(audio) {
        const chunk = base64.decode(audio);
        chunks.push(chunk);
        byteCount += chunk.length;
        setRecordedSeconds(Math.floor(byteCount / BYTES_PER_SECOND));
        level.set(measureLevel(audio));
        if (byteCount >= MAX_RECORDING_BYTES) stop();
      },
      onInterrupted: stop,
    });
    setStatus('recording');
    await stopRequested;
    await recording.stop();
    return concatBytes(...chunks).slice(0, MAX_RECORDING_BYTES);
  }

  async function transcribeAudio(pcm: Uint8Array): Promise<string> {
    if (pcm.length === 0) return '';
    const response = await transcribeAssistantDictation({
      // The generated type is Blob, which React Native cannot build from bytes.
      body: pcm.buffer as unknown as Blob,
      query: { language },
      timeout: TRANSCRIPTION_TIMEOUT_MS,
    });
    void refreshMe(queryClient);
    return response.data.text;
  }

  async function start(): Promise<void> {
    if (stopController.current) return;
    const controller = new AbortController();
    const stopRequested = new Promise(resolve =>
      controller.signal.addEventListener('abort', resolve)
    );
    stopController.current = controller;
    let finalStatus: DictationStatus = 'idle';
    try {
      if ((await permissions.request('microphone')) !== 'granted') {
        finalStatus = 'denied';
        return;
      }
      const pcm = await recordAudio(stopRequested);
      setStatus('transcribing');
      const text = await transcribeAudio(pcm);
      if (text === '') {
        showToast(t('assistant.dictation.noSpeech'), 'error');
      } else {
        onText(text);
      }
    } catch (error) {
      const isApiError = error instanceof ApiError;
      showToast(isApiError ? getErrorMessage(error) : t('voice.microphoneUnavailable'), 'error');
    } finally {
      stopController.current = null;
      setStatus(finalStatus);
      setRecordedSeconds(0);
    }
  }

  return { status, recordedSeconds, level, start, stop };
}
