import { type DBSchema, type IDBPDatabase, openDB } from 'idb';

import { AppError } from '@/models/AppError';
import type { FileSystem } from '@/platform/FileSystem';

const PAGE_SIZE_BYTES = 64 * 1024;

interface FileSchema extends DBSchema {
  sizes: { key: string; value: number };
  pages: { key: [path: string, pageIndex: number]; value: Uint8Array<ArrayBuffer> };
}

function getPageIndex(position: number): number {
  return Math.floor(position / PAGE_SIZE_BYTES);
}

function getPageRange(path: string, start = 0, end = Infinity): IDBKeyRange {
  return IDBKeyRange.bound([path, getPageIndex(start)], [path, getPageIndex(end)]);
}

/** The files of one previewed phone, in pages, so that a write does not copy the whole file. */
export class IndexedDbFileSystem implements FileSystem {
  readonly persistentDirectory = '/persistent';
  readonly temporaryDirectory = '/temporary';
  /** The preview's controls set it. A write of more bytes than this fails. */
  freeSpaceBytes = 8 * 1024 ** 3;
  private readonly database: Promise<IDBPDatabase<FileSchema>>;
  private readonly objectUrls = new Map<string, string[]>();

  constructor(deviceName: string) {
    this.database = openDB<FileSchema>(`porchlight-files-${deviceName}`, 1, {
      upgrade(database) {
        database.createObjectStore('sizes');
        database.createObjectStore('pages');
      },
    });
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

  async getFileSize(path: string): Promise<number | null> {
    const database = await this.database;
    return (await database.get('sizes', path)) ?? null;
  }

  async readBytes(path: string, position: number, byteCount: number): Promise<Uint8Array> {
    const database = await this.database;
    const pages = await database.getAll(
      'pages',
      getPageRange(path, position, position + byteCount),
    );
    const offset = position % PAGE_SIZE_BYTES;
    const bytes = Buffer.concat(pages).subarray(offset, offset + byteCount);
    if (bytes.length !== byteCount) {
      throw new AppError('file_unreadable', `Read ${bytes.length} bytes, expected ${byteCount}`);
    }
    return bytes;
  }

  async writeBytes(path: string, position: number, bytes: Uint8Array): Promise<void> {
    if (bytes.length > this.freeSpaceBytes) {
      throw new AppError('storage_write_failed', 'No space left on device');
    }
    const transaction = (await this.database).transaction(['sizes', 'pages'], 'readwrite');
    const sizes = transaction.objectStore('sizes');
    const pages = transaction.objectStore('pages');
    const end = position + bytes.length;
    const size = Math.max((await sizes.get(path)) ?? 0, end);
    const oldBytes = Buffer.concat(await pages.getAll(getPageRange(path, position, end)));
    const offset = position % PAGE_SIZE_BYTES;
    const newBytes = Buffer.concat([
      oldBytes.subarray(0, offset),
      bytes,
      oldBytes.subarray(offset + bytes.length),
    ]);
    const writes: Promise<unknown>[] = [sizes.put(size, path)];
    for (let start = 0; start < newBytes.length; start += PAGE_SIZE_BYTES) {
      const page = new Uint8Array(newBytes.subarray(start, start + PAGE_SIZE_BYTES));
      writes.push(pages.put(page, [path, getPageIndex(position + start)]));
    }
    await Promise.all([...writes, transaction.done]);
  }

  async appendBytes(path: string, bytes: Uint8Array): Promise<void> {
    await this.writeBytes(path, (await this.getFileSize(path)) ?? 0, bytes);
  }

  async deleteFile(path: string): Promise<void> {
    this.objectUrls.get(path)?.forEach((url) => URL.revokeObjectURL(url));
    this.objectUrls.delete(path);
    const database = await this.database;
    await database.delete('pages', getPageRange(path));
    await database.delete('sizes', path);
  }

  async deleteAllFiles(): Promise<void> {
    const database = await this.database;
    await database.clear('pages');
    await database.clear('sizes');
  }

  async listFileNames(directory: string): Promise<string[]> {
    const database = await this.database;
    const prefix = `${directory}/`;
    const paths = await database.getAllKeys('sizes', IDBKeyRange.bound(prefix, `${prefix}\uffff`));
    return paths.map((path) => path.slice(prefix.length));
  }

  getFreeSpaceBytes(): Promise<number> {
    return Promise.resolve(this.freeSpaceBytes);
  }

  async getUri(path: string, mimeType: string): Promise<string> {
    const database = await this.database;
    const pages = await database.getAll('pages', getPageRange(path));
    const url = URL.createObjectURL(new Blob(pages, { type: mimeType }));
    this.objectUrls.set(path, [...(this.objectUrls.get(path) ?? []), url]);
    return url;
  }
}
