import { computeFraction } from '@/models/backup';
import { MAX_BATCH_KEY_COUNT } from '@/platform/KeyValueStore';
import type { Manifest } from '@/services/backup/format';
import { storeSegment } from '@/services/backup/takeSnapshot';
import { throwIfAborted } from '@/services/transfers/cancellation';
import type { Database } from '@/storage/Database';

import type { RestoreContext } from './RestoreContext';

/** Stores the downloaded records, and indexes their segments so that the next backup is incremental. */
export async function installRecords(
  context: RestoreContext,
  database: Database,
  { segments, omittedFileIds }: Manifest,
): Promise<void> {
  for (const [index, descriptor] of segments.entries()) {
    throwIfAborted(context.signal);
    context.onProgress({ phase: 'installing', fraction: computeFraction(index, segments.length) });
    const { records, mediaFiles } = await context.fileStore.readSegment(descriptor.file);
    while (records.length > 0) {
      const batch = records.splice(0, MAX_BATCH_KEY_COUNT);
      await database.runTransaction((transaction) => {
        for (const [name, value] of batch) transaction.set({ name }, value);
      });
    }
    const pendingFiles = mediaFiles.filter(({ id }) => omittedFileIds.includes(id));
    await database.runTransaction((transaction) =>
      storeSegment(transaction, {
        state: { descriptor, pendingFiles, obsoleteFiles: [] },
        files: [...mediaFiles, descriptor.file],
      }),
    );
  }
}
