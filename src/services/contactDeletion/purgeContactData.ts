/** Erases what a deleted contact leaves on this phone. Every step is idempotent. */
import { MAX_BATCH_KEY_COUNT } from '@/platform/KeyValueStore';
import type { AttachmentService } from '@/services/attachments/AttachmentService';
import { listUnreleasedBlobKeys } from '@/services/attachments/records';
import { droppedPayloads, purgedMessageIdsRecord, readContact } from '@/services/contacts/records';
import type { MessageService } from '@/services/messaging/MessageService';
import {
  incrementSegmentRevision,
  isMessage,
  messageRecords,
  messageSequences,
} from '@/services/messaging/records';
import type { RecordingService } from '@/services/recordings/RecordingService';
import type { Transport } from '@/services/transport/createTransport';
import { outboxEntries, unconfirmedPayloads } from '@/services/transport/records';
import type { VoiceDraftService } from '@/services/voice/VoiceDraftService';
import type { Database } from '@/storage/Database';
import { quarantinedRecords } from '@/storage/Quarantine';
import type { Collection, RecordKey } from '@/storage/recordKeys';
import { skipIfCorrupt } from '@/storage/skipIfCorrupt';
import type { Transaction } from '@/storage/Transaction';

import type { PurgeJob } from './records';

/** A message has up to six records, and a batch must fit in one transaction. */
const MESSAGE_BATCH_SIZE = 50;
const MAX_PURGED_IDS_PER_JOB = 1_000;
const MAX_PURGED_ID_COUNT = 4_000;

const DEVICE_COLLECTIONS: Collection<unknown>[] = [
  droppedPayloads,
  outboxEntries,
  unconfirmedPayloads,
];

export interface PurgeDependencies {
  attachments: AttachmentService;
  database: Database;
  messages: MessageService;
  recordings: RecordingService;
  transport: Transport;
  voiceDrafts: VoiceDraftService;
}

async function storePurgedIds(transaction: Transaction, messageIds: string[]): Promise<void> {
  const storedIds = (await transaction.get(purgedMessageIdsRecord)) ?? [];
  transaction.set(
    purgedMessageIdsRecord,
    [...storedIds, ...messageIds].slice(-MAX_PURGED_ID_COUNT),
  );
}

/** Returns the ids of the removed messages. */
async function purgeMessageBatch(
  { database, messages, transport }: PurgeDependencies,
  transaction: Transaction,
  contactId: string,
  endSequence: number,
): Promise<string[]> {
  const keys = Array.from({ length: Math.min(MESSAGE_BATCH_SIZE, endSequence) }, (_, offset) =>
    messageRecords.getKey(contactId, endSequence - 1 - offset),
  );
  const records = await database.getReadable(keys);
  for (const record of records) {
    transaction.remove(messageSequences.getKey(contactId, record.id));
    // Revisions are kept, so that a backup never mistakes a new segment for an uploaded one.
    await incrementSegmentRevision(transaction, record);
    if (!isMessage(record)) continue;
    await skipIfCorrupt(messages.runDeletionHooks(transaction, record));
    if (record.payloadTs !== undefined && record.state !== 'delivered') {
      await transport.sender.cancelPayload(transaction, contactId, record.payloadTs);
    }
  }
  for (const key of keys) transaction.remove(key);
  return records.map(({ id }) => id);
}

async function purgeAudio(
  { recordings, voiceDrafts }: PurgeDependencies,
  { contactId, endRecordingSequence, voiceDraftIds }: PurgeJob,
): Promise<void> {
  for (const draft of voiceDrafts.store.getState().drafts) {
    if (voiceDraftIds.includes(draft.file.id)) await voiceDrafts.deleteDraft(draft);
  }
  for (const recording of await recordings.listRecordings()) {
    if (recording.contactId === contactId && recording.sequence < endRecordingSequence) {
      await recordings.deleteRecording(recording);
    }
  }
}

/** Skipped once a new invite has added the contact again, since these keys are then in use. */
async function purgeRemainingRecords(
  { attachments, database }: PurgeDependencies,
  { contactId, deviceIds }: PurgeJob,
): Promise<void> {
  const commitIfStillDeleted = (
    operation: (transaction: Transaction) => void | Promise<void>,
  ): Promise<void> =>
    database.runTransaction(async (transaction) => {
      if (!(await readContact(transaction, contactId))) await operation(transaction);
    });

  const keys: RecordKey<unknown>[] = (await database.listKeys(quarantinedRecords)).filter(
    ({ name }) => deviceIds.some((deviceId) => name.includes(deviceId)),
  );
  for (const collection of DEVICE_COLLECTIONS) {
    for (const deviceId of deviceIds) keys.push(...(await database.listKeys(collection, deviceId)));
  }
  while (keys.length > 0) {
    const batch = keys.splice(0, MAX_BATCH_KEY_COUNT);
    await commitIfStillDeleted((transaction) => batch.forEach((key) => transaction.remove(key)));
  }
  for (const blobKey of await listUnreleasedBlobKeys(database, contactId)) {
    await commitIfStillDeleted((transaction) =>
      attachments.scheduleBlobDeletion(transaction, contactId, blobKey),
    );
  }
}

export async function purgeContactData(
  dependencies: PurgeDependencies,
  job: PurgeJob,
): Promise<void> {
  await purgeAudio(dependencies, job);
  for (let sequence = job.endMessageSequence; sequence > 0; sequence -= MESSAGE_BATCH_SIZE) {
    await dependencies.database.runTransaction(async (transaction) => {
      const messageIds = await purgeMessageBatch(
        dependencies,
        transaction,
        job.contactId,
        sequence,
      );
      if (job.endMessageSequence - sequence < MAX_PURGED_IDS_PER_JOB) {
        await storePurgedIds(transaction, messageIds);
      }
    });
  }
  await purgeRemainingRecords(dependencies, job);
}

/**
 * Removes the summary, so that a later conversation starts at sequence number 0. No job of the
 * contact may run afterwards, because it would delete that conversation's messages.
 */
export async function completePurge(
  { messages }: PurgeDependencies,
  transaction: Transaction,
  { contactId }: PurgeJob,
  remainingJobs: PurgeJob[],
): Promise<void> {
  if (remainingJobs.some((job) => job.contactId === contactId)) return;
  if (await readContact(transaction, contactId)) return;
  messages.repository.removeSummary(transaction, contactId);
}
