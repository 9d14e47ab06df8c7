const OPTIONAL_MARKS = /[\u0300-\u036f]|[\u0591-\u05bd]|\u05c1|\u05c2|\u0640|[\u064b-\u065f]/g;

/** Removes case, accents and width differences, for matching what a user types. */
export function foldText(text: string): string {
  return text.normalize('NFKD').toLowerCase().replace(OPTIONAL_MARKS, '');
}
