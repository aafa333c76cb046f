/** The secret in an invite link, and the values derived from it. It never reaches a server. */
import { equalBytes } from '@noble/ciphers/utils.js';
import { concatBytes } from '@noble/hashes/utils.js';
import { base32crockford } from '@scure/base';

import { encodeBase64, encodeHex } from '@/models/encoding';
import type { CryptoProvider } from '@/platform/CryptoProvider';

import { deriveKey } from './keyDerivation';
import { ID_BYTE_COUNT, KEY_BYTE_COUNT } from './sizes';

export interface InviteKeys {
  /** 32 hex characters. */
  inviteId: string;
  /** Base64. It proves possession of the link to the server. */
  acceptanceToken: string;
  /** The hex SHA-256 of the acceptance token, which the server stores. */
  tokenHash: string;
  /** Encrypts the invite's content. */
  contentKey: Uint8Array;
  /** Binds the handshake to the link. */
  presharedKey: Uint8Array;
}

const CHECKSUM_BYTE_COUNT = 3;
/** 35 bytes are 56 Crockford characters. Decoding reads I and L as 1, and O as 0. */
const ENCODED_TOKEN_PATTERN = /^[0-9A-TV-Z]{56}/i;

function computeChecksum(crypto: CryptoProvider, token: Uint8Array): Uint8Array {
  return deriveKey(crypto, token, 'invite-checksum', { byteCount: CHECKSUM_BYTE_COUNT });
}

export function encodeInviteToken(crypto: CryptoProvider, token: Uint8Array): string {
  return base32crockford.encode(concatBytes(token, computeChecksum(crypto, token)));
}

/** Decodes the token at the start of `text`. Returns null if it is truncated or mistyped. */
export function decodeInviteToken(crypto: CryptoProvider, text: string): Uint8Array | null {
  const match = ENCODED_TOKEN_PATTERN.exec(text);
  if (!match) {
    return null;
  }
  const bytes = base32crockford.decode(match[0]);
  const token = bytes.subarray(0, KEY_BYTE_COUNT);
  return equalBytes(bytes.subarray(KEY_BYTE_COUNT), computeChecksum(crypto, token)) ? token : null;
}

export function deriveInviteKeys(crypto: CryptoProvider, token: Uint8Array): InviteKeys {
  const acceptanceToken = deriveKey(crypto, token, 'invite-acceptance');
  return {
    inviteId: encodeHex(deriveKey(crypto, token, 'invite-id', { byteCount: ID_BYTE_COUNT })),
    acceptanceToken: encodeBase64(acceptanceToken),
    tokenHash: encodeHex(crypto.hashSha256(acceptanceToken)),
    contentKey: deriveKey(crypto, token, 'invite-content'),
    presharedKey: deriveKey(crypto, token, 'invite-preshared-key'),
  };
}
