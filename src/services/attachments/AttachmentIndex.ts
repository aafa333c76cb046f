import { readContacts } from '@/services/contacts/records';
import type { CrashLog } from '@/services/diagnostics/CrashLog';
import { conversationSummaries } from '@/services/messaging/records';
import type { Database } from '@/storage/Database';
import {
  defineCollection,
  defineRecord,
  READ_AS_ABSENT,
  type RecordKey,
} from '@/storage/recordKeys';
import type { Transaction } from '@/storage/Transaction';

import { type AttachmentRecord, attachmentRecords, getAttachmentKey } from './records';

/** In sequence numbers. It is part of the stored format. */
export const INDEX_PAGE_LENGTH = 500;
/** A batch is decrypted synchronously, so its size bounds how long the UI thread is blocked. */
const BATCH_SIZE = 100;

export type AttachmentPosition = Pick<AttachmentRecord, 'id' | 'contactId' | 'sequence'>;

/** What the album, the file list and the Storage screen need of an `AttachmentRecord`. */
export interface IndexEntry extends AttachmentPosition, Pick<AttachmentRecord, 'kind' | 'sentAt'> {
  fileId: string;
  sizeBytes: number;
  isComplete: boolean;
}

/** By contact id and page index. A page with no entry has no record. */
export const indexPages = defineCollection<IndexEntry[]>('attachmentIndex', {
  rebuild: rebuildPage,
});
/** Absent after a restore, and in storage that is older than the index. */
const isIndexBuiltRecord = defineRecord<true>('isAttachmentIndexBuilt', READ_AS_ABSENT);

function createEntry(record: AttachmentRecord): IndexEntry {
  const { id, contactId, sequence, kind, sentAt, file, status } = record;
  const fileFields = { fileId: file.id, sizeBytes: file.sizeBytes };
  return {
    id,
    contactId,
    sequence,
    kind,
    sentAt,
    ...fileFields,
    isComplete: status === 'complete',
  };
}

function getPageIndex({ sequence }: AttachmentPosition): number {
  return Math.floor(sequence / INDEX_PAGE_LENGTH);
}

function getPageKey(position: AttachmentPosition): RecordKey<IndexEntry[]> {
  return indexPages.getKey(position.contactId, getPageIndex(position));
}

/** Reads every attachment record. */
async function scanEntries(database: Database): Promise<IndexEntry[]> {
  const keys = await database.listKeys(attachmentRecords);
  const entries: IndexEntry[] = [];
  while (keys.length > 0) {
    entries.push(...(await database.getReadable(keys.splice(0, BATCH_SIZE))).map(createEntry));
  }
  return entries;
}

async function rebuildPage(
  database: Database,
  contactId: string,
  pageIndex: string,
): Promise<IndexEntry[]> {
  return (await scanEntries(database)).filter(
    (entry) => entry.contactId === contactId && getPageIndex(entry) === Number(pageIndex),
  );
}

/** Replaces the entry at `position` with `newEntries`. */
async function replaceEntry(
  transaction: Transaction,
  position: AttachmentPosition,
  newEntries: IndexEntry[],
): Promise<void> {
  const key = getPageKey(position);
  const otherEntries = ((await transaction.get(key)) ?? []).filter(({ id }) => id !== position.id);
  const page = [...otherEntries, ...newEntries];
  if (page.length > 0) transaction.set(key, page);
  else transaction.remove(key);
}

/** Lists attachments without a scan of the database's keys. See docs/reference/attachments.md. */
export class AttachmentIndex {
  constructor(private readonly dependencies: { crashLog: CrashLog; database: Database }) {}

  async readEntry(
    transaction: Transaction,
    position: AttachmentPosition,
  ): Promise<IndexEntry | undefined> {
    return (await transaction.get(getPageKey(position)))?.find(({ id }) => id === position.id);
  }

  writeEntry(transaction: Transaction, record: AttachmentRecord): Promise<void> {
    return replaceEntry(transaction, record, [createEntry(record)]);
  }

  removeEntry(transaction: Transaction, position: AttachmentPosition): Promise<void> {
    return replaceEntry(transaction, position, []);
  }

  /** Covers all contacts unless `contactId` is given. It also works on a full disk. */
  async listEntries(contactId?: string): Promise<IndexEntry[]> {
    const { crashLog, database } = this.dependencies;
    const contactIds = contactId ? [contactId] : (await readContacts(database)).map(({ id }) => id);
    if (await database.get(isIndexBuiltRecord)) {
      return (await database.getReadable(await this.listPageKeys(contactIds))).flat();
    }
    const entries = await scanEntries(database);
    crashLog.runInBackground('attachments.buildIndex', this.buildIndex(entries));
    return entries.filter((entry) => contactIds.includes(entry.contactId));
  }

  private async listPageKeys(contactIds: string[]): Promise<RecordKey<IndexEntry[]>[]> {
    const summaries = await this.dependencies.database.getReadable(
      contactIds.map((id) => conversationSummaries.getKey(id)),
    );
    return summaries.flatMap(({ contactId, nextSequence }) =>
      Array.from({ length: Math.ceil(nextSequence / INDEX_PAGE_LENGTH) }, (_, pageIndex) =>
        indexPages.getKey(contactId, pageIndex),
      ),
    );
  }

  /** Idempotent. It reads each record again, because it can have changed since the scan. */
  private async buildIndex(positions: AttachmentPosition[]): Promise<void> {
    const { database } = this.dependencies;
    // In this order, a batch changes few pages.
    const keys = [...positions]
      .sort((first, second) => first.sequence - second.sequence)
      .map(getAttachmentKey);
    while (keys.length > 0) {
      await database.runTransaction(async (transaction) => {
        for (const record of await database.getReadable(keys.splice(0, BATCH_SIZE))) {
          await this.writeEntry(transaction, record);
        }
      });
    }
    await database.runTransaction((transaction) => transaction.set(isIndexBuiltRecord, true));
  }
}
