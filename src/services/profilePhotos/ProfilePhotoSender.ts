import { isBlocked } from '@/models/contact';
import { PROFILE_PHOTO_PAYLOAD } from '@/models/profilePhoto';
import type { Unsubscribe } from '@/platform/Unsubscribe';
import type { ContactService } from '@/services/contacts/ContactService';
import { readContact } from '@/services/contacts/records';
import type { CrashLog } from '@/services/diagnostics/CrashLog';
import type { Transport } from '@/services/transport/createTransport';
import { skipIfCorrupt } from '@/services/transport/skipIfCorrupt';
import type { Database } from '@/storage/Database';
import type { Transaction } from '@/storage/Transaction';

import { ownPhotoRecord, photoDeliveries } from './records';

export interface PhotoSenderDependencies {
  contacts: ContactService;
  crashLog: CrashLog;
  database: Database;
  transport: Transport;
}

/** Sends the user's current photo, or its removal, to each unblocked contact that lacks it. */
export class ProfilePhotoSender {
  private unsubscribeFromContacts?: Unsubscribe;

  constructor(private readonly dependencies: PhotoSenderDependencies) {
    // A replaced session follows a restore or a deletion, which can have changed either copy.
    dependencies.transport.registerSessionHandler((transaction, deviceId) =>
      skipIfCorrupt(dependencies.crashLog, this.resendPhoto(transaction, deviceId)),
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
    const { contacts, crashLog, database } = this.dependencies;
    for (const { id } of contacts.store.getState().contacts) {
      crashLog.runInBackground(
        'profilePhotos.send',
        database.runTransaction((transaction) => this.updateContact(transaction, id)),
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
    const delivery = (await transaction.get(key)) ?? { photoId: null };
    if (isBlocked(contact)) {
      if (delivery.payloadTs !== undefined) await this.cancelDelivery(transaction, contactId);
      return;
    }
    const photo = await transaction.get(ownPhotoRecord);
    const photoId = photo?.id ?? null;
    if (delivery.photoId === photoId) return;

    await this.cancelDelivery(transaction, contactId);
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
