import type { StoreApi } from 'zustand/vanilla';

import type { AccountServices } from '@/app/createAccountServices';
import { createServices, type Services } from '@/app/createServices';
import { createFirebaseBackend } from '@/backend/createFirebaseBackend';
import { generateUuid } from '@/crypto/random';
import type { Clock } from '@/platform/Clock';

import { createPreviewConfig } from '../createPreviewConfig';
import { BrowserMediaPicker } from '../media/BrowserMediaPicker';
import { acquireDeviceLock } from '../phone/acquireDeviceLock';
import { createPreviewAdapters } from '../phone/createPreviewAdapters';
import { SimulatedHardware } from '../phone/SimulatedHardware';
import { createVoiceNoteDraft } from './createVoiceNoteDraft';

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
  private chosenFiles: File[] = [];

  constructor(
    private readonly deviceName: string,
    clock: Clock,
  ) {
    const adapters = createPreviewAdapters(deviceName, new SimulatedHardware(deviceName));
    const config = createPreviewConfig();
    const mediaPicker = new BrowserMediaPicker(adapters.fileSystem, () =>
      Promise.resolve(this.chosenFiles),
    );
    this.services = createServices(
      { ...adapters, clock, mediaPicker },
      config,
      createFirebaseBackend,
    );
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
    await this.account.messages.sendText(recipient.fingerprint, text);
    await this.waitForReceipt(recipient);
  }

  /** Sends an image as a photo and anything else as a file. Resolves when it is downloaded. */
  async deliverFile(recipient: HeadlessPhone, file: File, caption: string): Promise<void> {
    const selection = this.account.media.getSelection(recipient.fingerprint);
    this.chosenFiles = [file];
    await selection.addFiles(file.type.startsWith('image/') ? 'library' : 'documents');
    selection.setCaption(caption);
    await selection.sendItems();
    await this.waitForReceipt(recipient);
    await recipient.waitForDownload(this);
  }

  /** Resolves when the note is downloaded. */
  async deliverVoiceNote(recipient: HeadlessPhone, audioUrl: URL): Promise<void> {
    const draft = await createVoiceNoteDraft(this.services.adapters.fileSystem, audioUrl);
    await this.account.attachments.sendAttachment(recipient.fingerprint, draft);
    await this.waitForReceipt(recipient);
    await recipient.waitForDownload(this);
  }

  /** Writes the local entry only, because a real call would request the browser's microphone. */
  async addMissedCall(contact: HeadlessPhone, direction: 'in' | 'out'): Promise<void> {
    const { database, messages } = this.account;
    const { clock, crypto } = this.services.adapters;
    await database.runTransaction((transaction) =>
      messages.repository.appendMessage(
        transaction,
        {
          id: generateUuid(crypto),
          contactId: contact.fingerprint,
          direction,
          content: {
            kind: 'call',
            mode: 'voice',
            state: 'missed',
            endReason: 'no_answer',
            path: null,
            durationMs: 0,
          },
          sentAt: clock.getWallTimeMs(),
          state: 'delivered',
        },
        { isUnread: false },
      ),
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

  private waitForReceipt({ fingerprint }: HeadlessPhone): Promise<void> {
    return waitForState(
      this.account.messages.store,
      ({ summaries }) => summaries[fingerprint]?.lastMessage?.state === 'delivered',
    );
  }

  private waitForDownload(sender: HeadlessPhone): Promise<void> {
    const { attachments, messages } = this.account;
    const message = messages.store.getState().summaries[sender.fingerprint]?.lastMessage;
    if (!message) throw new Error(`${this.deviceName} has no message from ${sender.deviceName}.`);
    return waitForState(attachments.getStateStore(message), ({ isAvailable }) => isAvailable);
  }
}
