import type { TextStyle } from 'react-native';

const RIGHT_TO_LEFT_TAG = /^(ar|ckb|dv|fa|he|ks|ps|sd|ug|ur|yi)(-|$)|-(Arab|Hebr)(-|$)/;

/** Returns the base direction and alignment for text in `language`, a BCP 47 tag. */
export function getDirectionStyle(language: string | undefined): TextStyle | undefined {
  if (language === undefined || !RIGHT_TO_LEFT_TAG.test(language)) {
    return undefined;
  }
  return { writingDirection: 'rtl', textAlign: 'right' };
}
