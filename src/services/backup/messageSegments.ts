/** Segments of the conversations. Listing them reads their stored revisions, and no message. */
import { isAttachmentContent } from '@/models/attachment';
import { getAttachmentKey, isFileAvailable } from '@/services/attachments/records';
import { readContacts } from '@/services/contacts/records';
import {
  conversationSummaries,
  isMessage,
  MESSAGE_SEGMENT_LENGTH,
  messageRecords,
  messageSequences,
  segmentRevisions,
} from '@/services/messaging/records';
import { getUnconfirmedKey } from '@/services/transport/records';
import type { Database } from '@/storage/Database';
import type { RecordKey } from '@/storage/recordKeys';

import { addEarlierValues } from './earlierValues';
import type { BackupFile } from './format';
import type { SegmentContent, SegmentSource } from './SegmentSource';

async function readContent(
  database: Database,
  contactId: string,
  index: number,
  earlierValues: Map<string, unknown>,
): Promise<SegmentContent> {
  const corruptNames: string[] = [];
  async function readValues<Value>(keys: RecordKey<Value>[]): Promise<Value[]> {
    const result = await database.readRecords(keys);
    corruptNames.push(...result.corruptNames);
    return addEarlierValues(result, earlierValues).map(([, value]) => value);
  }

  const storedMessages = await readValues(
    Array.from({ length: MESSAGE_SEGMENT_LENGTH }, (_, offset) =>
      messageRecords.getKey(contactId, index * MESSAGE_SEGMENT_LENGTH + offset),
    ),
  );
  const messages = storedMessages.filter(isMessage);
  const attachments = await readValues(
    messages.filter(({ content }) => isAttachmentContent(content)).map(getAttachmentKey),
  );
  const unconfirmedKeys = messages.flatMap(({ payloadTs, state }) =>
    payloadTs === undefined || state === 'delivered' ? [] : getUnconfirmedKey(contactId, payloadTs),
  );

  const { entries: records } = await database.readRecords<unknown>([
    segmentRevisions.getKey(contactId, index),
    ...unconfirmedKeys,
  ]);
  for (const message of storedMessages) {
    records.push(
      [messageRecords.getKey(contactId, message.sequence).name, message],
      [messageSequences.getKey(contactId, message.id).name, message.sequence],
    );
  }
  for (const attachment of attachments) {
    // The parts before the checkpoint can be deleted after this backup, so a restore uploads all.
    records.push([
      getAttachmentKey(attachment).name,
      { ...attachment, uploadCheckpoint: undefined },
    ]);
  }
  const mediaFiles = attachments
    .filter(isFileAvailable)
    .map(({ file }): BackupFile => ({ ...file, namespace: 'attachments' }));
  return { segment: { records, mediaFiles }, corruptNames };
}

export function getMessageSegmentName(contactId: string, index: number): string {
  return `message/${contactId}/${index}`;
}

export async function listMessageSegments(database: Database): Promise<SegmentSource[]> {
  const sources: SegmentSource[] = [];
  for (const { id: contactId } of await readContacts(database)) {
    const summary = await database.get(conversationSummaries.getKey(contactId));
    const segmentCount = Math.ceil((summary?.nextSequence ?? 0) / MESSAGE_SEGMENT_LENGTH);
    const revisions = await database.getMany(
      Array.from({ length: segmentCount }, (_, index) => segmentRevisions.getKey(contactId, index)),
    );
    for (const [index, revision] of revisions.entries()) {
      sources.push({
        name: getMessageSegmentName(contactId, index),
        revision: String(revision),
        readContent: (earlierValues) => readContent(database, contactId, index, earlierValues),
      });
    }
  }
  return sources;
}
