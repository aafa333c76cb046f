import { peekFrame } from '@/crypto/frame';
import { acceptHandshake, createHandshake } from '@/crypto/handshake';
import { getPublicIdentity } from '@/crypto/identity';
import { createPrekeys } from '@/crypto/prekeys';
import { generateKey } from '@/crypto/random';

import {
  createDevice,
  createHeader,
  flipFrameBit,
  matchErrorCode,
  nodeCrypto,
} from '../support/cryptoSessions';

const DECRYPTION_FAILED = matchErrorCode('decryption_failed');

const [alice, bob, carol] = [createDevice(), createDevice(), createDevice()];
const { bundle, secrets } = createPrekeys(nodeCrypto, bob.keys);
const carolPrekeys = createPrekeys(nodeCrypto, carol.keys);
const presharedKey = generateKey(nodeCrypto);
const header = createHeader(alice, bob);

function createEnvelope(overrides) {
  const parameters = { keys: alice.keys, bundle, presharedKey, header, plaintext: 'first' };
  return { ...header, ct: createHandshake(nodeCrypto, { ...parameters, ...overrides }).ct };
}

function acceptEnvelope(envelope, overrides) {
  const parameters = { keys: bob.keys, secrets, presharedKey, envelope };
  return acceptHandshake(nodeCrypto, { ...parameters, ...overrides });
}

describe('the initiator', () => {
  test('rejects a bundle of someone other than the recipient', () => {
    expect(() => createEnvelope({ bundle: carolPrekeys.bundle })).toThrow(DECRYPTION_FAILED);
  });

  test.each(['id', 'oneTimePublicKey', 'kemPublicKey'])('rejects a substituted %s', (field) => {
    const modifiedBundle = { ...bundle, [field]: carolPrekeys.bundle[field] };

    expect(() => createEnvelope({ bundle: modifiedBundle })).toThrow(DECRYPTION_FAILED);
  });
});

describe('the responder', () => {
  const envelope = createEnvelope();

  test("learns the first message and the initiator's identity", () => {
    expect(acceptEnvelope(envelope)).toMatchObject({
      plaintext: 'first',
      peerIdentity: getPublicIdentity(alice.keys),
    });
  });

  test('can read the session and bundle ids before decrypting', () => {
    expect(peekFrame(envelope.ct)).toEqual({
      type: 'handshake',
      sessionId: acceptEnvelope(envelope).session.id,
      bundleId: secrets.bundleId,
    });
  });

  test('rejects an initiator without the pre-shared key', () => {
    const withoutKey = createEnvelope({ presharedKey: undefined });

    expect(() => acceptEnvelope(withoutKey)).toThrow(DECRYPTION_FAILED);
  });

  test('rejects an initiator whose signing key does not hash to `from`', () => {
    const fromCarol = createEnvelope({ keys: carol.keys });

    expect(() => acceptEnvelope(fromCarol)).toThrow(DECRYPTION_FAILED);
  });

  test("rejects an initiator who presents another device's signing key", () => {
    const signing = { ...carol.keys.signing, publicKey: alice.keys.signing.publicKey };
    const signMessage = () => new Uint8Array(64);
    const parameters = { keys: { ...carol.keys, signing }, bundle, presharedKey, header };
    const { ct } = createHandshake(
      { ...nodeCrypto, signMessage },
      { ...parameters, plaintext: '' },
    );

    expect(() => acceptEnvelope({ ...header, ct })).toThrow('Handshake signature is invalid');
  });

  test('rejects a handshake for different prekeys', () => {
    const overrides = { secrets: createPrekeys(nodeCrypto, bob.keys).secrets };

    expect(() => acceptEnvelope(envelope, overrides)).toThrow(DECRYPTION_FAILED);
  });

  test.each([
    ['session id', 2],
    ['bundle id', 18],
    ['signing key', 34],
    ['agreement key', 66],
    ['ephemeral key', 98],
    ['KEM ciphertext', 130],
    ['signature', 1218],
    ['first message', 1400],
  ])('rejects a modified %s', (_field, byteIndex) => {
    expect(() => acceptEnvelope(flipFrameBit(envelope, byteIndex))).toThrow(DECRYPTION_FAILED);
  });
});
