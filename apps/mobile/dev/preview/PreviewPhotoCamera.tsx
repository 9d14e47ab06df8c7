import { useEffect, useEffectEvent, useImperativeHandle, useRef } from 'react';

import type { PhotoCameraProps } from '../../src/native/photoCamera';
import { createLocalFile } from './deviceFiles';

const VIDEO_STYLE = {
  position: 'absolute',
  width: '100%',
  height: '100%',
  objectFit: 'cover',
} as const;

/** Shows the computer's camera. The torch button appears, and has no lamp to switch. */
export function PreviewPhotoCamera({ ref, isActive, onReady, onError }: PhotoCameraProps) {
  const videoRef = useRef<HTMLVideoElement>(null);
  const reportError = useEffectEvent(onError);

  useEffect(() => {
    const video = videoRef.current;
    if (!isActive || !video) {
      return;
    }
    const opening = navigator.mediaDevices.getUserMedia({ video: { width: 1920 } }).then(
      stream => (video.srcObject = stream),
      (error: Error) => reportError(error.name === 'NotFoundError' ? 'missing' : 'failed')
    );
    return () => void opening.then(stream => stream?.getTracks().forEach(track => track.stop()));
  }, [isActive]);

  useImperativeHandle(ref, () => ({
    async takePhoto() {
      const video = videoRef.current!;
      const canvas = new OffscreenCanvas(video.videoWidth, video.videoHeight);
      canvas.getContext('2d')?.drawImage(video, 0, 0);
      return createLocalFile(await canvas.convertToBlob({ type: 'image/jpeg' }), 'photo.jpg');
    },
  }));

  return (
    <video
      ref={videoRef}
      autoPlay
      muted
      style={VIDEO_STYLE}
      onPlaying={() => onReady({ hasTorch: true })}
    />
  );
}
