import { REACTION_PAYLOAD } from '@/models/reaction';
import { messageRecords } from '@/services/messaging/records';

import { createBackup, restorePhone } from '../../support/backups';
import { TestNetwork } from '../../support/TestNetwork';

let network, alice, bob, sentMessage;

beforeEach(async () => {
  network = new TestNetwork();
  ({ alice, bob } = await network.createContactPair());
  sentMessage = await bob.sendText(alice, 'We landed');
  await network.flushTasks();
});

async function setReaction(kind) {
  await alice.account.messages.reactions.setReaction(
    { contactId: bob.id, id: sentMessage.id },
    kind,
  );
  await network.flushTasks();
}

async function sendReactionPayload(sender, recipient, kind) {
  const { database, transport } = sender.account;
  const body = { messageId: sentMessage.id, kind };
  await database.runTransaction((transaction) =>
    transport.sender.sendPayload(transaction, {
      deviceId: recipient.id,
      type: REACTION_PAYLOAD,
      body,
    }),
  );
  await network.flushTasks();
}

async function readReactionKind(phone, peer) {
  const [message] = await phone.readMessages(peer);
  return message.reaction?.kind ?? null;
}

test('a reaction is stored on both phones', async () => {
  await setReaction('love');

  expect(await readReactionKind(alice, bob)).toBe('love');
  expect(await readReactionKind(bob, alice)).toBe('love');
});

test.each(['like', null])('a later reaction of kind %s replaces the first', async (kind) => {
  await setReaction('love');

  await setReaction(kind);

  expect(await readReactionKind(bob, alice)).toBe(kind);
});

test('a reaction is not an unread message', async () => {
  await setReaction('love');

  expect(bob.getSummary(alice).unreadCount).toBe(0);
});

test.each(['like', null])('a resent old reaction does not replace a newer %s', async (kind) => {
  bob.setOffline(true);
  await setReaction('sad');
  const backupWithUnconfirmedReaction = await createBackup(alice);
  bob.setOffline(false);
  await setReaction(kind);
  await network.waitUntil(() => bob.getSummary(alice).lastMessage.reaction?.kind === kind);
  await alice.stopApp();

  const restoredAlice = await restorePhone(network, backupWithUnconfirmedReaction);
  await restoredAlice.sendText(bob, 'Sent after the old reaction');
  await network.waitUntil(() => bob.getSummary(alice).unreadCount === 1);

  expect(await readReactionKind(bob, alice)).toBe(kind);
});

test('a reaction does not bring back a message that its author deleted', async () => {
  await bob.account.messages.deleteMessage(sentMessage);

  await setReaction('love');

  expect(await bob.readMessages(alice)).toEqual([]);
});

test('reacting to a deleted message sends nothing', async () => {
  await alice.account.messages.deleteMessage({ contactId: bob.id, id: sentMessage.id });

  await setReaction('love');

  expect(await readReactionKind(bob, alice)).toBeNull();
});

test('a reaction to a corrupt record does not hold up later messages', async () => {
  bob.adapters.keyValueStore.values.set(messageRecords.getKey(alice.id, 0).name, 'AAAA');

  await setReaction('love');
  await alice.sendText(bob, 'Welcome home');
  await network.flushTasks();

  expect(await bob.readTexts(alice)).toEqual(['Welcome home']);
});

test('the author of a message cannot change the reaction to it', async () => {
  await setReaction('love');

  await sendReactionPayload(bob, alice, 'sad');

  expect(await readReactionKind(alice, bob)).toBe('love');
});

test('an unknown kind removes the previous reaction', async () => {
  await setReaction('love');

  await sendReactionPayload(alice, bob, 'surprised');

  expect(await readReactionKind(bob, alice)).toBeNull();
});

test('reacting to a blocked contact is refused', async () => {
  await alice.account.contacts.blockContact(bob.id);

  await expect(setReaction('love')).rejects.toMatchObject({ code: 'contact_blocked' });
});
