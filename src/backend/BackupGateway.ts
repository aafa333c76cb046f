import type {
  CommitBackupRequest,
  OpenedBackup,
  RecoveryCredentials,
} from '@/models/backupRequests';

export interface BackupGateway {
  /** Makes an uploaded manifest the account's one backup. */
  commitBackup(request: CommitBackupRequest): Promise<void>;
  /** The first call makes the backup unusable. Its blobs are gone once `isComplete` is true. */
  deleteBackup(): Promise<{ isComplete: boolean }>;
  /** Returns the next page of the backup's blob keys in ascending order, which is empty at the end. */
  listBackupBlobs(afterKey?: string): Promise<string[]>;
  /** Needs no sign-in. The other fields depend on `version`. Rejects with `backup_code_unknown`. */
  getBackupParameters(code: string): Promise<{ version: number }>;
  /**
   * Signs in with a token that can only read the blobs of this backup, until its next commit.
   * Rejects with `backup_code_unknown`, `passphrase_wrong` or `backup_locked_out`.
   */
  openBackup(credentials: RecoveryCredentials): Promise<OpenedBackup>;
}
