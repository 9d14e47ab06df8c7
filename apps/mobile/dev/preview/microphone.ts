import { base64 } from '@scure/base';

import { SAMPLE_RATE_HZ, type Microphone } from '../../src/native/microphone';

const PROCESSOR_NAME = 'pcm16-encoder';
/** 64 ms, the buffer size of the iOS recorder. */
const CHUNK_SAMPLE_COUNT = 1024;

const PROCESSOR_SOURCE = `
registerProcessor('${PROCESSOR_NAME}', class extends AudioWorkletProcessor {
  samples = new Int16Array(${CHUNK_SAMPLE_COUNT});
  sampleCount = 0;

  process([[channel = []]]) {
    for (const sample of channel) {
      this.samples[this.sampleCount++] = Math.max(-1, Math.min(1, sample)) * 0x7fff;
      if (this.sampleCount === this.samples.length) {
        this.port.postMessage(this.samples.buffer);
        this.sampleCount = 0;
      }
    }
    return true;
  }
});`;
const PROCESSOR_URL = URL.createObjectURL(
  new Blob([PROCESSOR_SOURCE], { type: 'text/javascript' })
);

export const previewMicrophone: Microphone = {
  async start({ onAudio, onInterrupted }) {
    // Larger buffers drop fewer samples on a busy computer.
    const context = new AudioContext({ sampleRate: SAMPLE_RATE_HZ, latencyHint: 'playback' });
    await context.audioWorklet.addModule(PROCESSOR_URL);
    const encoder = new AudioWorkletNode(context, PROCESSOR_NAME, {
      numberOfOutputs: 0,
      channelCount: 1,
      channelCountMode: 'explicit',
    });
    encoder.port.onmessage = ({ data }: MessageEvent<ArrayBuffer>) =>
      onAudio(base64.encode(new Uint8Array(data)));
    // Unprocessed input, like the phone's voice recognition source.
    const input = await navigator.mediaDevices.getUserMedia({
      audio: { echoCancellation: false, noiseSuppression: false, autoGainControl: false },
    });
    input.getTracks().forEach(track => track.addEventListener('ended', onInterrupted));
    context.createMediaStreamSource(input).connect(encoder);
    return {
      async stop() {
        input.getTracks().forEach(track => track.stop());
        await context.close();
        encoder.port.close();
      },
    };
  },
};
