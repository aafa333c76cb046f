import {
  appendFile,
  CachesDirectoryPath,
  DocumentDirectoryPath,
  exists,
  getFSInfo,
  mkdir,
  read,
  readdir,
  stat,
  unlink,
  write,
} from '@dr.pogodin/react-native-fs';
import { toByteArray } from 'react-native-quick-base64';

import { AppError } from '@/models/AppError';
import { encodeBase64 } from '@/models/encoding';
import type { FileSystem } from '@/platform/FileSystem';

async function deletePath(path: string): Promise<void> {
  if (await exists(path)) {
    await unlink(path);
  }
}

async function readBytes(path: string, position: number, byteCount: number): Promise<Uint8Array> {
  // On iOS, a length of 0 reads to the end of the file.
  if (byteCount === 0) {
    return new Uint8Array(0);
  }
  const base64 = await read(path, byteCount, position, 'base64').catch((cause: unknown) => {
    throw new AppError('file_unreadable', `Read at position ${position} failed`, { cause });
  });
  const bytes = toByteArray(base64);
  if (bytes.length !== byteCount) {
    throw new AppError('file_unreadable', `Read ${bytes.length} bytes, expected ${byteCount}`);
  }
  return bytes;
}

function throwWriteError(cause: unknown): never {
  throw new AppError('storage_write_failed', 'File write failed', { cause });
}

export function createNativeFileSystem(): FileSystem {
  const persistentDirectory = `${DocumentDirectoryPath}/encrypted`;
  const temporaryDirectory = `${CachesDirectoryPath}/plaintext`;
  return {
    persistentDirectory,
    temporaryDirectory,
    async prepareDirectories() {
      await mkdir(persistentDirectory, { NSURLIsExcludedFromBackupKey: true });
      await deletePath(temporaryDirectory);
      await mkdir(temporaryDirectory);
    },
    getFileSize: async (path) => ((await exists(path)) ? (await stat(path)).size : null),
    readBytes,
    writeBytes: (path, position, bytes) =>
      write(path, encodeBase64(bytes), position, 'base64').catch(throwWriteError),
    appendBytes: (path, bytes) =>
      appendFile(path, encodeBase64(bytes), 'base64').catch(throwWriteError),
    deleteFile: deletePath,
    createDirectory: (directory) => mkdir(directory).catch(throwWriteError),
    deleteDirectory: deletePath,
    listFileNames: readdir,
    getFreeSpaceBytes: async () => (await getFSInfo()).freeSpace,
    getUri: (path) =>
      Promise.resolve(`file://${path.split('/').map(encodeURIComponent).join('/')}`),
  };
}
