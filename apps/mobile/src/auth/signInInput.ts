import { z } from 'zod';

export const CODE_LENGTH = 6;

/** Returns the clean form of `input`, or null when it is not an email address. */
export function parseEmail(input: string): string | null {
  const email = input.trim().toLowerCase();
  return z.email({ pattern: z.regexes.unicodeEmail }).safeParse(email).data ?? null;
}

/** Keeps the digits, so that a pasted `123 456` is accepted. */
export function normalizeCode(input: string): string {
  return input.replace(/\D/g, '').slice(0, CODE_LENGTH);
}
