import { type AttachmentContent, attachmentContentSchema } from '@/models/attachment';
import type { AttachmentDraft } from '@/models/attachmentDraft';
import { encodeHex } from '@/models/encoding';
import { parseValue } from '@/models/parsing';
import type { FileSystem } from '@/platform/FileSystem';
import type { Transaction } from '@/storage/Transaction';

import type { AttachmentContext } from './AttachmentContext';
import { openDraft } from './openDraft';
import { requireFreeSpace } from './transferPolicy';

/** These files are deleted after the import, so none may be the user's original. */
function listTemporaryPaths(fileSystem: FileSystem, draft: AttachmentDraft): string[] {
  const paths =
    'previewPath' in draft && draft.previewPath ? [draft.path, draft.previewPath] : [draft.path];
  if (
    paths.some((path) => path.slice(0, path.lastIndexOf('/')) !== fileSystem.temporaryDirectory)
  ) {
    throw new Error('path and previewPath must be directly inside temporaryDirectory');
  }
  return paths;
}

/**
 * Encrypts the file of `draft` into the file store, under the content's blob key, runs
 * `storeContent` and deletes the draft's files. `storeContent` must schedule a task under that key:
 * it replaces the task that would delete the file at the next launch after a crash.
 */
export async function importDraft<Result>(
  context: AttachmentContext,
  draft: AttachmentDraft,
  storeContent: (transaction: Transaction, content: AttachmentContent) => Promise<Result>,
): Promise<Result> {
  const { crashLog, crypto, database, files, fileSystem, tasks } = context;
  const temporaryPaths = listTemporaryPaths(fileSystem, draft);
  const { fields, sizeBytes, streamPlaintext } = await openDraft(context, draft);
  await requireFreeSpace(fileSystem, sizeBytes);

  const writer = files.createWriter();
  const fileId = writer.parameters.id;
  await database.runTransaction((transaction) =>
    tasks.scheduleTaskForNextLaunch(transaction, fileId, { type: 'delete_file', fileId }),
  );
  try {
    const hash = crypto.createSha256();
    await streamPlaintext((block) => {
      hash.update(block);
      return writer.write(block);
    });
    const file = await writer.close();
    const attachment = { ...file, blobKey: fileId, sha256: encodeHex(hash.digest()) };
    // Parsing also removes the fields that must stay on this phone, such as the paths.
    const content = parseValue(
      attachmentContentSchema,
      { ...draft, ...fields, attachment },
      'draft',
    );
    const result = await database.runTransaction((transaction) =>
      storeContent(transaction, content),
    );
    for (const path of temporaryPaths) {
      crashLog.runInBackground('attachments.deleteDraft', fileSystem.deleteFile(path));
    }
    return result;
  } catch (error) {
    await files.deleteFile(fileId);
    throw error;
  }
}
