import { CLIP_FIELDS, sendAttachment } from '../../support/attachments';
import { TestNetwork } from '../../support/TestNetwork';

let network, alice, bob, original;

beforeEach(async () => {
  network = new TestNetwork();
  ({ alice, bob } = await network.createContactPair());
  original = await bob.sendText(alice, 'Lunch on Sunday?');
  await network.flushTasks();
  alice.account.drafts.setReplyToId(bob.id, original.id);
});

function getDraftReplyToId() {
  return alice.account.drafts.store.getState().replyToIdByContactId[bob.id];
}

async function waitForIncomingMessage() {
  await network.waitUntil(() => bob.getSummary(alice).lastMessage?.direction === 'in');
  return bob.getSummary(alice).lastMessage;
}

test('a reply arrives with the id of the original', async () => {
  await alice.sendText(bob, 'Yes');

  expect(await waitForIncomingMessage()).toMatchObject({ replyToId: original.id });
});

test('an attachment can be a reply', async () => {
  await sendAttachment(alice, bob, 'Menu');

  expect(await waitForIncomingMessage()).toMatchObject({ replyToId: original.id });
});

test('a push-to-talk clip leaves the quote in the draft', async () => {
  await sendAttachment(alice, bob, 'Audio', CLIP_FIELDS);

  expect(getDraftReplyToId()).toBe(original.id);
});

test('only the first message after choosing a quote is a reply', async () => {
  await alice.sendText(bob, 'Yes');

  expect((await alice.sendText(bob, 'See you')).replyToId).toBeUndefined();
});

test('a failed send leaves the quote in the draft', async () => {
  alice.adapters.keyValueStore.remainingWriteCount = 0;

  await expect(alice.sendText(bob, 'Yes')).rejects.toMatchObject({ code: 'storage_write_failed' });

  expect(getDraftReplyToId()).toBe(original.id);
});

test('the quote of a draft survives a restart', async () => {
  await alice.restartApp();

  expect(getDraftReplyToId()).toBe(original.id);
});

test('no record holds the text of a quoted message after its deletion', async () => {
  await alice.sendText(bob, 'Yes');

  await alice.account.messages.deleteMessage({ contactId: bob.id, id: original.id });

  const names = await alice.adapters.keyValueStore.getAllKeys();
  const records = await alice.account.database.getReadable(names.map((name) => ({ name })));
  expect(JSON.stringify(records)).toContain('"Yes"');
  expect(JSON.stringify(records)).not.toContain('Lunch on Sunday?');
});

test('a reply does not bring back an original that its recipient deleted', async () => {
  await bob.account.messages.deleteMessage(original);

  await alice.sendText(bob, 'Yes');
  await network.flushTasks();

  expect(await bob.readTexts(alice)).toEqual(['Yes']);
});
