import { getCall, readCallHistory, recordCallStates } from '../../support/calls';
import { EmulatorNetwork } from '../../support/EmulatorNetwork';
import { adminFirestore } from '../../support/emulators';
import { waitUntil } from '../../support/waitUntil';

const network = new EmulatorNetwork();

afterEach(() => network.stopPhones());

async function countCallDocuments(callId) {
  const call = adminFirestore.doc(`calls/${callId}`);
  return Number((await call.get()).exists) + (await call.collection('signals').get()).size;
}

test("a call's document and both sides' signals are deleted after it ends", async () => {
  const { alice, bob } = await network.createContactPair();
  await alice.account.calls.startCall(bob.id, 'voice');
  await waitUntil(() => getCall(bob)?.state === 'ringing');
  await bob.account.calls.answerCall();
  await waitUntil(() => getCall(alice).state === 'active');
  const { id } = getCall(alice);
  expect(await countCallDocuments(id)).toBeGreaterThan(1);

  alice.account.calls.endCall();

  await waitUntil(async () => (await countCallDocuments(id)) === 0);
  expect(getCall(bob).state).toBe('ended');
});

test('a call that was deleted before the callee launched is missed without ringing', async () => {
  const { alice, bob } = await network.createContactPair();
  await bob.stopApp();
  const sendPayload = jest.spyOn(alice.account.transport.sender, 'sendPayload');
  await alice.account.calls.startCall(bob.id, 'voice');
  await waitUntil(() => sendPayload.mock.calls.some(([, { type }]) => type.name === 'call_invite'));
  alice.account.calls.endCall();
  await waitUntil(async () => (await countCallDocuments(getCall(alice).id)) === 0);

  await bob.launchApp();
  const states = recordCallStates(bob);

  await waitUntil(() => bob.getSummary(alice)?.unreadCount === 1);
  expect(await readCallHistory(bob, alice)).toMatchObject([{ state: 'missed' }]);
  expect(states).toEqual([]);
});
