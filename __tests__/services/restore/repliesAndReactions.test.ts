import { createBackup, createFamily, restorePhone, runBackup } from '../../support/backups';
import { DAY_MS, SECOND_MS } from '../../support/TestNetwork';

let network, alice, bob, original, backupCode;

/** The first backup precedes each change, so the tests also cover the incremental backup. */
beforeEach(async () => {
  ({ network, alice, bob } = await createFamily());
  await bob.sendText(alice, 'Lunch on Sunday?');
  await network.flushTasks();
  [original] = await alice.readMessages(bob);
  backupCode = await createBackup(alice);
});

async function backUpAndRestore() {
  await network.clock.advanceTime(SECOND_MS);
  await runBackup(alice);
  await alice.stopApp();
  return restorePhone(network, backupCode);
}

test('a restored reply resolves to its original', async () => {
  alice.account.drafts.setReplyToId(bob.id, original.id);
  await alice.sendText(bob, 'Yes');

  const phone = await backUpAndRestore();

  const { database, messages } = phone.account;
  const [, reply] = await phone.readMessages(bob);
  const reference = { contactId: bob.id, id: reply.replyToId };
  expect(await messages.repository.readMessage(database, reference)).toEqual(original);
});

test('sent and received reactions are restored', async () => {
  const { id } = await alice.sendText(bob, 'Yes');
  await alice.account.messages.reactions.setReaction(original, 'love');
  await network.flushTasks();
  await bob.account.messages.reactions.setReaction({ contactId: alice.id, id }, 'like');

  const phone = await backUpAndRestore();

  const messages = await phone.readMessages(bob);
  expect(messages.map(({ reaction }) => reaction.kind)).toEqual(['love', 'like']);
});

test('a reaction of a restored phone replaces one that the old phone sent with a higher ts', async () => {
  alice.adapters.clock.shiftWallTime(DAY_MS);
  await alice.account.messages.reactions.setReaction(original, 'love');
  await network.flushTasks();
  await alice.stopApp();
  const phone = await restorePhone(network, backupCode);

  await phone.account.messages.reactions.setReaction(original, 'like');
  await network.flushTasks();

  const [{ reaction }] = await bob.readMessages(phone);
  expect(reaction.kind).toBe('like');
});

test('a draft is restored with its quote', async () => {
  alice.account.drafts.setText(bob.id, 'Only if');
  alice.account.drafts.setReplyToId(bob.id, original.id);

  const { account } = await backUpAndRestore();

  expect(account.drafts.store.getState()).toEqual({
    textByContactId: { [bob.id]: 'Only if' },
    replyToIdByContactId: { [bob.id]: original.id },
  });
});
