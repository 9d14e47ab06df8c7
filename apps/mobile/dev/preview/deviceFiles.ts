import type { DeviceFiles, LocalFile } from '../../src/native/deviceFiles';
import { previewSharing } from './device';

export function createLocalFile(content: Blob, name: string): LocalFile {
  const formPart = new File([content], name);
  return { uri: URL.createObjectURL(content), name, sizeBytes: content.size, formPart };
}

function openFileChooser(accept: string): Promise<LocalFile | null> {
  return new Promise(resolve => {
    const input = Object.assign(document.createElement('input'), { type: 'file', accept });
    input.oncancel = () => resolve(null);
    input.onchange = () => {
      const file = input.files?.[0];
      resolve(file ? createLocalFile(file, file.name) : null);
    };
    input.click();
  });
}

export const previewDeviceFiles: DeviceFiles = {
  pickDocument: () => openFileChooser('.pdf,.docx,.txt'),
  pickPhoto: () => openFileChooser('image/jpeg,image/png'),
  // The phone's crop screen is native, so the preview keeps the whole photo.
  cropPhoto: async photo => createLocalFile(photo.formPart, photo.name),
  async saveFile(file) {
    await previewSharing.shareFile(file);
    return true;
  },
  discardFile: async ({ uri }) => URL.revokeObjectURL(uri),
};
