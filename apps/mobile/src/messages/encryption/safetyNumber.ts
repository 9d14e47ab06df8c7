import { bytesToNumberBE } from '@noble/curves/utils.js';
import { sha256 } from '@noble/hashes/sha2.js';

import { encodeFields } from './primitives';

const GROUPS_PER_MEMBER = 6;
const BYTES_PER_GROUP = 5;
const DIGITS_PER_GROUP = 5;

interface MemberIdentity {
  userId: string;
  identityKeys: readonly string[];
}

function computeFingerprint({ userId, identityKeys }: MemberIdentity): string[] {
  const digest = sha256(
    encodeFields(['tolka/safety-number/1', userId, ...[...identityKeys].sort()])
  );
  return Array.from({ length: GROUPS_PER_MEMBER }, (_, index) => {
    const bytes = digest.subarray(index * BYTES_PER_GROUP, (index + 1) * BYTES_PER_GROUP);
    return String(bytesToNumberBE(bytes)).padStart(DIGITS_PER_GROUP, '0').slice(-DIGITS_PER_GROUP);
  });
}

/** Returns twelve groups of five digits that cover every device of both members. */
export function computeSafetyNumber(members: readonly MemberIdentity[]): string[] {
  return [...members]
    .sort((first, second) => (first.userId < second.userId ? -1 : 1))
    .flatMap(computeFingerprint);
}
