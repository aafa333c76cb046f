import { droppedPayloads } from '@/services/contacts/records';

import { TestNetwork } from '../../support/TestNetwork';

let network, alice, bob;

beforeEach(async () => {
  network = new TestNetwork();
  ({ alice, bob } = await network.createContactPair());
});

describe('a message from a blocked contact', () => {
  let message, onReceived;

  beforeEach(async () => {
    onReceived = jest.fn();
    bob.account.messages.receivedMessages.subscribe(onReceived);
    await bob.account.contacts.blockContact(alice.id);
    message = await alice.sendText(bob, 'Blocked');
    await network.flushTasks();
  });

  test('is not shown', async () => {
    expect(await bob.readMessages(alice)).toEqual([]);
  });

  test('is not announced', () => {
    expect(onReceived).not.toHaveBeenCalled();
  });

  test('gets no receipt', async () => {
    expect(await alice.readOutgoingStates(bob)).toEqual(['sent']);
  });

  test('is stored as an id with the state dropped', async () => {
    const record = await bob.account.database.get(droppedPayloads.getKey(alice.id, message.id));

    expect(record).toEqual({ state: 'dropped' });
  });

  test('does not return after unblocking, while a new message arrives', async () => {
    await bob.account.contacts.unblockContact(alice.id);
    await alice.sendText(bob, 'Unblocked');
    await network.flushTasks();

    expect(await bob.readTexts(alice)).toEqual(['Unblocked']);
  });
});

test('3,000 dropped messages stay dropped after a session reset', async () => {
  await bob.account.contacts.blockContact(alice.id);
  for (let index = 0; index < 3000; index += 1) await alice.sendText(bob, 'Blocked');
  await network.flushTasks();
  await bob.account.contacts.unblockContact(alice.id);
  await alice.sendText(bob, 'Before the reset');
  await network.flushTasks();

  await bob.resetSession(alice);
  await alice.sendText(bob, 'After the reset');
  await network.flushTasks();

  expect(await bob.readTexts(alice)).toEqual(['Before the reset', 'After the reset']);
}, 180_000);

test('a message that could not be decrypted during the block is dropped when resent', async () => {
  await bob.account.contacts.blockContact(alice.id);
  bob.setOffline(true);
  await alice.sendText(bob, 'Blocked');
  await network.flushTasks();
  alice.setOffline(true);
  await bob.resetSession(alice);
  bob.setOffline(false);
  await network.flushTasks();

  await bob.account.contacts.unblockContact(alice.id);
  alice.setOffline(false);
  await alice.sendText(bob, 'Unblocked');
  await network.flushTasks();

  expect(await bob.readTexts(alice)).toEqual(['Unblocked']);
});

test('a block survives a restart', async () => {
  await bob.account.contacts.blockContact(alice.id);
  await bob.restartApp();
  await alice.sendText(bob, 'Blocked');
  await network.flushTasks();

  expect(await bob.readMessages(alice)).toEqual([]);
});

test('sending to a blocked contact is refused', async () => {
  await bob.account.contacts.blockContact(alice.id);

  await expect(bob.sendText(alice, 'Hello')).rejects.toMatchObject({ code: 'contact_blocked' });
});
