import { sha256 } from '@noble/hashes/sha2.js';
import { randomBytes, utf8ToBytes } from '@noble/hashes/utils.js';
import { base64urlnopad } from '@scure/base';

const VERIFIER_BYTE_COUNT = 32;

export function createCodeVerifier(): string {
  return base64urlnopad.encode(randomBytes(VERIFIER_BYTE_COUNT));
}

/** The S256 method of RFC 7636. */
export function computeCodeChallenge(codeVerifier: string): string {
  return base64urlnopad.encode(sha256(utf8ToBytes(codeVerifier)));
}
