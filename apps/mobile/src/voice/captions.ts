import type { StreamFinal, StreamPartial } from '../protocol/types.gen';

export type FinalSegment = StreamFinal['segment'];

/** `stable` no longer changes. `provisional` follows it and may still be rewritten. */
export interface CaptionText {
  stable: string;
  provisional: string;
}

export interface Caption {
  index: number;
  source: CaptionText;
  translation: CaptionText;
  speakerLabel: string | null;
  /** False when the translation's numbers or units differ from the source's. */
  valuesPreserved: boolean;
  isFinal: boolean;
}

export type CaptionEvent =
  { type: 'partial'; partial: StreamPartial } | { type: 'final'; segment: FinalSegment };

function splitText(text: string, stablePrefix: string): CaptionText {
  return { stable: stablePrefix, provisional: text.slice(stablePrefix.length) };
}

export function getFullText({ stable, provisional }: CaptionText): string {
  return stable + provisional;
}

export function createFinalCaption(segment: FinalSegment): Caption {
  return {
    index: segment.index,
    source: { stable: segment.sourceText, provisional: '' },
    translation: { stable: segment.translatedText, provisional: '' },
    speakerLabel: segment.speakerLabel ?? null,
    valuesPreserved: segment.valuesPreserved ?? true,
    isFinal: true,
  };
}

function createPartialCaption(partial: StreamPartial): Caption {
  return {
    index: partial.index,
    source: splitText(partial.text, partial.stableText),
    translation: splitText(partial.translatedText, partial.stableTranslatedText),
    speakerLabel: null,
    valuesPreserved: true,
    isFinal: false,
  };
}

/**
 * Keeps `captions` ordered by index. A final caption never changes, and captions that the event
 * does not concern keep their identity, so that their rows do not re-render.
 */
export function reduceCaptions(captions: Caption[], event: CaptionEvent): Caption[] {
  const caption =
    event.type === 'final'
      ? createFinalCaption(event.segment)
      : createPartialCaption(event.partial);
  const rowIndex = captions.findLastIndex(({ index }) => index < caption.index) + 1;
  const existing = captions[rowIndex]?.index === caption.index ? captions[rowIndex] : undefined;
  if (existing?.isFinal) return captions;

  const updated = [...captions];
  const replacement = getFullText(caption.source) ? [caption] : [];
  updated.splice(rowIndex, existing ? 1 : 0, ...replacement);
  return updated;
}

function joinTexts(texts: CaptionText[]): CaptionText {
  const nonEmptyTexts = texts.filter(getFullText);
  const fullText = nonEmptyTexts.map(getFullText).join(' ');
  const provisionalIndex = nonEmptyTexts.findIndex(({ provisional }) => provisional);
  const stableTexts =
    provisionalIndex === -1 ? nonEmptyTexts : nonEmptyTexts.slice(0, provisionalIndex + 1);
  return splitText(fullText, stableTexts.map(({ stable }) => stable).join(' '));
}

/** Joins the captions of one spoken turn into a single source text and translation. */
export function joinCaptions(captions: Caption[]): Pick<Caption, 'source' | 'translation'> {
  return {
    source: joinTexts(captions.map(({ source }) => source)),
    translation: joinTexts(captions.map(({ translation }) => translation)),
  };
}
