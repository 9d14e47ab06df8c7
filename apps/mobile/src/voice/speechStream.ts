import { ApiError, getErrorCode } from '../api/errors';
import type { StreamEnded, StreamPartial, StreamStart, StreamUsage } from '../protocol/types.gen';
import {
  zStreamAudioAck,
  zStreamEnded,
  zStreamFinal,
  zStreamPartial,
  zStreamResumed,
  zStreamStarted,
  zStreamUsage,
} from '../protocol/zod.gen';
import type { Realtime } from '../realtime/realtime';
import { waitForConnection } from '../realtime/waitForConnection';
import type { CaptionEvent, FinalSegment } from './captions';
import { ResendBuffer, type AudioChunk } from './resendBuffer';

/** Shorter than the 30 s for which the server keeps a disconnected stream. */
export const RECONNECT_TIMEOUT_MS = 25_000;
export const MAX_UNACKNOWLEDGED_CHUNK_COUNT = 50;
/** The server acknowledges a chunk on arrival, so a longer wait means a dead connection. */
const AUDIO_ACK_TIMEOUT_MS = 8000;
const RESUME_DELAY_MS = 500;
/** The socket's own backoff grows too long for a recording that is waiting on it. */
export const CONNECT_INTERVAL_MS = 4000;

export type StreamEvent =
  | CaptionEvent
  | { type: 'usage'; usage: StreamUsage }
  | { type: 'attached' }
  | { type: 'detached' };

export interface StreamResult {
  /** Null when the server saved nothing. */
  sessionId: string | null;
  segments: FinalSegment[];
  /** The caption that was still provisional when a failure ended the stream. */
  openPartial: StreamPartial | null;
  /** Null when the stream ended because `stop` was called. */
  error: unknown;
}

/** One period during which the server accepts audio. Replies to an earlier one are ignored. */
interface Attachment {
  streamId: string;
  unacknowledgedCount: number;
  isStopSent: boolean;
}

/** Sends one recording to the server, and resumes it after a disconnect without loss or duplicates. */
export class SpeechStream {
  /** Resolves when the stream ends for any reason; never rejects. */
  readonly result: Promise<StreamResult>;

  private readonly buffer = new ResendBuffer();
  private readonly segments: FinalSegment[] = [];
  private resolveResult!: (result: StreamResult) => void;
  private unsubscribers: (() => void)[] = [];
  private streamId: string | null = null;
  private sessionId: string | null = null;
  private nextIndex = 0;
  private latestPartial: StreamPartial | null = null;
  private attachment: Attachment | null = null;
  private isResuming = false;
  private isInputClosed = false;
  private isEnded = false;
  private abandonTimer?: ReturnType<typeof setTimeout>;
  private connectTimer?: ReturnType<typeof setInterval>;
  private resumeTimer?: ReturnType<typeof setTimeout>;

  constructor(
    private readonly realtime: Realtime,
    private readonly onEvent: (event: StreamEvent) => void
  ) {
    this.result = new Promise(resolve => (this.resolveResult = resolve));
  }

  async start(request: StreamStart): Promise<void> {
    this.subscribe();
    try {
      if (!this.realtime.isConnected()) await waitForConnection(this.realtime);
      const started = await this.realtime.request('stream:start', request, zStreamStarted);
      this.streamId = started.streamId;
      this.sessionId = started.sessionId;
      this.nextIndex = started.nextIndex;
      this.attach(started.streamId);
    } catch (error) {
      this.reconnectAfterTimeout(error);
      this.end(request.sessionId ?? null, error);
    }
  }

  /** Audio that arrives before the server accepts the stream is buffered, so no word is cut off. */
  pushAudio(audio: string): void {
    if (this.isEnded || this.isInputClosed) return;
    if (this.buffer.append(audio)) {
      this.flush();
    } else {
      this.abandon();
    }
  }

  /** Sends the remaining audio, then asks for the last segments. */
  stop(): void {
    this.isInputClosed = true;
    this.flush();
  }

  private subscribe(): void {
    const { realtime } = this;
    const ifOwn =
      <Payload extends { streamId: string }>(handle: (payload: Payload) => void) =>
      (payload: Payload) => {
        if (payload.streamId === this.streamId) handle(payload);
      };
    this.unsubscribers = [
      realtime.subscribe(
        'stream:partial',
        zStreamPartial,
        ifOwn(partial => this.addPartial(partial))
      ),
      realtime.subscribe(
        'stream:final',
        zStreamFinal,
        ifOwn(({ segment }) => this.addSegment(segment))
      ),
      realtime.subscribe(
        'stream:usage',
        zStreamUsage,
        ifOwn(usage => this.onEvent({ type: 'usage', usage }))
      ),
      realtime.subscribe(
        'stream:ended',
        zStreamEnded,
        ifOwn(ended => this.handleEnded(ended))
      ),
      realtime.subscribeToConnection(isConnected =>
        isConnected ? void this.resume() : this.detach(this.attachment)
      ),
    ];
  }

  private addPartial(partial: StreamPartial): void {
    this.latestPartial = partial;
    this.onEvent({ type: 'partial', partial });
  }

  private addSegment(segment: FinalSegment): void {
    if (segment.index < this.nextIndex) return;
    this.nextIndex = segment.index + 1;
    this.segments.push(segment);
    this.onEvent({ type: 'final', segment });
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
      void this.sendStop(attachment);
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

  private async sendStop(attachment: Attachment): Promise<void> {
    attachment.isStopSent = true;
    try {
      const payload = { streamId: attachment.streamId, chunkCount: this.buffer.chunkCount };
      this.handleEnded(await this.realtime.request('stream:stop', payload, zStreamEnded));
    } catch {
      this.detach(attachment);
    }
  }

  private reconnectAfterTimeout(error: unknown): void {
    if (getErrorCode(error) === 'timeout') this.realtime.reconnect({ force: true });
  }

  private attach(streamId: string): void {
    if (this.isEnded) return;
    this.clearTimers();
    this.attachment = { streamId, unacknowledgedCount: 0, isStopSent: false };
    this.onEvent({ type: 'attached' });
    this.flush();
  }

  private detach(attachment: Attachment | null): void {
    if (!attachment || attachment !== this.attachment) return;
    this.attachment = null;
    this.abandonTimer = setTimeout(() => this.abandon(), RECONNECT_TIMEOUT_MS);
    this.connectTimer = setInterval(() => this.realtime.reconnect(), CONNECT_INTERVAL_MS);
    this.onEvent({ type: 'detached' });
    this.scheduleResume();
  }

  private scheduleResume(): void {
    clearTimeout(this.resumeTimer);
    if (!this.isEnded) this.resumeTimer = setTimeout(() => void this.resume(), RESUME_DELAY_MS);
  }

  private async resume(): Promise<void> {
    const { streamId, nextIndex } = this;
    if (!streamId || this.attachment || this.isResuming || !this.realtime.isConnected()) return;
    this.isResuming = true;
    try {
      const payload = { streamId, nextIndex };
      const resumed = await this.realtime.request('stream:resume', payload, zStreamResumed);
      if (this.isEnded) return;
      resumed.segments.forEach(segment => this.addSegment(segment));
      if (resumed.ended) return this.handleEnded(resumed.ended);
      this.buffer.rewindTo(resumed.nextSequence);
      this.attach(streamId);
    } catch (error) {
      this.reconnectAfterTimeout(error);
      this.scheduleResume();
    } finally {
      this.isResuming = false;
    }
  }

  private handleEnded({ streamId, sessionId, reason, tokensUsed }: StreamEnded): void {
    if (this.isEnded) return;
    this.onEvent({ type: 'usage', usage: { streamId, tokensUsed, remainingSeconds: null } });
    this.end(sessionId, reason === 'stopped' ? null : createStreamError(reason));
  }

  /** The server saves and settles what it received once its own timeout passes. */
  private abandon(): void {
    const sessionId = this.nextIndex > 0 ? this.sessionId : null;
    this.end(sessionId, createStreamError('disconnected'));
  }

  private clearTimers(): void {
    clearTimeout(this.abandonTimer);
    clearInterval(this.connectTimer);
    clearTimeout(this.resumeTimer);
  }

  private end(sessionId: string | null, error: unknown): void {
    this.isEnded = true;
    this.attachment = null;
    this.clearTimers();
    this.unsubscribers.forEach(unsubscribe => unsubscribe());
    const { segments, latestPartial } = this;
    const isPartialOpen = error && latestPartial?.text && latestPartial.index >= this.nextIndex;
    this.resolveResult({
      sessionId,
      segments,
      openPartial: isPartialOpen ? latestPartial : null,
      error,
    });
  }
}

function createStreamError(reason: Exclude<StreamEnded['reason'], 'stopped'>): ApiError {
  return new ApiError(`stream_${reason}`, `The stream ended with reason ${reason}`);
}
