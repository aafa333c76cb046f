import { createFirebaseBackend } from '@/backend/createFirebaseBackend';
import type { PlatformAdapters } from '@/platform/PlatformAdapters';
import { createSystemClock } from '@/platform/shared/createSystemClock';

import { createFakeAdapters } from '../../dev/fakes/createFakeAdapters';
import { emulatorConfig } from './emulators';
import { TestPhone } from './TestPhone';
import { waitUntil } from './waitUntil';

/** Phones that run the real services and the Firebase SDK against the emulators, in real time. */
export class EmulatorNetwork {
  private readonly phones: TestPhone[] = [];
  private readonly timerCancellers: (() => void)[] = [];

  constructor(private readonly createBackend = createFirebaseBackend) {}

  /** Returns a running phone that has no identity yet. */
  async installPhone(overrides: Partial<PlatformAdapters> = {}) {
    const adapters = createFakeAdapters({ clock: this.createClock(), ...overrides });
    const phone = new TestPhone(adapters, emulatorConfig, this.createBackend);
    this.phones.push(phone);
    await phone.launchApp();
    return phone;
  }

  /** Returns a signed-in phone. */
  async createPhone(label = '', overrides: Partial<PlatformAdapters> = {}) {
    const phone = await this.installPhone(overrides);
    await phone.services.startup.createIdentity(label);
    await waitUntil(() => phone.account.auth.store.getState().isOnline);
    return phone;
  }

  async connectPhones(inviter: TestPhone, invitee: TestPhone) {
    await invitee.acceptInviteFrom(inviter);
    await waitUntil(() => inviter.account.contacts.getContact(invitee.id));
  }

  async createContactPair() {
    const alice = await this.createPhone('Alice');
    const bob = await this.createPhone('Bob');
    await this.connectPhones(alice, bob);
    return { alice, bob };
  }

  async stopPhones() {
    await Promise.all(this.phones.splice(0).map((phone) => phone.stopApp()));
    // The SDK never settles a write that was pending, so its timeout would keep the process alive.
    for (const cancelTimer of this.timerCancellers.splice(0)) cancelTimer();
  }

  private createClock() {
    const clock = createSystemClock();
    const startTimer = (delayMs: number, callback: () => void) => {
      const cancelTimer = clock.startTimer(delayMs, callback);
      this.timerCancellers.push(cancelTimer);
      return cancelTimer;
    };
    return { ...clock, startTimer };
  }
}
