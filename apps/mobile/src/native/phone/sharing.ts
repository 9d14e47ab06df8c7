import { CachesDirectoryPath, exists, mkdir, unlink, writeFile } from '@dr.pogodin/react-native-fs';
import { base64 } from '@scure/base';
import Share from 'react-native-share';

import type { SharedFile, Sharing } from '../sharing';

const SHARE_DIRECTORY = `${CachesDirectoryPath}/share`;

/**
 * On Android the receiving app reads the file after `Share.open` resolves, so the unencrypted
 * copy is deleted at the next share or launch instead.
 */
export async function deleteSharedFiles(): Promise<void> {
  if (await exists(SHARE_DIRECTORY)) {
    await unlink(SHARE_DIRECTORY);
  }
}

/** Returns the path of a temporary copy that other apps can be given. */
export async function writeSharedFile({ name, bytes }: SharedFile): Promise<string> {
  await deleteSharedFiles();
  await mkdir(SHARE_DIRECTORY);
  const path = `${SHARE_DIRECTORY}/${name.replace(/[/\\#?%]/g, '_')}`;
  await writeFile(path, base64.encode(bytes), 'base64');
  return path;
}

export const phoneSharing: Sharing = {
  async shareText(text) {
    await Share.open({ message: text, failOnCancel: false });
  },
  async shareFile(file) {
    const path = await writeSharedFile(file);
    await Share.open({ url: `file://${path}`, type: file.mimeType, failOnCancel: false });
  },
};
