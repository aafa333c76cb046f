import { createStore } from 'zustand/vanilla';

import type { Recording, RecordingDraft } from '@/models/recording';
import { SerialQueue } from '@/models/SerialQueue';
import type { CryptoProvider } from '@/platform/CryptoProvider';
import type { FileSystem } from '@/platform/FileSystem';
import type { CrashLog } from '@/services/diagnostics/CrashLog';
import type { PlaybackService } from '@/services/playback/PlaybackService';
import type { Database } from '@/storage/Database';
import { EncryptedFileStore } from '@/storage/EncryptedFileStore';
import type { Transaction } from '@/storage/Transaction';

import { nextRecordingSequenceRecord, recordingDraftsRecord, recordingRecords } from './records';

export const RECORDING_PAGE_SIZE = 50;

export interface RecordingListState {
  /** The pages loaded so far, newest first. */
  recordings: Recording[];
  /** True until `loadNextPage` has reached the oldest recording. */
  hasMore: boolean;
}

interface RecordingDependencies {
  crashLog: CrashLog;
  crypto: CryptoProvider;
  database: Database;
  fileSystem: FileSystem;
  playback: PlaybackService;
}

async function readOtherDrafts(
  transaction: Transaction,
  draftId: string,
): Promise<RecordingDraft[]> {
  const drafts = (await transaction.get(recordingDraftsRecord)) ?? [];
  return drafts.filter(({ id }) => id !== draftId);
}

/** The call recordings stored on this phone. */
export class RecordingService {
  readonly store = createStore<RecordingListState>(() => ({ recordings: [], hasMore: true }));
  readonly files: EncryptedFileStore;
  /** Orders page loads and additions, so that no recording is listed twice. */
  private readonly listQueue = new SerialQueue();

  constructor(private readonly dependencies: RecordingDependencies) {
    this.files = new EncryptedFileStore({ ...dependencies, namespace: 'recordings' });
  }

  /** Completes interrupted recordings. One that fails remains a draft until the next launch. */
  async start(): Promise<void> {
    const { crashLog, database } = this.dependencies;
    const [drafts = []] = await database.getReadable([recordingDraftsRecord]);
    for (const draft of drafts) {
      await this.completeDraft(draft).catch((error: unknown) =>
        crashLog.recordError('recordings.recover', error),
      );
    }
  }

  loadNextPage(): Promise<void> {
    const { database } = this.dependencies;
    return this.listQueue.runTask(async () => {
      const { recordings, hasMore } = this.store.getState();
      if (!hasMore) return;
      let endSequence =
        recordings.at(-1)?.sequence ?? (await database.get(nextRecordingSequenceRecord)) ?? 0;
      const page: Recording[] = [];
      while (endSequence > 0 && page.length < RECORDING_PAGE_SIZE) {
        const keys = Array.from(
          { length: Math.min(endSequence, RECORDING_PAGE_SIZE) },
          (_, offset) => recordingRecords.getKey(endSequence - 1 - offset),
        );
        page.push(...(await database.getReadable(keys)));
        endSequence -= keys.length;
      }
      this.store.setState({ recordings: [...recordings, ...page], hasMore: endSequence > 0 });
    });
  }

  /** Reads every recording, oldest first. */
  async listRecordings(): Promise<Recording[]> {
    const { database } = this.dependencies;
    const length = (await database.get(nextRecordingSequenceRecord)) ?? 0;
    return database.getReadable(
      Array.from({ length }, (_, sequence) => recordingRecords.getKey(sequence)),
    );
  }

  playRecording({ id, file, fileType }: Recording, startPositionMs = 0): Promise<void> {
    const source = { id, openCopy: () => this.files.openTemporaryCopy(file, fileType) };
    return this.dependencies.playback.playSource(source, startPositionMs);
  }

  /** Deletes the file before its record, so that it works when the storage is full. */
  deleteRecording({ id, sequence }: Recording): Promise<void> {
    const { database, playback } = this.dependencies;
    playback.stopPlayback(id);
    return this.listQueue.runTask(async () => {
      await this.files.deleteFile(id);
      await database.runTransaction((transaction) =>
        transaction.remove(recordingRecords.getKey(sequence)),
      );
      this.store.setState(({ recordings }) => ({
        recordings: recordings.filter((recording) => recording.id !== id),
      }));
    });
  }

  saveDraft(draft: RecordingDraft): Promise<void> {
    return this.dependencies.database.runTransaction(async (transaction) => {
      transaction.set(recordingDraftsRecord, [
        ...(await readOtherDrafts(transaction, draft.id)),
        draft,
      ]);
    });
  }

  /** Lists `draft` with the audio that its file holds, or discards it if the file is empty. */
  completeDraft(draft: RecordingDraft): Promise<void> {
    return this.listQueue.runTask(async () => {
      const file = await this.files.closeInterruptedFile(draft.file);
      if (file.sizeBytes === 0) await this.files.deleteFile(file.id);
      await this.dependencies.database.runTransaction(async (transaction) => {
        transaction.set(recordingDraftsRecord, await readOtherDrafts(transaction, draft.id));
        if (file.sizeBytes > 0) await this.appendRecording(transaction, { ...draft, file });
      });
    });
  }

  private async appendRecording(
    transaction: Transaction,
    fields: Omit<Recording, 'sequence'>,
  ): Promise<void> {
    const sequence = (await transaction.get(nextRecordingSequenceRecord)) ?? 0;
    const recording = { ...fields, sequence };
    transaction.set(recordingRecords.getKey(sequence), recording);
    transaction.set(nextRecordingSequenceRecord, sequence + 1);
    transaction.afterCommit(() =>
      this.store.setState(({ recordings }) => ({ recordings: [recording, ...recordings] })),
    );
  }
}
