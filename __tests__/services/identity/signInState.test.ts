import { waitForSignIn } from '@/services/identity/signInState';

import { matchErrorCode } from '../../support/cryptoSessions';
import { TestNetwork } from '../../support/TestNetwork';

/** Returns the AuthService of a phone whose first `callCount` sign-ins fail with `code`. */
async function createFailingAuth(code, callCount) {
  const network = new TestNetwork();
  const phone = await network.installPhone();
  phone.client.failCalls('signIn', code, callCount);
  await phone.services.startup.createIdentity('');
  await network.flushTasks();
  return phone.account.auth;
}

test('waitForSignIn retries a failed sign-in without waiting for the backoff', async () => {
  const auth = await createFailingAuth('server_unreachable', 1);
  expect(auth.store.getState().status).toBe('unreachable');

  await waitForSignIn(auth);

  expect(auth.store.getState().status).toBe('signed_in');
});

test.each(['server_unreachable', 'server_refused', 'identity_moved'])(
  'waitForSignIn rejects with %s if signing in keeps failing with it',
  async (code) => {
    const auth = await createFailingAuth(code, Infinity);

    await expect(waitForSignIn(auth)).rejects.toEqual(matchErrorCode(code));
  },
);
