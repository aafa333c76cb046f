import { AppError } from '@/models/AppError';
import type { FileSystem } from '@/platform/FileSystem';

interface MemoryFile {
  /** Has spare capacity after `size`, so that appending takes amortised constant time. */
  buffer: Uint8Array;
  size: number;
}

/** Files in memory. Keep the instance across a simulated restart. */
export class FakeFileSystem implements FileSystem {
  readonly persistentDirectory = '/persistent';
  readonly temporaryDirectory = '/temporary';
  /** A write of more bytes than this fails. Writes do not reduce it. */
  freeSpaceBytes = 8 * 1024 ** 3;
  private readonly files = new Map<string, MemoryFile>();

  /** A live view of the file, so that a test can inspect or damage it. */
  getContents(path: string): Uint8Array | undefined {
    const file = this.files.get(path);
    return file?.buffer.subarray(0, file.size);
  }

  prepareDirectories(): Promise<void> {
    return this.deleteDirectory(this.temporaryDirectory);
  }

  /** Directories exist only as prefixes of paths. */
  createDirectory(): Promise<void> {
    return Promise.resolve();
  }

  async deleteDirectory(directory: string): Promise<void> {
    for (const name of await this.listFileNames(directory)) {
      await this.deleteFile(`${directory}/${name}`);
    }
  }

  getFileSize(path: string): Promise<number | null> {
    return Promise.resolve(this.files.get(path)?.size ?? null);
  }

  readBytes(path: string, position: number, byteCount: number): Promise<Uint8Array> {
    const bytes = this.getContents(path)?.slice(position, position + byteCount);
    return bytes?.length === byteCount
      ? Promise.resolve(bytes)
      : Promise.reject(new AppError('file_unreadable', `Read at position ${position} failed`));
  }

  writeBytes(path: string, position: number, bytes: Uint8Array): Promise<void> {
    if (bytes.length > this.freeSpaceBytes) {
      return Promise.reject(new AppError('storage_write_failed', 'No space left on device'));
    }
    const file = this.files.get(path) ?? { buffer: new Uint8Array(0), size: 0 };
    file.size = Math.max(file.size, position + bytes.length);
    if (file.size > file.buffer.length) {
      const buffer = new Uint8Array(Math.max(file.size, file.buffer.length * 2));
      buffer.set(file.buffer);
      file.buffer = buffer;
    }
    file.buffer.set(bytes, position);
    this.files.set(path, file);
    return Promise.resolve();
  }

  appendBytes(path: string, bytes: Uint8Array): Promise<void> {
    return this.writeBytes(path, this.files.get(path)?.size ?? 0, bytes);
  }

  deleteFile(path: string): Promise<void> {
    this.files.delete(path);
    return Promise.resolve();
  }

  listFileNames(directory: string): Promise<string[]> {
    const paths = [...this.files.keys()].filter((path) => path.startsWith(`${directory}/`));
    return Promise.resolve(paths.map((path) => path.slice(directory.length + 1)));
  }

  getFreeSpaceBytes(): Promise<number> {
    return Promise.resolve(this.freeSpaceBytes);
  }

  getUri(path: string): Promise<string> {
    return Promise.resolve(`file://${path}`);
  }
}
