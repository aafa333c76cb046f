/** Conversions between bytes and text. Each entry point provides the global `Buffer`. */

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
