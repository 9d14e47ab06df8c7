import {
  CachesDirectoryPath,
  ExternalDirectoryPath,
  TemporaryDirectoryPath,
  unlink,
} from '@dr.pogodin/react-native-fs';
import {
  errorCodes,
  isErrorWithCode,
  pick,
  saveDocuments,
  types,
} from '@react-native-documents/picker';
import { Image, Platform } from 'react-native';
import ImagePicker from 'react-native-image-crop-picker';

import type { DeviceFiles, LocalFile } from '../deviceFiles';
import { deleteSharedFiles, writeSharedFile } from './sharing';

/** More pixels than this only slow the upload, since the server scales photos down. */
const MAX_PHOTO_SIDE = 2000;
const JPEG_QUALITY = 0.9;
const CANCELLATION_CODES: string[] = [errorCodes.OPERATION_CANCELED, 'E_PICKER_CANCELLED'];

export function createLocalFile(
  location: string,
  name: string,
  sizeBytes: number | null
): LocalFile {
  const uri = location.startsWith('/') ? `file://${location}` : location;
  // React Native's FormData streams the file at `uri`. The server ignores the declared type.
  const formPart = { uri, name, type: 'application/octet-stream' } as unknown as Blob;
  return { uri, name, sizeBytes, formPart };
}

async function resolveNullIfCancelled<Result>(dialog: Promise<Result>): Promise<Result | null> {
  try {
    return await dialog;
  } catch (error) {
    if (isErrorWithCode(error) && CANCELLATION_CODES.includes(error.code)) {
      return null;
    }
    throw error;
  }
}

async function getCropSizeOptions(photo: LocalFile) {
  // Android stretches the crop to exactly `width` and `height`, which distorts its text.
  if (Platform.OS === 'android') {
    return { compressImageMaxWidth: MAX_PHOTO_SIDE, compressImageMaxHeight: MAX_PHOTO_SIDE };
  }
  // iOS fits the crop within them, by default 200 pixels, and starts the frame at their ratio.
  const { width, height } = await Image.getSize(photo.uri);
  const scale = Math.min(MAX_PHOTO_SIDE / Math.max(width, height), 1);
  return { width: Math.round(width * scale), height: Math.round(height * scale) };
}

export const phoneDeviceFiles: DeviceFiles = {
  async pickDocument() {
    // On iOS, import mode returns a copy; on Android, a content URI.
    const files = await resolveNullIfCancelled(
      pick({ mode: 'import', type: [types.pdf, types.docx, types.plainText] })
    );
    return files && createLocalFile(files[0].uri, files[0].name ?? 'document', files[0].size);
  },

  async pickPhoto() {
    const image = await resolveNullIfCancelled(
      ImagePicker.openPicker({
        mediaType: 'photo',
        forceJpg: true,
        compressImageMaxWidth: 2 * MAX_PHOTO_SIDE,
        compressImageMaxHeight: 2 * MAX_PHOTO_SIDE,
        compressImageQuality: JPEG_QUALITY,
      })
    );
    return image && createLocalFile(image.path, 'photo.jpg', image.size);
  },

  async cropPhoto(photo, labels) {
    const image = await resolveNullIfCancelled(
      ImagePicker.openCropper({
        path: photo.uri,
        mediaType: 'photo',
        ...(await getCropSizeOptions(photo)),
        freeStyleCropEnabled: true,
        forceJpg: true,
        compressImageQuality: JPEG_QUALITY,
        cropperToolbarTitle: labels.title,
        cropperChooseText: labels.confirm,
        cropperCancelText: labels.cancel,
      })
    );
    if (image && Platform.OS === 'android') {
      // The cropper leaves its uncompressed output in the cache. On iOS, `image` is in there.
      await ImagePicker.clean().catch(() => {});
    }
    return image && createLocalFile(image.path, 'photo.jpg', image.size);
  },

  async saveFile(file) {
    const path = await writeSharedFile(file);
    try {
      const results = await resolveNullIfCancelled(
        saveDocuments({
          sourceUris: [encodeURI(`file://${path}`)],
          fileName: file.name,
          mimeType: file.mimeType,
          copy: true,
        })
      );
      if (results?.[0].error) {
        throw new Error('saveDocuments could not write the file');
      }
      return results !== null;
    } finally {
      await deleteSharedFiles();
    }
  },

  async discardFile({ uri }) {
    // Android's picker can return the path of the gallery's own file, which must stay.
    const path = decodeURI(uri.replace('file://', ''));
    if (uri.startsWith('file://') && isInAppDirectory(path)) {
      await unlink(path).catch(() => {});
    }
  },
};

function isInAppDirectory(path: string): boolean {
  // iOS reports the same directories with and without this prefix.
  const removePrefix = (value: string) => value.replace(/^\/private/, '');
  return [CachesDirectoryPath, TemporaryDirectoryPath, ExternalDirectoryPath].some(
    directory => directory && removePrefix(path).startsWith(removePrefix(directory))
  );
}
