/** Raw 32-byte keys. An Ed25519 private key is its seed. */
export interface KeyPair {
  publicKey: Uint8Array;
  privateKey: Uint8Array;
}

export interface AesGcmParameters {
  /** 32 bytes. */
  key: Uint8Array;
  /** 12 bytes. */
  nonce: Uint8Array;
  associatedData: Uint8Array;
}

export interface IncrementalHash {
  update(data: Uint8Array): void;
  digest(): Uint8Array;
}

/** Synchronous cryptographic primitives. */
export interface CryptoProvider {
  generateRandomBytes(byteCount: number): Uint8Array;
  hashSha256(data: Uint8Array): Uint8Array;
  hashSha512(data: Uint8Array): Uint8Array;
  createSha256(): IncrementalHash;
  computeHmacSha256(key: Uint8Array, data: Uint8Array): Uint8Array;
  deriveHkdfSha256(
    inputKey: Uint8Array,
    salt: Uint8Array,
    info: Uint8Array,
    byteCount: number,
  ): Uint8Array;
  /** Returns the ciphertext followed by the 16-byte tag. */
  encryptAesGcm(parameters: AesGcmParameters, plaintext: Uint8Array): Uint8Array;
  /** Throws `AppError('decryption_failed')` if the tag is missing or invalid. */
  decryptAesGcm(parameters: AesGcmParameters, ciphertext: Uint8Array): Uint8Array;
  generateSigningKeyPair(): KeyPair;
  signMessage(keyPair: KeyPair, message: Uint8Array): Uint8Array;
  /** Returns false, and does not throw, for a malformed key or signature. */
  verifySignature(publicKey: Uint8Array, message: Uint8Array, signature: Uint8Array): boolean;
  generateAgreementKeyPair(): KeyPair;
  /** X25519. Throws `AppError('decryption_failed')` for a malformed or low-order `peerPublicKey`. */
  computeSharedSecret(keyPair: KeyPair, peerPublicKey: Uint8Array): Uint8Array;
}
