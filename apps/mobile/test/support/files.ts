import { useEffect, useEffectEvent, useImperativeHandle } from 'react';

import type { DeviceFiles, LocalFile } from '../../src/native/deviceFiles';
import type { PhotoCameraProps } from '../../src/native/photoCamera';

export function createLocalFile(name: string, sizeBytes = 2048): LocalFile {
  return { uri: `file:///${name}`, name, sizeBytes, formPart: new Blob([`content of ${name}`]) };
}

export function createFakeDeviceFiles(overrides: Partial<DeviceFiles> = {}): DeviceFiles {
  return {
    pickDocument: async () => createLocalFile('Lease.docx'),
    pickPhoto: async () => createLocalFile('gallery.jpg'),
    cropPhoto: async photo => createLocalFile(`cropped-${photo.name}`),
    saveFile: jest.fn(async () => true),
    discardFile: jest.fn(async () => {}),
    ...overrides,
  };
}

export function FakePhotoCamera({ ref, onReady }: PhotoCameraProps) {
  const reportReady = useEffectEvent(() => onReady({ hasTorch: true }));
  useEffect(() => reportReady(), []);
  useImperativeHandle(ref, () => ({ takePhoto: async () => createLocalFile('camera.jpg') }));
  return null;
}
