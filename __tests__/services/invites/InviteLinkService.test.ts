import { previewInvite, shareInvite } from '../../support/invites';
import { TestNetwork } from '../../support/TestNetwork';

let network;
let phone;

beforeEach(async () => {
  network = new TestNetwork();
  phone = await network.installPhone();
});

function getPendingLink() {
  return phone.services.inviteLinks.store.getState().pendingLink;
}

test('a link that launches a fresh install opens as soon as an identity exists', async () => {
  const { link } = await shareInvite(await network.createPhone('Alice'));
  phone.adapters.deepLinks.initialUrl = link;
  phone.services.inviteLinks.loadInitialLink();

  await phone.services.startup.createIdentity('Bob');

  expect(await previewInvite(phone, { link: getPendingLink() })).toMatchObject({ label: 'Alice' });
});

test('a truncated link is kept, so that the UI can report it as incomplete', () => {
  phone.adapters.deepLinks.emit('porchlight://invite#0123');

  expect(getPendingLink()).toBe('porchlight://invite#0123');
});

test('a URL that is not an invite is ignored', () => {
  phone.adapters.deepLinks.emit('porchlight://settings');

  expect(getPendingLink()).toBeNull();
});

test('a cleared link is no longer pending', () => {
  phone.adapters.deepLinks.emit('porchlight://invite#0123');

  phone.services.inviteLinks.clearPendingLink();

  expect(getPendingLink()).toBeNull();
});
