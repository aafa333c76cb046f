import { hasErrorCode } from '@/models/AppError';
import type { CrashLog } from '@/services/diagnostics/CrashLog';

/**
 * Resolves to undefined if `operation` reads a corrupt record. A retry cannot repair that record,
 * so a rejection would stall the inbox or the outbox permanently.
 */
export async function skipIfCorrupt<Result>(
  crashLog: CrashLog,
  operation: Promise<Result>,
): Promise<Result | undefined> {
  try {
    return await operation;
  } catch (error) {
    if (!hasErrorCode(error, 'storage_corrupt')) throw error;
    crashLog.recordError('transport.skipCorruptRecord', error);
    return undefined;
  }
}
