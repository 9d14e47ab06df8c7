export const MAX_TEXT_LENGTH = 5000;

const CHARACTERS_PER_TOKEN = 100;

/** Counts code points, as the server does, so an emoji is one character. */
export function countCharacters(text: string): number {
  return Array.from(text).length;
}

export function estimateTextCost(text: string): number {
  return Math.ceil(countCharacters(text) / CHARACTERS_PER_TOKEN);
}
