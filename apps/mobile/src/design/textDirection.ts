import { Platform, type TextStyle } from 'react-native';

const RIGHT_TO_LEFT_TAG = /^(ar|ckb|dv|fa|he|ks|ps|sd|ug|ur|yi)(-|$)|-(Arab|Hebr)(-|$)/;
const RIGHT_TO_LEFT_LETTER = /[\u0590-\u08ff\ufb1d-\ufdff\ufe70-\ufefc]/;
const LETTER = /\p{L}/u;

/** `language` can be wrong: a message carries its sender's language, whatever they typed. */
function isRightToLeft(language: string, text: string): boolean {
  const firstLetter = LETTER.exec(text)?.[0];
  if (RIGHT_TO_LEFT_TAG.test(language)) {
    return firstLetter === undefined || RIGHT_TO_LEFT_LETTER.test(text);
  }
  return RIGHT_TO_LEFT_LETTER.test(firstLetter ?? '');
}

/** Returns the base direction and alignment for `text` in `language`, a BCP 47 tag. */
export function getDirectionStyle(language: string | undefined, text = ''): TextStyle | undefined {
  if (language === undefined || !isRightToLeft(language, text)) {
    return undefined;
  }
  return { writingDirection: 'rtl', textAlign: 'right' };
}

/**
 * Android ignores `writingDirection` and takes the direction of the first letter, which can be a
 * Latin drug name. A leading right-to-left mark decides it there.
 */
export function getDirectionMark(language: string | undefined, text = ''): string | null {
  return Platform.OS === 'android' && getDirectionStyle(language, text) ? '\u200f' : null;
}

/** Like `getDirectionStyle`, for text in an unknown language. Its first letter decides. */
export function detectDirectionStyle(text: string): TextStyle | undefined {
  return getDirectionStyle('und', text);
}
