import type { TestNetwork } from './TestNetwork';
import type { TestPhone } from './TestPhone';

/** Sets the storage limit to zero, and applies it to `phone` at once. */
export async function exhaustQuota({ server }: TestNetwork, phone: TestPhone) {
  server.setStorageLimit(0);
  await phone.account.backend.getBlobStore(phone.id, 'attachments').renewQuota();
}
