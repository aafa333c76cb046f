import { DAY_MS, HOUR_MS, MINUTE_MS, TestNetwork } from '../../support/TestNetwork';

let network, alice, bob;

beforeEach(async () => {
  network = new TestNetwork();
  ({ alice, bob } = await network.createContactPair());
});

describe('delivery states', () => {
  test('a message is sending until the relay acknowledges it', async () => {
    alice.setOffline(true);
    await alice.sendText(bob, 'Hello');
    await network.flushTasks();

    expect(await alice.readOutgoingStates(bob)).toEqual(['sending']);
  });

  test('a message is sent while the recipient is offline', async () => {
    bob.setOffline(true);
    await alice.sendText(bob, 'Hello');
    await network.flushTasks();

    expect(await alice.readOutgoingStates(bob)).toEqual(['sent']);
  });

  test('a message is delivered once the recipient has stored it', async () => {
    await alice.sendText(bob, 'Hello');
    await network.flushTasks();

    expect(await bob.readTexts(alice)).toEqual(['Hello']);
    expect(await alice.readOutgoingStates(bob)).toEqual(['delivered']);
  });

  test('both inboxes are empty after an exchange', async () => {
    await alice.sendText(bob, 'Hello');
    await bob.sendText(alice, 'Hi');
    await network.flushTasks();

    expect([alice, bob].flatMap(({ id }) => network.server.listEnvelopes(id))).toEqual([]);
  });

  test('one receipt confirms a batch of waiting messages', async () => {
    bob.setOffline(true);
    for (const text of ['1', '2', '3']) await alice.sendText(bob, text);
    await network.flushTasks();
    const envelopeCountBefore = bob.client.sentEnvelopes.length;

    bob.setOffline(false);
    await network.flushTasks();

    expect(bob.client.sentEnvelopes).toHaveLength(envelopeCountBefore + 1);
    expect(await alice.readOutgoingStates(bob)).toEqual(['delivered', 'delivered', 'delivered']);
  });
});

describe('retries', () => {
  test('messages written offline arrive in order after six hours and a restart', async () => {
    alice.setOffline(true);
    for (const text of ['1', '2', '3']) await alice.sendText(bob, text);
    await network.clock.advanceTime(6 * HOUR_MS);
    await alice.restartApp();

    alice.setOffline(false);
    await network.flushTasks();

    expect(await bob.readTexts(alice)).toEqual(['1', '2', '3']);
  });

  test('a message fails after the first attempt and five retries', async () => {
    const callCountBefore = alice.client.getCallCount('sendEnvelope');
    alice.client.failCalls('sendEnvelope', 'server_unreachable');
    await alice.sendText(bob, 'Hello');
    await network.clock.advanceTime(HOUR_MS);

    expect(await alice.readOutgoingStates(bob)).toEqual(['failed']);
    expect(alice.client.getCallCount('sendEnvelope') - callCountBefore).toBe(6);
  });

  test('a message is delivered if the fifth retry succeeds', async () => {
    alice.client.failCalls('sendEnvelope', 'server_unreachable', 5);
    await alice.sendText(bob, 'Hello');
    await network.clock.advanceTime(HOUR_MS);

    expect(await alice.readOutgoingStates(bob)).toEqual(['delivered']);
  });

  test('a failed message is delivered after a manual retry', async () => {
    alice.client.failCalls('sendEnvelope', 'server_unreachable', 6);
    const message = await alice.sendText(bob, 'Hello');
    await network.clock.advanceTime(HOUR_MS);

    await alice.account.messages.retryMessage(message);
    await network.flushTasks();

    expect(await bob.readTexts(alice)).toEqual(['Hello']);
  });

  test('a late acknowledgement moves a failed message to sent', async () => {
    bob.setOffline(true);
    alice.client.setOffline(true);
    await alice.sendText(bob, 'Hello');
    await network.clock.advanceTime(HOUR_MS);
    expect(await alice.readOutgoingStates(bob)).toEqual(['failed']);

    alice.client.setOffline(false);
    await network.flushTasks();

    expect(await alice.readOutgoingStates(bob)).toEqual(['sent']);
  });

  test('a delivered message does not fail when every acknowledgement is lost', async () => {
    alice.client.loseReplies('sendEnvelope', Infinity);
    await alice.sendText(bob, 'Hello');
    await network.clock.advanceTime(HOUR_MS);

    expect(await alice.readOutgoingStates(bob)).toEqual(['delivered']);
  });

  test('a receipt is retried beyond the limit for messages', async () => {
    bob.client.failCalls('sendEnvelope', 'server_unreachable', 10);
    await alice.sendText(bob, 'Hello');
    await network.clock.advanceTime(2 * HOUR_MS);

    expect(await alice.readOutgoingStates(bob)).toEqual(['delivered']);
  });

  test('a refusal fails the message at once and names the refused device', async () => {
    alice.client.failCalls('sendEnvelope', 'server_refused');
    await alice.sendText(bob, 'Hello');
    await network.flushTasks();

    expect(await alice.readOutgoingStates(bob)).toEqual(['failed']);
    expect(alice.account.transport.store.getState().refusedDeviceIds).toEqual([bob.id]);
  });
});

describe('a write that is never acknowledged', () => {
  beforeEach(async () => {
    bob.setOffline(true);
    alice.client.loseReplies('sendEnvelope', Infinity);
    await alice.sendText(bob, 'Hello');
  });

  test('keeps the connection after the first timeout', async () => {
    await network.clock.advanceTime(MINUTE_MS);

    expect(alice.client.getCallCount('resetConnection')).toBe(0);
  });

  test('resets the connection after the second timeout', async () => {
    await network.clock.advanceTime(1.5 * MINUTE_MS);

    expect(alice.client.getCallCount('resetConnection')).toBe(1);
  });
});

describe('a retry after a lost acknowledgement', () => {
  beforeEach(() => alice.client.loseReplies('sendEnvelope'));

  test('is stored and announced once', async () => {
    const onReceived = jest.fn();
    bob.account.messages.receivedMessages.subscribe(onReceived);
    await alice.sendText(bob, 'Hello');
    await network.clock.advanceTime(MINUTE_MS);

    expect(await bob.readTexts(alice)).toEqual(['Hello']);
    expect(onReceived).toHaveBeenCalledTimes(1);
  });

  test('writes the same bytes', async () => {
    await alice.sendText(bob, 'Hello');
    await network.clock.advanceTime(MINUTE_MS);

    const [firstAttempt, secondAttempt] = alice.client.sentEnvelopes.slice(-2);
    expect(secondAttempt).toEqual(firstAttempt);
  });

  test('causes no session offer', async () => {
    await alice.sendText(bob, 'Hello');
    await network.flushTasks();
    const envelopeCountBefore = bob.client.sentEnvelopes.length;

    await network.clock.advanceTime(MINUTE_MS);

    expect(bob.client.sentEnvelopes).toHaveLength(envelopeCountBefore);
  });
});

describe('wrong clocks', () => {
  test('waiting messages keep their order when the sender sets the clock back', async () => {
    bob.setOffline(true);
    await alice.sendText(bob, '1');
    alice.adapters.clock.shiftWallTime(-5 * DAY_MS);
    await alice.sendText(bob, '2');
    await network.flushTasks();

    bob.setOffline(false);
    await network.flushTasks();

    expect(await bob.readTexts(alice)).toEqual(['1', '2']);
  });

  test('a reply from a phone whose clock is days behind is last', async () => {
    bob.adapters.clock.shiftWallTime(-5 * DAY_MS);
    await alice.sendText(bob, 'Question');
    await bob.sendText(alice, 'Answer');
    await network.flushTasks();

    expect(await alice.readTexts(bob)).toEqual(['Question', 'Answer']);
  });

  test('a message from a phone whose clock is days ahead shows no future time', async () => {
    alice.adapters.clock.shiftWallTime(5 * DAY_MS);
    await alice.sendText(bob, 'Hello');
    await network.flushTasks();

    expect(bob.getSummary(alice).lastMessage.sentAt).toBe(bob.adapters.clock.getWallTimeMs());
  });

  test.each([-5, 5])(
    'a phone whose clock is off by %i days can join and write',
    async (dayCount) => {
      const clock = network.clock.createLinkedClock();
      clock.shiftWallTime(dayCount * DAY_MS);
      const carol = await network.createPhone('Carol', { clock });
      await network.connectPhones(alice, carol);

      await carol.sendText(alice, 'Hello');
      await network.flushTasks();

      expect(await alice.readTexts(carol)).toEqual(['Hello']);
    },
  );
});
