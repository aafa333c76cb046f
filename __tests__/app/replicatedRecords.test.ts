import { getReplicaKey } from '@/storage/recordKeys';

import { createCallPair } from '../support/calls';
import {
  CORRUPT_VALUE,
  corruptRecord,
  hasCorruptValue,
  REPLICATED_NAMES,
} from '../support/corruptRecords';

let network, alice, bob;

beforeEach(async () => {
  ({ network, alice, bob } = await createCallPair());
});

describe.each(REPLICATED_NAMES)('a corrupt %s record', (name) => {
  const replicaKey = getReplicaKey({ name });

  async function restartWithCorruptRecords(...keys) {
    for (const key of keys) corruptRecord(alice, key);
    await alice.restartApp();
    await network.deliverSignals();
  }

  test('is read from its replica', async () => {
    await restartWithCorruptRecords({ name });

    await bob.sendText(alice, 'Hello');
    await network.deliverSignals();

    expect(await alice.readTexts(bob)).toEqual(['Hello']);
  });

  test('is repaired by the launch, so that it survives the loss of its replica', async () => {
    await restartWithCorruptRecords({ name });

    await restartWithCorruptRecords(replicaKey);

    expect(alice.services.startup.store.getState().status).toBe('ready');
  });

  test('is kept after its repair', async () => {
    await restartWithCorruptRecords({ name });

    expect(hasCorruptValue(alice)).toBe(true);
  });

  test('is read from the replica that an earlier launch added', async () => {
    alice.adapters.keyValueStore.values.delete(replicaKey.name);
    await restartWithCorruptRecords();

    await restartWithCorruptRecords({ name });

    expect(alice.services.startup.store.getState().status).toBe('ready');
  });

  test('fails the launch and is not overwritten if its replica is corrupt too', async () => {
    await restartWithCorruptRecords({ name }, replicaKey);

    expect(alice.services.startup.store.getState().error.code).toBe('storage_corrupt');
    expect(alice.adapters.keyValueStore.values.get(name)).toBe(CORRUPT_VALUE);
  });
});

test('a contact stays blocked when the contacts record is corrupt', async () => {
  await alice.account.contacts.blockContact(bob.id);
  corruptRecord(alice, { name: 'contacts' });
  await alice.restartApp();

  await bob.sendText(alice, 'Dropped');
  await network.deliverSignals();

  expect(await alice.readTexts(bob)).toEqual([]);
});
