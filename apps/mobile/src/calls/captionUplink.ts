import { getErrorCode } from '../api/errors';
import { zCallDescription, zSpeechEnded } from '../protocol/zod.gen';
import type { Realtime } from '../realtime/realtime';

interface CaptionUplinkOptions {
  realtime: Realtime;
  callId: string;
  connection: RTCPeerConnection;
  microphone: MediaStreamTrack;
  /** Called at most once, and never after `close`. */
  onError(errorCode: string): void;
}

/** Sends the call's microphone track to the server too, since a phone opens it only once. */
export class CaptionUplink {
  private readonly sender: RTCRtpSender;
  private readonly unsubscribe: () => void;
  private isClosed = false;

  constructor(private readonly options: CaptionUplinkOptions) {
    const { connection, microphone, realtime, callId } = options;
    this.sender = connection.addTransceiver(microphone, { direction: 'sendonly' }).sender;
    connection.addEventListener('connectionstatechange', () => {
      if (connection.connectionState === 'failed') this.fail('network');
    });
    this.unsubscribe = realtime.subscribe('call:speech-ended', zSpeechEnded, ended => {
      if (ended.meetingId === callId) this.fail(ended.errorCode);
    });
    this.negotiate().catch(error => this.fail(getErrorCode(error)));
  }

  /** Keeps the app's own translated speech out of the captions. */
  setPaused(isPaused: boolean): void {
    this.sender
      .replaceTrack(isPaused ? null : this.options.microphone)
      .catch(() => this.fail('unknown'));
  }

  close(): void {
    if (this.isClosed) return;
    this.isClosed = true;
    this.unsubscribe();
    this.options.connection.close();
    this.options.realtime.send('call:stop-speech', { callId: this.options.callId });
  }

  /** The server learns the phone's address from its connectivity checks, so no candidate is sent. */
  private async negotiate(): Promise<void> {
    const { connection, realtime, callId } = this.options;
    const offer = await connection.createOffer();
    await connection.setLocalDescription(offer);
    if (this.isClosed) return;
    const payload = { callId, sdp: offer.sdp };
    const { sdp } = await realtime.request('call:start-speech', payload, zCallDescription);
    await connection.setRemoteDescription({ type: 'answer', sdp });
  }

  private fail(errorCode: string): void {
    if (this.isClosed) return;
    this.close();
    this.options.onError(errorCode);
  }
}
