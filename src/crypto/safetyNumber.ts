/** Signal's numeric fingerprint: 60 digits that are equal on both contacts' phones. */
import { concatBytes } from '@noble/hashes/utils.js';

import { decodeBase64, encodeUtf8 } from '@/models/encoding';
import type { CryptoProvider } from '@/platform/CryptoProvider';

import { ByteReader } from './ByteReader';

const VERSION_PREFIX = Uint8Array.of(0x00, 0x00);
const KEY_TYPE_PREFIX = Uint8Array.of(0x05);
const ITERATION_COUNT = 5_200;
const ITERATIONS_PER_STEP = 400;
const GROUP_COUNT = 6;
const GROUP_BYTE_COUNT = 5;
const GROUP_DIGIT_COUNT = 5;

/** Computes one party's 30 digits. It yields between steps, for the caller to let the UI run. */
export function* iterateSafetyNumberHalf(
  crypto: CryptoProvider,
  signingPublicKey: string,
  identifier: string,
): Generator<void, string> {
  const key = concatBytes(KEY_TYPE_PREFIX, decodeBase64(signingPublicKey));
  let digest = crypto.hashSha512(concatBytes(VERSION_PREFIX, key, encodeUtf8(identifier), key));
  // Allocating `digest || key` anew for every iteration would cost more than hashing it.
  const hashInput = concatBytes(digest, key);
  for (let iteration = 2; iteration <= ITERATION_COUNT; iteration += 1) {
    digest = crypto.hashSha512(hashInput);
    hashInput.set(digest);
    if (iteration % ITERATIONS_PER_STEP === 0) {
      yield;
    }
  }
  const reader = new ByteReader(digest);
  const groups = Array.from({ length: GROUP_COUNT }, () => {
    const group = reader.readInteger(GROUP_BYTE_COUNT) % 10 ** GROUP_DIGIT_COUNT;
    return String(group).padStart(GROUP_DIGIT_COUNT, '0');
  });
  return groups.join('');
}

/** Returns the same safety number for either order of `halves`. */
export function joinSafetyNumberHalves(halves: [string, string]): string {
  return [...halves].sort().join('');
}
