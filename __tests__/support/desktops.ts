/** Desktops that run the real services on the fake server of a `TestNetwork`. */
import { createDesktopServices } from '../../desktop/services/createDesktopServices';
import { createDevConfig, LOOPBACK_HOST } from '../../dev/config';
import { createFakeDesktopAdapters } from '../../dev/fakes/createFakeDesktopAdapters';
import { type CallTestNetwork, createCallPair } from './calls';
import type { TestPhone } from './TestPhone';

export class TestDesktop {
  readonly adapters;
  readonly client;
  services;
  /** The fingerprint. It stays readable after the data is erased. */
  id: string;

  constructor(private readonly network: CallTestNetwork) {
    this.adapters = createFakeDesktopAdapters(network.clock.createLinkedClock());
    this.client = network.server.createClient();
  }

  get startupState() {
    return this.services.startup.store.getState();
  }

  get account() {
    return this.startupState.account;
  }

  get linkState() {
    return this.account.phoneLink.store.getState();
  }

  get contactLabels() {
    return this.account.contacts.store.getState().contacts.map(({ label }) => label);
  }

  async launchApp() {
    const config = createDevConfig({ host: LOOPBACK_HOST, portOffset: 0 });
    this.services = createDesktopServices(this.adapters, config, this.client.createBackend);
    await this.services.startup.loadIdentity();
    this.id ??= this.account.identity.fingerprint;
    await this.network.deliverSignals();
  }

  stopApp() {
    return this.services.startup.stop();
  }

  async setOffline(isOffline: boolean) {
    this.client.setOffline(isOffline);
    this.adapters.network.setConnectionType(isOffline ? 'none' : 'wifi');
    await this.network.deliverSignals();
  }

  async linkTo(phone: TestPhone, code = this.linkState.code) {
    const { desktops } = phone.account;
    const invite = await desktops.openCode(code);
    await desktops.linkDesktop(invite, invite.label);
    await this.network.deliverSignals();
  }

  async unlinkFrom(phone: TestPhone) {
    await phone.account.desktops.unlinkDesktop(this.id);
    await this.network.deliverSignals();
  }
}

/** Returns a running desktop that shows its code. */
export async function openDesktop(network: CallTestNetwork) {
  const desktop = new TestDesktop(network);
  await desktop.launchApp();
  return desktop;
}

export async function createLinkedDesktop(network: CallTestNetwork, phone: TestPhone) {
  const desktop = await openDesktop(network);
  await desktop.linkTo(phone);
  return desktop;
}

/** Alice and Bob are contacts, and `desktop` is linked to Alice's phone. */
export async function createPairWithDesktop() {
  const pair = await createCallPair();
  return { ...pair, desktop: await createLinkedDesktop(pair.network, pair.alice) };
}

export function getLinkedDesktops(phone: TestPhone) {
  return phone.account.desktops.store.getState().desktops;
}

/** The devices of `owner` that `phone` rings. */
export async function listDeviceIds({ account }: TestPhone, owner: TestPhone) {
  const devices = await account.transport.peers.listDevices(account.database, owner.id);
  return devices.map(({ id }) => id);
}
