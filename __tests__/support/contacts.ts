/** Deletes contacts, and sets and reads profile photos, on the phones of a `TestNetwork`. */
import { getProfilePhotoUri } from '@/models/profilePhoto';

import { getContactsPath } from '../../functions/src/collections';
import { readSample } from './mediaSamples';
import type { TestNetwork } from './TestNetwork';
import type { TestPhone } from './TestPhone';

export const PROFILE_PHOTO = { base64: readSample('plain.jpg').toString('base64') };
export const PROFILE_PHOTO_URI = getProfilePhotoUri(PROFILE_PHOTO);

export async function deleteContact(network: TestNetwork, phone: TestPhone, contact: TestPhone) {
  await network.flushTasks();
  await phone.account.contactDeletion.deleteContact(contact.id);
  await network.flushTasks();
}

export function hasServerLink({ server }: TestNetwork, owner: TestPhone, contact: TestPhone) {
  return server.documents.query(getContactsPath(owner.id)).some(({ id }) => id === contact.id);
}

export async function setOwnPhoto(network: TestNetwork, phone: TestPhone, photo = PROFILE_PHOTO) {
  await phone.account.profilePhotos.setOwnPhoto(photo);
  await network.flushTasks();
}

export function getPhotoUri(phone: TestPhone, owner: TestPhone) {
  return phone.account.profilePhotos.store.getState().urisByFingerprint[owner.id];
}
