/**
 * Known-answer checks that run at launch. The phone's provider is native code that tests cannot
 * load, so a faulty build has to be detected before it encrypts or stores anything.
 */
import { AppError, hasErrorCode } from '@/models/AppError';
import { decodeHex, encodeHex, encodeUtf8 } from '@/models/encoding';
import type { CryptoProvider } from '@/platform/CryptoProvider';

/** FIPS 180-4, the one-block example. */
const SHA2_VECTOR = {
  message: 'abc',
  sha256: 'ba7816bf8f01cfea414140de5dae2223b00361a396177a9cb410ff61f20015ad',
  sha512:
    'ddaf35a193617abacc417349ae20413112e6fa4e89a97ea20a9eeee64b55d39a' +
    '2192992a274fc1a836ba3c23a3feebbd454d4423643ce80e2a9ac94fa54ca49f',
};

/** RFC 5869, test case 1. `pseudorandomKey` is the HMAC of `inputKey` under `salt`. */
const HKDF_VECTOR = {
  inputKey: '0b'.repeat(22),
  salt: '000102030405060708090a0b0c',
  info: 'f0f1f2f3f4f5f6f7f8f9',
  pseudorandomKey: '077709362c2e32df0ddc3f0dc47bba6390b6c73bb50f9c3122ec844ad7c2b3e5',
  output: '3cb25f25faacd57a90434f64d0362f2a2d2d0a90cf1a5a4c5db02d56ecc4c5bf34007208d5b887185865',
};

/** The GCM specification (McGrew and Viega), test case 16. */
const GCM_VECTOR = {
  key: 'feffe9928665731c6d6a8f9467308308feffe9928665731c6d6a8f9467308308',
  nonce: 'cafebabefacedbaddecaf888',
  associatedData: 'feedfacedeadbeeffeedfacedeadbeefabaddad2',
  plaintext:
    'd9313225f88406e5a55909c5aff5269a86a7a9531534f7da2e4c303d8a318a72' +
    '1c3c0c95956809532fcf0e2449a6b525b16aedf5aa0de657ba637b39',
  ciphertext:
    '522dc1f099567d07f47f37a32a84427d643a8cdcbfe5c0c97598a2bd2555d1aa' +
    '8cb08e48590dbb3da7b08b1056828838c5f61e6393ba7a0abcc9f662' +
    '76fc6ece0f4e1768cddf8853bb2d551b',
};
/** A tag length that GCM defines and that a lenient implementation accepts. */
const TRUNCATED_TAG_BYTE_COUNT = 12;

/** RFC 8032, section 7.1, test 2. */
const ED25519_VECTOR = {
  privateKey: '4ccd089b28ff96da9db6c346ec114e0f5b8a319f35aba624da8cf6ed4fb8a6fb',
  publicKey: '3d4017c3e843895a92b70aa74d1b7ebc9c982ccf2ec4968cc0cd55f12af4660c',
  message: '72',
  signature:
    '92a009a9f0d4cab8720e820b5f642540a2b27b5416503f8fb3762223ebdb69da' +
    '085ac1e43e15996e458f3613d0f11d8c387b2eaeb4302aeeb00d291612bb0c00',
};

/** RFC 7748, section 6.1. */
const X25519_VECTOR = {
  privateKey: '77076d0a7318a57d3c16c17251b26645df4c2f87ebc0992ab177fba51db92c2a',
  publicKey: '8520f0098930a754748b7ddcb43ef75a0dbf3a0d26381af4eba4a98eaa9b4e6a',
  peerPublicKey: 'de9edb7d7b7dc1b4d35b61c2ece435373f8343c85b78674dadfc7e146f882b4f',
  sharedSecret: '4a5d9d5ba4ce2de1728e3bf480350f25e07e21c947d19e3376f09b3c1e161742',
};

function checkSha2(crypto: CryptoProvider): boolean {
  const message = encodeUtf8(SHA2_VECTOR.message);
  return (
    encodeHex(crypto.hashSha256(message)) === SHA2_VECTOR.sha256 &&
    encodeHex(crypto.hashSha512(message)) === SHA2_VECTOR.sha512
  );
}

function checkKeyDerivation(crypto: CryptoProvider): boolean {
  const { pseudorandomKey, output } = HKDF_VECTOR;
  const inputKey = decodeHex(HKDF_VECTOR.inputKey);
  const salt = decodeHex(HKDF_VECTOR.salt);
  const info = decodeHex(HKDF_VECTOR.info);
  return (
    encodeHex(crypto.computeHmacSha256(salt, inputKey)) === pseudorandomKey &&
    encodeHex(crypto.deriveHkdfSha256(inputKey, salt, info, output.length / 2)) === output
  );
}

function isDecryptionRejected(decrypt: () => Uint8Array): boolean {
  try {
    decrypt();
    return false;
  } catch (error) {
    return hasErrorCode(error, 'decryption_failed');
  }
}

function checkAesGcm(crypto: CryptoProvider): boolean {
  const parameters = {
    key: decodeHex(GCM_VECTOR.key),
    nonce: decodeHex(GCM_VECTOR.nonce),
    associatedData: decodeHex(GCM_VECTOR.associatedData),
  };
  const { plaintext, ciphertext } = GCM_VECTOR;
  const modifiedTag = decodeHex(`${ciphertext.slice(0, -2)}00`);
  const emptyInputParameters = { ...parameters, nonce: new Uint8Array(parameters.nonce.length) };
  const truncatedTag = crypto
    .encryptAesGcm(emptyInputParameters, new Uint8Array(0))
    .subarray(0, TRUNCATED_TAG_BYTE_COUNT);
  return (
    encodeHex(crypto.encryptAesGcm(parameters, decodeHex(plaintext))) === ciphertext &&
    encodeHex(crypto.decryptAesGcm(parameters, decodeHex(ciphertext))) === plaintext &&
    isDecryptionRejected(() => crypto.decryptAesGcm(parameters, modifiedTag)) &&
    isDecryptionRejected(() => crypto.decryptAesGcm(emptyInputParameters, truncatedTag))
  );
}

function checkEd25519(crypto: CryptoProvider): boolean {
  const publicKey = decodeHex(ED25519_VECTOR.publicKey);
  const privateKey = decodeHex(ED25519_VECTOR.privateKey);
  const message = decodeHex(ED25519_VECTOR.message);
  const signature = crypto.signMessage({ publicKey, privateKey }, message);
  const generated = crypto.generateSigningKeyPair();
  return (
    encodeHex(signature) === ED25519_VECTOR.signature &&
    crypto.verifySignature(generated.publicKey, message, crypto.signMessage(generated, message)) &&
    !crypto.verifySignature(generated.publicKey, message, signature)
  );
}

function checkX25519(crypto: CryptoProvider): boolean {
  const keyPair = {
    publicKey: decodeHex(X25519_VECTOR.publicKey),
    privateKey: decodeHex(X25519_VECTOR.privateKey),
  };
  const sharedSecret = crypto.computeSharedSecret(keyPair, decodeHex(X25519_VECTOR.peerPublicKey));
  const generated = crypto.generateAgreementKeyPair();
  return (
    encodeHex(sharedSecret) === X25519_VECTOR.sharedSecret &&
    encodeHex(crypto.computeSharedSecret(generated, keyPair.publicKey)) ===
      encodeHex(crypto.computeSharedSecret(keyPair, generated.publicKey))
  );
}

const CHECKS = {
  'SHA-2': checkSha2,
  HKDF: checkKeyDerivation,
  'AES-GCM': checkAesGcm,
  Ed25519: checkEd25519,
  X25519: checkX25519,
};

/** Throws `crypto_self_test_failed`, naming the first primitive whose result is incorrect. */
export function runCryptoSelfTest(crypto: CryptoProvider): void {
  for (const [primitive, checkPrimitive] of Object.entries(CHECKS)) {
    if (!checkPrimitive(crypto)) {
      throw new AppError('crypto_self_test_failed', `${primitive} failed its known-answer test`);
    }
  }
}
