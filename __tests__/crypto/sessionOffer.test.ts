import { peekFrame } from '@/crypto/frame';
import { acceptHandshake, createHandshake } from '@/crypto/handshake';
import { getPublicIdentity } from '@/crypto/identity';
import { createSessionOffer, verifySessionOffer } from '@/crypto/sessionOffer';

import {
  createDevice,
  createHeader,
  flipFrameBit,
  matchErrorCode,
  nodeCrypto,
} from '../support/cryptoSessions';

const [alice, bob, carol] = [createDevice(), createDevice(), createDevice()];
const { secrets, ct } = createSessionOffer(nodeCrypto, alice.keys, bob.id);
const offer = { ...createHeader(alice, bob), ct };

function verifyOfferFromAlice(envelope) {
  return verifySessionOffer(nodeCrypto, getPublicIdentity(alice.keys), envelope);
}

test('an offer has its own frame type', () => {
  expect(peekFrame(ct)).toEqual({ type: 'offer' });
});

test('the sender of an offer accepts the handshake that answers it', () => {
  const header = createHeader(bob, alice);
  const bundle = verifyOfferFromAlice(offer);
  const answer = createHandshake(nodeCrypto, { keys: bob.keys, bundle, header, plaintext: 'text' });
  const envelope = { ...header, ct: answer.ct };

  const { plaintext } = acceptHandshake(nodeCrypto, { keys: alice.keys, secrets, envelope });

  expect(plaintext).toBe('text');
});

test('an offer keeps its id in a new envelope', () => {
  expect(verifyOfferFromAlice({ ...createHeader(alice, bob), ts: 2, ct }).id).toBe(
    secrets.bundleId,
  );
});

test.each([
  ['was redirected to another recipient', { ...offer, to: carol.id }],
  [
    'another device signed',
    { ...offer, ct: createSessionOffer(nodeCrypto, carol.keys, bob.id).ct },
  ],
  ['has a modified prekey', flipFrameBit(offer, 90)],
])('an offer that %s is rejected', (_description, envelope) => {
  expect(() => verifyOfferFromAlice(envelope)).toThrow(matchErrorCode('decryption_failed'));
});
