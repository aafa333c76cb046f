import * as nodeCrypto from 'node:crypto';

import { ed25519, x25519 } from '@noble/curves/ed25519.js';

import { encodeBase64, encodeUtf8 } from '@/models/encoding';
import type { CryptoProvider } from '@/platform/CryptoProvider';
import { createNodeApiCrypto } from '@/platform/shared/createNodeApiCrypto';

import type { SeededRandom } from './SeededRandom';

const crypto = createNodeApiCrypto(nodeCrypto);
const agreementKeyPairs = new Map();
const sha512Digests = new Map();

function getOrCompute(cache: Map<string, unknown>, key: string, computeValue: () => unknown) {
  if (!cache.has(key)) cache.set(key, computeValue());
  return cache.get(key);
}

function createKeyPair(curve, privateKey: Uint8Array) {
  return { privateKey, publicKey: curve.getPublicKey(privateKey) };
}

/**
 * Runs with the same `keySequenceName` get the same sequence of X25519 key pairs, because computing
 * them would take much of a run. For the same reason, safety numbers' hashes are cached.
 */
export function createSeededCrypto(random: SeededRandom, keySequenceName: string): CryptoProvider {
  const sharedSecrets = new Map();
  let keyPairCount = 0;
  return {
    ...crypto,
    generateRandomBytes: (byteCount) => random.generateBytes(byteCount),
    generateSigningKeyPair: () => createKeyPair(ed25519, random.generateBytes(32)),
    generateAgreementKeyPair() {
      const name = `${keySequenceName}/${keyPairCount++}`;
      return getOrCompute(agreementKeyPairs, name, () =>
        createKeyPair(x25519, crypto.hashSha256(encodeUtf8(name))),
      );
    },
    computeSharedSecret(keyPair, peerPublicKey) {
      const publicKeys = [keyPair.publicKey, peerPublicKey].map(encodeBase64).sort().join();
      return getOrCompute(sharedSecrets, publicKeys, () =>
        crypto.computeSharedSecret(keyPair, peerPublicKey),
      );
    },
    hashSha512: (data) =>
      getOrCompute(sha512Digests, encodeBase64(data), () => crypto.hashSha512(data)),
  };
}
