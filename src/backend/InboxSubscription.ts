import type { Unsubscribe } from '@/platform/Unsubscribe';

import type { InboxDocument } from './InboxGateway';

export interface InboxSource {
  /** `isWindowFull` means that more documents can be waiting behind the reported ones. */
  attachListener(
    onDocuments: (documents: InboxDocument[], isWindowFull: boolean) => void,
  ): Unsubscribe;
  /** Reads the oldest documents in one request. */
  fetchPage(): Promise<{ documents: InboxDocument[]; isFull: boolean }>;
}

/**
 * Reports an inbox through a listener, and replaces that with page requests while there is a
 * backlog. The SDK's cache and views cost more for each document than decrypting and storing it.
 */
export class InboxSubscription {
  /** True if the reported documents come from a page, and so are not in the SDK's cache. */
  isPaging = false;
  private readonly undeletedIds = new Set<string>();
  private detachListener?: Unsubscribe;
  /** Runs when `undeletedIds` is empty, so that no read returns a reported document again. */
  private nextRead?: () => void;
  private hasPageFailed = false;
  private isStopped = false;

  constructor(
    private readonly source: InboxSource,
    private readonly onDocuments: (documents: InboxDocument[]) => void,
  ) {}

  start(): void {
    this.attachListener();
  }

  stop(): void {
    this.isStopped = true;
    this.nextRead = undefined;
    this.detachListener?.();
  }

  /** Call it after the server has acknowledged or refused the deletion of `documentIds`. */
  recordDeletion(documentIds: string[]): void {
    for (const id of documentIds) this.undeletedIds.delete(id);
    if (this.undeletedIds.size > 0) return;
    const { nextRead } = this;
    this.nextRead = undefined;
    nextRead?.();
  }

  private attachListener(): void {
    this.isPaging = false;
    this.detachListener = this.source.attachListener((documents, isWindowFull) => {
      if (isWindowFull && !this.hasPageFailed) {
        this.detachListener?.();
        this.detachListener = undefined;
        this.nextRead = () => void this.readPage();
      }
      this.reportDocuments(documents);
    });
  }

  private async readPage(): Promise<void> {
    // The listener takes over after a failure. It has no timeout, and reports a permanent error.
    const page = await this.source.fetchPage().catch(() => undefined);
    if (this.isStopped) return;
    this.hasPageFailed = page === undefined;
    if (!page?.documents.length) return this.attachListener();
    this.isPaging = true;
    this.nextRead = page.isFull ? () => void this.readPage() : () => this.attachListener();
    this.reportDocuments(page.documents);
  }

  private reportDocuments(documents: InboxDocument[]): void {
    for (const { id } of documents) this.undeletedIds.add(id);
    this.onDocuments(documents);
  }
}
