import { createStore } from 'zustand/vanilla';

import type { Message } from '@/models/message';
import type { Unsubscribe } from '@/platform/Unsubscribe';
import type { CrashLog } from '@/services/diagnostics/CrashLog';
import type { Database } from '@/storage/Database';

import type { MessageRepository } from './MessageRepository';
import {
  isMessage,
  MESSAGE_PAGE_SIZE,
  type MessageRecord,
  readMessagePage,
  readMessageRange,
} from './records';

export const MAX_LOADED_MESSAGE_COUNT = 400;

export interface TimelineState {
  /** Newest first. */
  messages: Message[];
  hasOlder: boolean;
  hasNewer: boolean;
  /** The state of the last request. */
  status: 'loading' | 'ready' | 'failed';
  /** Increases whenever a jump replaces `messages`. */
  jumpCount: number;
  /** The target of the last jump; undefined for the newest message. */
  anchorSequence?: number;
}

interface TimelineDependencies {
  crashLog: CrashLog;
  database: Database;
  repository: MessageRepository;
}

interface MessageWindow {
  /** Newest first. */
  messages: Message[];
  startSequence: number;
  /** Exclusive. Infinity if the window reaches the newest message, so that it takes in later ones. */
  endSequence: number;
}

type PageDirection = 'older' | 'newer';

function evictOldest(messageWindow: MessageWindow): MessageWindow {
  const newestEvicted = messageWindow.messages[MAX_LOADED_MESSAGE_COUNT];
  if (!newestEvicted) return messageWindow;
  const messages = messageWindow.messages.slice(0, MAX_LOADED_MESSAGE_COUNT);
  return { ...messageWindow, messages, startSequence: newestEvicted.sequence + 1 };
}

function evictNewest(messageWindow: MessageWindow): MessageWindow {
  const oldestEvicted = messageWindow.messages.at(-MAX_LOADED_MESSAGE_COUNT - 1);
  if (!oldestEvicted) return messageWindow;
  const messages = messageWindow.messages.slice(-MAX_LOADED_MESSAGE_COUNT);
  return { ...messageWindow, messages, endSequence: oldestEvicted.sequence };
}

/**
 * A bounded window on one conversation. It moves by pages or jumps, and follows every commit.
 * No method rejects: a failure is reported through `status`.
 */
export class Timeline {
  readonly store = createStore<TimelineState>(() => ({
    messages: [],
    hasOlder: false,
    hasNewer: false,
    status: 'loading',
    jumpCount: 0,
  }));
  private loadedWindow: MessageWindow = { messages: [], startSequence: 0, endSequence: 0 };
  private readonly pageRequests: Partial<Record<PageDirection, Promise<void>>> = {};
  private failedRead?: () => Promise<void>;
  private unsubscribe?: Unsubscribe;

  constructor(
    readonly contactId: string,
    private readonly dependencies: TimelineDependencies,
  ) {}

  open(anchorSequence?: number): Promise<void> {
    this.unsubscribe = this.dependencies.repository.committedRecords.subscribe((records) =>
      this.mergeRecords(records),
    );
    return this.jumpTo(anchorSequence);
  }

  close(): void {
    this.unsubscribe?.();
  }

  /** Replaces the window with the page around `anchorSequence`, or with the newest page. */
  jumpTo(anchorSequence?: number): Promise<void> {
    return this.runRead(async () => {
      const messageWindow = await (anchorSequence === undefined
        ? this.readNewestWindow()
        : this.readWindowAround(anchorSequence));
      const jumpCount = this.store.getState().jumpCount + 1;
      this.setWindow(messageWindow, { status: 'ready', anchorSequence, jumpCount });
    });
  }

  loadOlderPage(): Promise<void> {
    return this.requestPage('older', async ({ messages, startSequence, endSequence }) => {
      const page = await readMessagePage(this.dependencies.database, this.contactId, startSequence);
      return evictNewest({ ...page, endSequence, messages: [...messages, ...page.messages] });
    });
  }

  loadNewerPage(): Promise<void> {
    return this.requestPage('newer', async ({ messages, startSequence, endSequence }) => {
      const page = await this.readNewerPage(endSequence, MESSAGE_PAGE_SIZE);
      return evictOldest({ ...page, startSequence, messages: [...page.messages, ...messages] });
    });
  }

  async retryFailedRequest(): Promise<void> {
    if (this.failedRead) await this.runRead(this.failedRead);
  }

  /** Concurrent requests in one `direction` share one read. */
  private requestPage(
    direction: PageDirection,
    extendWindow: (messageWindow: MessageWindow) => Promise<MessageWindow>,
  ): Promise<void> {
    this.pageRequests[direction] ??= this.runRead(async () => {
      this.setWindow(await extendWindow(this.loadedWindow), { status: 'ready' });
    }).finally(() => delete this.pageRequests[direction]);
    return this.pageRequests[direction];
  }

  /** Runs `read` in the write queue, so that no commit falls between it and `mergeRecords`. */
  private async runRead(read: () => Promise<void>): Promise<void> {
    const { crashLog, database } = this.dependencies;
    try {
      await database.runTransaction(read);
      this.failedRead = undefined;
    } catch (error) {
      crashLog.recordError('timeline.load', error);
      this.failedRead = read;
      this.store.setState({ status: 'failed' });
    }
  }

  private async readNextSequence(): Promise<number> {
    const { database, repository } = this.dependencies;
    return (await repository.readSummary(database, this.contactId)).nextSequence;
  }

  private async readNewestWindow(): Promise<MessageWindow> {
    const nextSequence = await this.readNextSequence();
    const page = await readMessagePage(this.dependencies.database, this.contactId, nextSequence);
    return { ...page, endSequence: Infinity };
  }

  private async readWindowAround(anchorSequence: number): Promise<MessageWindow> {
    const { database } = this.dependencies;
    const [newer, older] = await Promise.all([
      this.readNewerPage(anchorSequence, MESSAGE_PAGE_SIZE / 2),
      readMessagePage(database, this.contactId, anchorSequence, MESSAGE_PAGE_SIZE / 2),
    ]);
    return {
      messages: [...newer.messages, ...older.messages],
      startSequence: older.startSequence,
      endSequence: newer.endSequence,
    };
  }

  /** Reads forwards from `startSequence` until it has `pageSize` messages or none is left. */
  private async readNewerPage(startSequence: number, pageSize: number): Promise<MessageWindow> {
    const { database } = this.dependencies;
    const nextSequence = await this.readNextSequence();
    const messages: Message[] = [];
    let endSequence = startSequence;
    while (endSequence < nextSequence && messages.length < pageSize) {
      messages.unshift(
        ...(await readMessageRange(database, this.contactId, endSequence, endSequence + pageSize)),
      );
      endSequence += pageSize;
    }
    if (endSequence >= nextSequence) endSequence = Infinity;
    return { messages, startSequence, endSequence };
  }

  private mergeRecords(records: MessageRecord[]): void {
    const { startSequence, endSequence } = this.loadedWindow;
    const loadedRecords = records.filter(
      ({ contactId, sequence }) =>
        contactId === this.contactId && sequence >= startSequence && sequence < endSequence,
    );
    if (loadedRecords.length === 0) return;
    const allRecords = [...this.loadedWindow.messages, ...loadedRecords];
    const latestBySequence = new Map(allRecords.map((record) => [record.sequence, record]));
    const messages = [...latestBySequence.values()]
      .filter(isMessage)
      .sort((first, second) => second.sequence - first.sequence);
    this.setWindow(evictOldest({ messages, startSequence, endSequence }));
  }

  private setWindow(messageWindow: MessageWindow, otherChanges: Partial<TimelineState> = {}): void {
    this.loadedWindow = messageWindow;
    this.store.setState({
      messages: messageWindow.messages,
      hasOlder: messageWindow.startSequence > 0,
      hasNewer: messageWindow.endSequence < Infinity,
      ...otherChanges,
    });
  }
}
