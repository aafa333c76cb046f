import { Buffer } from 'node:buffer';
import nodeCrypto from 'node:crypto';

import type { PlatformAdapters } from '@/platform/PlatformAdapters';
import { createNodeApiCrypto } from '@/platform/shared/createNodeApiCrypto';
import { sessionRecords } from '@/services/transport/records';

import { createDevConfig, LOOPBACK_HOST } from '../../dev/config';
import { createFakeAdapters } from '../../dev/fakes/createFakeAdapters';
import { FakeClock } from '../../dev/fakes/FakeClock';
import { FakeServer } from '../../dev/fakes/FakeServer';
import type { FakeClient } from '../../dev/fakes/server/FakeClient';
import { TestPhone } from './TestPhone';

export const SECOND_MS = 1000;
export const MINUTE_MS = 60 * SECOND_MS;
export const HOUR_MS = 60 * MINUTE_MS;
export const DAY_MS = 24 * HOUR_MS;

/**
 * The phone's provider, with the same SHA-512 in a pooled buffer. Connecting two phones takes
 * 20,800 digests, and Node spends longer on a separate buffer for each than on the hashing.
 */
function createPhoneCrypto() {
  return {
    ...createNodeApiCrypto(nodeCrypto),
    hashSha512: (data) => Buffer.from(nodeCrypto.hash('sha512', data, 'latin1'), 'latin1'),
  };
}

/** A phone on the fake server. `client` injects faults into its connection. */
export class FakeServerPhone extends TestPhone {
  constructor(
    adapters: PlatformAdapters,
    readonly client: FakeClient,
  ) {
    super(adapters, createDevConfig({ host: LOOPBACK_HOST, portOffset: 0 }), client.createBackend);
  }

  setOffline(isOffline: boolean) {
    this.client.setOffline(isOffline);
    this.adapters.network.setConnectionType(isOffline ? 'none' : 'wifi');
  }

  /** Restarts without the session with `peer`, as a restored phone does. */
  async resetSession(peer: TestPhone) {
    await this.account.database.runTransaction((transaction) =>
      transaction.remove(sessionRecords.getKey(peer.id)),
    );
    await this.restartApp();
  }
}

/** Connects Alice and Bob through an invite, on a network of their own, and stops their apps. */
async function createTemplatePair() {
  const network = new TestNetwork();
  const alice = await network.createPhone('Alice');
  const bob = await network.createPhone('Bob');
  await network.connectPhones(alice, bob);
  await alice.stopApp();
  await bob.stopApp();
  return { server: network.server, alice, bob };
}

let templatePair: ReturnType<typeof createTemplatePair> | undefined;

/** Phones that run the real services on one fake server and one fake clock. */
export class TestNetwork {
  readonly clock = new FakeClock();
  readonly server = new FakeServer({ clock: this.clock, crypto: createFakeAdapters().crypto });

  /** Returns a running phone that has no identity yet. */
  async installPhone(overrides: Partial<PlatformAdapters> = {}) {
    const phone = this.createStoppedPhone(overrides);
    await phone.launchApp();
    return phone;
  }

  /** Returns a signed-in phone. */
  async createPhone(label = '', overrides: Partial<PlatformAdapters> = {}) {
    const phone = await this.installPhone(overrides);
    await phone.services.startup.createIdentity(label);
    await this.flushTasks();
    return phone;
  }

  async connectPhones(inviter: TestPhone, invitee: TestPhone) {
    await invitee.acceptInviteFrom(inviter);
    await this.waitUntil(() => inviter.account.contacts.getContact(invitee.id));
    await this.flushTasks();
  }

  /**
   * Launches copies of two phones that are connected once in each test file, because connecting
   * costs more than most tests. The copies keep their identities, so call it once on a network.
   */
  async createContactPair() {
    templatePair ??= createTemplatePair();
    const template = await templatePair;
    template.server.documents.copyDocumentsTo(this.server.documents);
    const alice = await this.launchCopy(template.alice);
    const bob = await this.launchCopy(template.bob);
    await this.flushTasks();
    return { alice, bob };
  }

  /** Lets all work finish that waits for no timer and does not yield to the event loop. */
  flushTasks() {
    return this.clock.advanceTime(0);
  }

  /** Runs the event loop, without advancing the clock, until `predicate` is true. */
  async waitUntil(predicate: () => unknown, maxTurnCount = 20_000) {
    for (let turn = 0; turn < maxTurnCount; turn += 1) {
      if (await predicate()) return;
      await this.flushTasks();
    }
    throw new Error(`predicate is still false after ${maxTurnCount} turns: ${predicate}`);
  }

  private createStoppedPhone(overrides: Partial<PlatformAdapters> = {}) {
    const adapters = createFakeAdapters({
      clock: this.clock.createLinkedClock(),
      crypto: createPhoneCrypto(),
      ...overrides,
    });
    return new FakeServerPhone(adapters, this.server.createClient());
  }

  private async launchCopy(original: FakeServerPhone) {
    const phone = this.createStoppedPhone();
    const { keyValueStore, secretStore } = phone.adapters;
    secretStore.secret = original.adapters.secretStore.secret;
    await keyValueStore.setMany(Object.fromEntries(original.adapters.keyValueStore.values));
    phone.client.sentEnvelopes.push(...original.client.sentEnvelopes);
    await phone.launchApp();
    return phone;
  }
}
