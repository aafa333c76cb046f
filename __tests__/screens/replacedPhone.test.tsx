/** What a phone no longer offers after its identity was restored on another phone. */
import { screen } from '@testing-library/react-native';

import {
  pressButton,
  pressTab,
  renderApp,
  renderChats,
  renderConversation,
  runInAct,
} from '../support/renderApp';
import { TestNetwork } from '../support/TestNetwork';

async function renderReplacedPhone() {
  const { network, alice } = await renderChats();
  await runInAct(() => network.server.replaceInstallation(alice.id));
}

test('Chats offers no invite', async () => {
  await renderReplacedPhone();

  expect(screen.queryByRole('button', { name: 'Invite' })).toBeNull();
});

test('Chats without contacts refers to the other phone', async () => {
  const network = new TestNetwork();
  const phone = await network.createPhone();
  await renderApp(phone);

  await runInAct(() => network.server.replaceInstallation(phone.id));

  expect(await screen.findByText('Use Porchlight on your other phone.')).toBeOnTheScreen();
});

test('Linked desktops refers to the other phone', async () => {
  await renderReplacedPhone();

  await pressTab('Settings');
  await pressButton(/^Linked desktops/);

  expect(screen.getByText('Use Porchlight on your other phone.')).toBeOnTheScreen();
});

describe('the screen of a missing contact', () => {
  beforeEach(async () => {
    const { network, alice, bob } = await renderConversation();
    await runInAct(() => alice.account.contactDeletion.deleteContact(bob.id));
    await runInAct(() => network.server.replaceInstallation(alice.id));
    await screen.findByText('Contact not found');
  });

  test('says that the identity moved', () => {
    expect(screen.getByText(/moved to another phone/)).toBeOnTheScreen();
  });

  test('offers no invite', () => {
    expect(screen.queryByRole('button', { name: 'Invite' })).toBeNull();
  });
});
