import { encryptChunk, getStoredChunkSize } from '@/crypto/fileCipher';
import type { EncryptedFile, FileParameters } from '@/models/encryptedFile';
import type { CryptoProvider } from '@/platform/CryptoProvider';
import type { FileSystem } from '@/platform/FileSystem';

interface Dependencies {
  crypto: CryptoProvider;
  fileSystem: FileSystem;
}

/**
 * Encrypts a stream to disk, holding back less than one chunk. Calls run in the order made. After
 * a failure every later call rejects, so that no nonce is used for two plaintexts.
 */
export class EncryptedFileWriter {
  private bufferedBytes: Uint8Array = new Uint8Array(0);
  private chunkCount = 0;
  private sizeBytes = 0;
  private isClosed = false;
  private lastWrite: Promise<void> = Promise.resolve();

  constructor(
    private readonly dependencies: Dependencies,
    private readonly path: string,
    /** Store these before writing if the file must survive a crash; see `closeInterruptedFile`. */
    readonly parameters: FileParameters,
  ) {}

  async write(bytes: Uint8Array): Promise<void> {
    this.assertOpen();
    this.lastWrite = this.lastWrite.then(() => this.writeFullChunks(bytes));
    await this.lastWrite;
  }

  async close(): Promise<EncryptedFile> {
    this.assertOpen();
    this.isClosed = true;
    await this.lastWrite;
    await this.writeChunk(this.bufferedBytes);
    return { ...this.parameters, sizeBytes: this.sizeBytes };
  }

  private assertOpen(): void {
    if (this.isClosed) {
      throw new Error(`The writer of file ${this.parameters.id} is closed`);
    }
  }

  private async writeFullChunks(bytes: Uint8Array): Promise<void> {
    const { chunkSizeBytes } = this.parameters;
    this.bufferedBytes = Buffer.concat([this.bufferedBytes, bytes]);
    while (this.bufferedBytes.length >= chunkSizeBytes) {
      await this.writeChunk(this.bufferedBytes.subarray(0, chunkSizeBytes));
      this.bufferedBytes = this.bufferedBytes.subarray(chunkSizeBytes);
    }
  }

  private async writeChunk(plaintext: Uint8Array): Promise<void> {
    const { crypto, fileSystem } = this.dependencies;
    const ciphertext = encryptChunk(crypto, this.parameters, this.chunkCount, plaintext);
    const position = this.chunkCount * getStoredChunkSize(this.parameters);
    await fileSystem.writeBytes(this.path, position, ciphertext);
    this.chunkCount += 1;
    this.sizeBytes += plaintext.length;
  }
}
