import type { CallAudio } from '../../src/native/callAudio';
import type { WebRtc } from '../../src/native/webRtc';

function createFakeTrack(kind: 'audio' | 'video') {
  return { kind, enabled: true } as MediaStreamTrack;
}

class FakePeerConnection {
  connectionState: RTCPeerConnectionState = 'new';
  audioLevel = 0;
  readonly getStats = jest.fn(async () => new Map([['audio', { audioLevel: this.audioLevel }]]));
  readonly createOffer = jest.fn(async () => ({ type: 'offer', sdp: 'offer' }));
  readonly createAnswer = async () => ({ type: 'answer', sdp: 'answer' });
  readonly setLocalDescription = async () => {};
  readonly setRemoteDescription = jest.fn(async () => {});
  readonly addIceCandidate = async () => {};

  private readonly listeners: [string, (event: object) => void][] = [];
  private readonly transceivers: object[] = [];

  addEventListener(name: string, listener: (event: object) => void) {
    this.listeners.push([name, listener]);
  }

  addTransceiver() {
    const transceiver = { sender: { replaceTrack: async () => {} } };
    this.transceivers.push(transceiver);
    return transceiver;
  }

  getTransceivers() {
    return this.transceivers;
  }

  close() {
    this.connectionState = 'closed';
  }

  setConnectionState(state: RTCPeerConnectionState) {
    this.connectionState = state;
    this.dispatchEvent('connectionstatechange', {});
  }

  receiveTrack(kind: 'audio' | 'video') {
    this.dispatchEvent('track', { track: createFakeTrack(kind) });
  }

  private dispatchEvent(name: string, event: object) {
    this.listeners.forEach(([eventName, listener]) => eventName === name && listener(event));
  }
}

export function createFakeWebRtc() {
  /** In order of creation: the link to the other phone, then each caption uplink. */
  const connections: FakePeerConnection[] = [];
  const webRtc = {
    VideoView: () => null,
    createPeerConnection() {
      const connection = new FakePeerConnection();
      connections.push(connection);
      return connection as unknown as RTCPeerConnection;
    },
    openMicrophone: jest.fn(async () => createFakeTrack('audio')),
    openCamera: jest.fn(async () => createFakeTrack('video')),
    closeTrack: jest.fn(),
    setVolume: jest.fn(),
  } satisfies WebRtc;
  return { ...webRtc, connections };
}

export function createFakeCallAudio() {
  const headsetListeners = new Set<() => void>();
  let hasHeadset = false;
  const callAudio = {
    start: jest.fn(async () => {}),
    stop: jest.fn(),
    setSpeakerEnabled: jest.fn(),
    setTone: jest.fn(),
    isHeadsetConnected: async () => hasHeadset,
    subscribeToHeadsetConnection(listener) {
      headsetListeners.add(listener);
      return () => void headsetListeners.delete(listener);
    },
  } satisfies CallAudio;

  function connectHeadset(): void {
    hasHeadset = true;
    headsetListeners.forEach(listener => listener());
  }

  return { ...callAudio, connectHeadset };
}
