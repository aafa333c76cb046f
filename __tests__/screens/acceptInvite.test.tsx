import { fireEvent, screen } from '@testing-library/react-native';
import { View } from 'react-native';

import { fillField, pressButton, renderApp, runInAct } from '../support/renderApp';
import { TestNetwork } from '../support/TestNetwork';

function QrScanner(props) {
  return <View testID="camera" {...props} />;
}

async function createInvite(network, label) {
  const inviter = await network.createPhone(label);
  return { inviter, invite: await inviter.account.invites.ensureInvite() };
}

async function renderInvitee(inviterLabel = 'Mum') {
  const network = new TestNetwork();
  const { inviter, invite } = await createInvite(network, inviterLabel);
  const invitee = await network.createPhone('Anna', { QrScanner });
  await renderApp(invitee);
  return { network, inviter, invitee, invite };
}

function openLink(phone, link) {
  return runInAct(() => phone.adapters.deepLinks.emit(link));
}

async function renderOpenedInvite(inviterLabel) {
  const scenario = await renderInvitee(inviterLabel);
  await openLink(scenario.invitee, scenario.invite.link);
  await screen.findByText(/invited you/);
  return scenario;
}

describe('an opened invite', () => {
  test('leads to the conversation after Accept', async () => {
    await renderOpenedInvite('Mum');

    await pressButton('Accept');

    expect(await screen.findByRole('heading', { name: 'Mum' })).toBeOnTheScreen();
  });

  test('adds no contact after Decline', async () => {
    await renderOpenedInvite('Mum');

    await pressButton('Decline');

    expect(screen.getByText('Invite someone you know')).toBeOnTheScreen();
  });

  test('is no longer valid if it was revoked before Accept', async () => {
    const { inviter, invite } = await renderOpenedInvite('Mum');
    await inviter.account.invites.revokeInvite(invite.id);

    await pressButton('Accept');

    expect(
      await screen.findByRole('heading', { name: 'This invite is no longer valid' }),
    ).toBeOnTheScreen();
  });

  test('is shown as pending on Chats if it is accepted offline', async () => {
    const { invitee } = await renderOpenedInvite('Mum');
    await runInAct(() => invitee.setOffline(true));

    await pressButton('Accept');

    expect(await screen.findByText('Connecting to Mum')).toBeOnTheScreen();
  });

  test('without a label requires a name', async () => {
    await renderOpenedInvite('');

    await pressButton('Accept');

    expect(screen.getByRole('alert')).toHaveTextContent('Type a name first.');
  });

  test('without a label takes the typed name', async () => {
    await renderOpenedInvite('');

    await fillField('What do you call them?', 'Grandpa');
    await pressButton('Accept');

    expect(await screen.findByRole('heading', { name: 'Grandpa' })).toBeOnTheScreen();
  });
});

describe('a deep link', () => {
  test('is kept through Welcome', async () => {
    const network = new TestNetwork();
    const { invite } = await createInvite(network, 'Mum');
    const invitee = await network.installPhone();
    invitee.adapters.deepLinks.initialUrl = invite.link;
    await renderApp(invitee);

    await pressButton('Create identity');
    await pressButton('Continue');

    expect(await screen.findByText('Mum invited you')).toBeOnTheScreen();
  });

  test('that this phone already accepted opens the conversation', async () => {
    const { network, inviter, invitee, invite } = await renderInvitee();
    await runInAct(() => network.connectPhones(inviter, invitee));

    await openLink(invitee, invite.link);

    expect(await screen.findByRole('heading', { name: 'Mum' })).toBeOnTheScreen();
  });

  test('with the label of an existing contact causes a warning', async () => {
    const { network, invitee, invite } = await renderInvitee();
    await runInAct(async () => network.connectPhones(await network.createPhone('Mum'), invitee));

    await openLink(invitee, invite.link);

    expect(await screen.findByText(/You already have a contact called Mum/)).toBeOnTheScreen();
  });

  test('of this phone’s own invite is refused', async () => {
    const { inviter, invite } = await createInvite(new TestNetwork(), 'Mum');
    await renderApp(inviter);

    await openLink(inviter, invite.link);

    expect(await screen.findByText(/This is your own invite/)).toBeOnTheScreen();
  });
});

describe('I have an invite', () => {
  async function renderEnterInvite() {
    const scenario = await renderInvitee();
    await pressButton('I have an invite');
    return scenario;
  }

  test('opens a link inside a copied sentence', async () => {
    const { invitee, invite } = await renderEnterInvite();
    invitee.adapters.clipboard.text = `Here it is: ${invite.link}. Love, Mum`;

    await pressButton('Paste link');

    expect(await screen.findByText('Mum invited you')).toBeOnTheScreen();
  });

  test('says when the clipboard is empty', async () => {
    await renderEnterInvite();

    await pressButton('Paste link');

    expect(screen.getByRole('alert')).toHaveTextContent(/Nothing is copied/);
  });

  test('reports a truncated link as incomplete', async () => {
    const { invite } = await renderEnterInvite();

    await fillField('Invite link', invite.link.slice(0, -5));
    await pressButton('Open invite');

    expect(await screen.findByText(/This link is incomplete/)).toBeOnTheScreen();
  });

  test('opens a scanned code', async () => {
    const { invite } = await renderEnterInvite();
    await pressButton('Scan code');

    await runInAct(() => fireEvent(screen.getByTestId('camera'), 'scan', invite.link));

    expect(await screen.findByText('Mum invited you')).toBeOnTheScreen();
  });

  test('reports a camera failure', async () => {
    await renderEnterInvite();
    await pressButton('Scan code');

    await runInAct(() => fireEvent(screen.getByTestId('camera'), 'error', new Error('in use')));

    expect(screen.getByText('The camera could not start')).toBeOnTheScreen();
    expect(screen.getByText('Close other apps that use it and try again.')).toBeOnTheScreen();
  });

  test('leads to the system settings if the camera is denied', async () => {
    const { invitee } = await renderEnterInvite();
    invitee.adapters.permissions.setStatus('camera', 'blocked');

    await pressButton('Scan code');
    await pressButton('Open Settings');

    expect(invitee.adapters.permissions.settingsOpenCount).toBe(1);
    expect(screen.queryByTestId('camera')).toBeNull();
  });
});
