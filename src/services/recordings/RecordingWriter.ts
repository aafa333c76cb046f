import type { RecordingDraft } from '@/models/recording';
import type { CallRecorder } from '@/platform/CallRecorder';
import type { Clock } from '@/platform/Clock';
import type { EncryptedFileWriter } from '@/storage/EncryptedFileWriter';

import type { RecordingService } from './RecordingService';

/** About one second of audio at 24 kbps. A crash loses the last, incomplete chunk. */
export const RECORDING_CHUNK_SIZE_BYTES = 3 * 1024;

export interface RecordingWriterDependencies {
  callRecorder: CallRecorder;
  clock: Clock;
  recordings: RecordingService;
}

/** Copies the output of a started `CallRecorder` into one encrypted file. */
export class RecordingWriter {
  private readonly fileWriter: EncryptedFileWriter;
  private readonly startTimeMs: number;
  private draft: RecordingDraft;

  constructor(
    private readonly dependencies: RecordingWriterDependencies,
    callFields: Pick<RecordingDraft, 'callId' | 'contactId' | 'mode'>,
  ) {
    const { callRecorder, clock, recordings } = dependencies;
    this.fileWriter = recordings.files.createWriter(RECORDING_CHUNK_SIZE_BYTES);
    this.startTimeMs = clock.getMonotonicTimeMs();
    this.draft = {
      ...callFields,
      id: this.fileWriter.parameters.id,
      createdAt: clock.getWallTimeMs(),
      durationMs: 0,
      file: this.fileWriter.parameters,
      fileType: callRecorder.fileType,
    };
  }

  /** Stores the file's key and the duration so far, for recovery after a crash. */
  saveDraft(): Promise<void> {
    return this.dependencies.recordings.saveDraft(this.draft);
  }

  async writeAvailableAudio(): Promise<void> {
    await this.writeAudio(await this.dependencies.callRecorder.readAudio());
    await this.saveDraft();
  }

  /** Stops the recorder. The audio that is already on disk is kept even if this rejects. */
  async finishRecording(): Promise<void> {
    const { callRecorder, recordings } = this.dependencies;
    try {
      await this.writeAudio(await callRecorder.stopRecording());
      await this.fileWriter.close();
    } finally {
      await recordings.completeDraft(this.draft);
    }
  }

  private async writeAudio(bytes: Uint8Array): Promise<void> {
    const durationMs = Math.round(this.dependencies.clock.getMonotonicTimeMs() - this.startTimeMs);
    await this.fileWriter.write(bytes);
    this.draft = { ...this.draft, durationMs };
  }
}
