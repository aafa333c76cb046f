/** Encryption of call signals with the call key. It authenticates the DTLS fingerprints in SDP. */
import { AppError } from '@/models/AppError';
import {
  MAX_SIGNAL_CIPHERTEXT_LENGTH,
  type SequencedSignal,
  sequencedSignalSchema,
} from '@/models/callSignal';
import { decodeBase64, decodeUtf8, encodeBase64, encodeUtf8 } from '@/models/encoding';
import { parseJson } from '@/models/parsing';
import type { CryptoProvider } from '@/platform/CryptoProvider';

import { decryptWithEmbeddedNonce, encryptWithRandomNonce } from './aead';
import { encodeContext } from './keyDerivation';
import { addPadding, removePadding } from './padding';

/** A signal decrypts only with the values that it was encrypted with. */
export interface SignalContext {
  callKey: Uint8Array;
  callId: string;
  from: string;
  to: string;
}

function getAssociatedData({ callId, from, to }: SignalContext): Uint8Array {
  return encodeContext(`call-signal/${callId}/${from}/${to}`);
}

export function encryptSignal(
  crypto: CryptoProvider,
  context: SignalContext,
  signal: SequencedSignal,
): string {
  const plaintext = addPadding(encodeUtf8(JSON.stringify(signal)));
  return encodeBase64(
    encryptWithRandomNonce(crypto, context.callKey, plaintext, getAssociatedData(context)),
  );
}

/** Throws `decryption_failed` or `malformed_data`. */
export function decryptSignal(
  crypto: CryptoProvider,
  context: SignalContext,
  ct: string,
): SequencedSignal {
  // The rules limit only the signals on the server, not those on a data channel.
  if (ct.length > MAX_SIGNAL_CIPHERTEXT_LENGTH) {
    throw new AppError('malformed_data', `ct exceeds ${MAX_SIGNAL_CIPHERTEXT_LENGTH} characters`);
  }
  const plaintext = decryptWithEmbeddedNonce(
    crypto,
    context.callKey,
    decodeBase64(ct),
    getAssociatedData(context),
  );
  return parseJson(sequencedSignalSchema, decodeUtf8(removePadding(plaintext)), 'call signal');
}
