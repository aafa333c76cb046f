/**
 * The key schedule of Signal's Double Ratchet. Every function returns a new state, so a caller that
 * discards the result of a failed decryption keeps a valid session. A new ratchet key is generated
 * at the first send after a ratchet step, not on receipt.
 */
import { decodeBase64, encodeBase64 } from '@/models/encoding';
import type { EncodedKeyPair } from '@/models/identity';
import type { CryptoProvider } from '@/platform/CryptoProvider';

import type { Chain, SkippedKey } from './chain';
import { advanceChain, MAX_SKIPPED_KEY_COUNT, skipMessageKeys } from './chain';
import { deriveKey } from './keyDerivation';
import { computeSharedSecret, encodeKeyPair } from './keyPair';
import { KEY_BYTE_COUNT } from './sizes';

/** The ratchet state shared with one peer device. It is JSON-serialisable; keys are base64. */
export interface Session {
  /** 32 hex characters, the same on both devices. */
  id: string;
  /** The initiator's public identity followed by the responder's. */
  identities: string;
  rootKey: string;
  ratchetKeyPair: EncodedKeyPair;
  peerRatchetKey: string;
  /** Null from the arrival of a new `peerRatchetKey` until the next send. */
  sendingChain: Chain | null;
  previousSendingChainLength: number;
  receivingChain: Chain | null;
  /** Oldest first. */
  skippedKeys: SkippedKey[];
}

export interface RatchetHeader {
  ratchetKey: string;
  previousChainLength: number;
  index: number;
}

export function createSession(
  initialState: Pick<
    Session,
    'id' | 'identities' | 'rootKey' | 'ratchetKeyPair' | 'peerRatchetKey'
  >,
): Session {
  return {
    ...initialState,
    sendingChain: null,
    previousSendingChainLength: 0,
    receivingChain: null,
    skippedKeys: [],
  };
}

/** Mixes the shared secret of the session's two ratchet keys into its root key. */
function advanceRootKey(
  crypto: CryptoProvider,
  { rootKey, ratchetKeyPair, peerRatchetKey }: Session,
): { rootKey: string; chainKey: string } {
  const sharedSecret = computeSharedSecret(crypto, ratchetKeyPair, peerRatchetKey);
  const output = deriveKey(crypto, sharedSecret, 'ratchet-root', {
    salt: decodeBase64(rootKey),
    byteCount: 2 * KEY_BYTE_COUNT,
  });
  return {
    rootKey: encodeBase64(output.subarray(0, KEY_BYTE_COUNT)),
    chainKey: encodeBase64(output.subarray(KEY_BYTE_COUNT)),
  };
}

function appendSkippedKeys(session: Session, skippedKeys: SkippedKey[]): Session {
  return {
    ...session,
    skippedKeys: [...session.skippedKeys, ...skippedKeys].slice(-MAX_SKIPPED_KEY_COUNT),
  };
}

/** Returns the current sending chain, or starts one under a new ratchet key. */
function resolveSendingChain(
  crypto: CryptoProvider,
  session: Session,
): { session: Session; chain: Chain } {
  if (session.sendingChain) {
    return { session, chain: session.sendingChain };
  }
  const ratchetKeyPair = encodeKeyPair(crypto.generateAgreementKeyPair());
  const { rootKey, chainKey } = advanceRootKey(crypto, { ...session, ratchetKeyPair });
  return {
    session: { ...session, rootKey, ratchetKeyPair },
    chain: { ratchetKey: ratchetKeyPair.publicKey, chainKey, index: 0 },
  };
}

/** Returns the current receiving chain, or ends both chains if `header` has a new ratchet key. */
function resolveReceivingChain(
  crypto: CryptoProvider,
  session: Session,
  { ratchetKey, previousChainLength }: RatchetHeader,
): { session: Session; chain: Chain } {
  const { receivingChain, sendingChain } = session;
  if (receivingChain?.ratchetKey === ratchetKey) {
    return { session, chain: receivingChain };
  }
  const skippedKeys = receivingChain
    ? skipMessageKeys(crypto, receivingChain, previousChainLength).skippedKeys
    : [];
  const { rootKey, chainKey } = advanceRootKey(crypto, { ...session, peerRatchetKey: ratchetKey });
  return {
    session: {
      ...appendSkippedKeys(session, skippedKeys),
      rootKey,
      peerRatchetKey: ratchetKey,
      sendingChain: null,
      previousSendingChainLength: sendingChain?.index ?? session.previousSendingChainLength,
    },
    chain: { ratchetKey, chainKey, index: 0 },
  };
}

export function consumeSendingKey(
  crypto: CryptoProvider,
  session: Session,
): { session: Session; header: RatchetHeader; messageKey: Uint8Array } {
  const resolved = resolveSendingChain(crypto, session);
  const { ratchetKey, index } = resolved.chain;
  const { chain, messageKey } = advanceChain(crypto, resolved.chain);
  return {
    session: { ...resolved.session, sendingChain: chain },
    header: { ratchetKey, previousChainLength: session.previousSendingChainLength, index },
    messageKey,
  };
}

/** Throws `decryption_failed` if the key for `header` was consumed or evicted, or is out of range. */
export function consumeReceivingKey(
  crypto: CryptoProvider,
  session: Session,
  header: RatchetHeader,
): { session: Session; messageKey: Uint8Array } {
  const skippedKey = session.skippedKeys.find(
    ({ ratchetKey, index }) => index === header.index && ratchetKey === header.ratchetKey,
  );
  if (skippedKey) {
    return {
      session: { ...session, skippedKeys: session.skippedKeys.filter((key) => key !== skippedKey) },
      messageKey: decodeBase64(skippedKey.messageKey),
    };
  }
  const resolved = resolveReceivingChain(crypto, session, header);
  const skipped = skipMessageKeys(crypto, resolved.chain, header.index);
  const { chain, messageKey } = advanceChain(crypto, skipped.chain);
  return {
    session: { ...appendSkippedKeys(resolved.session, skipped.skippedKeys), receivingChain: chain },
    messageKey,
  };
}
