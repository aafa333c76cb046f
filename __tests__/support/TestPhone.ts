import { createServices, type Services } from '@/app/createServices';
import type { BackendFactory } from '@/backend/Backend';
import type { AppConfig } from '@/models/config';
import type { PlatformAdapters } from '@/platform/PlatformAdapters';
import { readMessageRange } from '@/services/messaging/records';

/** The real services of one phone. Its adapters outlive a restart. */
export class TestPhone {
  services: Services;
  /** The fingerprint. It stays readable while the app is stopped. */
  id: string;

  constructor(
    readonly adapters: PlatformAdapters,
    private readonly config: AppConfig,
    private readonly createBackend: BackendFactory,
  ) {}

  get account() {
    const state = this.services.startup.store.getState();
    if (state.status !== 'ready')
      throw new Error(`startup status is ${state.status}`, { cause: state.error });
    return state.account;
  }

  async launchApp() {
    this.services = createServices(this.adapters, this.config, this.createBackend);
    this.services.startup.store.subscribe((state) => {
      if (state.status === 'ready') this.id = state.account.identity.fingerprint;
    });
    await this.services.start();
  }

  async stopApp() {
    await this.services.stop();
  }

  async restartApp() {
    await this.stopApp();
    await this.launchApp();
  }

  async acceptInviteFrom(inviter: TestPhone) {
    const { link } = await inviter.account.invites.ensureInvite();
    const { preview } = await this.account.inviteAcceptance.openInvite(link);
    await this.account.inviteAcceptance.acceptInvite(preview.inviteId, preview.label || 'Inviter');
  }

  sendText(recipient: TestPhone, text: string) {
    return this.account.messages.sendText(recipient.id, text);
  }

  /** Returns the whole conversation with `peer`, oldest first. */
  readMessages(peer: TestPhone) {
    const { database, messages } = this.account;
    return database.runTransaction(async (transaction) => {
      const { nextSequence } = await messages.repository.readSummary(transaction, peer.id);
      return (await readMessageRange(database, peer.id, 0, nextSequence)).reverse();
    });
  }

  async readTexts(peer: TestPhone) {
    return (await this.readMessages(peer)).map(({ content }) => content.text);
  }

  async readOutgoingStates(peer: TestPhone) {
    const messages = await this.readMessages(peer);
    return messages.filter(({ direction }) => direction === 'out').map(({ state }) => state);
  }

  getSummary(peer: TestPhone) {
    return this.account.messages.store.getState().summaries[peer.id];
  }
}
