import { createBackup, createFamily, restorePhone } from '../../support/backups';

let network, alice;
beforeEach(async () => {
  ({ network, alice } = await createFamily());
});

test('a phone registers when it gets its first contact', async () => {
  const carol = await network.createPhone('Carol');
  expect(carol.adapters.pushGateway.registration).toBeNull();

  await network.connectPhones(alice, carol);

  expect(carol.adapters.pushGateway.registration.title).toBe('Ready for calls and messages');
});

test('turning the setting off unregisters', async () => {
  await alice.account.backgroundDelivery.setEnabled(false);

  expect(alice.adapters.pushGateway.registration).toBeNull();
});

test('the setting stays off after a restart', async () => {
  await alice.account.backgroundDelivery.setEnabled(false);

  await alice.restartApp();

  expect(alice.adapters.pushGateway.registration).toBeNull();
});

test('a registration that was refused in the background is repeated in the foreground', async () => {
  const { lifecycle, pushGateway } = alice.adapters;
  await alice.account.backgroundDelivery.setEnabled(false);
  lifecycle.setForeground(false);
  pushGateway.registerError = new Error('startService is not allowed');
  await alice.account.backgroundDelivery.setEnabled(true);

  pushGateway.registerError = undefined;
  lifecycle.setForeground(true);

  expect(pushGateway.registration).not.toBeNull();
});

test('a phone that was replaced unregisters', async () => {
  await restorePhone(network, await createBackup(alice));

  expect(alice.adapters.pushGateway.registration).toBeNull();
});
