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
    await this.writeChunks([this.bufferedBytes]);
    return { ...this.parameters, sizeBytes: this.sizeBytes };
  }

  private assertOpen(): void {
    if (this.isClosed) {
      throw new Error(`The writer of file ${this.parameters.id} is closed`);
    }
  }

  private async writeFullChunks(bytes: Uint8Array): Promise<void> {
    const { chunkSizeBytes } = this.parameters;
    const chunks: Uint8Array[] = [];
    this.bufferedBytes = Buffer.concat([this.bufferedBytes, bytes]);
    while (this.bufferedBytes.length >= chunkSizeBytes) {
      chunks.push(this.bufferedBytes.subarray(0, chunkSizeBytes));
      this.bufferedBytes = this.bufferedBytes.subarray(chunkSizeBytes);
    }
    if (chunks.length > 0) await this.writeChunks(chunks);
  }

  private async writeChunks(chunks: Uint8Array[]): Promise<void> {
    const { crypto, fileSystem } = this.dependencies;
    const ciphertexts = chunks.map((chunk, offset) =>
      encryptChunk(crypto, this.parameters, this.chunkCount + offset, chunk),
    );
    const position = this.chunkCount * getStoredChunkSize(this.parameters);
    await fileSystem.writeBytes(this.path, position, Buffer.concat(ciphertexts));
    this.chunkCount += chunks.length;
    for (const chunk of chunks) this.sizeBytes += chunk.length;
  }
}
