export const MAX_FILE_BYTES = 20 * 1024 * 1024;
export const DOWNLOAD_TIMEOUT_MS = 120_000;

const PDF = 'application/pdf';

export function isPdf(mime: string): boolean {
  return mime === PDF;
}

/** DOCX and TXT have no fixed pages to draw, so they are previewed as text. */
export function hasPageImages(mime: string): boolean {
  return isPdf(mime) || mime.startsWith('image/');
}
