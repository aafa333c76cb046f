/** The four steps of an invite of any kind, without storage. See docs/protocol.md. */
import { concatBytes } from '@noble/hashes/utils.js';
import { z } from 'zod/v3';

import type { InviteGateway } from '@/backend/InviteGateway';
import { decryptWithEmbeddedNonce, encryptWithRandomNonce } from '@/crypto/aead';
import { ByteReader } from '@/crypto/ByteReader';
import { acceptHandshake, createHandshake } from '@/crypto/handshake';
import { computeFingerprint } from '@/crypto/identity';
import { deriveInviteKeys, type InviteKeys } from '@/crypto/inviteToken';
import {
  createPrekeys,
  encodeBundle,
  type PrekeyBundle,
  type PrekeySecrets,
  readBundle,
} from '@/crypto/prekeys';
import { generateKey } from '@/crypto/random';
import type { Session } from '@/crypto/ratchet';
import { decodeBase64, decodeHex, decodeUtf8, encodeBase64, encodeUtf8 } from '@/models/encoding';
import type { Envelope, EnvelopeHeader } from '@/models/envelope';
import type { LocalIdentity, PublicIdentity } from '@/models/identity';
import {
  type AcceptInviteRequest,
  type CreateInviteRequest,
  inviteKindSchema,
} from '@/models/inviteRequests';
import { labelSchema } from '@/models/label';
import { parseJson } from '@/models/parsing';
import type { CryptoProvider } from '@/platform/CryptoProvider';

/** An invalid label is read as a missing one, so that the user is asked for another. */
const peerLabelSchema = labelSchema.catch('');
const inviteDetailsSchema = z.object({ kind: inviteKindSchema, label: peerLabelSchema });
const handshakePlaintextSchema = z.object({ label: peerLabelSchema });

type InviteDetails = z.infer<typeof inviteDetailsSchema>;

interface LocalDevice {
  crypto: CryptoProvider;
  identity: LocalIdentity;
}

/** What the inviter keeps to show the link and to accept the handshake. */
export interface InviteSecrets {
  /** Base64. */
  token: string;
  prekeys: PrekeySecrets;
}

export interface ReceivedInvite extends InviteDetails {
  keys: InviteKeys;
  inviterId: string;
  bundle: PrekeyBundle;
  isAcceptedByCaller: boolean;
}

/** Step 1, on the inviter. `request` goes to `InviteGateway.createInvite`. */
export function prepareInvite(
  { crypto, identity }: LocalDevice,
  details: InviteDetails,
): { request: CreateInviteRequest; secrets: InviteSecrets } {
  const token = generateKey(crypto);
  const { inviteId, tokenHash, contentKey } = deriveInviteKeys(crypto, token);
  const { bundle, secrets: prekeys } = createPrekeys(crypto, identity.keys);
  const content = concatBytes(encodeBundle(bundle), encodeUtf8(JSON.stringify(details)));
  const encryptedBundle = encodeBase64(
    encryptWithRandomNonce(crypto, contentKey, content, decodeHex(inviteId)),
  );
  return {
    request: { inviteId, kind: details.kind, tokenHash, encryptedBundle },
    secrets: { token: encodeBase64(token), prekeys },
  };
}

/** Step 2, on the invitee. It changes nothing on the server. */
export async function fetchInvite(
  crypto: CryptoProvider,
  gateway: InviteGateway,
  token: Uint8Array,
): Promise<ReceivedInvite> {
  const keys = deriveInviteKeys(crypto, token);
  const { inviteId, acceptanceToken, contentKey } = keys;
  const response = await gateway.getInvite({ inviteId, acceptanceToken });
  const encryptedContent = decodeBase64(response.encryptedBundle);
  const reader = new ByteReader(
    decryptWithEmbeddedNonce(crypto, contentKey, encryptedContent, decodeHex(inviteId)),
  );
  const bundle = readBundle(reader);
  return {
    ...parseJson(inviteDetailsSchema, decodeUtf8(reader.readRemainingBytes()), 'invite details'),
    keys,
    // `response.inviterId` is not authenticated; the content is.
    inviterId: computeFingerprint(crypto, bundle.identity.signingPublicKey),
    bundle,
    isAcceptedByCaller: response.isAcceptedByCaller,
  };
}

/** Step 3, on the invitee, whose own `label` it sends. `request` goes to `acceptInvite`. */
export function createInviteHandshake(
  { crypto, identity }: LocalDevice,
  invite: ReceivedInvite,
  header: EnvelopeHeader,
  label: string,
): { request: AcceptInviteRequest; session: Session } {
  const { inviteId, acceptanceToken, presharedKey } = invite.keys;
  const { session, ct } = createHandshake(crypto, {
    keys: identity.keys,
    bundle: invite.bundle,
    presharedKey,
    header,
    plaintext: JSON.stringify({ label }),
  });
  return { request: { inviteId, acceptanceToken, handshake: { ...header, ct } }, session };
}

/** Step 4, on the inviter. Returns the invitee's identity and label. */
export function acceptInviteHandshake(
  { crypto, identity }: LocalDevice,
  secrets: InviteSecrets,
  envelope: Envelope,
): { session: Session; peerIdentity: PublicIdentity; label: string } {
  const { session, peerIdentity, plaintext } = acceptHandshake(crypto, {
    keys: identity.keys,
    secrets: secrets.prekeys,
    presharedKey: deriveInviteKeys(crypto, decodeBase64(secrets.token)).presharedKey,
    envelope,
  });
  const { label } = parseJson(handshakePlaintextSchema, plaintext, 'invite handshake');
  return { session, peerIdentity, label };
}
