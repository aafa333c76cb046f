/** Encryption of call signals with the call key. It authenticates the DTLS fingerprints in SDP. */
import {
  type SequencedSignal,
  sequencedSignalSchema,
  signalCiphertextSchema,
} from '@/models/callSignal';
import { decodeBase64, decodeUtf8, encodeBase64, encodeUtf8 } from '@/models/encoding';
import { parseJson, parseValue } from '@/models/parsing';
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
  const plaintext = decryptWithEmbeddedNonce(
    crypto,
    context.callKey,
    decodeBase64(parseValue(signalCiphertextSchema, ct, 'ct')),
    getAssociatedData(context),
  );
  return parseJson(sequencedSignalSchema, decodeUtf8(removePadding(plaintext)), 'call signal');
}
