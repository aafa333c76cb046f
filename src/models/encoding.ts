/** Conversions between bytes and text. Each entry point provides the global `Buffer`. */

/** Each byte of a chunk is one argument of a call, so the engine's stack limits this. */
const ASCII_CHUNK_BYTE_COUNT = 4096;
const NON_ASCII_PATTERN = /[\x80-\xff]/;

function wrapBytes(bytes: Uint8Array): Buffer {
  return Buffer.from(bytes.buffer, bytes.byteOffset, bytes.byteLength);
}

export function encodeBase64(bytes: Uint8Array): string {
  return wrapBytes(bytes).toString('base64');
}

/** Skips invalid characters, so untrusted `text` must be validated or authenticated. */
export function decodeBase64(text: string): Uint8Array {
  return Buffer.from(text, 'base64');
}

export function encodeHex(bytes: Uint8Array): string {
  return wrapBytes(bytes).toString('hex');
}

export function decodeHex(text: string): Uint8Array {
  return Buffer.from(text, 'hex');
}

export function encodeUtf8(text: string): Uint8Array {
  return Buffer.from(text, 'utf8');
}

export function decodeUtf8(bytes: Uint8Array): string {
  return wrapBytes(bytes).toString('utf8');
}

/**
 * Returns the same text as `decodeUtf8`, and is faster if `bytes` is ASCII. The phone's `Buffer`
 * decodes in a JavaScript loop, which Hermes interprets, whereas these loops are native.
 */
export function decodeLikelyAscii(bytes: Uint8Array): string {
  let text = '';
  for (let offset = 0; offset < bytes.length; offset += ASCII_CHUNK_BYTE_COUNT) {
    const chunkBytes = bytes.subarray(offset, offset + ASCII_CHUNK_BYTE_COUNT);
    const chunk = Reflect.apply(String.fromCharCode, undefined, chunkBytes) as string;
    if (NON_ASCII_PATTERN.test(chunk)) return text + decodeUtf8(bytes.subarray(offset));
    text += chunk;
  }
  return text;
}
