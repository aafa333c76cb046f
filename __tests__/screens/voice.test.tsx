import { fireEvent, screen } from '@testing-library/react-native';

import {
  fillField,
  openConversation,
  pressButton,
  renderChats,
  renderConversation,
  runInAct,
} from '../support/renderApp';
import { sendAudio } from '../support/voice';

let network, alice, bob;

function advanceTime(durationMs) {
  return runInAct(() => network.clock.advanceTime(durationMs));
}

async function holdButton(name, durationMs) {
  const button = screen.getByRole('button', { name });
  await runInAct(() => fireEvent(button, 'pressIn'));
  await advanceTime(durationMs);
  return button;
}

async function releaseButton(button) {
  await runInAct(() => fireEvent(button, 'pressOut'));
  await runInAct(() => fireEvent.press(button));
}

function receiveAudio(kind) {
  return runInAct(() => sendAudio(network, bob, alice, kind));
}

async function switchApps() {
  await runInAct(() => alice.adapters.lifecycle.setForeground(false));
  await runInAct(() => alice.adapters.lifecycle.setForeground(true));
}

describe('in a conversation', () => {
  beforeEach(async () => {
    ({ network, alice, bob } = await renderConversation());
  });

  test('holding the microphone records, and letting go sends', async () => {
    const button = await holdButton('Record a voice note', 3000);
    expect(screen.getByRole('timer')).toHaveTextContent('0:03');

    await releaseButton(button);

    expect(screen.getByTestId('message-bubble')).toHaveTextContent(/^0:03.*Delivered$/);
  });

  test('one tap starts a voice note, and the next sends it', async () => {
    await releaseButton(await holdButton('Record a voice note', 200));
    await advanceTime(1800);

    await pressButton('Send voice note');

    expect(screen.getByTestId('message-bubble')).toHaveTextContent(/^0:02/);
  });

  test('Cancel sends nothing and brings back the text field', async () => {
    await pressButton('Record a voice note');
    await advanceTime(2000);

    await pressButton('Cancel recording');

    expect(screen.queryByTestId('message-bubble')).toBeNull();
    expect(screen.getByLabelText('Message')).toBeOnTheScreen();
  });

  test('Send replaces the microphone while there is text', async () => {
    await fillField('Message', 'Hello');

    expect(screen.queryByRole('button', { name: 'Record a voice note' })).toBeNull();
  });

  test('the microphone opens the explainer if the permission is denied', async () => {
    alice.adapters.permissions.setStatus('microphone', 'blocked');

    await pressButton('Record a voice note');

    expect(screen.getByText('Porchlight needs the microphone')).toBeOnTheScreen();
    expect(alice.adapters.audioRecorder.isRecording).toBe(false);
  });

  test('a voice note that an app switch interrupted can be sent', async () => {
    await holdButton('Record a voice note', 3000);
    await switchApps();

    await pressButton('Send');

    expect(screen.getByTestId('message-bubble')).toHaveTextContent(/^0:03/);
  });

  test('a draft is deleted after a confirmation', async () => {
    await holdButton('Record a voice note', 3000);
    await switchApps();
    await pressButton('Delete');
    expect(screen.getByText('Delete your recording?')).toBeOnTheScreen();

    await pressButton('Delete');

    expect(screen.getByLabelText('Message')).toBeOnTheScreen();
  });

  test('going back keeps the recording as a draft', async () => {
    await holdButton('Record a voice note', 3000);

    await pressButton('Back');
    await openConversation('Bob');

    expect(screen.getByText('Not sent yet')).toBeOnTheScreen();
  });

  test('a voice note plays from where a drag on its waveform ended', async () => {
    await receiveAudio('voice');
    const { props } = screen.getByLabelText('Position');
    await runInAct(() => {
      props.onLayout({ nativeEvent: { layout: { width: 200 } } });
      props.onStartShouldSetResponderCapture({ nativeEvent: { pageX: 120, locationX: 20 } });
      props.onResponderRelease({ nativeEvent: { pageX: 250 } });
    });

    await pressButton(/^Play, Bob, Voice note, 0:05/);

    expect(alice.adapters.audioPlayer).toMatchObject({ status: 'playing', positionMs: 3750 });
  });

  test('a voice note is no longer new once it has been played', async () => {
    await receiveAudio('voice');

    await pressButton(/^Play.*not played yet$/);

    expect(screen.getByTestId('message-bubble')).not.toHaveTextContent(/New/);
  });

  test('going back stops a voice note', async () => {
    await receiveAudio('voice');
    await pressButton(/^Play/);

    await pressButton('Back');

    expect(alice.adapters.audioPlayer.status).toBe('stopped');
  });

  test('a download shows its progress', async () => {
    await receiveAudio('voice');
    const stateStore = alice.account.attachments.getStateStore(alice.getSummary(bob).lastMessage);

    await runInAct(() => stateStore.setState({ status: 'downloading', progress: 0.29 }));

    expect(screen.getByText('Loading 29%')).toBeOnTheScreen();
  });

  test('a download that failed can be retried', async () => {
    alice.adapters.fileSystem.freeSpaceBytes = 1000;
    await receiveAudio('voice');
    alice.adapters.fileSystem.freeSpaceBytes = Infinity;

    await pressButton(/^Phone full. Tap to retry/);

    expect(screen.getByRole('button', { name: /^Play/ })).toBeEnabled();
  });

  test('a long press on a voice note offers Delete for me', async () => {
    await receiveAudio('voice');

    await runInAct(() => fireEvent(screen.getByText('New, 0:05'), 'longPress'));

    expect(screen.getByRole('button', { name: 'Delete for me' })).toBeOnTheScreen();
  });

  test('a voice note is deleted through its options', async () => {
    await receiveAudio('voice');

    await pressButton('Message options');
    await pressButton('Delete for me');
    await pressButton('Delete');

    expect(screen.queryByTestId('message-bubble')).toBeNull();
  });

  test('Talk is disabled with "No connection" while offline', async () => {
    await runInAct(() => alice.setOffline(true));

    expect(screen.getByRole('button', { name: 'Talk' })).toBeDisabled();
    expect(screen.getByText('No connection')).toBeOnTheScreen();
  });

  test('Talk is hidden for a blocked contact', async () => {
    await runInAct(() => alice.account.contacts.blockContact(bob.id));

    expect(screen.queryByRole('button', { name: 'Talk' })).toBeNull();
  });
});

describe('on the Push-to-talk screen', () => {
  beforeEach(async () => {
    ({ network, alice, bob } = await renderConversation());
    await pressButton('Talk');
  });

  test('holding the button counts down from 60 seconds', async () => {
    await holdButton('Hold to talk', 5000);

    expect(screen.getByText('55 seconds left')).toBeOnTheScreen();
  });

  test('holding past the limit sends one clip and starts no other', async () => {
    await releaseButton(await holdButton('Hold to talk', 62_000));

    expect(screen.getByTestId('clip-card')).toHaveTextContent('You, 1:00Delivered');
    expect(alice.adapters.audioRecorder.isRecording).toBe(false);
  });

  test('the error of a draft that was not saved outlasts leaving the conversation', async () => {
    await holdButton('Hold to talk', 3000);
    alice.adapters.fileSystem.freeSpaceBytes = 0;
    await pressButton('Back');
    await screen.findByText(/Free some space/);

    await pressButton('Back');

    expect(screen.getByText(/Free some space/)).toBeOnTheScreen();
  });

  test('an arriving clip is listed as playing', async () => {
    await receiveAudio('ptt');

    expect(screen.getByTestId('clip-card')).toHaveTextContent('Bob, 0:05Playing');
  });

  test('the button is disabled with "No connection" while offline', async () => {
    await runInAct(() => alice.setOffline(true));

    expect(screen.getByRole('button', { name: 'No connection' })).toBeDisabled();
  });

  test('a clip is queued if the connection drops while it is recorded', async () => {
    const button = await holdButton('Hold to talk', 2000);
    await runInAct(() => alice.setOffline(true));

    await releaseButton(button);

    expect(screen.getByTestId('clip-card')).toHaveTextContent('You, 0:02Sending');
  });
});

describe('on Chats', () => {
  beforeEach(async () => {
    ({ network, alice, bob } = await renderChats());
  });

  test('a voice note is previewed with its duration', async () => {
    await receiveAudio('voice');

    expect(screen.getByText('Voice note, 0:05')).toBeOnTheScreen();
  });

  test('an unsent recording is previewed as a draft', async () => {
    await openConversation('Bob');
    await holdButton('Record a voice note', 3000);

    await pressButton('Back');

    expect(screen.getByText('Draft: Voice note, 0:03')).toBeOnTheScreen();
  });

  test('the banner of a playing clip opens Push-to-talk', async () => {
    await receiveAudio('ptt');

    await pressButton(/^Bob is talking/);

    expect(screen.getByText('Talk to Bob')).toBeOnTheScreen();
  });

  test('Stop ends a playing clip', async () => {
    await receiveAudio('ptt');

    await pressButton('Stop');

    expect(alice.adapters.audioPlayer.status).toBe('stopped');
  });
});
