import { createStore } from 'zustand/vanilla';

import type { Message } from '@/models/message';
import { containsAllTerms, getSearchableText, parseSearchTerms } from '@/models/search';
import type { Clock } from '@/platform/Clock';
import type { Unsubscribe } from '@/platform/Unsubscribe';
import type { CrashLog } from '@/services/diagnostics/CrashLog';
import type { Database } from '@/storage/Database';

import type { MessageRepository } from './MessageRepository';
import { isMessage, type MessageRecord, readMessageRange } from './records';

/** A batch is decrypted without interruption, on an engine with no JIT compiler. */
const BATCH_SIZE = 25;
/** A yield can take a whole frame, so batches that finish within this time share one. */
const TIME_SLICE_MS = 8;
export const RESULT_PAGE_SIZE = 50;

export interface SearchState {
  terms: string[];
  /** Newest first. */
  results: Message[];
  /** `paused` means that a page of results is complete and older messages remain. */
  status: 'idle' | 'searching' | 'paused' | 'finished' | 'failed';
  /** The scanned part of the conversation, as an integer from 0 to 100. */
  scannedPercent: number;
}

interface SearchDependencies {
  clock: Clock;
  crashLog: CrashLog;
  database: Database;
  repository: MessageRepository;
}

interface Scan {
  terms: string[];
  sequenceCount: number;
  /** Sequence numbers below this one are not scanned yet. */
  endSequence: number;
}

const IDLE_STATE: SearchState = { terms: [], results: [], status: 'idle', scannedPercent: 0 };

/** Scans one conversation from its newest message, and publishes matches as it finds them. */
export class ConversationSearch {
  readonly store = createStore<SearchState>(() => IDLE_STATE);
  private currentScan?: Scan;
  private unsubscribe?: Unsubscribe;

  constructor(
    private readonly contactId: string,
    private readonly dependencies: SearchDependencies,
  ) {}

  /** Cancels the previous search. A failure is reported through `status`. */
  async startSearch(query: string): Promise<void> {
    this.cancelSearch();
    const terms = parseSearchTerms(query);
    if (terms.length === 0) return;
    const { committedRecords, store } = this.dependencies.repository;
    this.unsubscribe = committedRecords.subscribe((records) => this.removeDeletedResults(records));
    const sequenceCount = store.getState().summaries[this.contactId]?.nextSequence ?? 0;
    this.currentScan = { terms, sequenceCount, endSequence: sequenceCount };
    await this.resumeSearch();
  }

  /** Continues a paused or failed search. */
  async resumeSearch(): Promise<void> {
    const scan = this.currentScan;
    if (!scan || this.store.getState().status === 'searching') return;
    this.store.setState({ terms: scan.terms, status: 'searching' });
    try {
      await this.findResultPage(scan);
    } catch (error) {
      this.dependencies.crashLog.recordError('search.scan', error);
      if (scan === this.currentScan) this.store.setState({ status: 'failed' });
    }
  }

  cancelSearch(): void {
    this.unsubscribe?.();
    this.currentScan = undefined;
    this.store.setState(IDLE_STATE);
  }

  private async findResultPage(scan: Scan): Promise<void> {
    const { clock, database } = this.dependencies;
    let matchCount = 0;
    let sliceStartMs = clock.getMonotonicTimeMs();
    while (scan.endSequence > 0 && matchCount < RESULT_PAGE_SIZE) {
      if (clock.getMonotonicTimeMs() - sliceStartMs >= TIME_SLICE_MS) {
        await clock.yieldToEventLoop();
        sliceStartMs = clock.getMonotonicTimeMs();
      }
      const startSequence = Math.max(0, scan.endSequence - BATCH_SIZE);
      const batch = await readMessageRange(
        database,
        this.contactId,
        startSequence,
        scan.endSequence,
      );
      if (scan !== this.currentScan) return;

      const matches = batch.filter(({ content }) =>
        containsAllTerms(getSearchableText(content), scan.terms),
      );
      matchCount += matches.length;
      scan.endSequence = startSequence;
      this.publishProgress(scan, matches);
    }
    this.store.setState({ status: scan.endSequence > 0 ? 'paused' : 'finished' });
  }

  private removeDeletedResults(records: MessageRecord[]): void {
    const deletedIds = records.filter((record) => !isMessage(record)).map(({ id }) => id);
    if (deletedIds.length === 0) return;
    this.store.setState(({ results }) => ({
      results: results.filter(({ id }) => !deletedIds.includes(id)),
    }));
  }

  private publishProgress({ endSequence, sequenceCount }: Scan, matches: Message[]): void {
    const state = this.store.getState();
    const scannedPercent = Math.floor(100 * (1 - endSequence / sequenceCount));
    if (matches.length > 0) this.store.setState({ results: [...state.results, ...matches] });
    if (scannedPercent !== state.scannedPercent) this.store.setState({ scannedPercent });
  }
}
