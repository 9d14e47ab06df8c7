import type {
  SegmentView,
  SessionDetail,
  SessionMode,
  SessionSummary,
} from '../protocol/types.gen';
import { foldText } from '../translation/foldText';

export interface SessionFilter {
  query: string;
  mode: SessionMode | null;
}

export function getSegmentText({ sourceText, translatedText }: SegmentView): string {
  return `${sourceText}\n${translatedText}`;
}

/** Whether `text` contains every word of `query`, ignoring case and accents. */
export function matchesQuery(text: string, query: string): boolean {
  const words = foldText(query)
    .split(/[\s,.;:!?¿¡"“”、。]+/)
    .filter(Boolean);
  if (words.length === 0) {
    return true;
  }
  const foldedText = foldText(text);
  return words.every(word => foldedText.includes(word));
}

export function filterSessions(
  sessions: (SessionSummary | SessionDetail)[],
  { query, mode }: SessionFilter
): SessionSummary[] {
  return sessions.filter(session => {
    const segmentTexts = 'segments' in session ? session.segments.map(getSegmentText) : [];
    const text = [session.title, session.preview, ...segmentTexts].join('\n');
    return (mode === null || session.mode === mode) && matchesQuery(text, query);
  });
}
