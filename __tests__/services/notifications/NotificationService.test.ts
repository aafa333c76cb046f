import { getCall } from '../../support/calls';
import {
  createBackgroundPair,
  getCallNotification,
  getNotifications,
  openCallWindow,
} from '../../support/notifications';

let network, alice, bob;
beforeEach(async () => {
  ({ network, alice, bob } = await createBackgroundPair());
});

async function receiveTexts(sender, ...texts) {
  for (const text of texts) await sender.sendText(alice, text);
  await network.deliverSignals();
}

async function missCall() {
  await network.startCall(bob, alice);
  await network.endCall(bob);
}

async function showConversation() {
  alice.adapters.lifecycle.setForeground(true);
  alice.account.messages.setFocusedConversation(bob.id);
  await network.flushTasks();
}

async function pressCallAction(type, callId = getCallNotification(alice).callId) {
  alice.adapters.notifier.pressAction(type, callId);
  await network.deliverSignals();
}

test('the channels have translated names', () => {
  expect(alice.adapters.notifier.channelNames).toEqual({
    messages: 'Messages',
    missedCalls: 'Missed calls',
    incomingCalls: 'Incoming calls',
  });
});

describe('messages', () => {
  test('are grouped by contact', async () => {
    const carol = await network.createPhone('Carol');
    await network.connectPhones(alice, carol);

    await receiveTexts(bob, 'One', 'Two');
    await receiveTexts(carol, 'Three');

    expect(getNotifications(alice)).toMatchObject([
      { title: 'Carol', summary: '1 new message', previews: ['Three'] },
      { title: 'Bob', summary: '2 new messages', previews: ['One', 'Two'] },
    ]);
  });

  test('are all counted, and the last five are previewed', async () => {
    await receiveTexts(bob, ...'1234567');

    expect(getNotifications(alice)).toMatchObject([{ count: 7, previews: [...'34567'] }]);
  });

  test('give the system no content while the phone is locked', async () => {
    alice.adapters.lockScreen.store.setState({ isLocked: true });

    await receiveTexts(bob, 'The door code is 1234');

    expect(getNotifications(alice)).toMatchObject([{ summary: '1 new message', previews: [] }]);
  });

  test('have no preview while the screen is shared', async () => {
    await network.connectCall(bob, alice);
    await alice.account.screenShare.startSharing();

    await receiveTexts(bob, 'Private');

    expect(getNotifications(alice)).toMatchObject([{ previews: [] }]);
  });

  test('in the open conversation are not notified', async () => {
    await showConversation();

    await receiveTexts(bob, 'Hello');

    expect(alice.adapters.notifier.alertCount).toBe(0);
  });

  test('are notified if the app was left on their conversation', async () => {
    await showConversation();
    alice.adapters.lifecycle.setForeground(false);

    await receiveTexts(bob, 'Hello');

    expect(getNotifications(alice)).toHaveLength(1);
  });

  test('that were read are not repeated in the next notification', async () => {
    await receiveTexts(bob, 'Old');
    await showConversation();
    alice.adapters.lifecycle.setForeground(false);

    await receiveTexts(bob, 'New');

    expect(getNotifications(alice)).toMatchObject([{ previews: ['New'] }]);
  });
});

describe('a contact’s notifications', () => {
  test('are removed when the conversation is read, also after a restart', async () => {
    await receiveTexts(bob, 'Hello');
    await missCall();
    await alice.restartApp();

    await showConversation();

    expect(getNotifications(alice)).toEqual([]);
  });

  test('do not alert again after a restart', async () => {
    await receiveTexts(bob, 'Hello');

    await alice.restartApp();
    await network.deliverSignals();

    expect(alice.adapters.notifier.alertCount).toBe(1);
  });

  test('are removed by a block', async () => {
    await receiveTexts(bob, 'Hello');

    await alice.account.contacts.blockContact(bob.id);

    expect(getNotifications(alice)).toEqual([]);
  });

  test('never appear during a block', async () => {
    await alice.account.contacts.blockContact(bob.id);

    await receiveTexts(bob, 'Hello');
    await network.startCall(bob, alice);

    expect(alice.adapters.notifier.store.getState()).toEqual({
      conversations: [],
      incomingCall: null,
    });
  });
});

describe('an incoming call', () => {
  test('says before Answer that it will be recorded', async () => {
    await network.startCall(bob, alice);

    expect(getCallNotification(alice).text).toBe('Voice call · will be recorded');
  });

  test('is notified only once the app leaves the foreground', async () => {
    alice.adapters.lifecycle.setForeground(true);
    await network.startCall(bob, alice);
    expect(getCallNotification(alice)).toBeNull();

    alice.adapters.lifecycle.setForeground(false);

    expect(getCallNotification(alice)).toMatchObject({ callerName: 'Bob' });
  });

  test.each([
    ['answer_call', 'active'],
    ['decline_call', 'declined'],
  ])('after %s is %s and has no notification', async (actionType, expectedState) => {
    await network.startCall(bob, alice);

    await pressCallAction(actionType);

    expect(getCall(bob).state).toBe(expectedState);
    expect(alice.adapters.notifier.store.getState()).toEqual({
      conversations: [],
      incomingCall: null,
    });
  });

  test('is not answered by the action of an earlier call', async () => {
    await missCall();
    const earlierCallId = getCall(alice).id;
    await network.startCall(bob, alice);

    await pressCallAction('answer_call', earlierCallId);

    expect(getCall(alice).state).toBe('ringing');
  });

  test('keeps ringing after Answer without the microphone permission', async () => {
    alice.adapters.permissions.setStatus('microphone', 'denied');
    await network.startCall(bob, alice);

    await pressCallAction('answer_call');

    expect(getCall(alice).state).toBe('ringing');
  });

  test.each([
    ['granted', true],
    ['denied', false],
  ])('with video and a %s camera is answered with isCameraOn %s', async (status, isCameraOn) => {
    alice.adapters.permissions.setStatus('camera', status);
    await network.startCall(bob, alice, 'video');

    await pressCallAction('answer_call');

    expect(getCall(alice)).toMatchObject({ state: 'active', local: { isCameraOn } });
  });
});

describe('a conversation that was left open behind the lock screen', () => {
  beforeEach(() => alice.account.messages.setFocusedConversation(bob.id));

  test('keeps its notification when the call window opens', async () => {
    await receiveTexts(bob, 'Hello');

    openCallWindow(alice);
    await network.flushTasks();

    expect(getNotifications(alice)).toMatchObject([{ channel: 'messages' }]);
  });

  test('gets a notification of a call that was missed in the call window', async () => {
    await network.startCall(bob, alice);
    openCallWindow(alice);

    await network.endCall(bob);

    expect(getNotifications(alice)).toMatchObject([{ channel: 'missedCalls' }]);
  });
});

describe('missed calls', () => {
  test('remove the notification of the incoming call', async () => {
    await missCall();

    expect(getCallNotification(alice)).toBeNull();
  });

  test('are counted apart from messages', async () => {
    await receiveTexts(bob, 'Hello');
    await missCall();
    await missCall();

    expect(getNotifications(alice)).toMatchObject([
      { channel: 'missedCalls', summary: '2 missed calls' },
      { channel: 'messages', summary: '1 new message' },
    ]);
  });

  test('do not alert again with a later message', async () => {
    await missCall();

    await receiveTexts(bob, 'Call me');

    expect(alice.adapters.notifier.alertCount).toBe(2);
  });
});
