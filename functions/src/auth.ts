/** Sign-in without sign-up: a signature over a single-use challenge proves the identity key. */
import { z } from 'zod/v3';

import { verifyAuthChallenge } from '@/crypto/authChallenge';
import { computeFingerprint } from '@/crypto/identity';
import { isActiveInstallation, signInRequestSchema } from '@/models/account';
import { AppError } from '@/models/AppError';
import { encodeHex } from '@/models/encoding';

import { authenticateRecovery } from './backups';
import { ACCOUNTS, AUTH_CHALLENGES } from './collections';
import { defineCallable } from './defineCallable';
import { activateRestoredPhone } from './recovery';

export const CHALLENGE_LIFETIME_MS = 5 * 60_000;
const CHALLENGE_BYTE_COUNT = 32;

export const createAuthChallenge = defineCallable(
  z.object({}).strict(),
  ({ store, crypto, nowMs }) => {
    const challenge = encodeHex(crypto.generateRandomBytes(CHALLENGE_BYTE_COUNT));
    return store.runTransaction((transaction) => {
      transaction.set(AUTH_CHALLENGES, challenge, { expiresAt: nowMs + CHALLENGE_LIFETIME_MS });
      return Promise.resolve({ challenge });
    });
  },
);

export const issueCustomToken = defineCallable(signInRequestSchema, async (context, request) => {
  const { store, crypto, nowMs, createCustomToken } = context;
  const { challenge, installationId, recovery, role = 'phone' } = request;
  if (!verifyAuthChallenge(crypto, request)) {
    throw new AppError('server_refused', 'signature does not match signingPublicKey');
  }
  const fingerprint = computeFingerprint(crypto, request.signingPublicKey);
  if (recovery) await authenticateRecovery(context, recovery);

  await store.runTransaction(async (transaction) => {
    const [storedChallenge, account] = await Promise.all([
      transaction.get(AUTH_CHALLENGES, challenge),
      transaction.get(ACCOUNTS, fingerprint),
    ]);
    if (!storedChallenge || storedChallenge.expiresAt <= nowMs) {
      // Retryable: the app can be suspended between its two calls, and a new challenge succeeds.
      throw new AppError('server_unreachable', 'challenge is unknown, used or expired');
    }
    if (account && recovery) {
      await activateRestoredPhone(transaction, crypto, { ...account, installationId }, recovery);
    } else if (account && !isActiveInstallation(account, installationId)) {
      throw new AppError('identity_moved', 'installationId is not the active one');
    }
    transaction.delete(AUTH_CHALLENGES, challenge);
    if (!account) {
      transaction.set(ACCOUNTS, fingerprint, {
        installationId,
        isActive: true,
        role,
        ownerId: fingerprint,
      });
    }
  });

  return { token: await createCustomToken({ uid: fingerprint, claims: { installationId } }) };
});
