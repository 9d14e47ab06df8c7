import type { TFunction } from 'i18next';

/** Detected voices are labelled "1", "2" and so on; any other label is already a name. */
export function getSpeakerName(
  t: TFunction,
  speakerLabel: string,
  speakerNames: Record<string, string> = {}
): string {
  const customName = Object.hasOwn(speakerNames, speakerLabel) && speakerNames[speakerLabel];
  if (customName) {
    return customName;
  }
  return /^\d+$/.test(speakerLabel) ? t('history.speaker', { label: speakerLabel }) : speakerLabel;
}
