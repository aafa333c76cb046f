/** Devices and sessions for tests of src/crypto. They need no storage or server. */
import * as nodeCryptoModule from 'node:crypto';

import { acceptHandshake, createHandshake } from '@/crypto/handshake';
import { computeFingerprint, generateIdentityKeys } from '@/crypto/identity';
import { createPrekeys } from '@/crypto/prekeys';
import { decryptMessage, encryptMessage } from '@/crypto/ratchet';
import { createNobleCrypto } from '@/platform/browser/createNobleCrypto';
import { createNodeApiCrypto } from '@/platform/shared/createNodeApiCrypto';

export const nodeCrypto = createNodeApiCrypto(nodeCryptoModule);
export const nobleCrypto = createNobleCrypto();

export const PROVIDERS = [
  ['Node API', nodeCrypto],
  ['noble', nobleCrypto],
];

export function matchErrorCode(code) {
  return expect.objectContaining({ name: 'AppError', code });
}

export function flipBit(bytes, byteIndex, bitIndex = 0) {
  const modified = Buffer.from(bytes);
  modified[byteIndex % modified.length] ^= 1 << bitIndex;
  return modified;
}

export function flipFrameBit(envelope, byteIndex, bitIndex) {
  const frame = Buffer.from(envelope.ct, 'base64');
  return { ...envelope, ct: flipBit(frame, byteIndex, bitIndex).toString('base64') };
}

export function createDevice(crypto = nodeCrypto) {
  const keys = generateIdentityKeys(crypto);
  return { crypto, keys, id: computeFingerprint(crypto, keys.signing.publicKey) };
}

export function createHeader(sender, recipient) {
  return { from: sender.id, to: recipient.id, id: nodeCryptoModule.randomUUID(), ts: 1 };
}

/** One side of a session. Like the services, it keeps a new state only after a call succeeds. */
export class SessionEndpoint {
  constructor(device, peer, session) {
    Object.assign(this, { device, peer, session });
  }

  encrypt(plaintext) {
    const header = createHeader(this.device, this.peer);
    const { session, ct } = encryptMessage(this.device.crypto, this.session, header, plaintext);
    this.session = session;
    return { ...header, ct };
  }

  decrypt(envelope) {
    const { session, plaintext } = decryptMessage(this.device.crypto, this.session, envelope);
    this.session = session;
    return plaintext;
  }

  clone() {
    return new SessionEndpoint(this.device, this.peer, JSON.parse(JSON.stringify(this.session)));
  }
}

/** Alice is the initiator of the handshake, and Bob the responder. */
export function establishSession(alice = createDevice(), bob = createDevice()) {
  const { bundle, secrets } = createPrekeys(bob.crypto, bob.keys);
  const header = createHeader(alice, bob);
  const created = createHandshake(alice.crypto, {
    keys: alice.keys,
    bundle,
    header,
    plaintext: '',
  });
  const envelope = { ...header, ct: created.ct };
  const accepted = acceptHandshake(bob.crypto, { keys: bob.keys, secrets, envelope });
  return {
    alice: new SessionEndpoint(alice, bob, created.session),
    bob: new SessionEndpoint(bob, alice, accepted.session),
  };
}
