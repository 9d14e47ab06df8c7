import { getErrorCode } from '../api/errors';
import { zStreamAudioAck } from '../protocol/zod.gen';
import type { Realtime } from '../realtime/realtime';
import { ResendBuffer, type AudioChunk } from './resendBuffer';

/** Shorter than the 30 s for which the server keeps a disconnected stream. */
export const RECONNECT_TIMEOUT_MS = 25_000;
export const MAX_UNACKNOWLEDGED_CHUNK_COUNT = 50;
/** The server acknowledges a chunk on arrival, so a longer wait means a broken connection. */
const AUDIO_ACK_TIMEOUT_MS = 8000;
const RESUME_DELAY_MS = 500;
/** The socket's own backoff grows too long for a recording that is waiting on it. */
export const CONNECT_INTERVAL_MS = 4000;

/** The requests that differ between kinds of stream. A rejection leads to another resume. */
interface AudioUploadOptions {
  /** Resolves to the sequence that the server expects, which is at least `firstHeldSequence`. */
  resumeStream(streamId: string, firstHeldSequence: number): Promise<number>;
  /** Called after the last chunk is sent. */
  stopStream(streamId: string, chunkCount: number): Promise<void>;
  onAttachmentChange?(isAttached: boolean): void;
  /** The connection stayed down for too long. */
  onAbandoned(): void;
}

/** One period during which the server accepts audio. Replies to an earlier one are ignored. */
interface Attachment {
  streamId: string;
  unacknowledgedCount: number;
  isStopSent: boolean;
}

/** Sends a recording by `stream:audio`, and continues it after a disconnect. */
export class AudioUpload {
  private readonly buffer = new ResendBuffer();
  private unsubscribe?: () => void;
  private streamId: string | null = null;
  private attachment: Attachment | null = null;
  private isResuming = false;
  private isInputClosed = false;
  private isClosed = false;
  private abandonTimer?: ReturnType<typeof setTimeout>;
  private connectTimer?: ReturnType<typeof setInterval>;
  private resumeTimer?: ReturnType<typeof setTimeout>;

  constructor(
    private readonly realtime: Realtime,
    private readonly options: AudioUploadOptions
  ) {}

  /** Call once the server has accepted the stream. */
  start(streamId: string): void {
    if (this.isClosed) return;
    this.streamId = streamId;
    this.unsubscribe = this.realtime.subscribeToConnection(isConnected =>
      isConnected ? void this.resume() : this.detach(this.attachment)
    );
    this.attach(streamId);
  }

  /** Audio that arrives before `start` is buffered, so no word is cut off. */
  pushAudio(audio: string): void {
    if (this.isClosed || this.isInputClosed) return;
    if (this.buffer.append(audio)) {
      this.flush();
    } else {
      this.options.onAbandoned();
    }
  }

  /** Sends the remaining audio, then calls `stopStream`. */
  closeInput(): void {
    this.isInputClosed = true;
    this.flush();
  }

  /** Sends nothing more. */
  close(): void {
    this.isClosed = true;
    this.attachment = null;
    this.clearTimers();
    this.unsubscribe?.();
  }

  reconnectAfterTimeout(error: unknown): void {
    if (getErrorCode(error) === 'timeout') this.realtime.reconnect({ force: true });
  }

  private flush(): void {
    const { attachment } = this;
    if (!attachment) return;
    while (attachment.unacknowledgedCount < MAX_UNACKNOWLEDGED_CHUNK_COUNT) {
      const chunk = this.buffer.takeUnsentChunk();
      if (!chunk) break;
      void this.sendChunk(attachment, chunk);
    }
    if (this.isInputClosed && !this.buffer.hasUnsentChunks && !attachment.isStopSent) {
      attachment.isStopSent = true;
      this.options
        .stopStream(attachment.streamId, this.buffer.chunkCount)
        .catch(() => this.detach(attachment));
    }
  }

  private async sendChunk(attachment: Attachment, chunk: AudioChunk): Promise<void> {
    attachment.unacknowledgedCount++;
    try {
      const payload = { streamId: attachment.streamId, ...chunk };
      const ack = await this.realtime.request('stream:audio', payload, zStreamAudioAck, {
        timeoutMs: AUDIO_ACK_TIMEOUT_MS,
      });
      attachment.unacknowledgedCount--;
      if (attachment !== this.attachment) return;
      this.buffer.discardBefore(ack.checkpointSequence);
      this.flush();
    } catch (error) {
      if (attachment === this.attachment) this.reconnectAfterTimeout(error);
      this.detach(attachment);
    }
  }

  private attach(streamId: string): void {
    if (this.isClosed) return;
    this.clearTimers();
    this.attachment = { streamId, unacknowledgedCount: 0, isStopSent: false };
    this.options.onAttachmentChange?.(true);
    this.flush();
  }

  private detach(attachment: Attachment | null): void {
    if (!attachment || attachment !== this.attachment) return;
    this.attachment = null;
    this.abandonTimer = setTimeout(() => this.options.onAbandoned(), RECONNECT_TIMEOUT_MS);
    this.connectTimer = setInterval(() => this.realtime.reconnect(), CONNECT_INTERVAL_MS);
    this.options.onAttachmentChange?.(false);
    this.scheduleResume();
  }

  private scheduleResume(): void {
    clearTimeout(this.resumeTimer);
    if (!this.isClosed) this.resumeTimer = setTimeout(() => void this.resume(), RESUME_DELAY_MS);
  }

  private async resume(): Promise<void> {
    const { streamId, buffer } = this;
    if (!streamId || this.attachment || this.isResuming || !this.realtime.isConnected()) return;
    this.isResuming = true;
    try {
      buffer.rewindTo(await this.options.resumeStream(streamId, buffer.firstSequence));
      this.attach(streamId);
    } catch (error) {
      this.reconnectAfterTimeout(error);
      this.scheduleResume();
    } finally {
      this.isResuming = false;
    }
  }

  private clearTimers(): void {
    clearTimeout(this.abandonTimer);
    clearInterval(this.connectTimer);
    clearTimeout(this.resumeTimer);
  }
}
