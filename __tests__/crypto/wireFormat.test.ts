/**
 * Decodes a handshake with the formulas and offsets of docs/protocol.md and none of src/crypto.
 * A failure means that this version can no longer talk to installed ones.
 */
import { ml_kem768 } from '@noble/post-quantum/ml-kem.js';

import { createHandshake } from '@/crypto/handshake';
import { deriveInviteKeys } from '@/crypto/inviteToken';
import { createPrekeys } from '@/crypto/prekeys';
import { decodeBase64, decodeHex, encodeBase64, encodeHex, encodeUtf8 } from '@/models/encoding';

import { createDevice, createHeader, nobleCrypto, nodeCrypto } from '../support/cryptoSessions';

const [alice, bob] = [createDevice(), createDevice()];
const token = nodeCrypto.generateRandomBytes(32);
const inviteKeys = deriveInviteKeys(nodeCrypto, token);
const { bundle, secrets } = createPrekeys(nodeCrypto, bob.keys);
const header = createHeader(alice, bob);
const { ct } = createHandshake(nodeCrypto, {
  keys: alice.keys,
  bundle,
  presharedKey: inviteKeys.presharedKey,
  header,
  plaintext: 'first',
});

const [handshakePrefix, handshakeHeader, signature, messageFrame] = splitFields(
  decodeBase64(ct),
  [2, 1216, 64, 234],
);
const [sessionId, , aliceIdentity, ephemeralKey, kemCiphertext] = splitFields(
  handshakeHeader,
  [16, 16, 64, 32, 1088],
);
const [messagePrefix, , ratchetHeader, ciphertext] = splitFields(messageFrame, [2, 16, 40, 176]);
const bobIdentity = Buffer.concat(
  [bob.keys.signing.publicKey, bob.keys.agreement.publicKey].map(decodeBase64),
);
const transcript = Buffer.concat([
  handshakeHeader,
  decodeHex(bundle.id),
  bobIdentity,
  decodeBase64(bundle.oneTimePublicKey),
  decodeBase64(bundle.kemPublicKey),
]);

function splitFields(bytes, byteCounts) {
  let offset = 0;
  return byteCounts.map((byteCount) => {
    offset += byteCount;
    return bytes.subarray(offset - byteCount, offset);
  });
}

function deriveBytes(purpose, key, byteCount, salt = new Uint8Array(32)) {
  return nobleCrypto.deriveHkdfSha256(key, salt, encodeUtf8(`porchlight/v1/${purpose}`), byteCount);
}

function computeDiffieHellman({ privateKey }, peerPublicKey) {
  return nobleCrypto.computeSharedSecret({ privateKey: decodeBase64(privateKey) }, peerPublicKey);
}

function deriveRootKey() {
  const material = Buffer.concat([
    Buffer.alloc(32, 0xff),
    computeDiffieHellman(secrets.oneTimeKeyPair, aliceIdentity.subarray(32)),
    computeDiffieHellman(bob.keys.agreement, ephemeralKey),
    computeDiffieHellman(secrets.oneTimeKeyPair, ephemeralKey),
    ml_kem768.decapsulate(kemCiphertext, ml_kem768.keygen(decodeBase64(secrets.kemSeed)).secretKey),
    deriveBytes('invite-preshared-key', token, 32),
  ]);
  return deriveBytes('handshake-root', material, 32, nobleCrypto.hashSha256(transcript));
}

test('an invite token gives the documented id and keys', () => {
  expect(inviteKeys).toMatchObject({
    inviteId: encodeHex(deriveBytes('invite-id', token, 16)),
    acceptanceToken: encodeBase64(deriveBytes('invite-acceptance', token, 32)),
    contentKey: deriveBytes('invite-content', token, 32),
  });
});

test('frames start with the documented version and type', () => {
  expect([handshakePrefix, messagePrefix].map(encodeHex)).toEqual(['0102', '0101']);
});

test('the handshake signature covers the documented transcript', () => {
  const message = Buffer.concat([encodeUtf8('porchlight/v1/handshake-transcript\0'), transcript]);

  expect(nobleCrypto.verifySignature(aliceIdentity.subarray(0, 32), message, signature)).toBe(true);
});

test('the first message decrypts with the documented key schedule', () => {
  const sharedSecret = computeDiffieHellman(secrets.oneTimeKeyPair, ratchetHeader.subarray(0, 32));
  const chainKey = deriveBytes('ratchet-root', sharedSecret, 64, deriveRootKey()).subarray(32);
  const messageKey = nobleCrypto.computeHmacSha256(chainKey, Uint8Array.of(1));
  const [key, nonce] = splitFields(deriveBytes('ratchet-message', messageKey, 44), [32, 12]);
  const envelopeFields = encodeUtf8(JSON.stringify([alice.id, bob.id, header.id, header.ts]));
  const associatedData = Buffer.concat([
    aliceIdentity,
    bobIdentity,
    sessionId,
    ratchetHeader,
    envelopeFields,
  ]);

  const plaintext = nobleCrypto.decryptAesGcm({ key, nonce, associatedData }, ciphertext);

  expect(encodeHex(plaintext)).toBe(`${encodeHex(encodeUtf8('first'))}80`.padEnd(320, '0'));
});
