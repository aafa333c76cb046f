import { screen } from '@testing-library/react-native';

import { pressButton, renderApp, runInAct } from '../support/renderApp';
import { TestNetwork } from '../support/TestNetwork';

async function renderInvite({ isOffline = false } = {}) {
  const network = new TestNetwork();
  const phone = await network.createPhone('Alice');
  phone.setOffline(isOffline);
  await renderApp(phone);
  await pressButton('Invite');
  return { network, phone };
}

function getNewestInvite(phone) {
  return phone.account.invites.store.getState().invites[0];
}

test('Share link passes the link to the share sheet', async () => {
  const { phone } = await renderInvite();

  await pressButton('Share link');

  expect(phone.adapters.shareSheet.sharedTexts).toEqual([
    expect.stringContaining(getNewestInvite(phone).link),
  ]);
});

test('Copy link writes the link to the clipboard', async () => {
  const { phone } = await renderInvite();

  await pressButton('Copy link');

  expect(phone.adapters.clipboard.text).toBe(getNewestInvite(phone).link);
});

test('New invite replaces a shared link with another', async () => {
  const { phone } = await renderInvite();
  await pressButton('Share link');

  await pressButton('New invite');
  await pressButton('Share link');

  expect(new Set(phone.adapters.shareSheet.sharedTexts).size).toBe(2);
});

test('a revoked invite loses its code', async () => {
  await renderInvite();

  await pressButton('Revoke');
  await pressButton('Revoke invite');

  expect(screen.getByText('Revoked')).toBeOnTheScreen();
  expect(screen.queryByLabelText('Invite code')).toBeNull();
});

test('an accepted invite leads to the new conversation', async () => {
  const { network, phone } = await renderInvite();

  await runInAct(async () => network.connectPhones(phone, await network.createPhone('Bob')));
  await pressButton('Open chat');

  expect(screen.getByRole('heading', { name: 'Bob' })).toBeOnTheScreen();
});

test('an offline phone names the cause', async () => {
  await renderInvite({ isOffline: true });

  expect(screen.getByText(/No connection/)).toBeOnTheScreen();
});

test('the invite appears when the connection returns', async () => {
  const { phone } = await renderInvite({ isOffline: true });

  await runInAct(() => phone.setOffline(false));

  expect(await screen.findByLabelText('Invite code')).toBeOnTheScreen();
});

test('New invite explains the limit on open invites', async () => {
  const { phone } = await renderInvite();
  await pressButton('Share link');
  phone.client.failCalls('createInvite', 'invite_limit_reached');

  await pressButton('New invite');

  expect(await screen.findByText(/^You have too many unused invites/)).toBeOnTheScreen();
});
