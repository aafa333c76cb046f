/** The system starts a new process with no UI, and only the wake starts its services. */
import { createServices } from '@/app/createServices';

import { createBackup } from '../support/backups';
import { getCall } from '../support/calls';
import {
  createBackgroundPair,
  getCallNotification,
  getNotifications,
} from '../support/notifications';
import { DAY_MS } from '../support/TestNetwork';

let network, alice, bob;
beforeEach(async () => {
  ({ network, alice, bob } = await createBackgroundPair());
  await alice.stopApp();
  alice.services = createServices(
    alice.adapters,
    alice.services.config,
    alice.client.createBackend,
  );
});

async function wakeAlice(expectedStatus = 'ready') {
  alice.adapters.pushGateway.wakeApp();
  await network.waitUntil(() => alice.services.startup.store.getState().status === expectedStatus);
  await network.deliverSignals();
}

test('a wake stores a waiting message and notifies of it', async () => {
  await bob.sendText(alice, 'Are you up?');
  await network.flushTasks();
  expect(getNotifications(alice)).toEqual([]);

  await wakeAlice();

  expect(await alice.readTexts(bob)).toEqual(['Are you up?']);
  expect(getNotifications(alice)).toMatchObject([{ title: 'Bob', summary: '1 new message' }]);
});

test('a call rings after a wake', async () => {
  await wakeAlice();

  await network.startCall(bob, alice);

  expect(getCallNotification(alice)).toMatchObject({ callerName: 'Bob' });
  expect(getCall(bob).state).toBe('ringing');
});

test('a wake runs a due backup', async () => {
  await wakeAlice();
  await createBackup(alice);
  alice.adapters.clock.shiftWallTime(DAY_MS);

  await wakeAlice();

  await network.waitUntil(() => alice.client.getCallCount('commitBackup') > 1);
  expect(alice.client.getCallCount('commitBackup')).toBe(2);
});

test('the next wake repeats a start that failed', async () => {
  await bob.sendText(alice, 'Hello');
  alice.adapters.secretStore.isAvailable = false;
  await wakeAlice('failed');

  alice.adapters.secretStore.isAvailable = true;
  await wakeAlice();

  expect(getNotifications(alice)).toHaveLength(1);
});
