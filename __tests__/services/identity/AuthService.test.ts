import { AuthService } from '@/services/identity/AuthService';

import { createFakeAdapters } from '../../../dev/fakes/createFakeAdapters';
import { FakeServer } from '../../../dev/fakes/FakeServer';
import { createMemoryAuthStorage, generateIdentity } from '../../support/serverRequests';
import { DAY_MS } from '../../support/TestNetwork';

let adapters, server, client, identity, authStorage, crashLog, auth;
beforeEach(() => {
  adapters = createFakeAdapters();
  server = new FakeServer(createFakeAdapters());
  client = server.createClient();
  identity = generateIdentity();
  authStorage = createMemoryAuthStorage();
  crashLog = { recordError: jest.fn() };
});

const advanceTime = (durationMs = 0) => adapters.clock.advanceTime(durationMs);
const getStatus = () => auth.store.getState().status;
const countAttempts = () => client.getCallCount('createChallenge');

async function launchService() {
  auth?.stop();
  const backend = client.createBackend(undefined, authStorage);
  auth = new AuthService({ ...adapters, backend, identity, crashLog });
  auth.start();
  await advanceTime();
}

test('signs in on the first launch', async () => {
  await launchService();
  expect(auth.store.getState()).toMatchObject({
    status: 'signed_in',
    isOnline: true,
    account: { ownerId: identity.fingerprint },
  });
});

test("signs in when the phone's clock is days wrong", async () => {
  adapters.clock.shiftWallTime(-5 * DAY_MS);
  await launchService();
  expect(getStatus()).toBe('signed_in');
});

test('is online only while there is a connection', async () => {
  await launchService();
  adapters.network.setConnectionType('none');
  expect(auth.store.getState().isOnline).toBe(false);
  adapters.network.setConnectionType('cellular');
  expect(auth.store.getState().isOnline).toBe(true);
});

describe('with a stored sign-in', () => {
  beforeEach(launchService);

  test('requests no new challenge', async () => {
    await launchService();
    expect([getStatus(), countAttempts()]).toEqual(['signed_in', 1]);
  });

  test('is signed in after an offline launch', async () => {
    client.setOffline(true);
    adapters.network.setConnectionType('none');
    await launchService();
    expect(auth.store.getState()).toMatchObject({ status: 'signed_in', isOnline: false });
  });

  test('signs in again if it belongs to another identity', async () => {
    identity = generateIdentity();
    await launchService();
    expect(auth.store.getState().account.ownerId).toBe(identity.fingerprint);
  });
});

describe('on a first launch with no connection', () => {
  beforeEach(async () => {
    adapters.network.setConnectionType('none');
    await launchService();
  });

  test('sends no request', async () => {
    await advanceTime(DAY_MS);
    expect([getStatus(), countAttempts()]).toEqual(['unreachable', 0]);
  });

  test('signs in as soon as there is one', async () => {
    adapters.network.setConnectionType('cellular');
    await advanceTime();
    expect(getStatus()).toBe('signed_in');
  });
});

describe('while the server is unreachable', () => {
  beforeEach(async () => {
    client.setOffline(true);
    await launchService();
  });

  test('retries with exponential backoff, capped at 10 minutes', async () => {
    for (const [index, delaySeconds] of [5, 20, 80, 320, 600, 600, 600].entries()) {
      await advanceTime(delaySeconds * 1000 - 1);
      expect(countAttempts()).toBe(index + 1);
      await advanceTime(1);
      expect(countAttempts()).toBe(index + 2);
    }
  });

  test('signs in at the next retry after the server returns', async () => {
    expect(getStatus()).toBe('unreachable');
    client.setOffline(false);
    await advanceTime(5000);
    expect(getStatus()).toBe('signed_in');
  });

  test('retries at once when the app returns to the foreground', async () => {
    client.setOffline(false);
    adapters.lifecycle.setForeground(false);
    adapters.lifecycle.setForeground(true);
    await advanceTime();
    expect(getStatus()).toBe('signed_in');
  });

  test('runs one attempt for several retry requests', async () => {
    auth.retrySignIn();
    auth.retrySignIn();
    await advanceTime();
    expect(countAttempts()).toBe(2);
  });

  test('does not retry after stop', async () => {
    auth.retrySignIn();
    auth.stop();
    await advanceTime(DAY_MS);
    expect(countAttempts()).toBe(2);
  });
});

test('recovers when the reply that carries the token is lost', async () => {
  client.loseReplies('signIn');
  await launchService();
  await advanceTime(5000);
  expect([getStatus(), countAttempts()]).toEqual(['signed_in', 2]);
});

describe('after a refusal', () => {
  beforeEach(async () => {
    client.failCalls('signIn', 'server_refused', 1);
    await launchService();
  });

  test('does not retry by itself', async () => {
    await advanceTime(DAY_MS);
    expect([getStatus(), countAttempts()]).toEqual(['refused', 1]);
  });

  test('records the error', () => {
    expect(crashLog.recordError.mock.calls).toMatchObject([
      ['auth.signIn', { code: 'server_refused' }],
    ]);
  });

  test('signs in when the user retries', async () => {
    auth.retrySignIn();
    await advanceTime();
    expect(getStatus()).toBe('signed_in');
  });
});

describe('when another installation becomes active', () => {
  test('goes offline at once', async () => {
    await launchService();
    server.replaceInstallation(identity.fingerprint);
    await advanceTime();
    expect(auth.store.getState()).toMatchObject({ status: 'replaced', isOnline: false });
  });

  test('learns it from the sign-in if none is stored', async () => {
    await launchService();
    server.replaceInstallation(identity.fingerprint);
    authStorage = createMemoryAuthStorage();
    await launchService();
    expect(getStatus()).toBe('replaced');
  });

  test('learns it after the account listener failed', async () => {
    client.failCalls('subscribeToAccount', 'server_unreachable', 1);
    await launchService();
    server.replaceInstallation(identity.fingerprint);
    await advanceTime(5000);
    expect(getStatus()).toBe('replaced');
  });
});
