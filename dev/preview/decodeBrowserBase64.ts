/** The browser's `Buffer` polyfill decodes `text` twice in JavaScript, and `atob` once natively. */
export function decodeBrowserBase64(text: string): Uint8Array {
  const binaryString = atob(text);
  const bytes = new Uint8Array(binaryString.length);
  for (let index = 0; index < bytes.length; index += 1) {
    bytes[index] = binaryString.charCodeAt(index);
  }
  return bytes;
}
