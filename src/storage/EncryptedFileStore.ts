import {
  decryptChunk,
  decryptPart,
  encryptChunk,
  getPartCount,
  getPartRange,
  getStoredChunkSize,
  getStoredPartSize,
  getStoredSize,
} from '@/crypto/fileCipher';
import { generateKey, generateUuid } from '@/crypto/random';
import { TAG_BYTE_COUNT } from '@/crypto/sizes';
import { hasErrorCode } from '@/models/AppError';
import { encodeBase64 } from '@/models/encoding';
import {
  type EncryptedFile,
  FILE_FORMAT_VERSION,
  type FileParameters,
  MAX_CHUNK_SIZE_BYTES,
} from '@/models/encryptedFile';
import type { CryptoProvider } from '@/platform/CryptoProvider';
import type { FileSystem } from '@/platform/FileSystem';

import { EncryptedFileWriter } from './EncryptedFileWriter';
import { sanitizeBaseName } from './sanitizeBaseName';
import {
  type TemporaryCopy,
  TemporaryCopyPool,
  type TemporaryFile,
  type TemporaryLocation,
} from './TemporaryCopyPool';

/** Each feature has its own namespace, so that it can delete its unreferenced files. */
export type FileNamespace = 'attachments' | 'drafts' | 'recordings' | 'backup';

export interface FileType {
  mimeType: string;
  /** Letters and digits only. Players on iOS choose their decoder by it. */
  extension: string;
  /** The name that other apps show, without the extension. It can be untrusted. Random if absent. */
  baseName?: string;
}

interface Dependencies {
  crypto: CryptoProvider;
  fileSystem: FileSystem;
  namespace: FileNamespace;
}

/** Files encrypted at rest. The caller keeps each `EncryptedFile`, with its key, in a record. */
export class EncryptedFileStore {
  private readonly temporaryCopies: TemporaryCopyPool;

  constructor(private readonly dependencies: Dependencies) {
    this.temporaryCopies = new TemporaryCopyPool(dependencies.fileSystem);
  }

  /** Starts a file with a new id and key. A crash loses less than `chunkSizeBytes` of it. */
  createWriter(chunkSizeBytes = MAX_CHUNK_SIZE_BYTES): EncryptedFileWriter {
    if (chunkSizeBytes < 1 || chunkSizeBytes > MAX_CHUNK_SIZE_BYTES) {
      throw new RangeError(
        `chunkSizeBytes is ${chunkSizeBytes}, expected 1 to ${MAX_CHUNK_SIZE_BYTES}`,
      );
    }
    const { crypto } = this.dependencies;
    return this.openWriter({
      id: generateUuid(crypto),
      formatVersion: FILE_FORMAT_VERSION,
      key: encodeBase64(generateKey(crypto)),
      chunkSizeBytes,
    });
  }

  /** Starts a file with a derived key. `parameters.key` must never encrypt another file. */
  openWriter(parameters: FileParameters): EncryptedFileWriter {
    return new EncryptedFileWriter(this.dependencies, this.getPath(parameters.id), parameters);
  }

  /**
   * Closes a file whose writer crashed or failed, after its last intact chunk. A file that was
   * already closed is unchanged. Bytes of a torn write can remain after the end; nothing reads them.
   */
  async closeInterruptedFile(parameters: FileParameters): Promise<EncryptedFile> {
    const { crypto, fileSystem } = this.dependencies;
    const sizeBytes = await this.findIntactSize(parameters);
    if (sizeBytes % parameters.chunkSizeBytes === 0) {
      const chunkIndex = sizeBytes / parameters.chunkSizeBytes;
      await fileSystem.writeBytes(
        this.getPath(parameters.id),
        chunkIndex * getStoredChunkSize(parameters),
        encryptChunk(crypto, parameters, chunkIndex, new Uint8Array(0)),
      );
    }
    return { ...parameters, sizeBytes };
  }

  /** Reads one part as it is stored, for upload. */
  readStoredPart(file: EncryptedFile, partIndex: number): Promise<Uint8Array> {
    const { position, byteCount } = getPartRange(file, partIndex);
    return this.dependencies.fileSystem.readBytes(this.getPath(file.id), position, byteCount);
  }

  /** Authenticates and stores the next downloaded part, and returns its plaintext. */
  async writeStoredPart(
    file: EncryptedFile,
    partIndex: number,
    ciphertext: Uint8Array,
  ): Promise<Uint8Array> {
    const { crypto, fileSystem } = this.dependencies;
    const plaintext = decryptPart(crypto, file, partIndex, ciphertext);
    const { position } = getPartRange(file, partIndex);
    await fileSystem.writeBytes(this.getPath(file.id), position, ciphertext);
    return plaintext;
  }

  /** The number of complete parts on disk, which is the index at which a download resumes. */
  async countStoredParts(file: EncryptedFile): Promise<number> {
    const storedSize = await this.getSizeOnDisk(file.id);
    return storedSize >= getStoredSize(file)
      ? getPartCount(file)
      : Math.floor(storedSize / getStoredPartSize(file));
  }

  /** Passes the plaintext of the first `partCount` parts to `consume`, one at a time. */
  async streamPlaintext(
    file: EncryptedFile,
    consume: (plaintext: Uint8Array) => Promise<void> | void,
    partCount = getPartCount(file),
  ): Promise<void> {
    for (let partIndex = 0; partIndex < partCount; partIndex += 1) {
      const ciphertext = await this.readStoredPart(file, partIndex);
      await consume(decryptPart(this.dependencies.crypto, file, partIndex, ciphertext));
    }
  }

  /** Decrypts `file` into the temporary directory. The caller must release the copy. */
  openTemporaryCopy(file: EncryptedFile, type: FileType): Promise<TemporaryCopy> {
    return this.temporaryCopies.acquireCopy(file.id, () => this.decryptToTemporaryFile(file, type));
  }

  /** Also deletes the decrypted copy, if there is one. */
  async deleteFile(fileId: string): Promise<void> {
    await this.dependencies.fileSystem.deleteFile(this.getPath(fileId));
    await this.temporaryCopies.deleteCopy(fileId);
  }

  async listFileIds(): Promise<string[]> {
    const { fileSystem, namespace } = this.dependencies;
    const prefix = `${namespace}-`;
    const names = await fileSystem.listFileNames(fileSystem.persistentDirectory);
    return names.filter((name) => name.startsWith(prefix)).map((name) => name.slice(prefix.length));
  }

  private getPath(fileId: string): string {
    const { fileSystem, namespace } = this.dependencies;
    return `${fileSystem.persistentDirectory}/${namespace}-${fileId}`;
  }

  private async getSizeOnDisk(fileId: string): Promise<number> {
    return (await this.dependencies.fileSystem.getFileSize(this.getPath(fileId))) ?? 0;
  }

  /** The plaintext size up to the end of the last chunk that passes authentication. */
  private async findIntactSize(parameters: FileParameters): Promise<number> {
    const { crypto, fileSystem } = this.dependencies;
    const storedSize = await this.getSizeOnDisk(parameters.id);
    const storedChunkSize = getStoredChunkSize(parameters);
    const lastChunkIndex = Math.floor((storedSize - TAG_BYTE_COUNT) / storedChunkSize);
    for (let chunkIndex = lastChunkIndex; chunkIndex >= 0; chunkIndex -= 1) {
      const position = chunkIndex * storedChunkSize;
      const byteCount = Math.min(storedChunkSize, storedSize - position);
      const chunk = await fileSystem.readBytes(this.getPath(parameters.id), position, byteCount);
      try {
        const plaintext = decryptChunk(crypto, parameters, chunkIndex, chunk);
        return chunkIndex * parameters.chunkSizeBytes + plaintext.length;
      } catch (error) {
        if (!hasErrorCode(error, 'decryption_failed')) {
          throw error;
        }
      }
    }
    return 0;
  }

  /** A named copy is alone in a random directory, so its name cannot select another file. */
  private async createTemporaryLocation({
    baseName,
    extension,
  }: FileType): Promise<TemporaryLocation> {
    const { crypto, fileSystem } = this.dependencies;
    const randomPath = `${fileSystem.temporaryDirectory}/${generateUuid(crypto)}`;
    if (baseName === undefined) return { path: `${randomPath}.${extension}` };
    await fileSystem.createDirectory(randomPath);
    return {
      path: `${randomPath}/${sanitizeBaseName(baseName)}.${extension}`,
      ownDirectory: randomPath,
    };
  }

  private async decryptToTemporaryFile(
    file: EncryptedFile,
    type: FileType,
  ): Promise<TemporaryFile> {
    const { fileSystem } = this.dependencies;
    const location = await this.createTemporaryLocation(type);
    const { path } = location;
    try {
      await this.streamPlaintext(file, (plaintext) => fileSystem.appendBytes(path, plaintext));
      return { ...location, uri: await fileSystem.getUri(path, type.mimeType) };
    } catch (error) {
      await this.temporaryCopies.deleteFile(location);
      throw error;
    }
  }
}
