import { useImperativeHandle } from 'react';
import { StyleSheet } from 'react-native';
import { Camera, useCameraDevice, usePhotoOutput } from 'react-native-vision-camera';

import type { PhotoCameraProps } from '../photoCamera';
import { createLocalFile } from './deviceFiles';

export function PhonePhotoCamera({ ref, isActive, isTorchOn, onReady, onError }: PhotoCameraProps) {
  const device = useCameraDevice('back');
  // The native format on iOS is HEIC, which the server does not take.
  const photoOutput = usePhotoOutput({ containerFormat: 'jpeg' });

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
      style={StyleSheet.absoluteFill}
      device={device}
      outputs={[photoOutput]}
      isActive={isActive}
      torchMode={device.hasTorch ? (isTorchOn ? 'on' : 'off') : undefined}
      enableNativeZoomGesture
      enableNativeTapToFocusGesture
      onStarted={() => onReady({ hasTorch: device.hasTorch })}
      onError={onError}
    />
  );
}
