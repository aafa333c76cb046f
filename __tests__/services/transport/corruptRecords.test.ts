import { messageRecords, messageSequences } from '@/services/messaging/records';
import { getUnconfirmedKey } from '@/services/transport/records';

import { TestNetwork } from '../../support/TestNetwork';

describe.each([
  ['message', ({ contactId, sequence }) => messageRecords.getKey(contactId, sequence)],
  ['index', ({ contactId, id }) => messageSequences.getKey(contactId, id)],
  ['payload', ({ contactId, payloadTs }) => getUnconfirmedKey(contactId, payloadTs)],
])('a corrupt %s record of an outgoing message', (_recordKind, getKey) => {
  let network, alice, bob, recordName;

  beforeEach(async () => {
    network = new TestNetwork();
    ({ alice, bob } = await network.createContactPair());
    alice.setOffline(true);
    recordName = getKey(await alice.sendText(bob, 'First')).name;
    alice.adapters.keyValueStore.values.set(recordName, 'corrupt');
    alice.setOffline(false);
    await network.flushTasks();
  });

  test('does not stall the inbox', async () => {
    await bob.sendText(alice, 'Reply');
    await network.flushTasks();

    expect(await alice.readTexts(bob)).toContain('Reply');
  });

  test('does not stall the outbox', async () => {
    await alice.sendText(bob, 'Second');
    await network.flushTasks();

    expect(await bob.readTexts(alice)).toEqual(['First', 'Second']);
  });

  test('is logged', () => {
    expect(alice.services.crashLog.exportText()).toContain('storage_corrupt');
  });

  test('is not overwritten', () => {
    expect(alice.adapters.keyValueStore.values.get(recordName)).toBe('corrupt');
  });
});
