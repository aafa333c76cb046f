/** The symmetric-key ratchet: a chain yields one key per message and cannot be reversed. */
import { AppError } from '@/models/AppError';
import { decodeBase64, encodeBase64 } from '@/models/encoding';
import type { CryptoProvider } from '@/platform/CryptoProvider';

export interface Chain {
  /** The sender's ratchet public key, which identifies the chain. */
  ratchetKey: string;
  chainKey: string;
  /** The index of the next message. */
  index: number;
}

/** The key of a message that has not arrived, although a later one has. */
export interface SkippedKey {
  ratchetKey: string;
  index: number;
  messageKey: string;
}

/** The longest run of missing messages in a chain. It bounds the work for a forged header. */
export const MAX_GAP_LENGTH = 25_000;
/** A session stores only this many skipped keys, the newest ones. */
export const MAX_SKIPPED_KEY_COUNT = 2_000;

/** No later message of the session can decrypt either, so the receiver needs a new session. */
export class GapTooLongError extends AppError {
  constructor(gapLength: number) {
    super(
      'decryption_failed',
      `Gap length ${gapLength} is outside the range 0 to ${MAX_GAP_LENGTH}`,
    );
  }
}

const MESSAGE_KEY_INPUT = Uint8Array.of(0x01);
const CHAIN_KEY_INPUT = Uint8Array.of(0x02);

export function advanceChain(
  crypto: CryptoProvider,
  chain: Chain,
): { chain: Chain; messageKey: Uint8Array } {
  const chainKey = decodeBase64(chain.chainKey);
  const nextChainKey = crypto.computeHmacSha256(chainKey, CHAIN_KEY_INPUT);
  return {
    chain: { ...chain, chainKey: encodeBase64(nextChainKey), index: chain.index + 1 },
    messageKey: crypto.computeHmacSha256(chainKey, MESSAGE_KEY_INPUT),
  };
}

/** Advances `chain` to `targetIndex`, and returns the newest of the message keys in between. */
export function skipMessageKeys(
  crypto: CryptoProvider,
  chain: Chain,
  targetIndex: number,
): { chain: Chain; skippedKeys: SkippedKey[] } {
  const gapLength = targetIndex - chain.index;
  if (gapLength > MAX_GAP_LENGTH) throw new GapTooLongError(gapLength);
  if (gapLength < 0) {
    throw new AppError(
      'decryption_failed',
      `Message index ${targetIndex} precedes the chain index ${chain.index}`,
    );
  }
  const skippedKeys: SkippedKey[] = [];
  let chainKey = decodeBase64(chain.chainKey);
  for (let index = chain.index; index < targetIndex; index += 1) {
    if (targetIndex - index <= MAX_SKIPPED_KEY_COUNT) {
      const messageKey = encodeBase64(crypto.computeHmacSha256(chainKey, MESSAGE_KEY_INPUT));
      skippedKeys.push({ ratchetKey: chain.ratchetKey, index, messageKey });
    }
    chainKey = crypto.computeHmacSha256(chainKey, CHAIN_KEY_INPUT);
  }
  return { chain: { ...chain, chainKey: encodeBase64(chainKey), index: targetIndex }, skippedKeys };
}
