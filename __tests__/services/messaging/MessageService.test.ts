import { isReceiptOverdue } from '@/models/message';
import { MAX_TEXT_LENGTH } from '@/models/messageContent';

import { DAY_MS, TestNetwork } from '../../support/TestNetwork';

let network, alice, bob;

beforeEach(async () => {
  network = new TestNetwork();
  ({ alice, bob } = await network.createContactPair());
});

async function deliverTexts(...texts) {
  for (const text of texts) await alice.sendText(bob, text);
  await network.flushTasks();
}

describe('sending text', () => {
  test('text in any script arrives unchanged', async () => {
    const text = 'Привет 👩‍👩‍👧\n<b>"مرحبا"</b> {{name}} \\n';
    await deliverTexts(text);

    expect(await bob.readTexts(alice)).toEqual([text]);
  });

  test('the longest text fits an envelope even if every character is escaped', async () => {
    const text = '\u0001'.repeat(MAX_TEXT_LENGTH);
    await deliverTexts(text);

    expect(await bob.readTexts(alice)).toEqual([text]);
  });

  test('text over the limit is refused', async () => {
    await expect(alice.sendText(bob, 'a'.repeat(MAX_TEXT_LENGTH + 1))).rejects.toMatchObject({
      code: 'message_too_long',
    });
  });

  test('blank text is refused', async () => {
    await expect(alice.sendText(bob, ' \n ')).rejects.toMatchObject({ code: 'message_empty' });
  });
});

describe('unread counts', () => {
  test('received messages are counted across a restart', async () => {
    await deliverTexts('1', '2');
    await bob.restartApp();

    expect(bob.getSummary(alice).unreadCount).toBe(2);
  });

  test('focusing the conversation clears the count', async () => {
    await deliverTexts('1', '2');
    bob.account.messages.setFocusedConversation(alice.id);
    await network.flushTasks();

    expect(bob.getSummary(alice).unreadCount).toBe(0);
  });

  test('a message in the visible conversation is not counted', async () => {
    bob.account.messages.setFocusedConversation(alice.id);
    await deliverTexts('1');

    expect(bob.getSummary(alice).unreadCount).toBe(0);
  });

  test('a message in the focused conversation is counted while the app is in the background', async () => {
    bob.account.messages.setFocusedConversation(alice.id);
    bob.adapters.lifecycle.setForeground(false);
    await deliverTexts('1');

    expect(bob.getSummary(alice).unreadCount).toBe(1);
  });
});

describe('delete-for-me', () => {
  test('removes the message on this phone only', async () => {
    await deliverTexts('1', '2');
    await bob.account.messages.deleteMessage((await bob.readMessages(alice))[0]);

    expect(await bob.readTexts(alice)).toEqual(['2']);
    expect(await alice.readTexts(bob)).toEqual(['1', '2']);
  });

  test('makes the previous message the last one', async () => {
    await deliverTexts('1', '2');
    await bob.account.messages.deleteMessage(bob.getSummary(alice).lastMessage);

    expect(bob.getSummary(alice).lastMessage.content.text).toBe('1');
  });

  test('cancels a message that has not left the phone', async () => {
    alice.setOffline(true);
    await alice.account.messages.deleteMessage(await alice.sendText(bob, 'Deleted'));
    await alice.sendText(bob, 'Kept');
    await alice.restartApp();

    alice.setOffline(false);
    await network.flushTasks();

    expect(await bob.readTexts(alice)).toEqual(['Kept']);
  });

  test('is not undone when the sender resends the message', async () => {
    alice.client.stallListeners();
    await deliverTexts('Deleted');
    await bob.account.messages.deleteMessage(bob.getSummary(alice).lastMessage);

    await alice.resetSession(bob);
    await network.flushTasks();

    expect(await alice.readOutgoingStates(bob)).toEqual(['delivered']);
    expect(await bob.readTexts(alice)).toEqual([]);
  });
});

test('the conversation with the newest message ranks first after the clock is set back', async () => {
  const carol = await network.createPhone('Carol');
  await network.connectPhones(alice, carol);
  await alice.sendText(bob, 'Earlier');
  alice.adapters.clock.shiftWallTime(-DAY_MS);
  await alice.sendText(carol, 'Later');

  expect(alice.getSummary(carol).activityIndex).toBeGreaterThan(
    alice.getSummary(bob).activityIndex,
  );
});

test.each([
  [3 * DAY_MS - 1, false],
  [3 * DAY_MS, true],
])('%i ms after sending, a missing receipt is overdue: %s', async (elapsedMs, expected) => {
  bob.setOffline(true);
  await deliverTexts('Hello');
  const { lastMessage } = alice.getSummary(bob);

  expect(isReceiptOverdue(lastMessage, lastMessage.sentAt + elapsedMs)).toBe(expected);
});
