/** The input rules and the status of backup and restore. */
import { AppError, type AppErrorCode } from './AppError';
import { backupCodeSchema } from './backupRequests';
import { decodeUtf8, encodeUtf8 } from './encoding';
import { MAX_UNNORMALIZED_LENGTH } from './label';

/** In Unicode code points, after normalisation. */
const MIN_PASSPHRASE_LENGTH = 12;
const BACKUP_INTERVAL_MS = 24 * 60 * 60 * 1000;
const STALE_BACKUP_AGE_MS = 7 * BACKUP_INTERVAL_MS;

/** Records that are corrupt on this phone. An absent count is 0. */
export interface CorruptRecordCounts {
  /** Those whose value was copied from the previous backup. */
  retainedRecordCount?: number;
  /** Those that no backup has. */
  omittedRecordCount?: number;
}

export interface CompletedBackup extends CorruptRecordCounts {
  createdAt: number;
  sizeBytes: number;
  /** Files that were missing or damaged on this phone. */
  omittedFileCount: number;
}

/** The status of an enabled backup. Times are wall times in milliseconds. */
export interface BackupStatus {
  code: string;
  enabledAt: number;
  /** True from setting a passphrase until the server has a backup that it opens. */
  isPassphrasePending: boolean;
  lastBackup: CompletedBackup | null;
  /** Null if the last run succeeded. `errorCode` is absent for an unexpected error. */
  lastFailure: { errorCode?: AppErrorCode } | null;
}

export interface Progress<Phase extends string> {
  phase: Phase;
  /** From 0 to 1 within the phase, in steps of 0.01. */
  fraction: number;
}
export type BackupProgress = Progress<'preparing' | 'uploading'>;
export type RestoreProgress = Progress<'opening' | 'downloading' | 'installing'>;

export function computeFraction(completedCount: number, totalCount: number): number {
  return completedCount >= totalCount ? 1 : Math.floor((100 * completedCount) / totalCount) / 100;
}

/** The UTF-8 round trip replaces lone surrogates, which each platform encodes differently. */
export function normalizePassphrase(input: string): string {
  return decodeUtf8(encodeUtf8(input)).normalize('NFKC').trim().replace(/\s+/g, ' ');
}

export function isPassphraseLongEnough(input: string): boolean {
  return [...normalizePassphrase(input)].length >= MIN_PASSPHRASE_LENGTH;
}

/** Ignores case and separators, and reads I and L as 1 and O as 0. */
export function parseBackupCode(input: string): string {
  const code = input
    .slice(0, MAX_UNNORMALIZED_LENGTH)
    .normalize('NFKC')
    .toUpperCase()
    .replace(/[^0-9A-Z]/g, '')
    .replace(/[IL]/g, '1')
    .replace(/O/g, '0');
  if (!backupCodeSchema.safeParse(code).success) {
    throw new AppError('backup_code_malformed', 'input is not 20 Crockford base32 characters');
  }
  return code;
}

/** A last backup in the future means that the clock was set back, which must not delay the next. */
export function isBackupDue(status: BackupStatus, wallTimeMs: number): boolean {
  if (!status.lastBackup || status.lastFailure || status.isPassphrasePending) return true;
  const ageMs = wallTimeMs - status.lastBackup.createdAt;
  return ageMs < 0 || ageMs >= BACKUP_INTERVAL_MS;
}

/** True a week after the last backup, or after a day if there has been none. */
export function isBackupStale(
  { enabledAt, lastBackup }: BackupStatus,
  wallTimeMs: number,
): boolean {
  return lastBackup
    ? wallTimeMs - lastBackup.createdAt >= STALE_BACKUP_AGE_MS
    : wallTimeMs - enabledAt >= BACKUP_INTERVAL_MS;
}
