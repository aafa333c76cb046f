import type { DocumentReference, Query } from 'firebase-admin/firestore';

export const DELETION_PAGE_SIZE = 200;

interface DeletionOptions {
  maxCount?: number;
  deleteDocument?: (reference: DocumentReference) => Promise<unknown>;
}

/** Deletes up to `maxCount` results of `query` in pages, not atomically, and returns their number. */
export async function deleteQueryResults(
  query: Query,
  { maxCount = Infinity, deleteDocument = (reference) => reference.delete() }: DeletionOptions = {},
): Promise<number> {
  let deletedCount = 0;
  while (deletedCount < maxCount) {
    const pageSize = Math.min(DELETION_PAGE_SIZE, maxCount - deletedCount);
    // select() with no fields reads only references, so memory does not depend on document size.
    const { docs } = await query.select().limit(pageSize).get();
    await Promise.all(docs.map(({ ref }) => deleteDocument(ref)));
    deletedCount += docs.length;
    if (docs.length < pageSize) break;
  }
  return deletedCount;
}
