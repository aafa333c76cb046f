/** Valid requests to the server, with random content. */
import * as nodeCrypto from 'node:crypto';

import type { AuthStorage, Backend } from '@/backend/Backend';
import { signAuthChallenge } from '@/crypto/authChallenge';
import { computeFingerprint, generateIdentityKeys } from '@/crypto/identity';
import type { LocalIdentity } from '@/models/identity';
import { createNodeApiCrypto } from '@/platform/shared/createNodeApiCrypto';

const { createHash, randomBytes, randomUUID } = nodeCrypto;
const crypto = createNodeApiCrypto(nodeCrypto);

export function generateIdentity(): LocalIdentity {
  const keys = generateIdentityKeys(crypto);
  const fingerprint = computeFingerprint(crypto, keys.signing.publicKey);
  return { keys, fingerprint, installationId: randomUUID() };
}

export function createMemoryAuthStorage(): AuthStorage {
  const values = new Map<string, string>();
  return {
    getItem: async (key) => values.get(key) ?? null,
    setItem: async (key, value) => void values.set(key, value),
    removeItem: async (key) => void values.delete(key),
  };
}

export function createSignInRequest({ keys, installationId }: LocalIdentity, challenge: string) {
  const signature = signAuthChallenge(crypto, keys, { challenge, installationId });
  return { challenge, installationId, signingPublicKey: keys.signing.publicKey, signature };
}

export async function signInWithIdentity(backend: Backend, identity: LocalIdentity) {
  await backend.auth.signIn(createSignInRequest(identity, await backend.auth.createChallenge()));
}

export function generateInvite() {
  const inviteId = randomBytes(16).toString('hex');
  const token = randomBytes(32);
  const tokenHash = createHash('sha256').update(token).digest('hex');
  const encryptedBundle = randomBytes(48).toString('base64');
  return {
    inviteId,
    request: { inviteId, kind: 'contact' as const, tokenHash, encryptedBundle },
    credentials: { inviteId, acceptanceToken: token.toString('base64') },
  };
}

export function generateEnvelope(from: string, to: string, overrides = {}) {
  const ct = randomBytes(48).toString('base64');
  return { to, from, id: randomUUID(), ts: Date.now(), ct, ...overrides };
}
