import { ed25519 } from '@noble/curves/ed25519.js';
import { concatBytes, utf8ToBytes } from '@noble/hashes/utils.js';
import {
  AEAD_ChaCha20Poly1305,
  KDF_HKDF_SHA256,
  KEM_DHKEM_X25519_HKDF_SHA256,
} from '@panva/hpke-noble';
import { base64urlnopad } from '@scure/base';
import { CipherSuite } from 'hpke';

/** The factories come from the noble package because those in `hpke` need `crypto.subtle`. */
export const cipherSuite = new CipherSuite(
  KEM_DHKEM_X25519_HKDF_SHA256,
  KDF_HKDF_SHA256,
  AEAD_ChaCha20Poly1305
);

export const { encode: encodeBase64, decode: decodeBase64 } = base64urlnopad;

/** Prefixes `bytes` with their length as a big-endian 32-bit integer. */
function addLengthPrefix(bytes: Uint8Array): Uint8Array {
  const prefix = new Uint8Array(4);
  new DataView(prefix.buffer).setUint32(0, bytes.length);
  return concatBytes(prefix, bytes);
}

/** Length prefixes make the encoding injective: no two field lists share an encoding. */
export function encodeFields(fields: readonly string[]): Uint8Array {
  return concatBytes(...fields.map(field => addLengthPrefix(utf8ToBytes(field))));
}

export function signFields(fields: readonly string[], identitySecret: string): string {
  return encodeBase64(ed25519.sign(encodeFields(fields), decodeBase64(identitySecret)));
}

export function verifyFields(
  fields: readonly string[],
  signature: string,
  identityKey: string
): boolean {
  try {
    return ed25519.verify(
      decodeBase64(signature),
      encodeFields(fields),
      decodeBase64(identityKey),
      { zip215: false }
    );
  } catch {
    // Malformed base64 and wrong lengths throw instead of returning false.
    return false;
  }
}
