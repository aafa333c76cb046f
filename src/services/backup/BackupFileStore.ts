import { Deflate } from 'fflate';

import { decryptPart, getStoredPartSize } from '@/crypto/fileCipher';
import { decodeUtf8 } from '@/models/encoding';
import {
  type EncryptedFile,
  type FileParameters,
  MAX_CHUNK_SIZE_BYTES,
} from '@/models/encryptedFile';
import { parseJson } from '@/models/parsing';
import type { Clock } from '@/platform/Clock';
import type { CryptoProvider } from '@/platform/CryptoProvider';
import type { FileSystem } from '@/platform/FileSystem';
import { EncryptedFileStore, type FileNamespace } from '@/storage/EncryptedFileStore';

import { BoundedInflater } from './BoundedInflater';
import { type BackupFile, type Segment, segmentSchema } from './format';

interface BackupFileStoreDependencies {
  clock: Clock;
  crypto: CryptoProvider;
  fileSystem: FileSystem;
}

/** Authenticates each part that is uploaded, because one damaged file would fail every restore. */
class VerifyingFileStore extends EncryptedFileStore {
  private readonly crypto: CryptoProvider;

  constructor(dependencies: BackupFileStoreDependencies, namespace: FileNamespace) {
    super({ ...dependencies, namespace });
    this.crypto = dependencies.crypto;
  }

  override async readStoredPart(file: EncryptedFile, partIndex: number): Promise<Uint8Array> {
    const ciphertext = await super.readStoredPart(file, partIndex);
    decryptPart(this.crypto, file, partIndex, ciphertext);
    return ciphertext;
  }
}

/** The share of `file.sizeBytes` that its first `partCount` parts hold, for progress. */
export function estimateTransferredBytes(file: BackupFile, partCount: number): number {
  return Math.min(partCount * getStoredPartSize(file), file.sizeBytes);
}

/** The local files of a backup or restore: the media files, and compressed manifests and segments. */
export class BackupFileStore {
  constructor(private readonly dependencies: BackupFileStoreDependencies) {}

  getStore(namespace: FileNamespace): EncryptedFileStore {
    return new EncryptedFileStore({ ...this.dependencies, namespace });
  }

  getVerifyingStore(namespace: FileNamespace): EncryptedFileStore {
    return new VerifyingFileStore(this.dependencies, namespace);
  }

  /** Compresses in steps that let the UI run. The id and key are random without `parameters`. */
  async writeCompressedFile(
    plaintext: Uint8Array,
    parameters?: FileParameters,
  ): Promise<BackupFile> {
    const store = this.getStore('backup');
    const writer = parameters ? store.openWriter(parameters) : store.createWriter();
    const blocks: Uint8Array[] = [];
    const compressor = new Deflate((block) => blocks.push(block));
    for (let start = 0; start < plaintext.length; start += MAX_CHUNK_SIZE_BYTES) {
      const end = start + MAX_CHUNK_SIZE_BYTES;
      compressor.push(plaintext.subarray(start, end), end >= plaintext.length);
      if (end < plaintext.length) await this.dependencies.clock.yieldToEventLoop();
    }
    await writer.write(Buffer.concat(blocks));
    return { ...(await writer.close()), namespace: 'backup' };
  }

  async readCompressedText(file: BackupFile): Promise<string> {
    const inflater = new BoundedInflater();
    await this.getStore('backup').streamPlaintext(file, (part) => inflater.write(part));
    return decodeUtf8(inflater.close());
  }

  async readSegment(file: BackupFile): Promise<Segment> {
    return parseJson(segmentSchema, await this.readCompressedText(file), 'backup segment');
  }

  async deleteFilesExcept(namespace: FileNamespace, retainedFiles: BackupFile[]): Promise<void> {
    const store = this.getStore(namespace);
    const retainedIds = new Set(retainedFiles.map(({ id }) => id));
    for (const fileId of await store.listFileIds()) {
      if (!retainedIds.has(fileId)) await store.deleteFile(fileId);
    }
  }
}
