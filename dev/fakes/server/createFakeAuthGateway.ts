import type { AuthGateway } from '@/backend/AuthGateway';
import type { AuthStorage } from '@/backend/Backend';

import { createAuthChallenge, issueCustomToken } from '../../../functions/src/auth';
import { ACCOUNTS } from '../../../functions/src/collections';
import type { Caller } from '../../../functions/src/defineCallable';
import type { FakeConnection } from './FakeConnection';
import { enforceRule } from './fakeRules';

const TOKEN_KEY = 'fakeAuthToken';

export function createFakeAuthGateway(
  connection: FakeConnection,
  authStorage: AuthStorage,
): AuthGateway {
  const userListeners = new Set<(uid: string | null) => void>();
  // As in createAuthPersistence, a failed read or write of the stored sign-in is a cache miss.
  const storedToken = authStorage.getItem(TOKEN_KEY).catch(() => null);
  const storedSignInLoaded = storedToken.then((token) => {
    connection.caller = token === null ? null : (JSON.parse(token) as Caller);
  });

  return {
    subscribeToUser(listener) {
      userListeners.add(listener);
      void storedSignInLoaded.then(() => {
        if (userListeners.has(listener)) {
          listener(connection.caller?.uid ?? null);
        }
      });
      return () => userListeners.delete(listener);
    },

    async createChallenge() {
      const response = await connection.invokeCallable('createChallenge', createAuthChallenge, {});
      return response.challenge;
    },

    async signIn(request) {
      const { token } = await connection.invokeCallable('signIn', issueCustomToken, request);
      const caller = JSON.parse(token) as Caller;
      connection.caller = caller;
      await Promise.allSettled([authStorage.setItem(TOKEN_KEY, token)]);
      userListeners.forEach((listener) => listener(caller.uid));
    },

    subscribeToAccount: (fingerprint, onAccount, onError) =>
      connection.addListener('subscribeToAccount', {
        collection: ACCOUNTS,
        emitSnapshot() {
          enforceRule(connection.caller?.uid === fingerprint);
          const account = connection.server.documents.get(ACCOUNTS, fingerprint);
          if (account) {
            onAccount(account);
          }
        },
        onError,
      }),
  };
}
