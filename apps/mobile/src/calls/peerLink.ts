import type { CandidateSignal, DescriptionSignal } from '../protocol/types.gen';

/** While the link is down, the caller restarts ICE at this interval. */
const OFFER_INTERVAL_MS = 8000;

type LinkSignal = DescriptionSignal | CandidateSignal;

interface PeerLinkOptions {
  connection: RTCPeerConnection;
  microphone: MediaStreamTrack;
  sendSignal(signal: LinkSignal): void;
  onTrack(track: MediaStreamTrack): void;
  onConnectionChange(isConnected: boolean): void;
}

/**
 * The media connection between two phones. Only the caller makes offers, and each offer has an
 * audio and a video section, so switching the camera needs no negotiation.
 */
export class PeerLink {
  private readonly connection: RTCPeerConnection;
  private camera: MediaStreamTrack | null = null;
  private offerNumber = 0;
  private offerTimer?: ReturnType<typeof setInterval>;
  private pendingTask: Promise<void> = Promise.resolve();
  /** Null once the description that the candidates belong to has been sent. */
  private bufferedCandidates: CandidateSignal[] | null = null;

  constructor(private readonly options: PeerLinkOptions) {
    const { connection } = options;
    this.connection = connection;
    connection.addEventListener('track', ({ track }) => options.onTrack(track));
    connection.addEventListener('icecandidate', ({ candidate }) => this.sendCandidate(candidate));
    connection.addEventListener('connectionstatechange', () =>
      options.onConnectionChange(this.isConnected)
    );
  }

  get isConnected(): boolean {
    return this.connection.connectionState === 'connected';
  }

  /** The louder of the microphone and the received audio, from 0 to 1. */
  async getAudioLevel(): Promise<number> {
    // A connection that closes during the request rejects it.
    const report = await this.connection.getStats().catch(() => null);
    let level = 0;
    report?.forEach(({ audioLevel = 0 }: { audioLevel?: number }) => {
      level = Math.max(level, audioLevel);
    });
    return level;
  }

  /** For the caller, once the call is accepted. */
  startOffering(): void {
    this.connection.addTransceiver(this.options.microphone, { direction: 'sendrecv' });
    this.connection.addTransceiver(this.camera ?? 'video', { direction: 'sendrecv' });
    this.enqueueTask(() => this.sendOffer());
    this.offerTimer = setInterval(() => this.restartIceIfDisconnected(), OFFER_INTERVAL_MS);
  }

  restartIceIfDisconnected(): void {
    if (this.offerTimer !== undefined && !this.isConnected) {
      this.enqueueTask(() => this.sendOffer());
    }
  }

  handleSignal(signal: LinkSignal): void {
    this.enqueueTask(async () => {
      if (signal.type === 'candidate') {
        const { candidate, sdpMid, sdpMLineIndex } = signal;
        await this.connection.addIceCandidate({ candidate, sdpMid, sdpMLineIndex });
      } else if (signal.type === 'offer') {
        await this.answerOffer(signal);
      } else if (signal.offerNumber === this.offerNumber) {
        await this.connection.setRemoteDescription({ type: 'answer', sdp: signal.sdp });
      }
    });
  }

  setCamera(camera: MediaStreamTrack | null): void {
    this.camera = camera;
    this.enqueueTask(() => this.attachTracks());
  }

  close(): void {
    clearInterval(this.offerTimer);
    this.connection.close();
  }

  /** A failed step, such as a stale candidate, is repaired by the next offer. */
  private enqueueTask(task: () => Promise<void>): void {
    this.pendingTask = this.pendingTask.then(task).catch(() => {});
  }

  private async sendOffer(): Promise<void> {
    const offer = await this.connection.createOffer({ iceRestart: this.offerNumber > 0 });
    await this.sendDescription('offer', offer, ++this.offerNumber);
  }

  private async answerOffer({ sdp, offerNumber }: DescriptionSignal): Promise<void> {
    await this.connection.setRemoteDescription({ type: 'offer', sdp });
    this.connection.getTransceivers().forEach(transceiver => (transceiver.direction = 'sendrecv'));
    await this.attachTracks();
    await this.sendDescription('answer', await this.connection.createAnswer(), offerNumber);
  }

  private async sendDescription(
    type: DescriptionSignal['type'],
    description: RTCSessionDescriptionInit,
    offerNumber: number
  ): Promise<void> {
    const bufferedCandidates: CandidateSignal[] = [];
    this.bufferedCandidates = bufferedCandidates;
    await this.connection.setLocalDescription(description);
    this.bufferedCandidates = null;
    this.options.sendSignal({ type, sdp: description.sdp ?? '', offerNumber });
    bufferedCandidates.forEach(candidate => this.options.sendSignal(candidate));
  }

  private sendCandidate(iceCandidate: RTCIceCandidate | null): void {
    if (!iceCandidate) return;
    const { candidate, sdpMid, sdpMLineIndex } = iceCandidate;
    const signal = { type: 'candidate', candidate, sdpMid, sdpMLineIndex } as const;
    if (this.bufferedCandidates) {
      this.bufferedCandidates.push(signal);
    } else {
      this.options.sendSignal(signal);
    }
  }

  private async attachTracks(): Promise<void> {
    const [audio, video] = this.connection.getTransceivers();
    await audio?.sender.replaceTrack(this.options.microphone);
    await video?.sender.replaceTrack(this.camera);
  }
}
