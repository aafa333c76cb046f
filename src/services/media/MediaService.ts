import type { MediaContent } from '@/models/attachment';
import type { Message } from '@/models/message';
import type { Clock } from '@/platform/Clock';
import type { ExportedFile, FileExporter } from '@/platform/FileExporter';
import type { Unsubscribe } from '@/platform/Unsubscribe';
import { getFileType } from '@/services/attachments/getFileType';
import type { TemporaryCopy } from '@/storage/TemporaryCopyPool';

import { MediaSelection, type SelectionDependencies } from './MediaSelection';

/** The system does not report when another app has finished reading a file. */
export const EXPORT_RETENTION_MS = 10 * 60 * 1000;

interface MediaDependencies extends SelectionDependencies {
  clock: Clock;
  fileExporter: FileExporter;
}

function describeFile(message: Message<MediaContent>, uri: string): ExportedFile {
  const { baseName, extension, mimeType } = getFileType(message);
  return { uri, name: `${baseName}.${extension}`, mimeType };
}

/**
 * Exchanges photos, videos and files with the system's pickers and viewers.
 * See docs/reference/media.md.
 */
export class MediaService {
  private readonly selectionsByContactId = new Map<string, MediaSelection>();
  private readonly timersByCopy = new Map<TemporaryCopy, Unsubscribe>();

  constructor(private readonly dependencies: MediaDependencies) {}

  /** Deletes what a picker left behind if the process ended while it was open. */
  start(): void {
    const { crashLog, mediaPicker } = this.dependencies;
    crashLog.runInBackground('media.clearCache', mediaPicker.clearCache());
  }

  async stop(): Promise<void> {
    await Promise.all([...this.timersByCopy.keys()].map((copy) => this.releaseCopy(copy)));
  }

  /** Returns the same selection on every call for one contact. */
  getSelection(contactId: string): MediaSelection {
    const selection =
      this.selectionsByContactId.get(contactId) ?? new MediaSelection(this.dependencies, contactId);
    this.selectionsByContactId.set(contactId, selection);
    return selection;
  }

  openFile(message: Message<MediaContent>): Promise<void> {
    return this.exportCopy(message, (file) => this.dependencies.fileExporter.openFile(file));
  }

  shareFile(message: Message<MediaContent>): Promise<void> {
    return this.exportCopy(message, (file) => this.dependencies.fileExporter.shareFile(file));
  }

  /** Resolves to false if the user cancels. */
  async saveFile(message: Message<MediaContent>): Promise<boolean> {
    const { attachments, fileExporter } = this.dependencies;
    const copy = await attachments.openAttachment(message);
    try {
      return await fileExporter.saveFile(describeFile(message, copy.uri));
    } finally {
      await copy.release();
    }
  }

  private async exportCopy(
    message: Message<MediaContent>,
    exportFile: (file: ExportedFile) => Promise<void>,
  ): Promise<void> {
    const { attachments, clock, crashLog } = this.dependencies;
    const copy = await attachments.openAttachment(message);
    try {
      await exportFile(describeFile(message, copy.uri));
    } catch (error) {
      await copy.release();
      throw error;
    }
    const cancelTimer = clock.startTimer(EXPORT_RETENTION_MS, () =>
      crashLog.runInBackground('media.releaseCopy', this.releaseCopy(copy)),
    );
    this.timersByCopy.set(copy, cancelTimer);
  }

  private releaseCopy(copy: TemporaryCopy): Promise<void> {
    const cancelTimer = this.timersByCopy.get(copy);
    cancelTimer?.();
    this.timersByCopy.delete(copy);
    return copy.release();
  }
}
