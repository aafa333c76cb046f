import { AppError } from '@/models/AppError';
import type { ExportedFile, FileExporter } from '@/platform/FileExporter';

export class FakeFileExporter implements FileExporter {
  hasViewer = true;
  readonly openedFiles: ExportedFile[] = [];
  readonly sharedFiles: ExportedFile[] = [];
  readonly savedFiles: ExportedFile[] = [];

  openFile(file: ExportedFile): Promise<void> {
    if (!this.hasViewer)
      return Promise.reject(new AppError('viewer_missing', 'hasViewer is false'));
    this.openedFiles.push(file);
    return Promise.resolve();
  }

  shareFile(file: ExportedFile): Promise<void> {
    this.sharedFiles.push(file);
    return Promise.resolve();
  }

  saveFile(file: ExportedFile): Promise<boolean> {
    this.savedFiles.push(file);
    return Promise.resolve(true);
  }
}
