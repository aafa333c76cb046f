import { type Contact, isBlocked } from '@/models/contact';
import { PROFILE_PHOTO_PAYLOAD } from '@/models/profilePhoto';
import type { Unsubscribe } from '@/platform/Unsubscribe';
import type { ContactService } from '@/services/contacts/ContactService';
import { readContact } from '@/services/contacts/records';
import type { CrashLog } from '@/services/diagnostics/CrashLog';
import type { Transport } from '@/services/transport/createTransport';
import type { Database } from '@/storage/Database';
import { skipIfCorrupt } from '@/storage/skipIfCorrupt';
import type { Transaction } from '@/storage/Transaction';

import { ownPhotoRecord, photoDeliveries, type PhotoDelivery } from './records';

export interface PhotoSenderDependencies {
  contacts: ContactService;
  crashLog: CrashLog;
  database: Database;
  transport: Transport;
}

/** A blocked contact is outdated while a photo can still be waiting to be sent to it. */
function isOutdated(
  contact: Contact,
  photoId: string | null,
  delivery: PhotoDelivery = { photoId: null },
): boolean {
  return isBlocked(contact) ? delivery.payloadTs !== undefined : delivery.photoId !== photoId;
}

/** Sends the user's current photo, or its removal, to each unblocked contact that lacks it. */
export class ProfilePhotoSender {
  private unsubscribeFromContacts?: Unsubscribe;

  constructor(private readonly dependencies: PhotoSenderDependencies) {
    // A replaced session follows a restore or a deletion, which can have changed either copy.
    dependencies.transport.registerSessionHandler((transaction, deviceId) =>
      skipIfCorrupt(this.resendPhoto(transaction, deviceId)),
    );
  }

  start(): void {
    this.unsubscribeFromContacts = this.dependencies.contacts.store.subscribe(() =>
      this.updateContacts(),
    );
    this.updateContacts();
  }

  stop(): void {
    this.unsubscribeFromContacts?.();
  }

  updateContacts(): void {
    this.dependencies.crashLog.runInBackground(
      'profilePhotos.check',
      this.updateOutdatedContacts(),
    );
  }

  /** This runs at every launch, so a contact that is up to date costs no transaction. */
  private async updateOutdatedContacts(): Promise<void> {
    const { crashLog, database } = this.dependencies;
    const { contacts } = this.dependencies.contacts.store.getState();
    const [photo] = await database.getReadable([ownPhotoRecord]);
    const deliveries = await database.getMany(contacts.map(({ id }) => photoDeliveries.getKey(id)));
    for (const [index, contact] of contacts.entries()) {
      if (!isOutdated(contact, photo?.id ?? null, deliveries[index])) continue;
      crashLog.runInBackground(
        'profilePhotos.send',
        database.runTransaction((transaction) => this.updateContact(transaction, contact.id)),
      );
    }
  }

  private async resendPhoto(transaction: Transaction, deviceId: string): Promise<void> {
    if (!(await readContact(transaction, deviceId))) return;
    await this.cancelDelivery(transaction, deviceId);
    await this.updateContact(transaction, deviceId);
  }

  private async updateContact(transaction: Transaction, contactId: string): Promise<void> {
    const contact = await readContact(transaction, contactId);
    if (!contact) return;
    const key = photoDeliveries.getKey(contactId);
    const photo = isBlocked(contact) ? undefined : await transaction.get(ownPhotoRecord);
    const photoId = photo?.id ?? null;
    if (!isOutdated(contact, photoId, await transaction.get(key))) return;

    await this.cancelDelivery(transaction, contactId);
    if (isBlocked(contact)) return;
    const payloadTs = await this.dependencies.transport.sender.sendPayload(transaction, {
      deviceId: contactId,
      type: PROFILE_PHOTO_PAYLOAD,
      body: { photo: photo ? { base64: photo.base64 } : null },
    });
    transaction.set(key, { photoId, payloadTs });
  }

  /** Stops sending the previous payload, and marks the contact's copy as unknown. */
  private async cancelDelivery(transaction: Transaction, contactId: string): Promise<void> {
    const key = photoDeliveries.getKey(contactId);
    const payloadTs = (await transaction.get(key))?.payloadTs;
    if (payloadTs !== undefined) {
      await this.dependencies.transport.sender.cancelPayload(transaction, contactId, payloadTs);
    }
    transaction.set(key, {});
  }
}
