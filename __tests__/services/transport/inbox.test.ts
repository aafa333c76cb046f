import { randomUUID } from 'node:crypto';

import { z } from 'zod/v3';

import { MESSAGE_PAYLOAD } from '@/models/messageContent';

import { MINUTE_MS, TestNetwork } from '../../support/TestNetwork';

let network, alice, bob;

beforeEach(async () => {
  network = new TestNetwork();
  ({ alice, bob } = await network.createContactPair());
});

async function sendRawPayload(type, body) {
  const { database, transport } = alice.account;
  await database.runTransaction((transaction) =>
    transport.sender.sendPayload(transaction, { deviceId: bob.id, type, body }),
  );
  await network.flushTasks();
}

describe('a listener that stalls without an error', () => {
  beforeEach(async () => {
    bob.client.stallListeners();
    await alice.sendText(bob, 'Hello');
    await network.flushTasks();
    expect(await bob.readTexts(alice)).toEqual([]);
  });

  test('is replaced when the app returns to the foreground', async () => {
    bob.adapters.lifecycle.setForeground(false);
    bob.adapters.lifecycle.setForeground(true);
    await network.flushTasks();

    expect(await bob.readTexts(alice)).toEqual(['Hello']);
  });

  test('is replaced when the network changes', async () => {
    bob.adapters.network.setConnectionType('cellular');
    await network.flushTasks();

    expect(await bob.readTexts(alice)).toEqual(['Hello']);
  });

  test('is replaced by the periodic check', async () => {
    await network.clock.advanceTime(3 * MINUTE_MS);

    expect(await bob.readTexts(alice)).toEqual(['Hello']);
  });
});

describe('in the background', () => {
  beforeEach(async () => {
    bob.adapters.lifecycle.setForeground(false);
    await network.clock.advanceTime(2 * MINUTE_MS);
  });

  test('the inbox is checked four times an hour', async () => {
    const initialCallCount = bob.client.getCallCount('fetchOldestEnvelopeId');

    await network.clock.advanceTime(60 * MINUTE_MS);

    expect(bob.client.getCallCount('fetchOldestEnvelopeId')).toBe(initialCallCount + 4);
  });

  test('a stalled listener is replaced by the next check', async () => {
    bob.client.stallListeners();
    await alice.sendText(bob, 'Hello');

    await network.clock.advanceTime(16 * MINUTE_MS);

    expect(await bob.readTexts(alice)).toEqual(['Hello']);
  });
});

test('a listener that fails is attached again', async () => {
  bob.client.failCalls('subscribeToInbox', 'server_unreachable', 1);
  await bob.restartApp();
  await alice.sendText(bob, 'Hello');
  await network.clock.advanceTime(MINUTE_MS);

  expect(await bob.readTexts(alice)).toEqual(['Hello']);
});

describe('while the storage of the recipient is full', () => {
  beforeEach(async () => {
    bob.adapters.keyValueStore.remainingWriteCount = 0;
    await alice.sendText(bob, 'Hello');
    await network.clock.advanceTime(MINUTE_MS);
  });

  test('no receipt is sent', async () => {
    expect(await alice.readOutgoingStates(bob)).toEqual(['sent']);
  });

  test('the envelope stays in the inbox', () => {
    expect(network.server.listEnvelopes(bob.id)).toHaveLength(1);
  });

  test('the error is exposed to the UI', () => {
    expect(bob.account.transport.store.getState().receiveError.code).toBe('storage_write_failed');
  });

  test('the message is received once there is space', async () => {
    bob.adapters.keyValueStore.remainingWriteCount = Infinity;
    await network.clock.advanceTime(MINUTE_MS);

    expect(await bob.readTexts(alice)).toEqual(['Hello']);
    expect(bob.account.transport.store.getState().receiveError).toBeNull();
  });
});

describe('invalid input', () => {
  test.each([
    ['a missing field', { ct: undefined }],
    ['a ct that is not a frame', { ct: 'not base64!' }],
    ['an unknown sender', { from: 'f'.repeat(64) }],
    ['a modified header', { ts: 1 }],
  ])(
    'an envelope with %s is deleted and does not stall the inbox',
    async (_description, changes) => {
      bob.setOffline(true);
      await alice.sendText(bob, 'Hello');
      await network.flushTasks();
      const [envelope] = network.server.listEnvelopes(bob.id);
      const id = randomUUID();
      network.server.insertInboxDocument(bob.id, id, { ...envelope, id, ts: 0, ...changes });

      bob.setOffline(false);
      await network.flushTasks();

      expect(await bob.readTexts(alice)).toEqual(['Hello']);
      expect(network.server.listEnvelopes(bob.id)).toEqual([]);
    },
  );

  test('a payload that fails validation is logged and not shown', async () => {
    await sendRawPayload(MESSAGE_PAYLOAD, { kind: 'text', text: 42 });

    expect(await bob.readMessages(alice)).toEqual([]);
    expect(bob.services.crashLog.exportText()).toContain('malformed_data');
  });

  test('a message of an unknown kind is stored as unsupported', async () => {
    await sendRawPayload(MESSAGE_PAYLOAD, { kind: 'hologram' });

    expect(bob.getSummary(alice).lastMessage.content).toEqual({ kind: 'unsupported' });
  });

  test('a payload of an unknown type is confirmed', async () => {
    const type = { name: 'later_feature', schema: z.object({}) };
    const onUpdate = jest.fn();
    alice.account.transport.registerDeliveryHandler(type, async (_transaction, { state }) =>
      onUpdate(state),
    );

    await sendRawPayload(type, {});

    expect(onUpdate).toHaveBeenCalledWith('delivered');
  });
});
