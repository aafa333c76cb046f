import { createStore } from 'zustand/vanilla';

import { generateUuid } from '@/crypto/random';
import type { LocalIdentity } from '@/models/identity';
import {
  getProfilePhotoUri,
  PROFILE_PHOTO_PAYLOAD,
  type ProfilePhoto,
} from '@/models/profilePhoto';
import { readContact, readContacts } from '@/services/contacts/records';
import type { ItemDependencies } from '@/services/media/prepareItem';
import type { Transaction } from '@/storage/Transaction';

import { pickProfilePhoto, type ProfilePhotoSource } from './pickProfilePhoto';
import { type PhotoSenderDependencies, ProfilePhotoSender } from './ProfilePhotoSender';
import { contactPhotos, ownPhotoRecord, photoDeliveries } from './records';

interface ProfilePhotoDependencies extends ItemDependencies, PhotoSenderDependencies {
  identity: LocalIdentity;
}

/** The optional photos of the user and the contacts. See docs/reference/contacts.md. */
export class ProfilePhotoService {
  readonly store = createStore<{ urisByFingerprint: Record<string, string | undefined> }>(() => ({
    urisByFingerprint: {},
  }));
  private readonly sender: ProfilePhotoSender;

  constructor(private readonly dependencies: ProfilePhotoDependencies) {
    this.sender = new ProfilePhotoSender(dependencies);
    dependencies.transport.receiver.registerHandler(
      PROFILE_PHOTO_PAYLOAD,
      (transaction, { sender, body }) => this.receivePhoto(transaction, sender.id, body.photo),
    );
  }

  async start(): Promise<void> {
    const { database } = this.dependencies;
    const contactKeys = (await readContacts(database)).map(({ id }) => contactPhotos.getKey(id));
    for (const photo of await database.getReadable([ownPhotoRecord, ...contactKeys])) {
      this.publishPhoto(photo.ownerId, photo);
    }
    this.sender.start();
  }

  stop(): void {
    this.sender.stop();
  }

  /** Nothing is stored or sent before `setOwnPhoto`. Resolves to null if the user cancels. */
  pickPhoto(source: ProfilePhotoSource): Promise<ProfilePhoto | null> {
    return pickProfilePhoto(this.dependencies, source);
  }

  /** Resolves when the change is stored; delivery continues in the background. */
  setOwnPhoto(photo: ProfilePhoto | null): Promise<void> {
    const { crypto, database, identity } = this.dependencies;
    const ownerId = identity.fingerprint;
    return database.runTransaction((transaction) => {
      if (photo) transaction.set(ownPhotoRecord, { ...photo, ownerId, id: generateUuid(crypto) });
      else transaction.remove(ownPhotoRecord);
      transaction.afterCommit(() => {
        this.publishPhoto(ownerId, photo);
        this.sender.updateContacts();
      });
    });
  }

  removeContactRecords(transaction: Transaction, contactId: string): void {
    transaction.remove(photoDeliveries.getKey(contactId));
    this.writeContactPhoto(transaction, contactId, null);
  }

  /** Ignores a sender that is not the phone of a contact. */
  private async receivePhoto(
    transaction: Transaction,
    senderId: string,
    photo: ProfilePhoto | null,
  ): Promise<void> {
    if (await readContact(transaction, senderId)) {
      this.writeContactPhoto(transaction, senderId, photo);
    }
  }

  private writeContactPhoto(
    transaction: Transaction,
    ownerId: string,
    photo: ProfilePhoto | null,
  ): void {
    if (photo) transaction.set(contactPhotos.getKey(ownerId), { ...photo, ownerId });
    else transaction.remove(contactPhotos.getKey(ownerId));
    transaction.afterCommit(() => this.publishPhoto(ownerId, photo));
  }

  private publishPhoto(ownerId: string, photo: ProfilePhoto | null): void {
    const uri = photo ? getProfilePhotoUri(photo) : undefined;
    this.store.setState(({ urisByFingerprint }) => ({
      urisByFingerprint: { ...urisByFingerprint, [ownerId]: uri },
    }));
  }
}
