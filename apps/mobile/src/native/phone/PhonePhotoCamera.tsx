import { useEffect, useEffectEvent, useImperativeHandle, useRef, useState } from 'react';
import { StyleSheet } from 'react-native';
import { Camera, useCameraDevice, usePhotoOutput, VisionCamera } from 'react-native-vision-camera';
import type { CameraRef } from 'react-native-vision-camera';

import type { PhotoCameraProps } from '../photoCamera';
import { createLocalFile } from './deviceFiles';

async function hasBackCamera(): Promise<boolean> {
  const { cameraDevices } = await VisionCamera.createDeviceFactory();
  return cameraDevices.some(device => device.position === 'back');
}

export function PhonePhotoCamera({ ref, isActive, isTorchOn, onReady, onError }: PhotoCameraProps) {
  const device = useCameraDevice('back');
  // The native format on iOS is HEIC, which the server does not take.
  const photoOutput = usePhotoOutput({ containerFormat: 'jpeg' });
  const cameraRef = useRef<CameraRef>(null);
  const [isRunning, setIsRunning] = useState(false);
  const reportError = useEffectEvent(onError);

  // `device` is also undefined while the device list loads, so it does not prove a missing camera.
  useEffect(() => {
    hasBackCamera().then(
      isPresent => {
        if (!isPresent) {
          reportError('missing');
        }
      },
      () => reportError('failed')
    );
  }, []);

  // Android rejects a torch change while the camera starts or stops, or when another replaces it.
  // The `torchMode` prop would pass that to `onError`, as a failure of the whole camera.
  useEffect(() => {
    if (isRunning) {
      cameraRef.current?.controller?.setTorchMode(isTorchOn ? 'on' : 'off').catch(() => {});
    }
  }, [isRunning, isTorchOn]);

  useImperativeHandle(ref, () => ({
    async takePhoto() {
      const { filePath } = await photoOutput.capturePhotoToFile({ flashMode: 'off' }, {});
      return createLocalFile(filePath, 'photo.jpg', null);
    },
  }));

  if (!device) {
    return null;
  }
  return (
    <Camera
      ref={cameraRef}
      style={StyleSheet.absoluteFill}
      device={device}
      outputs={[photoOutput]}
      isActive={isActive}
      enableNativeZoomGesture
      enableNativeTapToFocusGesture
      onStarted={() => {
        setIsRunning(true);
        onReady({ hasTorch: device.hasTorch });
      }}
      onStopped={() => setIsRunning(false)}
      onError={() => onError('failed')}
    />
  );
}
