import { MAX_GAP_LENGTH, MAX_SKIPPED_KEY_COUNT } from '@/crypto/chain';
import { consumeSendingKey } from '@/crypto/session';
import { decodeBase64 } from '@/models/encoding';

import {
  createDevice,
  establishSession,
  matchErrorCode,
  nobleCrypto,
  nodeCrypto,
} from '../support/cryptoSessions';

const DECRYPTION_FAILED = matchErrorCode('decryption_failed');
/** The version, type, session id, ratchet header and tag. */
const FRAME_OVERHEAD_BYTE_COUNT = 74;

let alice;
let bob;

beforeEach(() => {
  ({ alice, bob } = establishSession());
});

function dropMessages(sender, messageCount) {
  for (let index = 0; index < messageCount; index += 1) {
    sender.session = consumeSendingKey(nodeCrypto, sender.session).session;
  }
}

test('both sides can send immediately after the handshake', () => {
  const [fromAlice, fromBob] = [alice.encrypt('from Alice'), bob.encrypt('from Bob')];

  expect(bob.decrypt(fromAlice)).toBe('from Alice');
  expect(alice.decrypt(fromBob)).toBe('from Bob');
});

test.each([
  ['Node API', 'noble', nodeCrypto, nobleCrypto],
  ['noble', 'Node API', nobleCrypto, nodeCrypto],
])('a %s initiator interoperates with a %s responder', (_initiator, _responder, ...providers) => {
  ({ alice, bob } = establishSession(...providers.map(createDevice)));

  expect(alice.decrypt(bob.encrypt('request'))).toBe('request');
  expect(bob.decrypt(alice.encrypt('response'))).toBe('response');
});

test.each(['', 'Grüße, 奶奶 👵🏽', 'trailing \u0080\0\0'])(
  'the plaintext %j is preserved',
  (text) => {
    expect(bob.decrypt(alice.encrypt(text))).toBe(text);
  },
);

test.each([
  [0, 160],
  [159, 160],
  [160, 320],
])('%d bytes are padded to %d', (byteCount, paddedByteCount) => {
  const { ct } = alice.encrypt('x'.repeat(byteCount));

  expect(decodeBase64(ct)).toHaveLength(paddedByteCount + FRAME_OVERHEAD_BYTE_COUNT);
});

test.each([
  ['from', 'f'.repeat(64)],
  ['to', 'f'.repeat(64)],
  ['id', '00000000-0000-4000-8000-000000000000'],
  ['ts', 2],
])("the envelope's `%s` is authenticated", (field, value) => {
  const envelope = { ...alice.encrypt('text'), [field]: value };

  expect(() => bob.decrypt(envelope)).toThrow(DECRYPTION_FAILED);
});

test('a message of another session between the same devices is rejected', () => {
  const envelope = establishSession(alice.device, bob.device).alice.encrypt('text');

  expect(() => bob.decrypt(envelope)).toThrow(DECRYPTION_FAILED);
});

test('encryption and decryption do not mutate the session', () => {
  const { session } = bob;
  const expected = bob.clone().session;
  dropMessages(alice, 1);

  bob.encrypt('text');
  bob.session = session;
  bob.decrypt(alice.encrypt('text'));

  expect(session).toEqual(expected);
});

test('a copy of the state cannot decrypt messages sent after the next round trip', () => {
  const copy = bob.clone();

  alice.decrypt(bob.encrypt('request'));
  const envelope = alice.encrypt('response');

  expect(() => copy.decrypt(envelope)).toThrow(DECRYPTION_FAILED);
});

describe('gaps', () => {
  test('a message decrypts after the longest allowed gap', () => {
    dropMessages(alice, MAX_GAP_LENGTH);

    expect(bob.decrypt(alice.encrypt('text'))).toBe('text');
  });

  test('a longer gap is rejected', () => {
    alice.session.sendingChain.index += MAX_GAP_LENGTH + 1;

    expect(() => bob.decrypt(alice.encrypt('text'))).toThrow('is outside the range');
  });

  test('thousands of messages can be lost on both sides of a ratchet step', () => {
    dropMessages(alice, 3_000);
    alice.decrypt(bob.encrypt('ratchet step'));
    dropMessages(alice, 3_000);

    expect(bob.decrypt(alice.encrypt('text'))).toBe('text');
    expect(bob.session.skippedKeys).toHaveLength(MAX_SKIPPED_KEY_COUNT);
  });

  test('the oldest skipped key is evicted first', () => {
    const [oldest, secondOldest] = [alice.encrypt('oldest'), alice.encrypt('second oldest')];
    dropMessages(alice, MAX_SKIPPED_KEY_COUNT - 1);

    bob.decrypt(alice.encrypt('newest'));

    expect(() => bob.decrypt(oldest)).toThrow(DECRYPTION_FAILED);
    expect(bob.decrypt(secondOldest)).toBe('second oldest');
  });

  test('a delayed message decrypts after many ratchet steps', () => {
    const delayed = alice.encrypt('delayed');
    for (let roundTrip = 0; roundTrip < 20; roundTrip += 1) {
      alice.decrypt(bob.encrypt('request'));
      bob.decrypt(alice.encrypt('response'));
    }

    expect(bob.decrypt(delayed)).toBe('delayed');
  });
});
