import type { TFunction } from 'i18next';

const BYTES_PER_KILOBYTE = 1024;
const KILOBYTES_PER_MEGABYTE = 1024;
// The plans are sold in multiples of 1,000 MB.
const MEGABYTES_PER_GIGABYTE = 1000;
const MAX_DISPLAYED_KILOBYTES = 999;

export function formatByteSize(t: TFunction, sizeBytes: number): string {
  // Rounds up, so that a small file does not show as 0 KB.
  const kilobytes = Math.ceil(sizeBytes / BYTES_PER_KILOBYTE);
  if (kilobytes <= MAX_DISPLAYED_KILOBYTES) {
    return t('common.kilobytes', { size: kilobytes });
  }
  const megabytes = kilobytes / KILOBYTES_PER_MEGABYTE;
  return megabytes < MEGABYTES_PER_GIGABYTE
    ? t('common.megabytes', { size: megabytes })
    : t('common.gigabytes', { size: megabytes / MEGABYTES_PER_GIGABYTE });
}
