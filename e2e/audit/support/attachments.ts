/** Sample files, and the faults that stop their transfers. */
import { readSample } from '../../../__tests__/support/mediaSamples';
import { attachFiles, sendSelection } from '../../support/media';
import type { Phone } from '../../support/Phone';

export const PHOTO = {
  name: 'Mill.jpg',
  mimeType: 'image/jpeg',
  buffer: readSample('landscape.jpg'),
};
export const VIDEO = {
  name: 'Mill.mp4',
  mimeType: 'video/mp4',
  buffer: readSample('landscape.mp4'),
};
export const DOCUMENT = {
  name: 'Train_tickets_for_Sunday_and_Monday.pdf',
  mimeType: 'application/pdf',
  buffer: Buffer.alloc(31_000),
};

export async function sendFile(phone: Phone, file: typeof PHOTO, caption = ''): Promise<void> {
  await attachFiles(phone, file === DOCUMENT ? 'File' : 'Photos and videos', file);
  await sendSelection(phone, caption);
}

/** Sends a sample to the only contact, which is faster than recording. */
export function sendAudio(phone: Phone, kind: 'ptt' | 'voice'): Promise<void> {
  return phone.page.evaluate(
    async ({ kind, base64 }) => {
      const { adapters, startup } = window.previewPhone.services;
      const { attachments, contacts } = startup.store.getState().account;
      const path = `${adapters.fileSystem.temporaryDirectory}/${crypto.randomUUID()}`;
      await adapters.fileSystem.appendBytes(path, Buffer.from(base64, 'base64'));
      const levels = Array.from({ length: 48 }, (_, index) => 0.7 + 0.25 * Math.sin(index ** 2));
      const draft = { kind, path, mimeType: 'audio/mp4', durationMs: 24_000, levels };
      await attachments.sendAttachment(contacts.store.getState().contacts[0].id, draft);
    },
    { kind, base64: readSample('clip.m4a').toString('base64') },
  );
}

/** Deletes the server's copy of the last attachment that `phone` sent, as its expiry does. */
export function expireLastUpload(phone: Phone): Promise<void> {
  return phone.page.evaluate(() => {
    const { backend, identity, messages } =
      window.previewPhone.services.startup.store.getState().account;
    const [{ lastMessage }] = Object.values(messages.store.getState().summaries);
    const blobStore = backend.getBlobStore(identity.fingerprint, 'attachments');
    return blobStore.delete(`${lastMessage.content.attachment.blobKey}_0`);
  });
}

export const REFUSED_UPLOAD = /status of 403.*documents:commit/;

/** Answers uploads as the server does for an account with no free space. */
export async function exhaustQuota({ page }: Phone): Promise<void> {
  await page.route(/documents:commit/, (route) =>
    route.fulfill({ status: 403, json: { error: { code: 403, status: 'PERMISSION_DENIED' } } }),
  );
  await page.route(/renewQuota/, (route) =>
    route.fulfill({ json: { result: { freeBlobCount: 0, freeBackupBlobCount: 0 } } }),
  );
}
