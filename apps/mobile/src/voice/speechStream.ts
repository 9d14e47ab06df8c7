import { ApiError } from '../api/errors';
import type { StreamEnded, StreamPartial, StreamStart, StreamUsage } from '../protocol/types.gen';
import {
  zStreamEnded,
  zStreamFinal,
  zStreamPartial,
  zStreamResumed,
  zStreamStarted,
  zStreamUsage,
} from '../protocol/zod.gen';
import type { Realtime } from '../realtime/realtime';
import { waitForConnection } from '../realtime/waitForConnection';
import { AudioUpload } from './audioUpload';
import type { CaptionEvent, FinalSegment } from './captions';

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

/** Sends one recording to the server, and resumes it after a disconnect without loss or duplicates. */
export class SpeechStream {
  /** Resolves when the stream ends for any reason; never rejects. */
  readonly result: Promise<StreamResult>;

  private readonly upload: AudioUpload;
  private readonly segments: FinalSegment[] = [];
  private resolveResult!: (result: StreamResult) => void;
  private unsubscribers: (() => void)[] = [];
  private streamId: string | null = null;
  private sessionId: string | null = null;
  private nextIndex = 0;
  private latestPartial: StreamPartial | null = null;
  private isEnded = false;

  constructor(
    private readonly realtime: Realtime,
    private readonly onEvent: (event: StreamEvent) => void
  ) {
    this.result = new Promise(resolve => (this.resolveResult = resolve));
    this.upload = new AudioUpload(realtime, {
      resumeStream: streamId => this.resume(streamId),
      stopStream: (streamId, chunkCount) => this.sendStop(streamId, chunkCount),
      onAttachmentChange: isAttached => onEvent({ type: isAttached ? 'attached' : 'detached' }),
      onAbandoned: () => this.abandon(),
    });
  }

  async start(request: StreamStart): Promise<void> {
    this.subscribe();
    try {
      if (!this.realtime.isConnected()) await waitForConnection(this.realtime);
      const started = await this.realtime.request('stream:start', request, zStreamStarted);
      this.streamId = started.streamId;
      this.sessionId = started.sessionId;
      this.nextIndex = started.nextIndex;
      this.upload.start(started.streamId);
    } catch (error) {
      this.upload.reconnectAfterTimeout(error);
      this.end(request.sessionId ?? null, error);
    }
  }

  /** Audio that arrives before the server accepts the stream is buffered, so no word is cut off. */
  pushAudio(audio: string): void {
    this.upload.pushAudio(audio);
  }

  /** Sends the remaining audio, then asks for the last segments. */
  stop(): void {
    this.upload.closeInput();
  }

  private subscribe(): void {
    const { realtime } = this;
    const filterByStream =
      <Payload extends { streamId: string }>(handle: (payload: Payload) => void) =>
      (payload: Payload) => {
        if (payload.streamId === this.streamId) handle(payload);
      };
    this.unsubscribers = [
      realtime.subscribe(
        'stream:partial',
        zStreamPartial,
        filterByStream(partial => this.addPartial(partial))
      ),
      realtime.subscribe(
        'stream:final',
        zStreamFinal,
        filterByStream(({ segment }) => this.addSegment(segment))
      ),
      realtime.subscribe(
        'stream:usage',
        zStreamUsage,
        filterByStream(usage => this.onEvent({ type: 'usage', usage }))
      ),
      realtime.subscribe(
        'stream:ended',
        zStreamEnded,
        filterByStream(ended => this.handleEnded(ended))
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

  private async sendStop(streamId: string, chunkCount: number): Promise<void> {
    const payload = { streamId, chunkCount };
    this.handleEnded(await this.realtime.request('stream:stop', payload, zStreamEnded));
  }

  private async resume(streamId: string): Promise<number> {
    const payload = { streamId, nextIndex: this.nextIndex };
    const resumed = await this.realtime.request('stream:resume', payload, zStreamResumed);
    if (!this.isEnded) resumed.segments.forEach(segment => this.addSegment(segment));
    if (resumed.ended) this.handleEnded(resumed.ended);
    return resumed.nextSequence;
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

  private end(sessionId: string | null, error: unknown): void {
    this.isEnded = true;
    this.upload.close();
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
