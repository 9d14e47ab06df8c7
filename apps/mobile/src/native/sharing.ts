export interface SharedFile {
  name: string;
  mimeType: string;
  bytes: Uint8Array;
}

/** Both methods also resolve when the user dismisses the share sheet. */
export interface Sharing {
  shareText(text: string): Promise<void>;
  shareFile(file: SharedFile): Promise<void>;
}
