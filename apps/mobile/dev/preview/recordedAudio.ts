/**
 * Microphones that play `pcm`, mono 16-bit PCM at `SAMPLE_RATE_HZ`, and then silence. Browser tests
 * use them because Chromium's fake device starts at a varying sample, which changes the transcript.
 */
import { base64 } from '@scure/base';

import { BYTES_PER_SECOND, SAMPLE_RATE_HZ, type Microphone } from '../../src/native/microphone';

const CHUNK_MS = 64;
const CHUNK_BYTES = (BYTES_PER_SECOND * CHUNK_MS) / 1000;

/** Delivers the same chunks in every recording. Sets `data-microphone` on the body for tests. */
export function createRecordedMicrophone(pcm: Uint8Array): Microphone {
  return {
    async start({ onAudio }) {
      const startTime = performance.now();
      let offset = 0;

      function deliverDueChunks() {
        const dueByteCount = ((performance.now() - startTime) * BYTES_PER_SECOND) / 1000;
        for (; offset + CHUNK_BYTES <= dueByteCount; offset += CHUNK_BYTES) {
          const chunk = new Uint8Array(CHUNK_BYTES);
          chunk.set(pcm.subarray(offset, offset + CHUNK_BYTES));
          onAudio(base64.encode(chunk));
        }
        document.body.dataset.microphone = offset < pcm.length ? 'playing' : 'ended';
      }

      const timer = setInterval(deliverDueChunks, CHUNK_MS);
      return {
        async stop() {
          clearInterval(timer);
          delete document.body.dataset.microphone;
        },
      };
    },
  };
}

export async function openRecordedTrack(pcm: Uint8Array): Promise<MediaStreamTrack> {
  const samples = Float32Array.from(new Int16Array(pcm.buffer), sample => sample / 0x8000);
  const buffer = new AudioBuffer({ length: samples.length, sampleRate: SAMPLE_RATE_HZ });
  buffer.copyToChannel(samples, 0);
  const context = new AudioContext({ sampleRate: SAMPLE_RATE_HZ, latencyHint: 'playback' });
  const source = new AudioBufferSourceNode(context, { buffer });
  const destination = new MediaStreamAudioDestinationNode(context, { channelCount: 1 });
  source.connect(destination);
  source.start();
  return destination.stream.getTracks()[0]!;
}
