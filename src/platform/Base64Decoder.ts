/**
 * Decodes the base64 of file chunks and records. It is an adapter because the phone's `Buffer` copies
 * decoded bytes one at a time in JavaScript. It can throw for invalid `text`.
 */
export type Base64Decoder = (text: string) => Uint8Array;
