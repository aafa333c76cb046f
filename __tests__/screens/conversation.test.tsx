import { fireEvent, screen } from '@testing-library/react-native';
import { DeviceEventEmitter } from 'react-native';

import { MAX_TEXT_LENGTH } from '@/models/messageContent';

import {
  fillField,
  openConversation,
  pressButton,
  renderApp,
  renderConversation,
  runInAct,
} from '../support/renderApp';
import { DAY_MS, HOUR_MS, TestNetwork } from '../support/TestNetwork';

async function sendText(text) {
  await fillField('Message', text);
  await pressButton('Send');
}

async function returnFromBackground(phone, durationMs) {
  await runInAct(() => phone.adapters.lifecycle.setForeground(false));
  phone.adapters.clock.shiftWallTime(durationMs);
  await runInAct(() => phone.adapters.lifecycle.setForeground(true));
}

describe('an outgoing bubble', () => {
  test('says Sending while this phone is offline', async () => {
    const { alice } = await renderConversation();
    await runInAct(() => alice.setOffline(true));

    await sendText('Hello');

    expect(screen.getByTestId('message-bubble')).toHaveTextContent(/^Hello.*Sending$/);
  });

  test('says Sent while the contact is offline', async () => {
    const { bob } = await renderConversation();
    bob.setOffline(true);

    await sendText('Hello');

    expect(screen.getByTestId('message-bubble')).toHaveTextContent(/^Hello.*Sent$/);
  });

  test('says Delivered after the receipt', async () => {
    await renderConversation();

    await sendText('Hello');

    expect(await screen.findByText('Delivered')).toBeOnTheScreen();
  });
});

describe('a refused message', () => {
  async function renderRefusedMessage() {
    const { alice, bob } = await renderConversation();
    alice.client.failCalls('sendEnvelope', 'server_refused', 1);
    await sendText('Hello');
    return { alice, bob };
  }

  test('is sent again by a tap', async () => {
    const { alice, bob } = await renderRefusedMessage();

    await pressButton(/Not sent. Tap to retry/);

    expect(await bob.readTexts(alice)).toEqual(['Hello']);
  });

  test('opens its actions on a long press', async () => {
    await renderRefusedMessage();

    fireEvent(screen.getByTestId('message-bubble'), 'longPress');

    expect(screen.getByRole('button', { name: 'Delete for me' })).toBeOnTheScreen();
  });

  test('is sent again from its actions', async () => {
    const { alice, bob } = await renderRefusedMessage();
    fireEvent(screen.getByTestId('message-bubble'), 'longPress');

    await pressButton('Try again');

    expect(await bob.readTexts(alice)).toEqual(['Hello']);
  });

  test('leads to a notice about a new invite', async () => {
    await renderRefusedMessage();

    expect(screen.getByText('You need a new invite')).toBeOnTheScreen();
  });
});

describe('the composer', () => {
  test('does not send blank text', async () => {
    await renderConversation();

    await fillField('Message', ' \n ');

    expect(screen.queryByRole('button', { name: 'Send', disabled: false })).toBeNull();
  });

  test('keeps its text when the conversation is left', async () => {
    await renderConversation();
    await fillField('Message', 'Half a thought');

    await pressButton('Back');
    await openConversation('Bob');

    expect(screen.getByLabelText('Message')).toHaveDisplayValue('Half a thought');
  });

  test('keeps its text and names the cause when storage is full', async () => {
    const { alice } = await renderConversation();
    alice.adapters.keyValueStore.remainingWriteCount = 0;

    await sendText('Hello');

    expect(screen.getByText(/Free some space/)).toBeOnTheScreen();
    expect(screen.getByLabelText('Message')).toHaveDisplayValue('Hello');
  });

  test('refuses oversized text', async () => {
    await renderConversation();

    await sendText('a'.repeat(MAX_TEXT_LENGTH + 1));

    expect(screen.getByText(/This message is too long/)).toBeOnTheScreen();
  });

  test('is removed when the identity has moved', async () => {
    const { network, alice } = await renderConversation();

    await runInAct(() => network.server.replaceInstallation(alice.id));

    expect(screen.queryByLabelText('Message')).toBeNull();
  });
});

test('the banner gives its height to the messages while large text is typed', async () => {
  const { alice } = await renderConversation();
  await runInAct(() => alice.adapters.systemPreferences.setValues({ fontScale: 2 }));
  await runInAct(() => alice.setOffline(true));
  const banner = screen.getByText('No connection');

  await runInAct(() =>
    DeviceEventEmitter.emit('keyboardDidShow', { endCoordinates: { height: 260 } }),
  );

  expect(banner).not.toBeOnTheScreen();
});

describe('the message actions', () => {
  async function renderActionSheet() {
    const { alice, bob } = await renderConversation();
    await runInAct(() => bob.sendText(alice, 'Lunch?'));
    await pressButton(/Lunch/);
    return { alice, bob };
  }

  test('copy the text', async () => {
    const { alice } = await renderActionSheet();

    await pressButton('Copy');

    expect(alice.adapters.clipboard.text).toBe('Lunch?');
  });

  test('delete the message on this phone only', async () => {
    const { alice, bob } = await renderActionSheet();

    await pressButton('Delete for me');
    await pressButton('Delete');

    expect(screen.queryByText('Lunch?')).toBeNull();
    expect(await bob.readTexts(alice)).toEqual(['Lunch?']);
  });

  test('keep the message if the deletion is cancelled', async () => {
    await renderActionSheet();

    await pressButton('Delete for me');
    await pressButton('Cancel');

    expect(screen.getByText('Lunch?')).toBeOnTheScreen();
  });
});

describe('the list', () => {
  test('has one separator for each day', async () => {
    const { alice } = await renderConversation();
    await sendText('First');
    await sendText('Second');

    await returnFromBackground(alice, DAY_MS);
    await sendText('Third');

    expect(screen.getAllByText('Yesterday')).toHaveLength(1);
    expect(screen.getAllByText('Today')).toHaveLength(1);
  });

  test('loads older messages when its top is reached', async () => {
    const { alice, bob } = await new TestNetwork().createContactPair();
    for (let index = 0; index < 50; index += 1) await alice.sendText(bob, `Message ${index}`);
    await renderApp(alice);
    await openConversation('Bob');
    const list = screen.UNSAFE_getByProps({ testID: 'message-list' });
    expect(list.props.data.length).toBeLessThan(50);

    await runInAct(() => fireEvent(list, 'startReached'));

    expect(list.props.data).toHaveLength(50);
  });
});

describe('the notice about a missing receipt', () => {
  const NOTICE_TITLE = 'Not delivered for three days';

  async function renderUndeliveredMessage(ageMs) {
    const { network, alice, bob } = await renderConversation();
    await bob.account.contacts.blockContact(alice.id);
    await sendText('Are you there?');
    await returnFromBackground(alice, ageMs);
    return { network, alice, bob };
  }

  test('is absent before three days', async () => {
    await renderUndeliveredMessage(3 * DAY_MS - HOUR_MS);

    expect(screen.queryByText(NOTICE_TITLE)).toBeNull();
  });

  test('appears after three days', async () => {
    await renderUndeliveredMessage(3 * DAY_MS);

    expect(screen.getByText(NOTICE_TITLE)).toBeOnTheScreen();
  });

  test('disappears when the identity moves to another phone', async () => {
    const { network, alice } = await renderUndeliveredMessage(3 * DAY_MS);

    await runInAct(() => network.server.replaceInstallation(alice.id));

    expect(screen.queryByText(NOTICE_TITLE)).toBeNull();
  });

  test('disappears when a later message is delivered', async () => {
    const { alice, bob } = await renderUndeliveredMessage(3 * DAY_MS);

    await bob.account.contacts.unblockContact(alice.id);
    await sendText('And now?');

    await screen.findByText('Delivered');
    expect(screen.queryByText(NOTICE_TITLE)).toBeNull();
  });
});
