/** The storage quota's behaviour that FakeServer and Firebase share. */
import { BACKUP_ALLOWANCE_BYTES, QUOTA_BYTES_PER_BLOB } from '@/models/quota';

import { getBlobsPath } from '../../functions/src/collections';
import { createRenewQuota } from '../../functions/src/quota';
import { generateEnvelope } from '../support/serverRequests';

const BYTES = Buffer.from('part');
const MAX_BLOB_COUNT = 10;

export function describeQuotaContract(createAccount, store) {
  describe('quota', () => {
    let owner, attachments, backup;
    beforeEach(async () => {
      owner = await createAccount();
      attachments = owner.getBlobStore(owner.id, 'attachments');
      backup = owner.getBlobStore(owner.id, 'backup');
    });

    /** The deployed function's limit is too large to fill, so this runs its handler directly. */
    function renewSmallQuota() {
      const caller = { uid: owner.id, claims: { installationId: owner.identity.installationId } };
      return createRenewQuota(() => MAX_BLOB_COUNT * QUOTA_BYTES_PER_BLOB)({ caller, store }, {});
    }

    test('counts the blobs of both areas', async () => {
      const initialCount = await attachments.renewQuota();
      await Promise.all([attachments.put('file_0', BYTES), backup.put('file_1', BYTES)]);
      expect(await attachments.renewQuota()).toBe(initialCount - 2);
    });

    test('counts a repeated upload once', async () => {
      const initialCount = await attachments.renewQuota();
      await attachments.put('file_0', BYTES);
      await attachments.put('file_0', BYTES);
      expect(await attachments.renewQuota()).toBe(initialCount - 1);
    });

    test('counts a blob that was stored without an upload counter', async () => {
      const initialCount = await backup.renewQuota();
      await store.runTransaction(async (transaction) =>
        transaction.set(getBlobsPath(owner.id, 'backup'), 'file_0', { ciphertext: 'AAAA' }),
      );
      expect(await backup.renewQuota()).toBe(initialCount - 1);
    });

    test('allows no more blobs than the limit, however often it is renewed', async () => {
      for (const blobKey of ['first_0', 'second_0', 'second_1']) {
        await renewSmallQuota();
        await Promise.allSettled([attachments.put(blobKey, BYTES)]);
      }
      await Promise.allSettled(
        Array.from({ length: MAX_BLOB_COUNT }, (_, index) =>
          attachments.put(`third_${index}`, BYTES),
        ),
      );
      const blobCount = await store.countDocuments(getBlobsPath(owner.id, 'attachments'));
      expect(blobCount).toBeLessThanOrEqual(MAX_BLOB_COUNT);
    });

    test("gives a counter's last increment to one of two simultaneous uploads", async () => {
      await renewSmallQuota();
      await Promise.allSettled([
        attachments.put('first_0', BYTES),
        attachments.put('second_0', BYTES),
      ]);
      expect(await store.countDocuments(getBlobsPath(owner.id, 'attachments'))).toBe(1);
    });

    test("reports the backup's allowance only for that area", async () => {
      const allowanceCount = (await backup.renewQuota()) - (await attachments.renewQuota());
      expect(allowanceCount * QUOTA_BYTES_PER_BLOB).toBe(BACKUP_ALLOWANCE_BYTES);
    });

    describe('when it is used up', () => {
      beforeEach(async () => {
        await renewSmallQuota();
        await Promise.all(
          Array.from({ length: MAX_BLOB_COUNT }, (_, index) =>
            attachments.put(`file_${index}`, BYTES),
          ),
        );
      });

      test('put is refused', async () => {
        await expect(attachments.put('other_0', BYTES)).rejects.toMatchObject({
          code: 'server_refused',
        });
      });

      test('put to the backup succeeds', async () => {
        await expect(backup.put('other_0', BYTES)).resolves.toBeUndefined();
      });

      test('a renewal reports no free blob', async () => {
        expect(await renewSmallQuota()).toMatchObject({ freeBlobCount: 0 });
      });

      test('a stored blob can be read', async () => {
        await backup.put('file_0', BYTES);
        expect(BYTES.equals(await backup.get('file_0'))).toBe(true);
      });

      test('an envelope can be sent', async () => {
        const envelope = generateEnvelope(owner.id, owner.id);
        await owner.inbox.sendEnvelope(envelope);
        expect(await owner.inbox.fetchOldestEnvelopeId(owner.id)).toBe(envelope.id);
      });

      test('put succeeds again after deletions and a renewal', async () => {
        await Promise.all(
          Array.from({ length: MAX_BLOB_COUNT }, (_, index) => attachments.delete(`file_${index}`)),
        );
        await renewSmallQuota();
        await expect(attachments.put('other_0', BYTES)).resolves.toBeUndefined();
      });
    });
  });
}
