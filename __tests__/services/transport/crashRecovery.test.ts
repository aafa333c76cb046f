import { MINUTE_MS, TestNetwork } from '../../support/TestNetwork';

/** Exceeds the number of writes that either phone makes for one message and its receipt. */
const MAX_WRITE_COUNT = 6;
const writeCounts = Array.from({ length: MAX_WRITE_COUNT + 1 }, (_, writeCount) => writeCount);

/** Nothing after the last successful write is stored, as if the process had been killed there. */
async function relaunchAfterCrash(network, phone) {
  await network.flushTasks();
  await phone.stopApp();
  phone.adapters.keyValueStore.remainingWriteCount = Infinity;
  await phone.launchApp();
  await network.clock.advanceTime(MINUTE_MS);
}

test.each(writeCounts.slice(1))(
  'a message arrives once if the sender is killed after %i writes',
  async (writeCount) => {
    const network = new TestNetwork();
    const { alice, bob } = await network.createContactPair();
    alice.adapters.keyValueStore.remainingWriteCount = writeCount;

    await alice.sendText(bob, 'Hello');
    await relaunchAfterCrash(network, alice);

    expect(await bob.readTexts(alice)).toEqual(['Hello']);
    expect(await alice.readOutgoingStates(bob)).toEqual(['delivered']);
  },
);

test.each(writeCounts)(
  'a message arrives once if the recipient is killed after %i writes',
  async (writeCount) => {
    const network = new TestNetwork();
    const { alice, bob } = await network.createContactPair();
    bob.adapters.keyValueStore.remainingWriteCount = writeCount;

    await alice.sendText(bob, 'Hello');
    await relaunchAfterCrash(network, bob);

    expect(await bob.readTexts(alice)).toEqual(['Hello']);
    expect(await alice.readOutgoingStates(bob)).toEqual(['delivered']);
  },
);

test('a message is shown once if the recipient is killed before it deletes the envelope', async () => {
  const network = new TestNetwork();
  const { alice, bob } = await network.createContactPair();
  bob.client.failCalls('deleteEnvelopes', 'server_unreachable', 1);

  await alice.sendText(bob, 'Hello');
  await relaunchAfterCrash(network, bob);

  expect(await bob.readTexts(alice)).toEqual(['Hello']);
  expect(network.server.listEnvelopes(bob.id)).toEqual([]);
});

test('no ciphertext leaves the phone if its commit fails', async () => {
  const network = new TestNetwork();
  const { alice, bob } = await network.createContactPair();
  const envelopeCountBefore = alice.client.sentEnvelopes.length;
  alice.adapters.keyValueStore.remainingWriteCount = 0;

  await expect(alice.sendText(bob, 'Hello')).rejects.toMatchObject({
    code: 'storage_write_failed',
  });
  await network.flushTasks();

  expect(alice.client.sentEnvelopes).toHaveLength(envelopeCountBefore);
});

test('no key and nonce encrypt two plaintexts if a commit fails', async () => {
  const network = new TestNetwork();
  const { alice, bob } = await network.createContactPair();
  const encryptSpy = jest.spyOn(alice.adapters.crypto, 'encryptAesGcm');
  alice.setOffline(true);
  await alice.sendText(bob, 'Starts a sending chain');
  alice.adapters.keyValueStore.remainingWriteCount = 0;
  await expect(alice.sendText(bob, 'Not stored')).rejects.toThrow();
  alice.adapters.keyValueStore.remainingWriteCount = Infinity;

  await alice.sendText(bob, 'Stored');
  alice.setOffline(false);
  await network.flushTasks();

  const pairs = encryptSpy.mock.calls.map(([{ key, nonce }]) => `${key.join()} ${nonce.join()}`);
  expect(new Set(pairs).size).toBe(pairs.length);
});
