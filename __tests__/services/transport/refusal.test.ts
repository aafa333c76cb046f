import { HOUR_MS, TestNetwork } from '../../support/TestNetwork';

let network, alice, bob;

function getRefusedDeviceIds() {
  return alice.account.transport.store.getState().refusedDeviceIds;
}

beforeEach(async () => {
  network = new TestNetwork();
  ({ alice, bob } = await network.createContactPair());
});

describe('after the relay refuses a message', () => {
  beforeEach(async () => {
    alice.client.failCalls('sendEnvelope', 'server_refused', 1);
    await alice.sendText(bob, 'Hello');
    await network.flushTasks();
  });

  test('the device is still listed as refused after a restart', async () => {
    await alice.restartApp();

    expect(getRefusedDeviceIds()).toEqual([bob.id]);
  });

  test('an acknowledged envelope clears the stored refusal', async () => {
    await alice.sendText(bob, 'Hello again');
    await network.flushTasks();
    await alice.restartApp();

    expect(getRefusedDeviceIds()).toEqual([]);
  });
});

test('a new invite ends the backoff of a refused receipt', async () => {
  alice.client.failCalls('sendEnvelope', 'server_refused');
  await bob.sendText(alice, 'Hello');
  await network.clock.advanceTime(HOUR_MS);
  alice.client.clearFaults();

  await alice.acceptInviteFrom(bob);
  await network.flushTasks();

  expect(getRefusedDeviceIds()).toEqual([]);
});
