import { onAuthStateChanged, signInWithCustomToken } from 'firebase/auth';
import { doc, onSnapshot } from 'firebase/firestore';
import { z } from 'zod/v3';

import { accountSchema, authChallengeSchema } from '@/models/account';

import type { AuthGateway } from './AuthGateway';
import type { FirebaseClient } from './createFirebaseClient';
import { convertFirebaseError, throwAppError } from './firebaseErrors';
import { invokeCallable } from './requests';

const challengeResponseSchema = z.object({ challenge: authChallengeSchema });
const tokenResponseSchema = z.object({ token: z.string() });

export function createFirebaseAuthGateway({
  auth,
  firestore,
  functions,
}: FirebaseClient): AuthGateway {
  return {
    subscribeToUser: (listener) => onAuthStateChanged(auth, (user) => listener(user?.uid ?? null)),

    async createChallenge() {
      const { challenge } = await invokeCallable(
        functions,
        'createAuthChallenge',
        {},
        challengeResponseSchema,
      );
      return challenge;
    },

    async signIn(request) {
      const { token } = await invokeCallable(
        functions,
        'issueCustomToken',
        request,
        tokenResponseSchema,
      );
      await signInWithCustomToken(auth, token).catch(throwAppError);
    },

    subscribeToAccount: (fingerprint, onAccount, onError) =>
      onSnapshot(
        doc(firestore, 'accounts', fingerprint),
        (snapshot) => {
          // While offline, the SDK reports a missing document from its empty cache.
          const account = accountSchema.safeParse(snapshot.data());
          if (account.success) {
            onAccount(account.data);
          }
        },
        (error) => onError(convertFirebaseError(error)),
      ),
  };
}
