import { act, render } from '@testing-library/react-native';
import { createRef, useImperativeHandle, type Ref } from 'react';
import { Camera, VisionCamera } from 'react-native-vision-camera';

import { PhonePhotoCamera } from '../../src/native/phone/PhonePhotoCamera';

jest.mock('@dr.pogodin/react-native-fs', () => ({}));
jest.mock('@react-native-documents/picker', () => ({ errorCodes: {} }));
jest.mock('react-native-share', () => ({}));
jest.mock('react-native-image-crop-picker', () => ({}));
jest.mock('react-native-vision-camera', () => ({
  Camera: jest.fn(),
  useCameraDevice: () => ({ hasTorch: true }),
  usePhotoOutput: () => ({}),
  VisionCamera: { createDeviceFactory: jest.fn() },
}));

async function renderCamera(setTorchMode: jest.Mock, position = 'back') {
  const createDeviceFactory = VisionCamera.createDeviceFactory as jest.Mock;
  createDeviceFactory.mockResolvedValue({ cameraDevices: [{ position }] });
  const camera = Camera as unknown as jest.Mock;
  camera.mockImplementation(function FakeCamera({ ref }: { ref: Ref<unknown> }) {
    useImperativeHandle(ref, () => ({ controller: { setTorchMode } }));
    return null;
  });
  const onError = jest.fn();
  await render(
    <PhonePhotoCamera ref={createRef()} isActive isTorchOn onReady={jest.fn()} onError={onError} />
  );
  return { onError, startCamera: () => act(async () => camera.mock.lastCall[0].onStarted()) };
}

test('sets the torch only once the camera has started', async () => {
  const setTorchMode = jest.fn().mockResolvedValue(undefined);
  const { startCamera } = await renderCamera(setTorchMode);
  expect(setTorchMode).not.toHaveBeenCalled();

  await startCamera();

  expect(setTorchMode.mock.calls).toEqual([['on']]);
});

test('does not report a rejected torch change as a camera failure', async () => {
  const setTorchMode = jest.fn().mockRejectedValue(new Error('Camera is not active.'));
  const { onError, startCamera } = await renderCamera(setTorchMode);

  await startCamera();

  expect(onError).not.toHaveBeenCalled();
});

test('reports a device that has only a front camera', async () => {
  const { onError } = await renderCamera(jest.fn(), 'front');

  expect(onError.mock.calls).toEqual([['missing']]);
});
