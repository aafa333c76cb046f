import { createStore } from 'zustand/vanilla';

import { signDesktopOwner } from '@/crypto/ownerSignature';
import type { Contact } from '@/models/contact';
import { CONTACT_LIST_PAYLOAD, type ContactList, OWNER_SIGNATURE_PAYLOAD } from '@/models/desktop';
import { createPeerDevice, replaceDevices } from '@/services/devices/peerDevices';
import type { InviteDependencies } from '@/services/invites/InviteDependencies';
import { RetryingTask } from '@/services/scheduling/RetryingTask';
import { readPeerDevices } from '@/services/transport/records';
import { defineRecord } from '@/storage/recordKeys';
import type { Transaction } from '@/storage/Transaction';

import { phoneIdRecord } from './PhoneLinkService';

const contactListRecord = defineRecord<ContactList>('contactList');

interface ContactListState {
  contacts: Contact[];
  /** The phone's display label. It is null until the first list arrives. */
  ownerLabel: string | null;
}

type ContactListDependencies = Pick<
  InviteDependencies,
  'clock' | 'crashLog' | 'crypto' | 'database' | 'identity' | 'transport'
>;

/** The desktop's copy of its phone's contacts. It keeps a session with each of their devices. */
export class ContactListService {
  readonly store = createStore<ContactListState>(() => ({ contacts: [], ownerLabel: null }));
  private readonly loadTask: RetryingTask;

  constructor(private readonly dependencies: ContactListDependencies) {
    this.loadTask = new RetryingTask(dependencies, 'contacts.load', () => this.loadList());
    dependencies.transport.receiver.registerHandler(
      CONTACT_LIST_PAYLOAD,
      async (transaction, { sender, body }) => {
        if (sender.id !== (await transaction.get(phoneIdRecord))) return;
        // The first list shows that the phone has completed the link, and accepts payloads.
        const isFirstList = !(await transaction.get(contactListRecord));
        if (isFirstList) await this.sendOwnerSignature(transaction, sender.id);
        // One batch can hold a block and an unblock, and one transaction cannot remove a device and
        // add it again. Only the batch's last list is therefore applied, after the commit.
        transaction.set(contactListRecord, body);
        transaction.afterCommit(() => this.loadTask.startAttempt());
      },
    );
  }

  start(): Promise<void> {
    return this.loadList();
  }

  stop(): void {
    this.loadTask.stop();
  }

  getContact(contactId: string): Contact | undefined {
    return this.store.getState().contacts.find(({ id }) => id === contactId);
  }

  private async sendOwnerSignature(transaction: Transaction, phoneId: string): Promise<void> {
    const { crypto, identity, transport } = this.dependencies;
    await transport.sender.sendPayload(transaction, {
      deviceId: phoneId,
      type: OWNER_SIGNATURE_PAYLOAD,
      body: { ownerSignature: signDesktopOwner(crypto, identity.keys, phoneId) },
    });
  }

  private loadList(): Promise<void> {
    return this.dependencies.database.runTransaction(async (transaction) => {
      const list = await transaction.get(contactListRecord);
      if (!list) return;
      await this.updateDevices(transaction, list);
      const contacts = list.contacts.map((contact) => ({
        ...contact,
        needsLabel: false,
        blockedAt: null,
      }));
      transaction.afterCommit(() => this.store.setState({ contacts, ownerLabel: list.ownerLabel }));
    });
  }

  private async updateDevices(transaction: Transaction, { contacts }: ContactList): Promise<void> {
    const { crypto, transport } = this.dependencies;
    const ownDeviceIds = [
      this.dependencies.identity.fingerprint,
      await transaction.get(phoneIdRecord),
    ];
    const isContactDevice = ({ id }: { id: string }): boolean => !ownDeviceIds.includes(id);
    const previousDevices = (await readPeerDevices(transaction)).filter(isContactDevice);
    const devices = contacts.flatMap((contact) =>
      [contact.identity, ...contact.desktops].map((identity) =>
        createPeerDevice(crypto, contact.id, identity),
      ),
    );
    await replaceDevices(transport, transaction, previousDevices, devices.filter(isContactDevice));
  }
}
