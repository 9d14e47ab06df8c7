import { useEffect, useRef } from 'react';

import type { CallAudio } from '../../src/native/callAudio';
import type { VideoViewProps, WebRtc } from '../../src/native/webRtc';

const players = new WeakMap<MediaStreamTrack, HTMLAudioElement>();

function VideoView({ track, isMirrored = false }: VideoViewProps) {
  const video = useRef<HTMLVideoElement>(null);
  useEffect(() => {
    video.current!.srcObject = new MediaStream([track]);
  }, [track]);
  const scale = isMirrored ? '-1 1' : undefined;
  return (
    <video
      ref={video}
      autoPlay
      muted
      playsInline
      style={{ position: 'absolute', width: '100%', height: '100%', objectFit: 'cover', scale }}
    />
  );
}

/** A browser plays a received track only through a media element. */
function playAudio({ track }: RTCTrackEvent): void {
  if (track.kind === 'audio') {
    const player = new Audio();
    player.autoplay = true;
    player.srcObject = new MediaStream([track]);
    players.set(track, player);
  }
}

async function openTrack(constraints: MediaStreamConstraints): Promise<MediaStreamTrack> {
  return (await navigator.mediaDevices.getUserMedia(constraints)).getTracks()[0]!;
}

export const previewWebRtc: WebRtc = {
  VideoView,
  createPeerConnection(configuration) {
    const connection = new RTCPeerConnection(configuration);
    connection.addEventListener('track', playAudio);
    return connection;
  },
  openMicrophone: () => openTrack({ audio: true }),
  openCamera: facingMode => openTrack({ video: { facingMode } }),
  closeTrack: track => track.stop(),
  setVolume(track, volume) {
    players.get(track)!.volume = volume;
  },
};

/** A browser has no earpiece, ringtone or background service. */
export const previewCallAudio: CallAudio = {
  start: async () => {},
  stop: () => {},
  setSpeakerEnabled: () => {},
  isHeadsetConnected: async () => false,
  subscribeToHeadsetConnection: () => () => {},
  setTone: () => {},
};
