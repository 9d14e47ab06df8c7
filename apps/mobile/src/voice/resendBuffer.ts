import { BYTES_PER_SECOND } from '../native/microphone';

/** Covers an open utterance, an acknowledgement timeout and the reconnection period. */
export const MAX_BUFFERED_SECONDS = 90;
const MAX_BASE64_LENGTH = (MAX_BUFFERED_SECONDS * BYTES_PER_SECOND * 4) / 3;

export interface AudioChunk {
  sequence: number;
  audio: string;
}

/** Numbers audio chunks and holds them in memory until the server no longer needs them. */
export class ResendBuffer {
  private chunks: AudioChunk[] = [];
  private base64Length = 0;
  private appendedCount = 0;
  private nextSendSequence = 0;

  get chunkCount(): number {
    return this.appendedCount;
  }

  /** The sequence of the oldest chunk that is held, or of the next one if none is. */
  get firstSequence(): number {
    return this.appendedCount - this.chunks.length;
  }

  get hasUnsentChunks(): boolean {
    return this.nextSendSequence < this.appendedCount;
  }

  /** Returns false, and stores nothing, when the buffer is full. */
  append(audio: string): boolean {
    if (this.base64Length + audio.length > MAX_BASE64_LENGTH) return false;
    this.chunks.push({ sequence: this.appendedCount++, audio });
    this.base64Length += audio.length;
    return true;
  }

  takeUnsentChunk(): AudioChunk | undefined {
    const chunk = this.chunks[Math.max(0, this.nextSendSequence - this.firstSequence)];
    if (chunk) this.nextSendSequence = chunk.sequence + 1;
    return chunk;
  }

  rewindTo(sequence: number): void {
    this.nextSendSequence = sequence;
  }

  discardBefore(sequence: number): void {
    while (this.chunks[0] && this.chunks[0].sequence < sequence) {
      this.base64Length -= this.chunks[0].audio.length;
      this.chunks.shift();
    }
  }
}
