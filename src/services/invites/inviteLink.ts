/** Formats invite links, and finds one in whatever a person pastes, scans or taps. */
import { decodeInviteToken, encodeInviteToken } from '@/crypto/inviteToken';
import { AppError } from '@/models/AppError';
import type { CryptoProvider } from '@/platform/CryptoProvider';

const MAX_INVITE_TEXT_LENGTH = 20_000;
/**
 * Matches a link from its `/invite` path to the start of its token, or to its end if the fragment
 * is missing. Other apps insert a query, and their redirect pages percent-encode the link.
 */
const LINK_PREFIX_PATTERN = /(?:\/|%2F)invite\/?(?:\?[^\s#]*)?(?:#|%23|(?![\w/-]))/gi;
/** Line wrapping inserts whitespace, hyphens and zero-width characters into a token. */
const SEPARATOR_PATTERN = /[\s\u00ad\u200b-\u200f\u2060-]/g;
/** Long enough for a token with a separator after every character. */
const MAX_FRAGMENT_LENGTH = 128;

export function formatInviteLink(
  crypto: CryptoProvider,
  token: Uint8Array,
  webHost: string | undefined,
): string {
  const baseUrl = webHost ? `https://${webHost}/invite` : 'porchlight://invite';
  return `${baseUrl}#${encodeInviteToken(crypto, token)}`;
}

/** Also true for a truncated link. */
export function containsInviteLink(text: string): boolean {
  return text.search(LINK_PREFIX_PATTERN) !== -1;
}

/**
 * Returns the token of the first complete link in `text`, which may also be a bare token. Throws
 * `invite_incomplete` if every link is truncated or mistyped, otherwise `invite_not_recognized`.
 */
export function parseInviteLink(crypto: CryptoProvider, text: string): Uint8Array {
  if (text.length > MAX_INVITE_TEXT_LENGTH) {
    throw new AppError(
      'invite_not_recognized',
      `text exceeds ${MAX_INVITE_TEXT_LENGTH} characters`,
    );
  }
  for (const fragment of text.trim().split(LINK_PREFIX_PATTERN)) {
    const candidate = fragment.slice(0, MAX_FRAGMENT_LENGTH).replace(SEPARATOR_PATTERN, '');
    const token = decodeInviteToken(crypto, candidate);
    if (token) {
      return token;
    }
  }
  throw containsInviteLink(text)
    ? new AppError('invite_incomplete', 'Invite token is truncated or fails its checksum')
    : new AppError('invite_not_recognized', 'text contains no invite link');
}
