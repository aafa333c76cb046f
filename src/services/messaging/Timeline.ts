import { createStore } from 'zustand/vanilla';

import type { Message } from '@/models/message';
import type { Unsubscribe } from '@/platform/Unsubscribe';
import type { CrashLog } from '@/services/diagnostics/CrashLog';
import type { Database } from '@/storage/Database';

import type { MessageRepository } from './MessageRepository';
import { isMessage, type MessageRecord, readMessagePage } from './records';

export interface TimelineState {
  /** Newest first. */
  messages: Message[];
  hasOlder: boolean;
  /** The state of the last page request. */
  status: 'loading' | 'ready' | 'failed';
}

interface TimelineDependencies {
  crashLog: CrashLog;
  database: Database;
  repository: MessageRepository;
}

/** The loaded part of one conversation. It grows by pages and follows every commit. */
export class Timeline {
  readonly store = createStore<TimelineState>(() => ({
    messages: [],
    hasOlder: false,
    status: 'loading',
  }));
  /** The lowest loaded sequence number; undefined before the first page. */
  private startSequence?: number;
  private pageRequest?: Promise<void>;
  private unsubscribe?: Unsubscribe;

  constructor(
    private readonly contactId: string,
    private readonly dependencies: TimelineDependencies,
  ) {}

  /** Loads the newest page. A failure is reported through `status`. */
  open(): Promise<void> {
    this.unsubscribe = this.dependencies.repository.committedRecords.subscribe((records) =>
      this.mergeRecords(records),
    );
    return this.loadOlderPage();
  }

  close(): void {
    this.unsubscribe?.();
  }

  /** Also retries a failed request. A failure is reported through `status`. */
  loadOlderPage(): Promise<void> {
    this.pageRequest ??= this.readOlderPage()
      .catch((error: unknown) => {
        this.dependencies.crashLog.recordError('timeline.load', error);
        this.store.setState({ status: 'failed' });
      })
      .finally(() => {
        this.pageRequest = undefined;
      });
    return this.pageRequest;
  }

  /** Reads in the write queue, so that no commit falls between the read and the merge. */
  private readOlderPage(): Promise<void> {
    const { database, repository } = this.dependencies;
    return database.runTransaction(async (transaction) => {
      const endSequence =
        this.startSequence ??
        (await repository.readSummary(transaction, this.contactId)).nextSequence;
      const page = await readMessagePage(database, this.contactId, endSequence);
      this.startSequence = page.startSequence;
      this.store.setState(({ messages }) => ({
        messages: [...messages, ...page.messages],
        hasOlder: page.startSequence > 0,
        status: 'ready',
      }));
    });
  }

  private mergeRecords(records: MessageRecord[]): void {
    const loadedRecords = records.filter(
      ({ contactId, sequence }) =>
        contactId === this.contactId && sequence >= (this.startSequence ?? Infinity),
    );
    if (loadedRecords.length === 0) return;
    const allRecords = [...this.store.getState().messages, ...loadedRecords];
    const latestBySequence = new Map(allRecords.map((record) => [record.sequence, record]));
    const messages = [...latestBySequence.values()].filter(isMessage);
    this.store.setState({
      messages: messages.sort((first, second) => second.sequence - first.sequence),
    });
  }
}
