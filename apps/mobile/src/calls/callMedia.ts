import type { StoreApi } from 'zustand';

import type { AppServices } from '../native/services';
import type { CameraFacing, PeerConfiguration } from '../native/webRtc';
import { getIceConfiguration } from '../protocol/sdk.gen';
import type { CallSignal } from '../protocol/types.gen';
import type { Realtime } from '../realtime/realtime';
import type { CallState } from './callState';
import { CaptionUplink } from './captionUplink';
import { PeerLink } from './peerLink';

const DUCKED_VOLUME = 0.2;
const CAPTION_RETRY_DELAY_MS = 3000;
const TRANSIENT_CAPTION_ERRORS = [
  'network',
  'timeout',
  'unavailable',
  'audio_timeout',
  'stream_overflow',
  'speech_capacity_exceeded',
];

export async function fetchRtcConfiguration(): Promise<PeerConfiguration> {
  const { data } = await getIceConfiguration({ throwOnError: true });
  return {
    iceTransportPolicy: data.iceTransportPolicy,
    iceServers: data.iceServers.map(({ urls, username, credential }) =>
      username && credential ? { urls, username, credential } : { urls }
    ),
  };
}

interface CallMediaOptions {
  services: AppServices;
  realtime: Realtime;
  store: StoreApi<CallState>;
  configuration: PeerConfiguration;
  microphone: MediaStreamTrack;
}

/** Synchronises the tracks and both peer connections of a call with its state. */
export class CallMedia {
  readonly link: PeerLink;

  private readonly unsubscribers: (() => void)[];
  private uplink: CaptionUplink | null = null;
  private remoteAudio: MediaStreamTrack | null = null;
  private retryTimer?: ReturnType<typeof setTimeout>;
  private cameraTask: Promise<void> = Promise.resolve();
  private isAttached = true;
  private isRemoteAudioDucked = false;
  private areCaptionsPaused = false;
  private isClosed = false;

  constructor(private readonly options: CallMediaOptions) {
    const { services, store, realtime, configuration, microphone } = options;
    this.link = new PeerLink({
      connection: services.webRtc.createPeerConnection(configuration),
      microphone,
      sendSignal: signal => this.sendSignal(signal),
      onTrack: track => this.addRemoteTrack(track),
      onConnectionChange: isConnected => this.updateLinkState(isConnected),
    });
    this.unsubscribers = [
      store.subscribe((state, previous) => this.applyState(state, previous)),
      realtime.subscribeToConnection(isConnected => {
        if (!isConnected) this.setAttached(false);
      }),
    ];
    microphone.enabled = !store.getState().isMuted;
  }

  /** Whether the server currently knows this socket as part of the call. */
  setAttached(isAttached: boolean): void {
    this.isAttached = isAttached;
    this.updateUplink();
    if (isAttached) {
      this.link.restartIceIfDisconnected();
      this.sendMediaState({ isReplyRequested: true });
    }
  }

  /** Null turns the camera off. Rejects if the camera cannot be opened. */
  setCamera(facing: CameraFacing | null): Promise<void> {
    const task = this.cameraTask.then(() => this.replaceCamera(facing));
    this.cameraTask = task.catch(() => {});
    return task;
  }

  setRemoteAudioDucked(isDucked: boolean): void {
    this.isRemoteAudioDucked = isDucked;
    if (this.remoteAudio && !this.isClosed) {
      this.options.services.webRtc.setVolume(this.remoteAudio, isDucked ? DUCKED_VOLUME : 1);
    }
  }

  setCaptionsPaused(isPaused: boolean): void {
    this.areCaptionsPaused = isPaused;
    this.uplink?.setPaused(isPaused);
    this.updateUplink();
  }

  close(): void {
    this.isClosed = true;
    clearTimeout(this.retryTimer);
    this.unsubscribers.forEach(unsubscribe => unsubscribe());
    this.updateUplink();
    this.link.close();
    this.closeCamera();
    this.options.services.webRtc.closeTrack(this.options.microphone);
  }

  private async replaceCamera(facing: CameraFacing | null): Promise<void> {
    const { services, store } = this.options;
    // A phone cannot open its second camera while the first is running.
    this.closeCamera();
    this.link.setCamera(null);
    if (!facing || this.isClosed) return;
    const localVideo = await services.webRtc.openCamera(facing);
    if (this.isClosed) return services.webRtc.closeTrack(localVideo);
    this.link.setCamera(localVideo);
    store.setState({ localVideo, cameraFacing: facing });
  }

  private closeCamera(): void {
    const { services, store } = this.options;
    const { localVideo } = store.getState();
    if (localVideo) {
      store.setState({ localVideo: null });
      services.webRtc.closeTrack(localVideo);
    }
  }

  private addRemoteTrack(track: MediaStreamTrack): void {
    if (track.kind === 'video') {
      this.options.store.setState({ remoteVideo: track });
    } else {
      this.remoteAudio = track;
      this.setRemoteAudioDucked(this.isRemoteAudioDucked);
    }
  }

  private updateLinkState(isConnected: boolean): void {
    const { store } = this.options;
    if (isConnected) {
      store.setState({ link: 'connected' });
      this.sendMediaState();
    } else if (store.getState().link === 'connected' && !this.isClosed) {
      store.setState({ link: 'reconnecting' });
      this.link.restartIceIfDisconnected();
    }
  }

  private applyState(state: CallState, previous: CallState): void {
    if (this.isClosed) return;
    this.options.microphone.enabled = !state.isMuted;
    this.updateUplink();
    const fields = ['isMuted', 'localVideo', 'captionErrorCode'] as const;
    if (fields.some(field => state[field] !== previous[field])) this.sendMediaState();
  }

  /** The server hears nothing, and charges nothing, while the user is muted. */
  private updateUplink(): void {
    const { services, realtime, store, configuration, microphone } = this.options;
    const { call, isMuted, captionErrorCode } = store.getState();
    const isAllowed = this.isAttached && !this.isClosed && !isMuted && !captionErrorCode;
    if (isAllowed && call?.status === 'accepted' && call.hasCaptions) {
      // A new uplink starts unpaused, so it opens only once the pause is over.
      if (this.areCaptionsPaused) return;
      this.uplink ??= new CaptionUplink({
        realtime,
        callId: call.id,
        connection: services.webRtc.createPeerConnection(configuration),
        microphone,
        onError: errorCode => this.handleCaptionError(errorCode),
      });
    } else {
      this.uplink?.close();
      this.uplink = null;
    }
  }

  private handleCaptionError(captionErrorCode: string): void {
    const { store } = this.options;
    if (this.areCaptionsPaused && captionErrorCode === 'audio_timeout') {
      // A paused uplink sends nothing, so a long playback outlasts the server's timeout.
      this.uplink = null;
      return;
    }
    store.setState({ captionErrorCode });
    if (TRANSIENT_CAPTION_ERRORS.includes(captionErrorCode)) {
      const clearError = () => store.setState({ captionErrorCode: null });
      this.retryTimer = setTimeout(clearError, CAPTION_RETRY_DELAY_MS);
    }
  }

  sendMediaState({ isReplyRequested = false } = {}): void {
    const { isMuted, localVideo, captionErrorCode } = this.options.store.getState();
    this.sendSignal({
      type: 'media',
      isMuted,
      isCameraOn: localVideo !== null,
      areCaptionsStopped: captionErrorCode !== null,
      isReplyRequested,
    });
  }

  private sendSignal(signal: CallSignal['signal']): void {
    const { call } = this.options.store.getState();
    if (call?.status === 'accepted') {
      this.options.realtime.send('call:signal', { callId: call.id, signal });
    }
  }
}
