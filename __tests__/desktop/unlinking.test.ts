import { createBackup, restorePhone } from '../support/backups';
import { getCall } from '../support/calls';
import { createPairWithDesktop, getLinkedDesktops, listDeviceIds } from '../support/desktops';
import { MINUTE_MS } from '../support/TestNetwork';

const EMPTY_STORAGE = { secret: null, keys: [] };

let network, alice, bob, desktop;

async function readStorage({ adapters }) {
  return {
    secret: await adapters.secretStore.readSecret(),
    keys: await adapters.keyValueStore.getAllKeys(),
  };
}

beforeEach(async () => {
  ({ network, alice, bob, desktop } = await createPairWithDesktop());
});

describe('unlinking on the phone', () => {
  test('erases the desktop', async () => {
    await desktop.unlinkFrom(alice);
    expect(desktop.startupState).toEqual({ status: 'erased', cause: 'user' });
    expect(await readStorage(desktop)).toEqual(EMPTY_STORAGE);
  });

  test('erases a closed desktop when it next opens', async () => {
    await desktop.stopApp();
    await desktop.unlinkFrom(alice);
    await desktop.launchApp();
    expect(await readStorage(desktop)).toEqual(EMPTY_STORAGE);
  });

  test('removes the desktop from contacts', async () => {
    await desktop.unlinkFrom(alice);
    expect(await listDeviceIds(bob, alice)).toEqual([alice.id]);
  });

  test("closes the microphone of the desktop's call", async () => {
    await network.connectCall(desktop, bob);
    await desktop.unlinkFrom(alice);
    expect(desktop.adapters.webRtc.listOpenDevices()).toEqual([]);
  });

  test('fails offline, and keeps the desktop listed', async () => {
    alice.setOffline(true);
    await expect(desktop.unlinkFrom(alice)).rejects.toMatchObject({ code: 'server_unreachable' });
    expect(getLinkedDesktops(alice)).toHaveLength(1);
  });

  test('lets the desktop link again under a new identity', async () => {
    await desktop.unlinkFrom(alice);
    await desktop.services.startup.loadIdentity();
    await network.deliverSignals();
    await desktop.linkTo(alice);
    await network.connectCall(desktop, bob);
    expect(desktop.account.identity.fingerprint).not.toBe(desktop.id);
    expect(getCall(bob).state).toBe('active');
  });
});

test("unlinking on the desktop removes it from the phone's list", async () => {
  await desktop.account.phoneLink.unlinkDesktop();
  await network.deliverSignals();
  expect(getLinkedDesktops(alice)).toEqual([]);
  expect(await readStorage(desktop)).toEqual(EMPTY_STORAGE);
});

test('a refused request erases nothing', async () => {
  await desktop.stopApp();
  desktop.client.failCalls('subscribeToAccount', 'server_refused');
  desktop.client.failCalls('subscribeToInbox', 'server_refused');
  await desktop.launchApp();
  await network.clock.advanceTime(30 * MINUTE_MS);
  expect(desktop.contactLabels).toEqual(['Bob']);
});

describe('restoring the phone', () => {
  let restoredPhone;

  beforeEach(async () => {
    restoredPhone = await restorePhone(network, await createBackup(alice));
    await network.deliverSignals();
  });

  test('erases the desktop, which states the cause', async () => {
    expect(desktop.startupState).toEqual({ status: 'erased', cause: 'restore' });
    expect(await readStorage(desktop)).toEqual(EMPTY_STORAGE);
  });

  test('lists no desktop on the new phone', () => {
    expect(getLinkedDesktops(restoredPhone)).toEqual([]);
  });

  test('removes the desktop from contacts', async () => {
    expect(await listDeviceIds(bob, alice)).toEqual([alice.id]);
  });
});
