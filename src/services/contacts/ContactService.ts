import { createStore } from 'zustand/vanilla';

import { AppError } from '@/models/AppError';
import type { Contact } from '@/models/contact';
import { Emitter } from '@/models/Emitter';
import { areLabelsEqual, parseLabel } from '@/models/label';
import type { Clock } from '@/platform/Clock';
import type { Transport } from '@/services/transport/createTransport';
import type { Database } from '@/storage/Database';
import type { Transaction } from '@/storage/Transaction';

import { blockFilter } from './blockFilter';
import { contactsRecord, readContacts } from './records';

export type NewContact = Pick<Contact, 'id' | 'label' | 'identity' | 'safetyNumber'> & {
  /** True if the user of this phone typed or confirmed `label`. */
  isLabelConfirmed: boolean;
};

interface ContactServiceDependencies {
  clock: Clock;
  database: Database;
  transport: Transport;
}

/** The people this phone talks with, their labels and their blocks. */
export class ContactService {
  readonly store = createStore<{ contacts: Contact[] }>(() => ({ contacts: [] }));
  readonly unblockedContactIds = new Emitter<string>();

  constructor(private readonly dependencies: ContactServiceDependencies) {
    dependencies.transport.receiver.setFilter(blockFilter);
  }

  async start(): Promise<void> {
    this.store.setState({ contacts: await readContacts(this.dependencies.database) });
  }

  getContact(contactId: string): Contact | undefined {
    return this.store.getState().contacts.find(({ id }) => id === contactId);
  }

  /** True if a contact other than `exceptContactId` has this label. */
  isLabelInUse(label: string, exceptContactId?: string): boolean {
    return this.store
      .getState()
      .contacts.some(
        (contact) =>
          contact.id !== exceptContactId &&
          contact.label !== '' &&
          areLabelsEqual(contact.label, label),
      );
  }

  /** An existing contact is left as it is. */
  async addContact(
    transaction: Transaction,
    { isLabelConfirmed, ...fields }: NewContact,
  ): Promise<void> {
    const contacts = await readContacts(transaction);
    if (contacts.some(({ id }) => id === fields.id)) return;
    const isDuplicate = contacts.some(({ label }) => areLabelsEqual(label, fields.label));
    const contact: Contact = {
      ...fields,
      needsLabel: fields.label === '' || (isDuplicate && !isLabelConfirmed),
      blockedAt: null,
      createdAt: this.dependencies.clock.getWallTimeMs(),
    };
    this.writeContacts(transaction, [...contacts, contact]);
  }

  /** Removes only the list entry. `ContactDeletionService` removes the rest. */
  async removeContact(transaction: Transaction, contactId: string): Promise<void> {
    const otherContacts = (await readContacts(transaction)).filter(({ id }) => id !== contactId);
    this.writeContacts(transaction, otherContacts);
  }

  async renameContact(contactId: string, input: string): Promise<void> {
    const label = parseLabel(input);
    if (label === '') throw new AppError('label_required', 'contact label is empty');
    await this.updateContact(contactId, { label, needsLabel: false });
  }

  blockContact(contactId: string): Promise<void> {
    return this.updateContact(contactId, { blockedAt: this.dependencies.clock.getWallTimeMs() });
  }

  async unblockContact(contactId: string): Promise<void> {
    await this.updateContact(contactId, { blockedAt: null });
    this.unblockedContactIds.emit(contactId);
  }

  private updateContact(contactId: string, changes: Partial<Contact>): Promise<void> {
    return this.dependencies.database.runTransaction(async (transaction) => {
      const contacts = await readContacts(transaction);
      if (!contacts.some(({ id }) => id === contactId)) {
        throw new AppError('contact_not_found', 'contactId matches no contact');
      }
      this.writeContacts(
        transaction,
        contacts.map((contact) =>
          contact.id === contactId ? { ...contact, ...changes } : contact,
        ),
      );
    });
  }

  private writeContacts(transaction: Transaction, contacts: Contact[]): void {
    transaction.set(contactsRecord, contacts);
    transaction.afterCommit(() => this.publishContacts(contacts));
  }

  /** An unchanged contact keeps its identity, so that the rows that show it do not render again. */
  private publishContacts(contacts: Contact[]): void {
    this.store.setState({
      contacts: contacts.map((contact) => {
        const publishedContact = this.getContact(contact.id);
        const isUnchanged = JSON.stringify(publishedContact) === JSON.stringify(contact);
        return publishedContact && isUnchanged ? publishedContact : contact;
      }),
    });
  }
}
