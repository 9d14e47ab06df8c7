import { ApiError, getErrorCode } from '../api/errors';
import { zSpeechEnded } from '../protocol/zod.gen';
import type { Realtime } from '../realtime/realtime';
import { AudioUpload } from '../voice/audioUpload';
import type { RoomSession } from './roomSession';

/** `not_participant` lasts until the session has rejoined. */
const TRANSIENT_ERROR_CODES = ['network', 'timeout', 'unavailable', 'not_participant'];

/** One turn of speaking in a room. It continues once the session rejoins after a disconnect. */
export class RoomSpeech {
  /** Resolves to the error that ended the turn, or to null; never rejects. */
  readonly result: Promise<unknown>;
  readonly upload: AudioUpload;

  private resolveResult!: (error: unknown) => void;
  private unsubscribers: (() => void)[] = [];

  constructor(
    private readonly realtime: Realtime,
    private readonly session: RoomSession
  ) {
    this.result = new Promise(resolve => (this.resolveResult = resolve));
    this.upload = new AudioUpload(realtime, {
      resumeStream: (_, firstSequence) => this.resume(firstSequence),
      stopStream: () => session.request('room:stop-speech').then(() => this.end(null)),
      onAbandoned: () => this.end(new ApiError('stream_disconnected')),
    });
  }

  async start(roomId: string): Promise<void> {
    this.unsubscribers = [
      this.realtime.subscribe('room:speech-ended', zSpeechEnded, ({ meetingId, errorCode }) => {
        if (meetingId === roomId) this.end(new ApiError(errorCode));
      }),
      this.session.store.subscribe(({ exitCode }) => exitCode && this.end(null)),
    ];
    try {
      await this.session.request('room:start-speech');
      this.upload.start(roomId);
    } catch (error) {
      this.end(error);
    }
  }

  private async resume(firstSequence: number): Promise<number> {
    try {
      await this.session.request('room:start-speech', { firstSequence });
      return firstSequence;
    } catch (error) {
      if (!TRANSIENT_ERROR_CODES.includes(getErrorCode(error))) this.end(error);
      throw error;
    }
  }

  private end(error: unknown): void {
    this.upload.close();
    this.unsubscribers.forEach(unsubscribe => unsubscribe());
    this.resolveResult(error);
  }
}
