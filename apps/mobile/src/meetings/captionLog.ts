import type { MeetingCaptionView, MeetingPartial } from '../protocol/types.gen';

interface CaptionLog {
  /** Ordered by index. */
  captions: MeetingCaptionView[];
  /** The open utterance of each participant who is speaking. */
  partials: MeetingPartial[];
  /** The log lacks no caption before this index. */
  nextIndex: number;
}

export const emptyCaptionLog: CaptionLog = { captions: [], partials: [], nextIndex: 0 };

export function removePartial(log: CaptionLog, speakerId: string): CaptionLog {
  return { ...log, partials: log.partials.filter(({ speaker }) => speaker.id !== speakerId) };
}

export function applyPartial(log: CaptionLog, partial: MeetingPartial): CaptionLog {
  if (partial.sourceText === '') return removePartial(log, partial.speaker.id);
  const index = log.partials.findIndex(({ speaker }) => speaker.id === partial.speaker.id);
  const partials = [...log.partials];
  partials[index === -1 ? partials.length : index] = partial;
  return { ...log, partials };
}

/** Ignores captions that the log has. `completeBefore` is the `nextIndex` of a fetched page. */
export function addCaptions(
  log: CaptionLog,
  added: MeetingCaptionView[],
  completeBefore = 0
): CaptionLog {
  const indexes = new Set(log.captions.map(({ index }) => index));
  const captions = [...log.captions, ...added.filter(({ index }) => !indexes.has(index))];
  captions.sort((first, second) => first.index - second.index);
  added.forEach(({ index }) => indexes.add(index));
  let nextIndex = Math.max(log.nextIndex, completeBefore);
  while (indexes.has(nextIndex)) nextIndex++;
  return { ...log, captions, nextIndex };
}

export function hasGap({ captions, nextIndex }: CaptionLog): boolean {
  return (captions.at(-1)?.index ?? -1) >= nextIndex;
}
