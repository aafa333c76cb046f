import { createStore } from 'zustand/vanilla';

import type { Clock } from '@/platform/Clock';
import type { Database } from '@/storage/Database';
import { defineRecord, READ_AS_ABSENT } from '@/storage/recordKeys';

import { describeError } from './describeError';

const MAX_ENTRY_COUNT = 50;
const MAX_ENTRY_LENGTH = 4_000;

const crashLogRecord = defineRecord<string[]>('crashLog', READ_AS_ABSENT);

/** The most recent errors. They stay on this device unless the user exports them. */
export class CrashLog {
  readonly store = createStore<{ entries: string[] }>(() => ({ entries: [] }));
  private database?: Database;
  private lastSave = Promise.resolve();

  constructor(private readonly clock: Clock) {}

  /** Loads the stored entries and persists from now on. Earlier entries were kept in memory. */
  async attachDatabase(database: Database): Promise<void> {
    const storedEntries = (await database.get(crashLogRecord)) ?? [];
    const newEntries = this.store
      .getState()
      .entries.filter((entry) => !storedEntries.includes(entry));
    this.setEntries([...storedEntries, ...newEntries]);
    this.database = database;
    if (newEntries.length > 0) this.saveEntries();
  }

  detachDatabase(): void {
    this.database = undefined;
  }

  /** `context` is a constant that names the failed operation, such as `outbox.send`. */
  recordError(context: string, error: unknown): void {
    this.appendEntry(context, error);
    this.saveEntries();
  }

  /** Records the failure of `task`, which no caller awaits. */
  runInBackground(context: string, task: Promise<unknown>): void {
    task.catch((error: unknown) => this.recordError(context, error));
  }

  waitUntilSaved(): Promise<void> {
    return this.lastSave;
  }

  /** Returns an empty string if no error is recorded. */
  exportText(): string {
    return this.store.getState().entries.join('\n\n');
  }

  private saveEntries(): void {
    if (!this.database) return;
    this.lastSave = this.database
      .runTransaction((transaction) =>
        transaction.set(crashLogRecord, this.store.getState().entries),
      )
      .catch((saveError: unknown) => this.appendEntry('crashLog.save', saveError));
  }

  private appendEntry(context: string, error: unknown): void {
    const time = new Date(this.clock.getWallTimeMs()).toISOString();
    const entry = `${time} ${context}\n${describeError(error)}`.slice(0, MAX_ENTRY_LENGTH);
    this.setEntries([...this.store.getState().entries, entry]);
  }

  private setEntries(entries: string[]): void {
    this.store.setState({ entries: entries.slice(-MAX_ENTRY_COUNT) });
  }
}
