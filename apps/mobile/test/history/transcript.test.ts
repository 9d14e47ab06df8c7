import { formatTranscript } from '../../src/history/transcript';
import { createSegment } from '../support/sessions';

const getName = (label: string) => `Speaker ${label}`;
const segments = [
  createSegment({ speakerLabel: '1', startMs: 500, endMs: 2250 }),
  createSegment({ sourceText: 'Bye', translatedText: '', startMs: 3_661_000, endMs: 3_662_000 }),
];

test('TXT has the time, the speaker and both languages', () => {
  expect(formatTranscript(segments, 'txt', getName)).toBe(
    '[0:00] Speaker 1\nGood morning\nBuenos días\n\n[1:01:01]\nBye\n'
  );
});

test('SRT numbers its cues and uses the source where there is no translation', () => {
  expect(formatTranscript(segments, 'srt', getName)).toBe(
    '1\n00:00:00,500 --> 00:00:02,250\nSpeaker 1: Buenos días\n\n' +
      '2\n01:01:01,000 --> 01:01:02,000\nBye\n'
  );
});

test('VTT names the speaker in a voice tag', () => {
  expect(formatTranscript(segments.slice(0, 1), 'vtt', getName)).toBe(
    'WEBVTT\n\n00:00:00.500 --> 00:00:02.250\n<v Speaker 1>Buenos días\n'
  );
});

test.each([
  ['vtt', '&lt;b&gt;a&lt;/b&gt; &amp; b\n--&gt; c\n'],
  ['srt', '‹b›a‹/b› & b\n--› c\n'],
] as const)('markup and blank lines stay text inside one %s cue', (format, expected) => {
  const segment = createSegment({ translatedText: '<b>a</b> & b\r\n\r\n--> c' });
  expect(formatTranscript([segment], format, getName)).toContain(`000\n${expected}`);
});

test.each(['txt', 'srt', 'vtt'] as const)('%s carries the translation label', format => {
  expect(formatTranscript(segments, format, getName, 'By machine')).toContain('By machine\n\n');
});

test('a transcript without translations has no translation label', () => {
  const untranslated = segments.map(segment => ({ ...segment, translatedText: '' }));

  expect(formatTranscript(untranslated, 'txt', getName, 'By machine')).not.toContain('By machine');
});
