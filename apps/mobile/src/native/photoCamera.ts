import type { ComponentType, Ref } from 'react';

import type { LocalFile } from './deviceFiles';

export interface PhotoCameraHandle {
  takePhoto(): Promise<LocalFile>;
}

export interface PhotoCameraProps {
  ref: Ref<PhotoCameraHandle>;
  isActive: boolean;
  isTorchOn: boolean;
  onReady: (features: { hasTorch: boolean }) => void;
  onError: () => void;
}

/** The back camera's viewfinder, which fills its parent. Mount it only with the permission. */
export type PhotoCamera = ComponentType<PhotoCameraProps>;
