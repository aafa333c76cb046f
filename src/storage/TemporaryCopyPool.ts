import type { FileSystem } from '@/platform/FileSystem';

export interface TemporaryLocation {
  path: string;
  /** A directory that holds only this file, and is deleted with it. */
  ownDirectory?: string;
}

export interface TemporaryFile extends TemporaryLocation {
  uri: string;
}

export interface TemporaryCopy extends TemporaryFile {
  /** Deletes the copy if this was its last reference. A second call does nothing. */
  release(): Promise<void>;
}

interface PoolEntry {
  file: Promise<TemporaryFile>;
  referenceCount: number;
}

/** Shares one decrypted copy of a file among the views that show or play it. */
export class TemporaryCopyPool {
  private readonly entries = new Map<string, PoolEntry>();

  constructor(private readonly fileSystem: FileSystem) {}

  async acquireCopy(
    fileId: string,
    createFile: () => Promise<TemporaryFile>,
  ): Promise<TemporaryCopy> {
    const entry = this.entries.get(fileId) ?? { file: createFile(), referenceCount: 0 };
    this.entries.set(fileId, entry);
    entry.referenceCount += 1;
    const file = await entry.file.catch((error: unknown) => {
      this.removeEntry(fileId, entry);
      throw error;
    });

    let isReleased = false;
    const release = async (): Promise<void> => {
      if (isReleased) {
        return;
      }
      isReleased = true;
      entry.referenceCount -= 1;
      if (entry.referenceCount === 0) {
        this.removeEntry(fileId, entry);
        await this.deleteFile(file);
      }
    };
    return { ...file, release };
  }

  /** Deletes the copy of `fileId`, whatever its reference count. */
  async deleteCopy(fileId: string): Promise<void> {
    const entry = this.entries.get(fileId);
    if (!entry) {
      return;
    }
    this.entries.delete(fileId);
    // A failed creation leaves no file, and `acquireCopy` reports its error.
    const [creation] = await Promise.allSettled([entry.file]);
    if (creation.status === 'fulfilled') {
      await this.deleteFile(creation.value);
    }
  }

  deleteFile({ path, ownDirectory }: TemporaryLocation): Promise<void> {
    return ownDirectory
      ? this.fileSystem.deleteDirectory(ownDirectory)
      : this.fileSystem.deleteFile(path);
  }

  private removeEntry(fileId: string, entry: PoolEntry): void {
    if (this.entries.get(fileId) === entry) {
      this.entries.delete(fileId);
    }
  }
}
