import { zTranslationRequest } from '../protocol/zod.gen';

export const MAX_TEXT_LENGTH = zTranslationRequest.shape.text.maxLength ?? Infinity;

const CHARACTERS_PER_TOKEN = 100;

/** Counts code points, as the server does, so an emoji is one character. */
export function countCharacters(text: string): number {
  return Array.from(text).length;
}

export function estimateTextCost(text: string): number {
  return Math.ceil(countCharacters(text) / CHARACTERS_PER_TOKEN);
}
