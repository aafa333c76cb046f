import { CODE_RENEWAL_INTERVAL_MS } from '../../desktop/services/PhoneLinkService';
import { ACCOUNTS } from '../../functions/src/collections';
import { createCallPair } from '../support/calls';
import { getLinkedDesktops, listDeviceIds, openDesktop, TestDesktop } from '../support/desktops';
import { MINUTE_MS } from '../support/TestNetwork';

let network, alice, bob, desktop;

beforeEach(async () => {
  ({ network, alice, bob } = await createCallPair());
  desktop = await openDesktop(network);
});

describe('linking', () => {
  test('lists the desktop on the phone with its name and date', async () => {
    await desktop.linkTo(alice);
    expect(getLinkedDesktops(alice)).toEqual([
      {
        id: desktop.id,
        name: 'Firefox on Linux',
        linkedAt: network.clock.getWallTimeMs(),
        ownerSignature: expect.any(String),
      },
    ]);
  });

  test("gives the desktop the phone's contacts", async () => {
    await desktop.linkTo(alice);
    expect(desktop.contactLabels).toEqual(['Bob']);
  });

  test('tells contacts about the desktop', async () => {
    await desktop.linkTo(alice);
    expect(await listDeviceIds(bob, alice)).toEqual([alice.id, desktop.id]);
  });

  test('completes although the reply is lost', async () => {
    alice.client.loseReplies('linkDesktop');
    await expect(desktop.linkTo(alice)).rejects.toMatchObject({ code: 'server_unreachable' });
    await network.deliverSignals();
    expect(desktop.contactLabels).toEqual(['Bob']);
  });

  test('lists the desktop once if it is confirmed twice', async () => {
    const invite = await alice.account.desktops.openCode(desktop.linkState.code);
    await alice.account.desktops.linkDesktop(invite, 'Study');
    await network.deliverSignals();
    await alice.account.desktops.linkDesktop(invite, 'Study');
    await alice.restartApp();
    await network.deliverSignals();
    expect(getLinkedDesktops(alice)).toHaveLength(1);
  });

  test('completes if the desktop was closed after the scan', async () => {
    const { code } = desktop.linkState;
    await desktop.stopApp();
    await desktop.linkTo(alice, code);
    await network.clock.advanceTime(30 * MINUTE_MS);
    await desktop.launchApp();
    expect([desktop.linkState.status, desktop.contactLabels]).toEqual(['linked', ['Bob']]);
  });

  test('needs a name', async () => {
    const invite = await alice.account.desktops.openCode(desktop.linkState.code);
    await expect(alice.account.desktops.linkDesktop(invite, ' ')).rejects.toMatchObject({
      code: 'label_required',
    });
  });

  test('cannot be done by the server alone', async () => {
    const { documents } = network.server;
    documents.set(ACCOUNTS, alice.id, {
      ...documents.get(ACCOUNTS, alice.id),
      desktopIds: [desktop.id],
    });
    await network.deliverSignals();
    expect(await listDeviceIds(bob, alice)).toEqual([alice.id]);
  });
});

describe("the desktop's code", () => {
  test('is refused as a deep link', async () => {
    await expect(
      alice.account.inviteAcceptance.openInvite(desktop.linkState.code),
    ).rejects.toMatchObject({ code: 'invite_for_desktop' });
  });

  test('expires after 10 minutes', async () => {
    const { code } = desktop.linkState;
    await network.clock.advanceTime(10 * MINUTE_MS);
    await expect(desktop.linkTo(alice, code)).rejects.toMatchObject({
      code: 'desktop_code_expired',
    });
  });

  test('renews itself', async () => {
    await network.clock.advanceTime(31 * MINUTE_MS);
    await desktop.linkTo(alice);
    expect(desktop.linkState.status).toBe('linked');
  });

  test('still links if it was scanned just before a renewal', async () => {
    const { code } = desktop.linkState;
    await network.clock.advanceTime(CODE_RENEWAL_INTERVAL_MS + MINUTE_MS);
    expect(desktop.linkState.code).not.toBe(code);
    await desktop.linkTo(alice, code);
    expect(desktop.linkState.status).toBe('linked');
  });

  test('is kept across a reload', async () => {
    const { code } = desktop.linkState;
    await desktop.stopApp();
    await desktop.launchApp();
    expect(desktop.linkState.code).toBe(code);
  });

  test('is not renewed while the window is hidden', async () => {
    desktop.adapters.lifecycle.setForeground(false);
    await network.clock.advanceTime(30 * MINUTE_MS);
    expect(desktop.client.getCallCount('createInvite')).toBe(1);
  });

  test('appears when the connection returns', async () => {
    const offlineDesktop = new TestDesktop(network);
    await offlineDesktop.setOffline(true);
    await offlineDesktop.launchApp();
    expect(offlineDesktop.linkState.error).toMatchObject({ code: 'server_unreachable' });
    await offlineDesktop.setOffline(false);
    expect(offlineDesktop.linkState.status).toBe('waiting');
  });

  test('works once', async () => {
    const { code } = desktop.linkState;
    await desktop.linkTo(alice);
    await expect(desktop.linkTo(bob, code)).rejects.toMatchObject({ code: 'desktop_code_expired' });
  });
});

describe("the phone's scanner", () => {
  test("refuses a contact's invite", async () => {
    const { link } = await bob.account.invites.ensureInvite();
    await expect(alice.account.desktops.openCode(link)).rejects.toMatchObject({
      code: 'desktop_code_not_recognized',
    });
  });

  test('refuses an unrelated code', async () => {
    await expect(alice.account.desktops.openCode('WIFI:S:Home;;')).rejects.toMatchObject({
      code: 'desktop_code_not_recognized',
    });
  });
});
