import { base64 } from '@scure/base';

/** An `Image` with a data URI stays out of the system's unencrypted image cache. */
export function createDataUri(mimeType: string, bytes: Uint8Array): string {
  return `data:${mimeType};base64,${base64.encode(bytes)}`;
}
