/** The segments of deleted conversations. No snapshot lists them, but their blobs must be deleted. */
import { conversationSummaries, MESSAGE_SEGMENT_LENGTH } from '@/services/messaging/records';
import type { Database } from '@/storage/Database';
import type { RecordReader, Transaction } from '@/storage/Transaction';

import { getMessageSegmentName } from './messageSegments';
import {
  backupStatusRecord,
  getRemoteFile,
  type RemoteFile,
  retiredSegmentNamesRecord,
  segmentFiles,
  type SegmentState,
  segmentStates,
} from './records';

async function readRetiredNames(reader: RecordReader): Promise<string[]> {
  return (await reader.get(retiredSegmentNamesRecord)) ?? [];
}

export async function retireConversationSegments(
  transaction: Transaction,
  contactId: string,
): Promise<void> {
  const summary = await transaction.get(conversationSummaries.getKey(contactId));
  if (!summary || !(await transaction.get(backupStatusRecord))) return;
  const names = Array.from(
    { length: Math.ceil(summary.nextSequence / MESSAGE_SEGMENT_LENGTH) },
    (_, index) => getMessageSegmentName(contactId, index),
  );
  transaction.set(retiredSegmentNamesRecord, [...(await readRetiredNames(transaction)), ...names]);
}

/** Skips a segment in `committedStates`: the snapshot preceded the deletion, or the name is reused. */
export async function deleteRetiredSegments(
  database: Database,
  committedStates: SegmentState[],
  deleteRemoteFiles: (files: RemoteFile[]) => Promise<void>,
): Promise<void> {
  for (const name of await readRetiredNames(database)) {
    if (committedStates.some(({ descriptor }) => descriptor.name === name)) continue;
    const state = await database.get(segmentStates.getKey(name));
    const files = (await database.get(segmentFiles.getKey(name))) ?? [];
    await deleteRemoteFiles([...(state?.obsoleteFiles ?? []), ...files.map(getRemoteFile)]);
    await database.runTransaction(async (transaction) => {
      const retiredNames = await readRetiredNames(transaction);
      transaction.remove(segmentStates.getKey(name));
      transaction.remove(segmentFiles.getKey(name));
      transaction.set(
        retiredSegmentNamesRecord,
        retiredNames.filter((retiredName) => retiredName !== name),
      );
    });
  }
}
