import type { ProfilePhoto } from '@/models/profilePhoto';
import { defineCollection, defineRecord } from '@/storage/recordKeys';

export interface StoredPhoto extends ProfilePhoto {
  /** The fingerprint of the person whose photo it is. */
  ownerId: string;
}

/** What a contact has been sent. Without this record, the contact has no photo of the user. */
export interface PhotoDelivery {
  /** Null for a removal. Absent if it is unknown which photo the contact has. */
  photoId?: string | null;
  payloadTs?: number;
}

export const ownPhotoRecord = defineRecord<StoredPhoto & { id: string }>('ownPhoto');
/** By contact id. */
export const contactPhotos = defineCollection<StoredPhoto>('contactPhoto');
/** By contact id. */
export const photoDeliveries = defineCollection<PhotoDelivery>('photoDelivery', { fallback: {} });
