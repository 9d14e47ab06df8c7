import type { TFunction } from 'i18next';

const BYTES_PER_MEGABYTE = 1024 * 1024;
// The plans are sold in multiples of 1,000 MB.
const MEGABYTES_PER_GIGABYTE = 1000;

export function formatStorageSize(t: TFunction, sizeBytes: number): string {
  // Rounds up, so that a small file does not show as 0 MB.
  const megabytes = Math.ceil((sizeBytes / BYTES_PER_MEGABYTE) * 10) / 10;
  return megabytes < MEGABYTES_PER_GIGABYTE
    ? t('settings.storage.megabytes', { size: megabytes })
    : t('settings.storage.gigabytes', { size: megabytes / MEGABYTES_PER_GIGABYTE });
}
