import { z } from 'zod/v3';

import { getSignalsPath } from '../../../dev/fakes/server/createFakeCallGateway';
import { createCallPair, getCall } from '../../support/calls';

let network, alice, bob;

beforeEach(async () => {
  ({ network, alice, bob } = await createCallPair());
  await network.connectCall(alice, bob);
});

function listSignals() {
  const documents = network.server.documents.query(getSignalsPath(getCall(alice).id));
  return documents.map(({ data }) => data);
}

async function insertSignals(signals) {
  signals.forEach((signal, index) =>
    network.server.documents.set(getSignalsPath(getCall(alice).id), `inserted-${index}`, signal),
  );
  await network.deliverSignals();
}

/** Runs `operation` and returns the signals that it made Alice send, without delivering them. */
function interceptSignals(operation) {
  const sendSignal = jest.spyOn(alice.account.backend.calls, 'sendSignal').mockResolvedValue();
  alice.adapters.webRtc.setConditions({ openPaths: [] });
  operation();
  alice.adapters.webRtc.setConditions({ openPaths: ['direct'] });
  const signals = sendSignal.mock.calls.map(([, , signal]) => signal);
  sendSignal.mockRestore();
  return signals;
}

function interceptMuteSignal() {
  return interceptSignals(() => alice.account.calls.setMuted(true))[0];
}

test('the server sees no SDP or candidate', () => {
  const contents = listSignals().map(({ ct }) => Buffer.from(ct, 'base64').toString('latin1'));

  expect(contents.length).toBeGreaterThan(4);
  expect(contents.join()).not.toMatch(/ice-ufrag|candidate/);
});

test('a delayed signal is applied', async () => {
  await insertSignals([interceptMuteSignal()]);

  expect(getCall(bob).remote.isMuted).toBe(true);
});

test('a modified signal is ignored and logged', async () => {
  const signal = interceptMuteSignal();
  const bytes = Buffer.from(signal.ct, 'base64');
  bytes[20] ^= 1;

  await insertSignals([{ ...signal, ct: bytes.toString('base64') }]);

  expect(getCall(bob)).toMatchObject({ state: 'active', remote: { isMuted: false } });
  expect(bob.services.crashLog.exportText()).toContain('calls.discardSignal');
});

test('a malformed document does not block the signal after it', async () => {
  await insertSignals([{ to: bob.id, from: 7, ct: null }, interceptMuteSignal()]);

  expect(getCall(bob).remote.isMuted).toBe(true);
});

test('a signal that is reflected to its sender is ignored', async () => {
  await insertSignals([{ ...interceptMuteSignal(), from: bob.id, to: alice.id }]);

  expect(getCall(alice).remote.isMuted).toBe(false);
});

test('a signal that arrives after a newer one of its type is ignored', async () => {
  const staleSignal = interceptMuteSignal();
  alice.account.calls.setMuted(false);
  await network.deliverSignals();

  await insertSignals([staleSignal]);

  expect(getCall(bob).remote.isMuted).toBe(false);
});

test('a replay of every signal of the call changes nothing', async () => {
  const call = getCall(bob);

  await insertSignals(listSignals());

  expect(getCall(bob)).toBe(call);
  expect(bob.adapters.webRtc.connections).toHaveLength(1);
});

test('the hang-up of an earlier call does not end the next one', async () => {
  await network.endCall(alice);
  const earlierSignals = listSignals();
  await network.connectCall(alice, bob);

  await insertSignals(earlierSignals);

  expect(getCall(bob).state).toBe('active');
});

test.each([
  ['the server', () => alice.client.setOffline(true)],
  ['the data channel', () => alice.adapters.webRtc.setConditions({ openPaths: [] })],
])('a hang-up arrives without %s', async (_, cutRoute) => {
  cutRoute();
  await network.endCall(alice);

  expect(getCall(bob)).toMatchObject({ state: 'ended', endReason: 'remote_hangup' });
});

describe('a topic', () => {
  function subscribeToTopic(route) {
    const topic = { name: 'counter', schema: z.number(), route };
    const bodies = [];
    bob.account.calls.subscribeToMessages(topic, (body) => bodies.push(body));
    return { topic, bodies };
  }

  test.each(['server', 'data_channel', 'both'])(
    'with the route %s delivers each message once, in order',
    async (route) => {
      const { topic, bodies } = subscribeToTopic(route);
      [1, 2, 3].forEach((body) => alice.account.calls.sendMessage(topic, body));
      await network.deliverSignals();

      expect(bodies).toEqual([1, 2, 3]);
    },
  );

  test('delivers neither an invalid body nor the messages of another topic', async () => {
    const { topic, bodies } = subscribeToTopic('both');
    alice.account.calls.sendMessage(topic, 'text');
    alice.account.calls.sendMessage({ ...topic, name: 'other' }, 1);
    alice.account.calls.sendMessage(topic, 2);
    await network.deliverSignals();

    expect(bodies).toEqual([2]);
  });
});
