import type { TFunction } from 'i18next';

import type { SegmentView } from '../protocol/types.gen';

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

export interface SpeakerShare {
  label: string;
  /** From 0 to 1. */
  share: number;
}

/** Returns each speaker's share of the talking time, in order of first appearance. */
export function computeSpeakerShares(segments: SegmentView[]): SpeakerShare[] {
  const durations = new Map<string, number>();
  let totalDuration = 0;
  for (const { speakerLabel, startMs = 0, endMs = 0 } of segments) {
    if (speakerLabel) {
      // A typed turn has no duration, and its speaker must still be listed.
      const duration = Math.max(endMs - startMs, 1);
      durations.set(speakerLabel, (durations.get(speakerLabel) ?? 0) + duration);
      totalDuration += duration;
    }
  }
  return Array.from(durations, ([label, duration]) => ({ label, share: duration / totalDuration }));
}
