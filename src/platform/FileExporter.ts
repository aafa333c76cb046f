export interface ExportedFile {
  /** Other apps show its last segment as the file's name. */
  uri: string;
  /** A title or suggested name. It is not sanitised, so it must not be used in a path. */
  name: string;
  mimeType: string;
}

/** Passes a decrypted file to the system. */
export interface FileExporter {
  /**
   * Resolves when the system viewer starts, which is before it reads the file. Rejects with
   * `AppError('viewer_missing')` if no app opens the file's type.
   */
  openFile(file: ExportedFile): Promise<void>;
  /** Resolves also if the user cancels, and possibly before the chosen app reads the file. */
  shareFile(file: ExportedFile): Promise<void>;
  /** Asks for a destination. Resolves to true after the copy, or to false if the user cancels. */
  saveFile(file: ExportedFile): Promise<boolean>;
}
