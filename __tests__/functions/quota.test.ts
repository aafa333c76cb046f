import { BACKUP_ALLOWANCE_BYTES, QUOTA_BYTES_PER_BLOB } from '@/models/quota';

import { getBlobsPath } from '../../functions/src/collections';
import { TestServer } from './TestServer';

const ALLOWANCE_BLOB_COUNT = BACKUP_ALLOWANCE_BYTES / QUOTA_BYTES_PER_BLOB;
const BYTES = Buffer.from('part');

describe('an account that exceeds a lowered limit by more than the allowance', () => {
  let server, owner, backup;

  function storeBlobs(fileId, blobCount) {
    for (let index = 0; index < blobCount; index += 1) {
      server.documents.set(getBlobsPath(owner.id, 'backup'), `${fileId}_${index}`, BYTES);
    }
  }

  beforeEach(async () => {
    server = new TestServer();
    owner = await server.createAccount();
    backup = owner.getBlobStore(owner.id, 'backup');
    await backup.renewQuota();
    storeBlobs('old', 2 * ALLOWANCE_BLOB_COUNT);
    server.setStorageLimit(0);
    await backup.renewQuota();
  });

  test('can upload to its backup', async () => {
    await expect(backup.put('new_0', BYTES)).resolves.toBeUndefined();
  });

  test('gets no second allowance from a renewal', async () => {
    storeBlobs('new', ALLOWANCE_BLOB_COUNT);
    await backup.renewQuota();
    await expect(backup.put('other_0', BYTES)).rejects.toMatchObject({ code: 'server_refused' });
  });
});
