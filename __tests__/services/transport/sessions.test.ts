import { MAX_GAP_LENGTH } from '@/crypto/chain';
import { peekFrame } from '@/crypto/frame';
import {
  outboxEntries,
  readOutboxRange,
  readSessionRecord,
  sessionRecords,
  unconfirmedPayloads,
} from '@/services/transport/records';

import { MINUTE_MS, TestNetwork } from '../../support/TestNetwork';

let network, alice, bob;

beforeEach(async () => {
  network = new TestNetwork();
  ({ alice, bob } = await network.createContactPair());
});

function countFrames(phone, frameType) {
  const envelopes = phone.client.sentEnvelopes.filter(({ ct }) => peekFrame(ct).type === frameType);
  return new Set(envelopes.map(({ id }) => id)).size;
}

async function expectDeliveryInBothDirections() {
  await alice.sendText(bob, 'To Bob');
  await bob.sendText(alice, 'To Alice');
  await network.flushTasks();
  expect(await bob.readTexts(alice)).toContain('To Bob');
  expect(await alice.readTexts(bob)).toContain('To Alice');
}

test('a phone without a session starts a new one unaided', async () => {
  await bob.resetSession(alice);

  await expectDeliveryInBothDirections();
});

test('undelivered messages are resent in order, ahead of later ones', async () => {
  const texts = Array.from({ length: 450 }, (_, index) => String(index));
  bob.setOffline(true);
  for (const text of texts) await alice.sendText(bob, text);
  await bob.resetSession(alice);

  bob.setOffline(false);
  await alice.sendText(bob, 'Last');
  await network.flushTasks();

  expect(await bob.readTexts(alice)).toEqual([...texts, 'Last']);
});

describe('a sent message whose resend meets an outage', () => {
  let message;

  beforeEach(async () => {
    bob.setOffline(true);
    message = await alice.sendText(bob, 'Hello');
    await bob.resetSession(alice);
    alice.client.failCalls('sendEnvelope', 'server_unreachable');
    bob.setOffline(false);
    await network.clock.advanceTime(60 * MINUTE_MS);
  });

  async function endOutage() {
    alice.client.clearFaults();
    await network.clock.advanceTime(10 * MINUTE_MS);
  }

  test('arrives although the outage outlasted its retries', async () => {
    await endOutage();

    expect(await bob.readTexts(alice)).toEqual(['Hello']);
  });

  test('causes one attempt every 10 minutes', async () => {
    const previousCallCount = alice.client.getCallCount('sendEnvelope');

    await network.clock.advanceTime(60 * MINUTE_MS);

    expect(alice.client.getCallCount('sendEnvelope') - previousCallCount).toBe(6);
  });

  test('is cancelled by deleting it', async () => {
    await alice.account.messages.deleteMessage(message);

    await endOutage();

    expect(await bob.readTexts(alice)).toEqual([]);
  });
});

describe('a message that waited for a session and then meets an outage', () => {
  let message;

  beforeEach(async () => {
    bob.setOffline(true);
    await alice.resetSession(bob);
    message = await alice.sendText(bob, 'Hello');
    await network.flushTasks();
    alice.client.failCalls('sendEnvelope', 'server_unreachable');
    bob.setOffline(false);
    await network.clock.advanceTime(60 * MINUTE_MS);
  });

  test('fails after its retries', async () => {
    expect(await alice.readOutgoingStates(bob)).toEqual(['failed']);
  });

  test('arrives once after a manual retry', async () => {
    alice.client.clearFaults();

    await alice.account.messages.retryMessage(message);
    await network.clock.advanceTime(MINUTE_MS);

    expect(await bob.readTexts(alice)).toEqual(['Hello']);
  });

  test('has a new set of retries after a manual retry', async () => {
    await alice.account.messages.retryMessage(message);

    await network.clock.advanceTime(10 * MINUTE_MS);

    expect(await alice.readOutgoingStates(bob)).toEqual(['sending']);
  });

  test('is not queued twice by a manual retry', async () => {
    const { database, messages } = alice.account;
    const previousRange = await readOutboxRange(database, bob.id);

    await messages.retryMessage(message);

    expect(await readOutboxRange(database, bob.id)).toEqual(previousRange);
  });

  test('is cancelled by deleting it after a manual retry', async () => {
    await alice.account.messages.retryMessage(message);
    await alice.account.messages.deleteMessage(message);

    alice.client.clearFaults();
    await network.clock.advanceTime(10 * MINUTE_MS);

    expect(await bob.readTexts(alice)).toEqual([]);
  });
});

test('envelopes of an unknown session cause a single offer', async () => {
  await bob.account.database.runTransaction(async (transaction) => {
    const record = await readSessionRecord(transaction, alice.id);
    transaction.set(sessionRecords.getKey(alice.id), { ...record, session: undefined });
  });

  for (const text of ['1', '2', '3']) await alice.sendText(bob, text);
  await network.flushTasks();

  expect(countFrames(bob, 'offer')).toBe(1);
  expect(await bob.readTexts(alice)).toEqual(['1', '2', '3']);
});

test('messages after a gap longer than MAX_GAP_LENGTH arrive in one new session', async () => {
  bob.setOffline(true);
  await alice.sendText(bob, '1');
  await alice.account.database.runTransaction(async (transaction) => {
    const record = await readSessionRecord(transaction, bob.id);
    record.session.sendingChain.index += MAX_GAP_LENGTH + 1;
    transaction.set(sessionRecords.getKey(bob.id), record);
  });

  for (const text of ['2', '3']) await alice.sendText(bob, text);
  bob.setOffline(false);
  await network.flushTasks();

  expect(await bob.readTexts(alice)).toEqual(['1', '2', '3']);
  expect(countFrames(bob, 'offer')).toBe(1);
});

test('a repeated offer is answered once', async () => {
  bob.client.loseReplies('sendEnvelope');
  await bob.resetSession(alice);
  await network.clock.advanceTime(MINUTE_MS);

  expect(countFrames(alice, 'handshake')).toBe(1);
});

describe('when two offers cross', () => {
  beforeEach(async () => {
    for (const phone of [alice, bob]) phone.setOffline(true);
    await alice.resetSession(bob);
    await bob.resetSession(alice);
    await network.flushTasks();
    for (const phone of [alice, bob]) phone.setOffline(false);
    await network.flushTasks();
  });

  test('only the offer of the lower fingerprint is answered', () => {
    const [lowerPhone, higherPhone] = alice.id < bob.id ? [alice, bob] : [bob, alice];

    expect(countFrames(lowerPhone, 'handshake')).toBe(0);
    expect(countFrames(higherPhone, 'handshake')).toBe(1);
  });

  test('messages are delivered in both directions', expectDeliveryInBothDirections);
});

test('a message whose receipt was lost is confirmed in the new session and shown once', async () => {
  bob.setOffline(true);
  await alice.sendText(bob, 'Hello');
  await network.flushTasks();
  alice.setOffline(true);
  bob.setOffline(false);
  await network.flushTasks();

  await alice.resetSession(bob);
  alice.setOffline(false);
  await network.flushTasks();

  expect(await alice.readOutgoingStates(bob)).toEqual(['delivered']);
  expect(await bob.readTexts(alice)).toEqual(['Hello']);
});

test('removing a device erases the payloads that wait for it', async () => {
  const { database, transport } = alice.account;
  alice.setOffline(true);
  await alice.sendText(bob, 'Hello');

  await database.runTransaction((transaction) => transport.peers.removeDevice(transaction, bob.id));
  alice.setOffline(false);
  await network.flushTasks();

  expect(await database.listKeys(unconfirmedPayloads, bob.id)).toEqual([]);
  expect(await bob.readTexts(alice)).toEqual([]);
});

test('a missing session is offered once a full disk has space again', async () => {
  await bob.account.database.runTransaction((transaction) =>
    transaction.remove(sessionRecords.getKey(alice.id)),
  );
  bob.adapters.keyValueStore.remainingWriteCount = 0;
  await bob.restartApp();
  await network.flushTasks();

  bob.adapters.keyValueStore.remainingWriteCount = Infinity;
  await network.clock.advanceTime(MINUTE_MS);

  expect(countFrames(bob, 'offer')).toBe(1);
});

test("a removed device's envelopes are erased although no later write succeeds", async () => {
  const { database, transport } = alice.account;
  alice.setOffline(true);
  await alice.sendText(bob, 'Hello');
  await network.flushTasks();
  alice.adapters.keyValueStore.remainingWriteCount = 1;

  await database.runTransaction((transaction) => transport.peers.removeDevice(transaction, bob.id));

  expect(await database.getReadable(await database.listKeys(outboxEntries, bob.id))).toEqual([]);
});
