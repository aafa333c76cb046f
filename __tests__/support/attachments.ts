/** Sends and reads attachments on a `TestPhone`. */
import { randomUUID } from 'node:crypto';

import { getBlobsPath } from '../../dev/fakes/server/FakeBlobStore';
import type { TestPhone } from './TestPhone';

export const MEGABYTE = 1024 * 1024;
export const PHOTO_FIELDS = { kind: 'photo', width: 32, height: 24 };
export const VIDEO_FIELDS = { kind: 'video', width: 32, height: 24, durationMs: 1000 };
export const CLIP_FIELDS = {
  kind: 'ptt',
  mimeType: 'audio/mp4',
  durationMs: 5000,
  levels: Array(50).fill(0.5),
};

export async function writeTemporaryFile({ adapters: { fileSystem } }: TestPhone, contents) {
  const path = `${fileSystem.temporaryDirectory}/${randomUUID()}`;
  await fileSystem.appendBytes(path, Buffer.from(contents));
  return path;
}

/** Sends a document, unless `fields` gives another kind. */
export async function sendAttachment(
  sender: TestPhone,
  recipient: TestPhone,
  contents,
  fields = {},
) {
  const path = await writeTemporaryFile(sender, contents);
  const draft = { kind: 'file', name: 'notes.txt', mimeType: 'text/plain', path, ...fields };
  return sender.account.attachments.sendAttachment(recipient.id, draft);
}

export async function readAttachment({ account, adapters: { fileSystem } }: TestPhone, message) {
  const copy = await account.attachments.openAttachment(message);
  const bytes = await fileSystem.readBytes(copy.path, 0, await fileSystem.getFileSize(copy.path));
  await copy.release();
  return Buffer.from(bytes.buffer, bytes.byteOffset, bytes.length);
}

export function getAttachmentState(phone: TestPhone, message) {
  return phone.account.attachments.getStateStore(message).getState();
}

export function listStoredFiles({ adapters: { fileSystem } }: TestPhone) {
  return fileSystem.listFileNames(fileSystem.persistentDirectory);
}

export function listTemporaryFiles({ adapters: { fileSystem } }: TestPhone) {
  return fileSystem.listFileNames(fileSystem.temporaryDirectory);
}

export function deleteAllBlobs(network, owner: TestPhone) {
  const path = getBlobsPath(owner.id, 'attachments');
  for (const { id } of network.server.documents.query(path))
    network.server.documents.delete(path, id);
}
