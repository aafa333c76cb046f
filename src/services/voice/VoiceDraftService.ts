import { createStore } from 'zustand/vanilla';

import { AppError } from '@/models/AppError';
import { MAX_WAVEFORM_LEVEL } from '@/models/attachment';
import type { AudioDraft } from '@/models/attachmentDraft';
import { type EncryptedFile, MAX_CHUNK_SIZE_BYTES } from '@/models/encryptedFile';
import { SerialQueue } from '@/models/SerialQueue';
import type { RecordingTarget } from '@/models/voice';
import { computeWaveform } from '@/models/waveform';
import type { AudioRecorder } from '@/platform/AudioRecorder';
import type { CryptoProvider } from '@/platform/CryptoProvider';
import type { FileSystem } from '@/platform/FileSystem';
import type { AttachmentService } from '@/services/attachments/AttachmentService';
import type { CrashLog } from '@/services/diagnostics/CrashLog';
import type { PlaybackService } from '@/services/playback/PlaybackService';
import type { Database } from '@/storage/Database';
import { EncryptedFileStore } from '@/storage/EncryptedFileStore';
import { defineRecord, READ_AS_ABSENT } from '@/storage/recordKeys';
import type { TemporaryCopy } from '@/storage/TemporaryCopyPool';

export interface VoiceDraft extends RecordingTarget {
  /** Its id is also the draft's playback source id. */
  file: EncryptedFile;
  durationMs: number;
  waveform: number[];
}

export interface VoiceDraftDependencies {
  attachments: AttachmentService;
  audioRecorder: AudioRecorder;
  crashLog: CrashLog;
  crypto: CryptoProvider;
  database: Database;
  fileSystem: FileSystem;
  playback: PlaybackService;
}

export const voiceDraftsRecord = defineRecord<VoiceDraft[]>('voiceDrafts', READ_AS_ABSENT);

/** Keeps unsent recordings, encrypted, until the user sends or deletes them. */
export class VoiceDraftService {
  readonly store = createStore<{ drafts: VoiceDraft[] }>(() => ({ drafts: [] }));
  private readonly files: EncryptedFileStore;
  /** Keeps `deleteOrphanedFiles` from running between a file's creation and its record's. */
  private readonly fileQueue = new SerialQueue();

  constructor(private readonly dependencies: VoiceDraftDependencies) {
    this.files = new EncryptedFileStore({ ...dependencies, namespace: 'drafts' });
  }

  async start(): Promise<void> {
    const { crashLog, database } = this.dependencies;
    const [drafts = []] = await database.getReadable([voiceDraftsRecord]);
    this.store.setState({ drafts });
    crashLog.runInBackground(
      'voiceDrafts.deleteOrphanedFiles',
      this.fileQueue.runTask(() => this.deleteOrphanedFiles()),
    );
  }

  stop(): Promise<void> {
    return this.fileQueue.waitUntilIdle();
  }

  /** The caller deletes the plaintext at `path`. */
  saveDraft(contactId: string, { path, kind, durationMs, levels }: AudioDraft): Promise<void> {
    return this.fileQueue.runTask(async () => {
      const file = await this.encryptFile(path);
      const draft = { contactId, kind, file, durationMs, waveform: computeWaveform(levels) };
      await this.updateDrafts((drafts) => [...drafts, draft]);
    });
  }

  playDraft(draft: VoiceDraft, startPositionMs: number): Promise<void> {
    const source = { id: draft.file.id, openCopy: () => this.openCopy(draft) };
    return this.dependencies.playback.playSource(source, startPositionMs);
  }

  /** The draft is kept if sending fails. A repeated call sends nothing. */
  sendDraft(draft: VoiceDraft): Promise<void> {
    return this.fileQueue.runTask(async () => {
      if (!this.hasDraft(draft.file.id)) return;
      await this.sendCopy(draft);
      await this.deleteDraft(draft);
    });
  }

  async deleteDraft({ file }: VoiceDraft): Promise<void> {
    this.dependencies.playback.stopPlayback(file.id);
    await this.updateDrafts((drafts) => drafts.filter((draft) => draft.file.id !== file.id));
    await this.files.deleteFile(file.id);
  }

  private hasDraft(fileId: string): boolean {
    return this.store.getState().drafts.some(({ file }) => file.id === fileId);
  }

  private async sendCopy(draft: VoiceDraft): Promise<void> {
    const { attachments, audioRecorder } = this.dependencies;
    const copy = await this.openCopy(draft);
    try {
      await attachments.sendAttachment(draft.contactId, {
        kind: draft.kind,
        path: copy.path,
        mimeType: audioRecorder.fileType.mimeType,
        durationMs: draft.durationMs,
        levels: draft.waveform.map((level) => level / MAX_WAVEFORM_LEVEL),
      });
    } finally {
      await copy.release();
    }
  }

  private openCopy({ file }: VoiceDraft): Promise<TemporaryCopy> {
    return this.files.openTemporaryCopy(file, this.dependencies.audioRecorder.fileType);
  }

  private async encryptFile(path: string): Promise<EncryptedFile> {
    const { fileSystem } = this.dependencies;
    const sizeBytes = await fileSystem.getFileSize(path);
    if (sizeBytes === null) throw new AppError('file_unreadable', 'path does not exist');
    const writer = this.files.createWriter();
    for (let position = 0; position < sizeBytes; position += MAX_CHUNK_SIZE_BYTES) {
      const byteCount = Math.min(MAX_CHUNK_SIZE_BYTES, sizeBytes - position);
      await writer.write(await fileSystem.readBytes(path, position, byteCount));
    }
    return writer.close();
  }

  private updateDrafts(update: (drafts: VoiceDraft[]) => VoiceDraft[]): Promise<void> {
    return this.dependencies.database.runTransaction(async (transaction) => {
      const drafts = update((await transaction.get(voiceDraftsRecord)) ?? []);
      transaction.set(voiceDraftsRecord, drafts);
      transaction.afterCommit(() => this.store.setState({ drafts }));
    });
  }

  private async deleteOrphanedFiles(): Promise<void> {
    for (const fileId of await this.files.listFileIds()) {
      if (!this.hasDraft(fileId)) await this.files.deleteFile(fileId);
    }
  }
}
