import type { CaptionFeed } from '../meetings/captionFeed';
import type { CameraFacing } from '../native/webRtc';
import type { CallParty, CallView, MediaSignal } from '../protocol/types.gen';

/** Why the call is over on this phone, when the server's status does not say it. */
export type LocalEnding =
  | { type: 'hungUp' | 'acceptedElsewhere' | 'connectionLost' }
  | { type: 'failed'; errorCode: string };

export interface CallState {
  isOutgoing: boolean;
  hasVideo: boolean;
  peer: CallParty;
  /** Null until the server has registered an outgoing call. */
  call: CallView | null;
  feed: CaptionFeed | null;
  localEnding: LocalEnding | null;
  /** The user has placed or accepted the call on this phone. */
  isJoined: boolean;
  link: 'connecting' | 'connected' | 'reconnecting';
  deniedPermission: 'microphone' | 'camera' | null;
  isMuted: boolean;
  isSpeakerOn: boolean;
  cameraFacing: CameraFacing;
  localVideo: MediaStreamTrack | null;
  remoteVideo: MediaStreamTrack | null;
  remoteMedia: MediaSignal | null;
  /** Why the user's own speech is not being captioned. */
  captionErrorCode: string | null;
}

export type CallPhase =
  | 'incoming'
  | 'calling'
  | CallState['link']
  | 'declined'
  | 'busy'
  | 'unanswered'
  | 'missed'
  | 'ended'
  | 'acceptedElsewhere'
  | 'connectionLost'
  | 'failed';

const OPEN_PHASES: CallPhase[] = ['incoming', 'calling', 'connecting', 'connected', 'reconnecting'];

export function createCallState(
  fields: Pick<CallState, 'isOutgoing' | 'hasVideo' | 'peer' | 'call'>
): CallState {
  return {
    ...fields,
    feed: null,
    localEnding: null,
    isJoined: fields.isOutgoing,
    link: 'connecting',
    deniedPermission: null,
    isMuted: false,
    isSpeakerOn: fields.hasVideo,
    cameraFacing: 'user',
    localVideo: null,
    remoteVideo: null,
    remoteMedia: null,
    captionErrorCode: null,
  };
}

export function getCallPhase(state: CallState): CallPhase {
  const { call, localEnding, isOutgoing } = state;
  if (localEnding) return localEnding.type === 'hungUp' ? 'ended' : localEnding.type;
  const status = call?.status ?? 'ringing';
  switch (status) {
    case 'ringing':
      if (isOutgoing) return 'calling';
      return state.isJoined ? 'connecting' : 'incoming';
    case 'accepted':
      return state.link;
    case 'missed':
      return isOutgoing ? 'unanswered' : 'missed';
    default:
      return status;
  }
}

/** The language in which this phone's user speaks and reads. Null before the call is registered. */
export function getOwnLanguage({ call, isOutgoing }: CallState): string | null {
  return (isOutgoing ? call?.caller : call?.callee)?.language ?? null;
}

/** Null unless the call was accepted and has ended. */
export function getCallDurationMs({ acceptedAt, endedAt }: CallView): number | null {
  return acceptedAt && endedAt ? Date.parse(endedAt) - Date.parse(acceptedAt) : null;
}

export function isCallOpen(state: CallState): boolean {
  return OPEN_PHASES.includes(getCallPhase(state));
}
