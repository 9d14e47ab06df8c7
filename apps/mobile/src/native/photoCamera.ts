import type { ComponentType, Ref } from 'react';

import type { LocalFile } from './deviceFiles';

export interface PhotoCameraHandle {
  takePhoto(): Promise<LocalFile>;
}

/** `missing`: the device has no back camera. `failed`: it has one that did not start. */
export type PhotoCameraError = 'missing' | 'failed';

export interface PhotoCameraProps {
  ref: Ref<PhotoCameraHandle>;
  isActive: boolean;
  isTorchOn: boolean;
  onReady: (features: { hasTorch: boolean }) => void;
  onError: (error: PhotoCameraError) => void;
}

/** The back camera's viewfinder, which fills its parent. Mount it only with the permission. */
export type PhotoCamera = ComponentType<PhotoCameraProps>;
