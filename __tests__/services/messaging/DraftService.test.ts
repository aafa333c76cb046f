import { SECOND_MS, TestNetwork } from '../../support/TestNetwork';

let network, alice, bob;

beforeEach(async () => {
  network = new TestNetwork();
  ({ alice, bob } = await network.createContactPair());
  alice.account.drafts.setText(bob.id, 'Hello');
});

function getDraft() {
  return alice.account.drafts.store.getState().textByContactId[bob.id];
}

/** Restarts Alice's app with no chance to write while it stops. */
async function restartAfterKill() {
  await network.flushTasks();
  alice.adapters.keyValueStore.remainingWriteCount = 0;
  await alice.stopApp();
  alice.adapters.keyValueStore.remainingWriteCount = Infinity;
  await alice.launchApp();
}

test('a draft is saved when typing pauses', async () => {
  await network.clock.advanceTime(SECOND_MS);

  await restartAfterKill();

  expect(getDraft()).toBe('Hello');
});

test('a draft is saved when the app goes to the background', async () => {
  alice.adapters.lifecycle.setForeground(false);

  await restartAfterKill();

  expect(getDraft()).toBe('Hello');
});

test('a sent draft does not return after a restart', async () => {
  await network.clock.advanceTime(SECOND_MS);
  await alice.account.drafts.sendDraft(bob.id);

  await restartAfterKill();

  expect(getDraft()).toBe('');
});

test('two concurrent sends produce one message', async () => {
  const { drafts } = alice.account;

  await Promise.all([drafts.sendDraft(bob.id), drafts.sendDraft(bob.id)]);

  expect(await alice.readTexts(bob)).toEqual(['Hello']);
});

test('a failed send restores its text before what was typed since', async () => {
  alice.adapters.keyValueStore.remainingWriteCount = 0;

  const sending = alice.account.drafts.sendDraft(bob.id);
  alice.account.drafts.setText(bob.id, ' again');

  await expect(sending).rejects.toMatchObject({ code: 'storage_write_failed' });
  expect(getDraft()).toBe('Hello again');
});
