import { Duration } from 'luxon';

import { formatOffset } from '../i18n/timeFormats';
import type { SegmentView } from '../protocol/types.gen';

export type TranscriptFormat = 'txt' | 'srt' | 'vtt';

export const TRANSCRIPT_MIME_TYPES: Record<TranscriptFormat, string> = {
  txt: 'text/plain',
  srt: 'application/x-subrip',
  vtt: 'text/vtt',
};

/** The display time of a cue whose segment was typed and so has no duration. */
const DEFAULT_CUE_DURATION_MS = 2000;

type GetSpeakerName = (speakerLabel: string) => string;

interface Cue {
  startMs: number;
  endMs: number;
  speaker: string | null;
  text: string;
}

/** `translationLabel` comes first, unless no segment is translated. */
export function formatTranscript(
  segments: SegmentView[],
  format: TranscriptFormat,
  getName: GetSpeakerName,
  translationLabel?: string
): string {
  const label = segments.some(segment => segment.translatedText) ? translationLabel : undefined;
  if (format === 'txt') {
    const blocks = segments.map(segment => formatTextBlock(segment, getName));
    return joinBlocks(label ? [label, ...blocks] : blocks);
  }
  const cues = segments.map(segment => createCue(segment, getName)).filter(cue => cue.text !== '');
  if (label) {
    cues.unshift({ startMs: 0, endMs: DEFAULT_CUE_DURATION_MS, speaker: null, text: label });
  }
  return joinBlocks(
    format === 'srt' ? cues.map(formatSrtCue) : ['WEBVTT', ...cues.map(formatVttCue)]
  );
}

function joinBlocks(blocks: string[]): string {
  return `${blocks.join('\n\n')}\n`;
}

function formatTextBlock(segment: SegmentView, getName: GetSpeakerName): string {
  const { speakerLabel, startMs = 0, endMs, sourceText, translatedText } = segment;
  const heading = [endMs && `[${formatOffset(startMs)}]`, speakerLabel && getName(speakerLabel)];
  return [heading.filter(Boolean).join(' '), sourceText, translatedText].filter(Boolean).join('\n');
}

function createCue(segment: SegmentView, getName: GetSpeakerName): Cue {
  const { speakerLabel, startMs = 0, endMs = 0, sourceText, translatedText } = segment;
  return {
    startMs,
    endMs: endMs > startMs ? endMs : startMs + DEFAULT_CUE_DURATION_MS,
    speaker: speakerLabel ? getName(speakerLabel) : null,
    // A blank line would end the cue.
    text: (translatedText || sourceText).trim().replace(/\s*[\r\n]\s*/g, '\n'),
  };
}

function formatTiming({ startMs, endMs }: Cue, pattern: string): string {
  return [startMs, endMs]
    .map(offsetMs => Duration.fromMillis(offsetMs, { numberingSystem: 'latn' }).toFormat(pattern))
    .join(' --> ');
}

function formatSrtCue(cue: Cue, index: number): string {
  const text = cue.speaker ? `${cue.speaker}: ${cue.text}` : cue.text;
  // SRT has no escapes, so look-alike characters keep players from reading text as tags or timing.
  const plainText = text.replaceAll('<', '‹').replaceAll('>', '›');
  return `${index + 1}\n${formatTiming(cue, 'hh:mm:ss,SSS')}\n${plainText}`;
}

function formatVttCue(cue: Cue): string {
  const voiceTag = cue.speaker ? `<v ${escapeVtt(cue.speaker)}>` : '';
  return `${formatTiming(cue, 'hh:mm:ss.SSS')}\n${voiceTag}${escapeVtt(cue.text)}`;
}

function escapeVtt(text: string): string {
  return text.replaceAll('&', '&amp;').replaceAll('<', '&lt;').replaceAll('>', '&gt;');
}
