import { createStore, type StoreApi } from 'zustand';

import { getErrorCode } from '../api/errors';
import { CaptionFeed } from '../meetings/captionFeed';
import type { AppServices } from '../native/services';
import type { CameraFacing } from '../native/webRtc';
import type { CallSignal, CallView } from '../protocol/types.gen';
import { zCallSignal, zCallView } from '../protocol/zod.gen';
import type { Realtime } from '../realtime/realtime';
import { CallMedia, fetchRtcConfiguration } from './callMedia';
import { getCallPhase, isCallOpen, type CallPhase, type CallState } from './callState';

/** Shorter than the 60 s for which the server keeps a disconnected participant. */
const CONNECT_TIMEOUT_MS = 40_000;
/** Longer than the server's ring timeout. It applies when the server's notice cannot arrive. */
const RING_TIMEOUT_MS = 90_000;

const PHASE_TIMEOUTS_MS: Partial<Record<CallPhase, number>> = {
  incoming: RING_TIMEOUT_MS,
  calling: RING_TIMEOUT_MS,
  connecting: CONNECT_TIMEOUT_MS,
  reconnecting: CONNECT_TIMEOUT_MS,
};

/** One call on this phone, from its first ring to its end. */
export class CallSession {
  readonly store: StoreApi<CallState>;
  media: CallMedia | null = null;

  private readonly unsubscribers: (() => void)[];
  private phaseTimer?: ReturnType<typeof setTimeout>;
  /** Set when this phone asks to accept, which another device may still win. */
  private isAcceptSent = false;
  /** The server has confirmed this phone as a participant. */
  private isAdmitted = false;

  constructor(
    private readonly services: AppServices,
    private readonly realtime: Realtime,
    initialState: CallState
  ) {
    this.store = createStore(() => initialState);
    this.unsubscribers = [
      realtime.subscribe('call:signal', zCallSignal, signal => this.handleSignal(signal)),
      realtime.subscribeToConnection(isConnected => isConnected && void this.resume()),
      this.store.subscribe((state, previous) => {
        if (getCallPhase(state) !== getCallPhase(previous)) this.enterPhase();
      }),
    ];
    this.enterPhase();
  }

  get isOpen(): boolean {
    return isCallOpen(this.store.getState());
  }

  /** Places an outgoing call, or accepts an incoming one. */
  async join(language: string): Promise<void> {
    const { store } = this;
    const { isOutgoing, hasVideo, peer, call } = store.getState();
    store.setState({ isJoined: true, deniedPermission: null });
    try {
      if ((await this.services.permissions.request('microphone')) !== 'granted') {
        const localEnding = { type: 'failed', errorCode: 'microphone_denied' } as const;
        store.setState({
          deniedPermission: 'microphone',
          ...(isOutgoing ? { localEnding } : { isJoined: false }),
        });
        return;
      }
      await this.openMedia();
      if (!this.isOpen) return;
      this.isAcceptSent = !isOutgoing;
      const joined = await (isOutgoing
        ? this.realtime.request('call:start', { calleeId: peer.id, hasVideo, language }, zCallView)
        : this.realtime.request('call:accept', { callId: call?.id, language }, zCallView));
      this.isAdmitted = true;
      if (!this.isOpen) return void this.realtime.send('call:end', { callId: joined.id });
      store.setState({ feed: new CaptionFeed(this.realtime, 'call', joined.id) });
      this.applyCall(joined);
    } catch (error) {
      if (!this.isOpen) return;
      store.setState({ localEnding: { type: 'failed', errorCode: getErrorCode(error) } });
    }
  }

  /** Takes a state of this call from the server. Older revisions are ignored. */
  applyCall(call: CallView): void {
    const { call: previous, isOutgoing } = this.store.getState();
    if (previous && call.revision <= previous.revision) return;
    const isNewlyAccepted = call.status === 'accepted' && previous?.status !== 'accepted';
    if (isNewlyAccepted && !isOutgoing && !this.isAdmitted) {
      // If this phone has asked too, its own reply tells which device won.
      if (!this.isAcceptSent) this.store.setState({ localEnding: { type: 'acceptedElsewhere' } });
      return;
    }
    this.store.setState({ call, peer: isOutgoing ? call.callee : call.caller });
    if (isNewlyAccepted && isOutgoing && this.isOpen) this.media?.link.startOffering();
  }

  hangUp(type: 'hungUp' | 'connectionLost' = 'hungUp'): void {
    if (!this.isOpen) return;
    const callId = this.store.getState().call?.id;
    const event = this.isAdmitted ? 'call:end' : 'call:decline';
    this.store.setState({ localEnding: { type } });
    if (callId && !this.realtime.send(event, { callId })) {
      const unsubscribe = this.realtime.subscribeToConnection(() => {
        if (this.realtime.send(event, { callId })) unsubscribe();
      });
    }
  }

  setMuted(isMuted: boolean): void {
    this.store.setState({ isMuted });
  }

  setSpeakerOn(isSpeakerOn: boolean): void {
    this.services.callAudio.setSpeakerEnabled(isSpeakerOn);
    this.store.setState({ isSpeakerOn });
  }

  /** Null turns the camera off. Without a camera the call continues with voice. */
  async setCamera(facing: CameraFacing | null): Promise<void> {
    const isDenied = facing && (await this.services.permissions.request('camera')) !== 'granted';
    this.store.setState({ deniedPermission: isDenied ? 'camera' : null });
    if (isDenied || !this.isOpen) return;
    if (facing) await this.startCallAudio(true);
    await this.media?.setCamera(facing);
  }

  async setCaptionsOn(hasCaptions: boolean): Promise<void> {
    const payload = { callId: this.store.getState().call?.id, hasCaptions };
    this.applyCall(await this.realtime.request('call:set-captions', payload, zCallView));
    this.retryCaptions();
  }

  retryCaptions(): void {
    this.store.setState({ captionErrorCode: null });
  }

  private async openMedia(): Promise<void> {
    const { services, realtime, store } = this;
    // A call works without these two, but Android checks them only as the call's audio starts.
    await services.permissions.request('headsets');
    await services.permissions.request('callNotification');
    const configuration = await fetchRtcConfiguration();
    if (await services.callAudio.isHeadsetConnected()) store.setState({ isSpeakerOn: false });
    if (!this.isOpen) return;
    this.unsubscribers.push(
      services.callAudio.subscribeToHeadsetConnection(() => this.setSpeakerOn(false))
    );
    await this.startCallAudio(false);
    const microphone = await services.webRtc.openMicrophone();
    if (!this.isOpen) return services.webRtc.closeTrack(microphone);
    this.media = new CallMedia({ services, realtime, store, configuration, microphone });
    if (store.getState().isOutgoing) services.callAudio.setTone('ringback');
    // The camera button shows that it is off, and reports the error when pressed.
    if (store.getState().hasVideo) await this.setCamera('user').catch(() => {});
  }

  private async startCallAudio(hasVideo: boolean): Promise<void> {
    const { callAudio } = this.services;
    await callAudio.start(hasVideo);
    if (this.isOpen) {
      callAudio.setSpeakerEnabled(this.store.getState().isSpeakerOn);
    } else {
      callAudio.stop();
    }
  }

  private async resume(): Promise<void> {
    const { call, feed } = this.store.getState();
    if (!call || !this.isAdmitted) return;
    try {
      this.applyCall(await this.realtime.request('call:resume', { callId: call.id }, zCallView));
    } catch {
      // The next connection tries again, and the media link does not depend on the socket.
      return;
    }
    if (!this.isOpen) return;
    this.media?.setAttached(true);
    feed?.syncCaptions();
  }

  private handleSignal({ callId, signal }: CallSignal): void {
    if (callId !== this.store.getState().call?.id) return;
    if (signal.type === 'media') {
      this.store.setState({ remoteMedia: signal });
      if (signal.isReplyRequested) this.media?.sendMediaState();
    } else {
      this.media?.link.handleSignal(signal);
    }
  }

  private enterPhase(): void {
    const { callAudio, keepAwake } = this.services;
    const state = this.store.getState();
    const phase = getCallPhase(state);
    clearTimeout(this.phaseTimer);
    const timeoutMs = PHASE_TIMEOUTS_MS[phase];
    if (timeoutMs) this.phaseTimer = setTimeout(() => this.hangUp('connectionLost'), timeoutMs);
    callAudio.setTone(phase === 'incoming' ? 'ringtone' : null);
    keepAwake.setEnabled(this.isOpen);
    if (!this.isOpen) {
      this.unsubscribers.forEach(unsubscribe => unsubscribe());
      this.media?.close();
      state.feed?.close();
      callAudio.stop();
    }
  }
}
