import { getCall } from '../support/calls';
import { createLinkedDesktop, createPairWithDesktop } from '../support/desktops';

const HEADSET = { id: 'headset', kind: 'microphone', name: 'Headset' };

let network, alice, bob, desktop;

beforeEach(async () => {
  ({ network, alice, bob, desktop } = await createPairWithDesktop());
});

describe.each(['voice', 'economy', 'video'])('while its phone is off, in mode %s', (mode) => {
  beforeEach(() => alice.stopApp());

  test('a desktop places a call', async () => {
    await network.connectCall(desktop, bob, mode);
    expect(getCall(bob)).toMatchObject({ state: 'active', contactId: alice.id, mode });
  });

  test('a desktop answers a call', async () => {
    await network.startCall(bob, alice, mode);
    await network.answerCall(desktop);
    expect(getCall(bob)).toMatchObject({ state: 'active', mode });
  });
});

test("a desktop calls a contact's desktop", async () => {
  const contactDesktop = await createLinkedDesktop(network, bob);
  await Promise.all([alice.stopApp(), bob.stopApp()]);
  await network.startCall(desktop, bob);
  await network.answerCall(contactDesktop);
  expect(getCall(desktop).state).toBe('active');
});

test('of two devices that answer at once, only the first joins the call', async () => {
  await network.startCall(bob, alice);
  await Promise.all([network.answerCall(desktop), network.answerCall(alice)]);
  expect([getCall(desktop).state, getCall(alice).endReason]).toEqual([
    'active',
    'answered_elsewhere',
  ]);
});

test('a desktop learns that the other side records, and does not record', async () => {
  await network.connectCall(desktop, bob);
  expect(getCall(desktop)).toMatchObject({
    local: { isRecording: false },
    remote: { isRecording: true },
  });
});

test('a message is not sent to the desktop', async () => {
  bob.client.sentEnvelopes.length = 0;
  await bob.sendText(alice, 'Hello');
  await network.deliverSignals();
  expect(bob.client.sentEnvelopes.map(({ to }) => to)).toEqual([alice.id]);
});

describe('the notification', () => {
  beforeEach(() => network.startCall(bob, alice));

  test('names the caller', () => {
    expect(desktop.adapters.notifier.visibleTitle).toBe('Bob is calling');
  });

  test('closes when the phone answers', async () => {
    await network.answerCall(alice);
    expect(desktop.adapters.notifier.visibleTitle).toBeNull();
  });
});

describe('the selected microphone', () => {
  let openMicrophone;

  beforeEach(async () => {
    openMicrophone = jest.spyOn(desktop.adapters.webRtc, 'openMicrophone');
    desktop.adapters.captureDevices.setDevices([HEADSET]);
    await desktop.account.captureDevices.selectDevice('microphone', HEADSET.id);
  });

  test('is used after a reload', async () => {
    await desktop.stopApp();
    await desktop.launchApp();
    await network.connectCall(desktop, bob);
    expect(openMicrophone.mock.calls).toEqual([[HEADSET.id]]);
  });

  test('gives way to the default while it is unplugged', async () => {
    desktop.adapters.captureDevices.setDevices([]);
    await network.connectCall(desktop, bob);
    expect(openMicrophone.mock.calls).toEqual([[undefined]]);
  });

  test("replaces a call's microphone", async () => {
    await network.connectCall(desktop, bob);
    const { microphone } = getCall(desktop).localTracks;
    await desktop.account.calls.reopenDevice('microphone');
    expect(getCall(desktop).localTracks.microphone).not.toBe(microphone);
    expect(desktop.adapters.webRtc.listOpenDevices()).toHaveLength(1);
  });

  test('stays closed while a call rings', async () => {
    await network.startCall(bob, alice);
    await desktop.account.calls.reopenDevice('microphone');
    expect(openMicrophone).not.toHaveBeenCalled();
  });
});
