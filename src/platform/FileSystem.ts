/** The app's private files. A path is a directory, a slash and a file name. */
export interface FileSystem {
  /** Holds only encrypted files, and is excluded from the operating system's backups. */
  readonly persistentDirectory: string;
  /** Holds plaintext while it is recorded, picked, shown or played. */
  readonly temporaryDirectory: string;
  /** Creates both directories and empties the temporary one. Called once, at launch. */
  prepareDirectories(): Promise<void>;
  /** Resolves to null if the file does not exist. */
  getFileSize(path: string): Promise<number | null>;
  /** Rejects with `AppError('file_unreadable')` unless the file contains the whole range. */
  readBytes(path: string, position: number, byteCount: number): Promise<Uint8Array>;
  /**
   * Creates, overwrites or extends the file. `position` is at most the file's size.
   * Rejects with `AppError('storage_write_failed')`.
   */
  writeBytes(path: string, position: number, bytes: Uint8Array): Promise<void>;
  /** `writeBytes` at the end of the file. */
  appendBytes(path: string, bytes: Uint8Array): Promise<void>;
  /** Succeeds if the file does not exist. */
  deleteFile(path: string): Promise<void>;
  createDirectory(directory: string): Promise<void>;
  /** Also deletes its contents. Succeeds if the directory does not exist. */
  deleteDirectory(directory: string): Promise<void>;
  listFileNames(directory: string): Promise<string[]>;
  getFreeSpaceBytes(): Promise<number>;
  /** A URI that image views and players can load until the file is deleted. */
  getUri(path: string, mimeType: string): Promise<string>;
}
