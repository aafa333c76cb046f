/** Envelopes, and the binary frames and invite contents inside them. */
import fc from 'fast-check';

import { decryptWithEmbeddedNonce, encryptWithRandomNonce } from '@/crypto/aead';
import { ByteReader } from '@/crypto/ByteReader';
import { MAX_GAP_LENGTH, MAX_SKIPPED_KEY_COUNT } from '@/crypto/chain';
import { peekFrame } from '@/crypto/frame';
import { createHandshake } from '@/crypto/handshake';
import { getPublicIdentity } from '@/crypto/identity';
import { deriveInviteKeys } from '@/crypto/inviteToken';
import { signWithContext } from '@/crypto/keyPair';
import { addPadding, removePadding } from '@/crypto/padding';
import { encodeUnsignedBundle, readBundle } from '@/crypto/prekeys';
import { decryptMessage } from '@/crypto/ratchet';
import { createSessionOffer, verifySessionOffer } from '@/crypto/sessionOffer';
import { decodeBase64, decodeHex, encodeBase64 } from '@/models/encoding';
import { envelopeSchema } from '@/models/envelope';
import { MAX_LABEL_LENGTH } from '@/models/label';
import { parseJson } from '@/models/parsing';
import {
  acceptInviteHandshake,
  fetchInvite,
  prepareInvite,
} from '@/services/invites/inviteProtocol';

import {
  createDevice,
  createHeader,
  establishSession,
  nodeCrypto,
  PROVIDERS,
} from '../support/cryptoSessions';
import { assertOnlyErrorCodes } from '../support/properties';
import { mutateBase64, mutateBytes, mutateJson } from './mutations';
import { forgeRatchetHeader } from './worstCases';

const FRAME_ERROR_CODES = ['malformed_data', 'unsupported_version', 'decryption_failed'];
const PUBLIC_KEY_RUN_COUNT = 60;

const sender = createDevice();
const recipient = createDevice();
const header = createHeader(sender, recipient);

describe('a message', () => {
  const { alice, bob } = establishSession();
  const envelope = alice.encrypt('Hello');

  test('envelope gives a frame type or is refused', () =>
    assertOnlyErrorCodes(FRAME_ERROR_CODES, mutateJson(envelope), (json) => {
      const { type } = peekFrame(parseJson(envelopeSchema, json, 'envelope').ct);
      expect(['message', 'handshake', 'offer']).toContain(type);
    }));

  test.each(PROVIDERS)('frame gives its own plaintext or is refused, with %s', (_name, crypto) =>
    assertOnlyErrorCodes(FRAME_ERROR_CODES, mutateBase64(envelope.ct), (ct) =>
      expect(decryptMessage(crypto, bob.session, { ...envelope, ct }).plaintext).toBe('Hello'),
    ),
  );

  test('with forged counters costs a bounded number of HMACs', () => {
    const maxHmacCount = 2 * (MAX_GAP_LENGTH + MAX_SKIPPED_KEY_COUNT + 1);
    const counter = fc.constantFrom(0, MAX_GAP_LENGTH, MAX_GAP_LENGTH + 2, 2 ** 32 - 1);
    return assertOnlyErrorCodes(
      ['decryption_failed'],
      fc.tuple(counter, counter),
      ([previousChainLength, index]) => {
        let hmacCount = 0;
        function computeHmacSha256(key) {
          hmacCount += 1;
          if (hmacCount > maxHmacCount) throw new Error(`hmacCount exceeds ${maxHmacCount}`);
          return key;
        }
        decryptMessage(
          { ...nodeCrypto, computeHmacSha256 },
          bob.session,
          forgeRatchetHeader(envelope, previousChainLength, index),
        );
      },
      20,
    );
  });

  test('with invalid padding behind valid encryption gives a prefix or is refused', () =>
    assertOnlyErrorCodes(
      ['decryption_failed'],
      mutateBytes(addPadding(Buffer.from('Hello'))),
      (padded) => {
        const plaintext = removePadding(padded);
        expect(plaintext).toEqual(padded.subarray(0, padded.lastIndexOf(0x80)));
      },
    ));
});

test('a session offer gives its own bundle or is refused', () => {
  const offer = createSessionOffer(nodeCrypto, sender.keys, recipient.id);
  return assertOnlyErrorCodes(FRAME_ERROR_CODES, mutateBase64(offer.ct), (ct) => {
    const { id } = verifySessionOffer(nodeCrypto, getPublicIdentity(sender.keys), {
      ...header,
      ct,
    });
    expect(id).toBe(offer.secrets.bundleId);
  });
});

describe('an invite', () => {
  const inviter = { crypto: nodeCrypto, identity: recipient };
  const details = { kind: 'contact', label: 'Rose' };
  const { request, secrets } = prepareInvite(inviter, details);
  const token = decodeBase64(secrets.token);
  const { contentKey, inviteId, presharedKey } = deriveInviteKeys(nodeCrypto, token);
  const content = decryptWithEmbeddedNonce(
    nodeCrypto,
    contentKey,
    decodeBase64(request.encryptedBundle),
    decodeHex(inviteId),
  );
  const validBundle = readBundle(new ByteReader(content));

  function openInvite(encryptedBundle) {
    return fetchInvite(nodeCrypto, { getInvite: async () => ({ encryptedBundle }) }, token);
  }

  function createHandshakeFrame(plaintext, bundle = validBundle) {
    return createHandshake(nodeCrypto, {
      keys: sender.keys,
      bundle,
      presharedKey,
      header,
      plaintext,
    }).ct;
  }

  const readInviteeLabel = (ct) => acceptInviteHandshake(inviter, secrets, { ...header, ct }).label;

  test('that the server modified gives its own details or is refused', () =>
    assertOnlyErrorCodes(
      ['decryption_failed'],
      mutateBase64(request.encryptedBundle),
      async (encryptedBundle) => expect(await openInvite(encryptedBundle)).toMatchObject(details),
    ));

  test('with invalid content behind valid encryption gives a valid label or is refused', () => {
    const bundleBytes = content.subarray(0, -JSON.stringify(details).length);
    const invalidDetails = mutateJson(details).map((json) =>
      Buffer.concat([bundleBytes, Buffer.from(json)]),
    );
    return assertOnlyErrorCodes(
      ['malformed_data'],
      fc.oneof(mutateBytes(content), invalidDetails),
      async (bytes) => {
        const ciphertext = encryptWithRandomNonce(
          nodeCrypto,
          contentKey,
          bytes,
          decodeHex(inviteId),
        );
        const { label } = await openInvite(encodeBase64(ciphertext));
        expect([...label].length).toBeLessThanOrEqual(MAX_LABEL_LENGTH);
      },
    );
  });

  test.each(['oneTimePublicKey', 'kemPublicKey'])(
    'with an invalid %s behind a valid signature gives a handshake or is refused',
    (field) =>
      assertOnlyErrorCodes(
        ['decryption_failed'],
        mutateBytes(decodeBase64(validBundle[field])),
        (key) => {
          const bundle = { ...validBundle, [field]: encodeBase64(key) };
          const signature = signWithContext(
            nodeCrypto,
            recipient.keys.signing,
            'prekey-bundle',
            encodeUnsignedBundle(bundle),
          );
          const ct = createHandshakeFrame('', { ...bundle, signature: encodeBase64(signature) });
          expect(peekFrame(ct).type).toBe('handshake');
        },
        PUBLIC_KEY_RUN_COUNT,
      ),
  );

  test('handshake gives its own label or is refused', () =>
    assertOnlyErrorCodes(
      FRAME_ERROR_CODES,
      mutateBase64(createHandshakeFrame('{"label":"Sam"}')),
      (ct) => expect(readInviteeLabel(ct)).toBe('Sam'),
      PUBLIC_KEY_RUN_COUNT,
    ));

  test('handshake with invalid plaintext gives a valid label or is refused', () =>
    assertOnlyErrorCodes(
      ['malformed_data'],
      mutateJson({ label: 'Sam' }),
      (json) =>
        expect([...readInviteeLabel(createHandshakeFrame(json))].length).toBeLessThanOrEqual(
          MAX_LABEL_LENGTH,
        ),
      PUBLIC_KEY_RUN_COUNT,
    ));
});
