import { Image, Platform } from 'react-native';
import ImagePicker from 'react-native-image-crop-picker';

import { createLocalFile, phoneDeviceFiles } from '../../src/native/phone/deviceFiles';

jest.mock('@dr.pogodin/react-native-fs', () => ({}));
jest.mock('@react-native-documents/picker', () => ({ errorCodes: {} }));
jest.mock('react-native-share', () => ({}));
jest.mock('react-native-image-crop-picker', () => ({ openCropper: jest.fn(), clean: jest.fn() }));

const picker = jest.mocked(ImagePicker);

async function cropPhotoOn(platform: 'android' | 'ios') {
  jest.replaceProperty(Platform, 'OS', platform);
  const labels = { title: 'Crop', confirm: 'Translate', cancel: 'Cancel' };
  await phoneDeviceFiles.cropPhoto(createLocalFile('/cache/photo.jpg', 'photo.jpg', 1), labels);
  return picker.openCropper.mock.lastCall?.[0];
}

beforeEach(() => {
  picker.openCropper.mockResolvedValue({ path: '/files/cropped.jpg', size: 1 } as never);
  picker.clean.mockReset().mockResolvedValue();
  jest.spyOn(Image, 'getSize').mockResolvedValue({ width: 3000, height: 4000 } as never);
});

afterEach(() => jest.restoreAllMocks());

test('gives Android no output size, to which it would stretch the crop', async () => {
  expect(await cropPhotoOn('android')).not.toHaveProperty('width');
});

test('gives iOS an output size in the proportions of the photo', async () => {
  expect(await cropPhotoOn('ios')).toMatchObject({ width: 1500, height: 2000 });
});

test("deletes the Android cropper's intermediate copy", async () => {
  await cropPhotoOn('android');

  expect(picker.clean).toHaveBeenCalled();
});

test('keeps the iOS cropper directory, which holds the result', async () => {
  await cropPhotoOn('ios');

  expect(picker.clean).not.toHaveBeenCalled();
});
