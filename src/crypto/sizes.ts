/** Sizes of the fixed-length fields of the wire formats. */

/** An AES-256 key, or an Ed25519 or X25519 key. */
export const KEY_BYTE_COUNT = 32;
export const NONCE_BYTE_COUNT = 12;
export const TAG_BYTE_COUNT = 16;
export const SIGNATURE_BYTE_COUNT = 64;
/** A session, bundle or invite id. */
export const ID_BYTE_COUNT = 16;
export const KEM_SEED_BYTE_COUNT = 64;
export const KEM_PUBLIC_KEY_BYTE_COUNT = 1184;
export const KEM_CIPHERTEXT_BYTE_COUNT = 1088;
