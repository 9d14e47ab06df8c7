import { useEffect, useState } from 'react';
import { StyleSheet } from 'react-native';
import {
  mediaDevices,
  MediaStream as NativeStream,
  RTCPeerConnection as NativePeerConnection,
  RTCView,
  type MediaStreamTrack as NativeTrack,
} from 'react-native-webrtc';

import type { VideoViewProps, WebRtc } from '../webRtc';

// react-native-webrtc implements the W3C interfaces, but declares its own types for them.
function toNativeTrack(track: MediaStreamTrack): NativeTrack {
  return track as unknown as NativeTrack;
}

async function openTrack(
  constraints: Parameters<typeof mediaDevices.getUserMedia>[0]
): Promise<MediaStreamTrack> {
  const stream = await mediaDevices.getUserMedia(constraints);
  const [track] = stream.getTracks();
  stream.release(false);
  return track as unknown as MediaStreamTrack;
}

function VideoView({ track, isOverlay = false, isMirrored = false }: VideoViewProps) {
  const [streamUrl, setStreamUrl] = useState<string>();

  useEffect(() => {
    const stream = new NativeStream([toNativeTrack(track)]);
    setStreamUrl(stream.toURL());
    return () => stream.release(false);
  }, [track]);

  return (
    <RTCView
      streamURL={streamUrl}
      objectFit="cover"
      mirror={isMirrored}
      zOrder={isOverlay ? 1 : 0}
      style={StyleSheet.absoluteFill}
    />
  );
}

export const phoneWebRtc: WebRtc = {
  VideoView,
  createPeerConnection: configuration =>
    new NativePeerConnection(configuration) as unknown as RTCPeerConnection,
  openMicrophone: () => openTrack({ audio: true }),
  openCamera: facingMode => openTrack({ video: { facingMode, width: 1280, height: 720 } }),
  closeTrack(track) {
    track.stop();
    toNativeTrack(track).release();
  },
  setVolume: (track, volume) => toNativeTrack(track)._setVolume(volume),
};
