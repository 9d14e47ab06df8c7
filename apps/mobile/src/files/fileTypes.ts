export const MAX_FILE_BYTES = 20 * 1024 * 1024;

const PDF = 'application/pdf';

export function isPdf(mime: string): boolean {
  return mime === PDF;
}

/** DOCX and TXT have no fixed pages to draw, so they are previewed as text. */
export function hasPageImages(mime: string): boolean {
  return isPdf(mime) || mime.startsWith('image/');
}
