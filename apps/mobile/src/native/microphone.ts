export const SAMPLE_RATE_HZ = 16_000;
export const BYTES_PER_SECOND = SAMPLE_RATE_HZ * 2;

export interface RecordingListener {
  /** Receives base64 of mono, signed 16-bit little-endian PCM at `SAMPLE_RATE_HZ`. */
  onAudio(audio: string): void;
  /** The system took the microphone, such as for a phone call. The caller must still call `stop`. */
  onInterrupted(): void;
}

export interface Recording {
  /** Resolves after the last `onAudio` call. */
  stop(): Promise<void>;
}

export interface Microphone {
  /** Rejects when the input device cannot be opened. Only one recording may be open at a time. */
  start(listener: RecordingListener): Promise<Recording>;
}
