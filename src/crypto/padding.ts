/** ISO/IEC 7816-4 padding, which hides a plaintext's exact length from the server. */
import { AppError } from '@/models/AppError';

const BLOCK_BYTE_COUNT = 160;
const PADDING_MARKER = 0x80;

export function addPadding(plaintext: Uint8Array): Uint8Array {
  const blockCount = Math.floor(plaintext.length / BLOCK_BYTE_COUNT) + 1;
  const padded = new Uint8Array(blockCount * BLOCK_BYTE_COUNT);
  padded.set(plaintext);
  padded[plaintext.length] = PADDING_MARKER;
  return padded;
}

export function removePadding(padded: Uint8Array): Uint8Array {
  let markerIndex = padded.length - 1;
  while (padded[markerIndex] === 0) {
    markerIndex -= 1;
  }
  if (padded[markerIndex] !== PADDING_MARKER) {
    throw new AppError('decryption_failed', 'Plaintext has no padding marker');
  }
  return padded.subarray(0, markerIndex);
}
