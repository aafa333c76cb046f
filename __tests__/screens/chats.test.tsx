import { screen } from '@testing-library/react-native';

import {
  fillField,
  openConversation,
  pressButton,
  renderApp,
  renderChats,
  runInAct,
} from '../support/renderApp';
import { TestNetwork } from '../support/TestNetwork';

describe('the list', () => {
  test('shows the unread count, the last message and its time', async () => {
    const { alice, bob } = await renderChats();

    await runInAct(() => bob.sendText(alice, 'Hello'));
    await runInAct(() => bob.sendText(alice, 'Lunch?'));

    expect(screen.getByLabelText(/^Bob, 2 new messages, Lunch\?, \d+:\d\d$/)).toBeOnTheScreen();
  });

  test('has no unread count after the conversation was opened', async () => {
    const { alice, bob } = await renderChats();
    await runInAct(() => bob.sendText(alice, 'Hello'));

    await openConversation('Bob');
    await pressButton('Back');

    expect(screen.getByLabelText(/^Bob, Hello,/)).toBeOnTheScreen();
  });

  test('shows unsent text as a draft', async () => {
    const { alice, bob } = await renderChats();

    await runInAct(() => alice.account.drafts.setText(bob.id, 'Half a thought'));

    expect(screen.getByText('Draft: Half a thought')).toBeOnTheScreen();
  });

  test('shows a draft that was typed while the conversation covered it', async () => {
    await renderChats();
    await openConversation('Bob');

    await fillField('Message', 'Half a thought');
    await pressButton('Back');

    expect(screen.getByText('Draft: Half a thought')).toBeOnTheScreen();
  });

  test('shows an unread message instead of a draft', async () => {
    const { alice, bob } = await renderChats();
    await runInAct(() => alice.account.drafts.setText(bob.id, 'Half a thought'));

    await runInAct(() => bob.sendText(alice, 'Lunch?'));

    expect(screen.getByText('Lunch?')).toBeOnTheScreen();
  });

  test('says in words that the last message failed', async () => {
    const { alice, bob } = await renderChats();
    alice.client.failCalls('sendEnvelope', 'server_refused', 1);

    await runInAct(() => alice.account.messages.sendText(bob.id, 'Hello'));

    expect(screen.getByText('Not sent: Hello')).toBeOnTheScreen();
  });

  test('puts the conversation with the newest message first', async () => {
    const network = new TestNetwork();
    const { alice, bob } = await network.createContactPair();
    const carol = await network.createPhone('Carol');
    await network.connectPhones(alice, carol);
    await alice.sendText(carol, 'First');
    await alice.sendText(bob, 'Second');
    await renderApp(alice);

    await runInAct(() => carol.sendText(alice, 'Third'));

    expect(screen.getAllByText(/^(Bob|Carol)$/)[0]).toHaveTextContent('Carol');
  });
});

describe('the banner', () => {
  async function renderRefusedPhone() {
    const phone = await new TestNetwork().installPhone();
    phone.client.failCalls('signIn', 'server_refused');
    await phone.services.startup.createIdentity('');
    await renderApp(phone);
    return phone;
  }

  test('says No connection only while offline', async () => {
    const { alice } = await renderChats();

    await runInAct(() => alice.setOffline(true));
    expect(screen.getByText('No connection')).toBeOnTheScreen();

    await runInAct(() => alice.setOffline(false));
    expect(screen.queryByText('No connection')).toBeNull();
  });

  test('signs in again when a refusal is tapped', async () => {
    const phone = await renderRefusedPhone();

    phone.client.clearFaults();
    await pressButton(/The server refused this phone/);

    expect(phone.account.auth.store.getState().status).toBe('signed_in');
  });

  test('says that the identity moved', async () => {
    const { network, alice } = await renderChats();

    await runInAct(() => network.server.replaceInstallation(alice.id));

    expect(screen.getByText('Your identity moved to another phone')).toBeOnTheScreen();
  });

  test('says that storage is full when a message cannot be stored', async () => {
    const { alice, bob } = await renderChats();

    alice.adapters.keyValueStore.remainingWriteCount = 0;
    await runInAct(() => bob.sendText(alice, 'Hello'));

    expect(screen.getByText('This phone is full')).toBeOnTheScreen();
  });

  test('opens Storage from the notice about full storage', async () => {
    const { alice, bob } = await renderChats();
    alice.adapters.keyValueStore.remainingWriteCount = 0;
    await runInAct(() => bob.sendText(alice, 'Hello'));

    await pressButton(/This phone is full/);

    expect(await screen.findByText('Nothing to tidy up')).toBeOnTheScreen();
  });
});

describe('a new contact', () => {
  async function renderWithNewContact(label) {
    const network = new TestNetwork();
    const { alice } = await network.createContactPair();
    await network.connectPhones(alice, await network.createPhone(label));
    await renderApp(alice);
  }

  test('without a label can be named from the notice', async () => {
    await renderWithNewContact('');

    await pressButton(/Who is your new contact/);
    await fillField('What do you call them?', 'Grandpa');
    await pressButton('Save');

    expect(screen.getByText('Grandpa')).toBeOnTheScreen();
    expect(screen.queryByText(/Who is your new contact/)).toBeNull();
  });

  test('with the label of another contact causes a warning', async () => {
    await renderWithNewContact('Bob');

    expect(screen.getByText('Two contacts are called Bob')).toBeOnTheScreen();
  });
});
