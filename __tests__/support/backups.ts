/** Backs up and restores the phones of a `TestNetwork`. */
import { getBlobsPath } from '../../dev/fakes/server/FakeBlobStore';
import { BACKUPS } from '../../functions/src/collections';
import { TestNetwork } from './TestNetwork';
import type { TestPhone } from './TestPhone';

export const PASSPHRASE = 'lanterns on the porch';

export function getBackupStatus(phone: TestPhone) {
  return phone.account.backup.store.getState().status;
}

/** Rejects if the backup fails. */
export async function runBackup(phone: TestPhone) {
  await phone.account.backup.runBackup();
  if (getBackupStatus(phone).lastFailure) throw new Error(phone.services.crashLog.exportText());
}

/** Turns backup on, runs the first one and returns the backup code. */
export async function createBackup(phone: TestPhone, passphrase = PASSPHRASE) {
  await phone.account.backup.setPassphrase(passphrase);
  await runBackup(phone);
  return getBackupStatus(phone).code;
}

/** Returns a new phone that has restored the backup and signed in. */
export async function restorePhone(network: TestNetwork, code: string, passphrase = PASSPHRASE) {
  const phone = await network.installPhone();
  await phone.services.restore.restoreBackup(code, passphrase);
  await network.flushTasks();
  return phone;
}

export async function createFamily() {
  const network = new TestNetwork();
  return { network, ...(await network.createContactPair()) };
}

export function listBackupBlobs({ server }: TestNetwork, owner: TestPhone) {
  return server.documents.query(getBlobsPath(owner.id, 'backup'));
}

export function listBackupDocuments({ server }: TestNetwork) {
  return server.documents.query(BACKUPS);
}

/** Stores incoming texts directly, which is much faster than sending them. */
export async function seedMessages(
  { account, adapters }: TestPhone,
  contact: TestPhone,
  messageCount: number,
  createText = (index: number) => `Message ${index}`,
) {
  const batchSize = 100;
  for (let start = 0; start < messageCount; start += batchSize) {
    await account.database.runTransaction(async (transaction) => {
      for (let index = start; index < Math.min(start + batchSize, messageCount); index += 1) {
        const message = {
          id: crypto.randomUUID(),
          contactId: contact.id,
          direction: 'in',
          content: { kind: 'text', text: createText(index) },
          sentAt: adapters.clock.getWallTimeMs() - messageCount + index,
          state: 'delivered',
        };
        await account.messages.repository.appendMessage(transaction, message, { isUnread: false });
      }
    });
  }
}

/** Calls `action` once, when the progress in `store` first satisfies `predicate`. */
export function runAtProgress(store, predicate, action) {
  return new Promise((resolve) => {
    const unsubscribe = store.subscribe(({ progress }) => {
      if (!progress || !predicate(progress)) return;
      unsubscribe();
      resolve(action());
    });
  });
}
