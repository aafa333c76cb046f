import type { StoreApi } from 'zustand/vanilla';

import type { AccountServices } from '@/app/createAccountServices';
import { createServices, type Services } from '@/app/createServices';
import { createFirebaseBackend } from '@/backend/createFirebaseBackend';
import type { Clock } from '@/platform/Clock';

import { createPreviewConfig } from '../createPreviewConfig';
import { acquireDeviceLock } from '../phone/acquireDeviceLock';
import { createPreviewAdapters } from '../phone/createPreviewAdapters';
import { SimulatedHardware } from '../phone/SimulatedHardware';

function waitForState<State>(
  store: StoreApi<State>,
  predicate: (state: State) => boolean,
): Promise<void> {
  if (predicate(store.getState())) return Promise.resolve();
  return new Promise((resolve) => {
    const unsubscribe = store.subscribe((state) => {
      if (!predicate(state)) return;
      unsubscribe();
      resolve();
    });
  });
}

/** The app's services with no screens, on the storage that phone.html opens for `deviceName`. */
export class HeadlessPhone {
  readonly services: Services;

  constructor(
    private readonly deviceName: string,
    clock: Clock,
  ) {
    const adapters = createPreviewAdapters(deviceName, new SimulatedHardware(deviceName));
    const config = createPreviewConfig();
    this.services = createServices({ ...adapters, clock }, config, createFirebaseBackend);
    acquireDeviceLock(deviceName, () => void this.services.stop());
  }

  get account(): AccountServices {
    const state = this.services.startup.store.getState();
    if (state.status !== 'ready') {
      throw new Error(
        `Startup status of ${this.deviceName} is "${state.status}", expected "ready".`,
      );
    }
    return state.account;
  }

  get fingerprint(): string {
    return this.account.identity.fingerprint;
  }

  async createIdentity(): Promise<void> {
    await this.services.start();
    await this.services.startup.createIdentity(this.deviceName);
    await waitForState(this.account.auth.store, ({ isOnline }) => isOnline);
  }

  async inviteContact(invitee: HeadlessPhone): Promise<void> {
    const { link } = await this.account.invites.ensureInvite();
    if (link === null) throw new Error('ensureInvite returned an invite with no link.');
    const result = await invitee.account.inviteAcceptance.openInvite(link);
    if (result.status === 'preview') {
      await invitee.account.inviteAcceptance.acceptInvite(result.preview.inviteId, this.deviceName);
    }
    await waitForState(this.account.contacts.store, ({ contacts }) =>
      contacts.some(({ id }) => id === invitee.fingerprint),
    );
  }

  /** Resolves when the receipt has arrived. */
  async deliverText(recipient: HeadlessPhone, text: string): Promise<void> {
    const { messages } = this.account;
    const { contactId } = await messages.sendText(recipient.fingerprint, text);
    await waitForState(
      messages.store,
      ({ summaries }) => summaries[contactId]?.lastMessage?.state === 'delivered',
    );
  }

  async markConversationRead(contact: HeadlessPhone): Promise<void> {
    const { messages } = this.account;
    messages.setFocusedConversation(contact.fingerprint);
    await waitForState(
      messages.store,
      ({ summaries }) => summaries[contact.fingerprint]?.unreadCount === 0,
    );
    messages.setFocusedConversation(null);
  }
}
