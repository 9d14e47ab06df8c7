import type { ComponentType } from 'react';

export type CameraFacing = 'user' | 'environment';

export type PeerConfiguration = Pick<RTCConfiguration, 'iceServers' | 'iceTransportPolicy'>;

export interface VideoViewProps {
  track: MediaStreamTrack;
  /** The local picture, which is drawn above the remote one. */
  isOverlay?: boolean;
  isMirrored?: boolean;
}

/** Peer connections and tracks follow the W3C interfaces. Received audio plays by itself. */
export interface WebRtc {
  /** Fills its parent. */
  VideoView: ComponentType<VideoViewProps>;
  createPeerConnection(configuration: PeerConfiguration): RTCPeerConnection;
  openMicrophone(): Promise<MediaStreamTrack>;
  openCamera(facing: CameraFacing): Promise<MediaStreamTrack>;
  /** Stops a local track and frees its device. */
  closeTrack(track: MediaStreamTrack): void;
  /** Sets the playback volume of a received audio track, from 0 to 1. */
  setVolume(track: MediaStreamTrack, volume: number): void;
}
