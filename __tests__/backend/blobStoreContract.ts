/** The behaviour that FakeBlobStore and FirestoreBlobStore share. */
import { randomBytes } from 'node:crypto';

import { MAX_BLOB_SIZE_BYTES } from '@/platform/BlobStore';

export function describeBlobStoreContract(createAccount, linkContacts) {
  describe('blobs', () => {
    const refusal = { name: 'AppError', code: 'server_refused' };
    let ownerId, ownerStore, contactStore;

    beforeEach(async () => {
      const [owner, contact] = await Promise.all([createAccount(), createAccount()]);
      await linkContacts(owner.id, contact.id);
      ownerId = owner.id;
      ownerStore = owner.getBlobStore(ownerId, 'attachments');
      contactStore = contact.getBlobStore(ownerId, 'attachments');
      await ownerStore.put('key_0', Buffer.from('first'));
    });

    test('get returns the bytes of the last put, up to the size limit', async () => {
      const bytes = randomBytes(MAX_BLOB_SIZE_BYTES);
      await ownerStore.put('key_0', bytes);
      expect(bytes.equals(await contactStore.get('key_0'))).toBe(true);
    });

    test('put refuses one byte more than the limit', async () => {
      await expect(
        ownerStore.put('key_0', randomBytes(MAX_BLOB_SIZE_BYTES + 1)),
      ).rejects.toMatchObject(refusal);
    });

    test('get returns null after delete, which can be repeated', async () => {
      await ownerStore.delete('key_0');
      await ownerStore.delete('key_0');
      expect(await contactStore.get('key_0')).toBeNull();
    });

    test('a contact cannot modify a blob', async () => {
      await expect(contactStore.put('key_0', Buffer.from('second'))).rejects.toMatchObject(refusal);
      await expect(contactStore.delete('key_0')).rejects.toMatchObject(refusal);
    });

    test("listBackupBlobs returns the caller's keys after a given one", async () => {
      const account = await createAccount();
      const backup = account.getBlobStore(account.id, 'backup');
      await Promise.all(['b_1', 'a_0'].map((key) => backup.put(key, Buffer.from('part'))));
      expect(await account.backups.listBackupBlobs()).toEqual(['a_0', 'b_1']);
      expect(await account.backups.listBackupBlobs('a_0')).toEqual(['b_1']);
    });

    test('a stranger cannot get a blob', async () => {
      const stranger = await createAccount();
      await expect(
        stranger.getBlobStore(ownerId, 'attachments').get('key_0'),
      ).rejects.toMatchObject(refusal);
    });
  });
}
