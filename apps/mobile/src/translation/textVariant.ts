import type { TextVariant } from '../design';

/** Selects smaller type for longer text, so that a paragraph stays readable. */
export function getTextVariant(text: string): TextVariant {
  if (text.length <= 40) {
    return 'translationLarge';
  }
  return text.length <= 160 ? 'translation' : 'body';
}
