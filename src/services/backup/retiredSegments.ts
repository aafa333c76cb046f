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
export async function listRetiredSegments(
  database: Database,
  committedStates: SegmentState[],
): Promise<{ name: string; obsoleteFiles: RemoteFile[] }[]> {
  const names = (await readRetiredNames(database)).filter(
    (name) => !committedStates.some(({ descriptor }) => descriptor.name === name),
  );
  return Promise.all(
    names.map(async (name) => {
      const [state] = await database.getReadable([segmentStates.getKey(name)]);
      const [files = []] = await database.getReadable([segmentFiles.getKey(name)]);
      return {
        name,
        obsoleteFiles: [...(state?.obsoleteFiles ?? []), ...files.map(getRemoteFile)],
      };
    }),
  );
}

export async function deleteRetiredSegments(
  database: Database,
  committedStates: SegmentState[],
  deleteRemoteFiles: (files: RemoteFile[]) => Promise<void>,
): Promise<void> {
  for (const { name, obsoleteFiles } of await listRetiredSegments(database, committedStates)) {
    await deleteRemoteFiles(obsoleteFiles);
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
