import type { SharedFile } from './sharing';

export interface LocalFile {
  uri: string;
  name: string;
  /** Null when the file's provider does not report it. */
  sizeBytes: number | null;
  /** The value that uploads the file when appended to a `FormData`. */
  formPart: Blob;
}

export interface CropLabels {
  title: string;
  confirm: string;
  cancel: string;
}

/** A method that opens a system dialog resolves to null or false when the user dismisses it. */
export interface DeviceFiles {
  pickDocument(): Promise<LocalFile | null>;
  /** Resolves to a JPEG or PNG, whatever the format in the gallery. */
  pickPhoto(): Promise<LocalFile | null>;
  /** Resolves to a new file, and leaves `photo` as it is. */
  cropPhoto(photo: LocalFile, labels: CropLabels): Promise<LocalFile | null>;
  /** Lets the user choose where to keep the file. */
  saveFile(file: SharedFile): Promise<boolean>;
  /** Deletes the app's unencrypted copy of a picked, captured or cropped file. Never rejects. */
  discardFile(file: LocalFile): Promise<void>;
}
